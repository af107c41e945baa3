import {act, screen} from '@testing-library/react-native';
import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../../dev/fakeMumble';
import {renderAdmin} from './renderAdmin';

const renderRide = () => renderAdmin(null, {}, {channelPath: ['Sunday ride']});

test('offers no admin action without the permissions', async () => {
  const app = await renderAdmin(
    null,
    {},
    {host: VAN_HOST, port: VAN_PORT, channelPath: ['Van crew']},
  );

  await app.press('Petra');

  expect(screen.getByText('Volume')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Kick|Ban|Mute for everyone)$/)).toBeNull();
});

test('kicks a rider', async () => {
  const app = await renderRide();

  await app.pressAndWait('Rui', 'Kick', 'Kick from server');

  expect(app.findUser('Rui')).toBeUndefined();
});

test('bans a rider with a reason', async () => {
  const app = await renderRide();
  await app.pressAndWait('Rui', 'Ban');
  await app.fill('Reason (optional)', 'Open microphone');

  await app.pressAndWait('Ban from server');

  expect(await app.request(admin => admin.getBans())).toContainEqual(
    expect.objectContaining({name: 'Rui', reason: 'Open microphone'}),
  );
});

test('bans nobody when the rider left while the sheet was open', async () => {
  const app = await renderRide();
  await app.pressAndWait('Rui', 'Ban');
  await act(async () =>
    app.controls.fakeMumble.removeRider(ALPINE_HOST, 'Rui'),
  );
  await app.waitForServer();

  await app.pressAndWait('Ban from server');

  expect(screen.getByText('Rui has left the server.')).toBeOnTheScreen();
});

test("shows the server's reason for a refusal", async () => {
  const app = await renderRide();
  app.controls.fakeMumble.setRequestDenial(ALPINE_HOST, 'Ride in progress');

  await app.pressAndWait('Rui', 'Kick', 'Kick from server');

  expect(screen.getByText(/Reason: Ride in progress/)).toBeOnTheScreen();
});

test('shows a refusal that arrives after its sheet was dismissed', async () => {
  const app = await renderRide();
  app.controls.fakeMumble.setRequestDenial(ALPINE_HOST, 'Ride in progress');

  await app.pressAndWait('Rui', 'Kick', 'Kick from server', 'Cancel');

  expect(screen.getByText(/Reason: Ride in progress/)).toBeOnTheScreen();
});

test('mutes a rider for everyone', async () => {
  const app = await renderRide();

  await app.pressAndWait('Rui', 'Mute for everyone');

  expect(app.findUser('Rui').serverMute).toBe(true);
});

test('moves a rider', async () => {
  const app = await renderRide();

  await app.pressAndWait('Rui', 'Move to a channel', 'Café stop');

  expect(app.findUser('Rui').channelId).toBe(app.findChannel('Café stop').id);
});

test('confirms a move, which takes the rider out of view', async () => {
  const app = await renderRide();

  await app.press('Rui');
  await app.press('Move to a channel');
  await app.press('Café stop');
  await app.advance(1000);

  expect(screen.getByText('Rui is now in Café stop')).toBeOnTheScreen();
});

test.each([
  ['Rui', 'Rui'],
  ['Sam', /^Sam/],
])('registers %s', async (name, rowText) => {
  const app = await renderRide();

  await app.pressAndWait(rowText, 'Register on this server', 'Register');

  expect(app.findUser(name).registeredId).toEqual(expect.any(Number));
});

test('renames a registration', async () => {
  const app = await renderAdmin('Registrations');
  await app.pressAndWait('Tomas', 'Rename');
  await app.fill('Registered name', 'Tom');

  await app.pressAndWait('Save');

  expect(screen.getByText('Tom')).toBeOnTheScreen();
});

test('removes a registration', async () => {
  const app = await renderAdmin('Registrations');

  await app.pressAndWait('Tomas', 'Remove registration', 'Remove');

  const users = await app.request(admin => admin.getRegisteredUsers());
  expect(users.map(user => user.name)).toEqual(['Ana', 'Jonas', 'Mara']);
});

test('lifts a ban', async () => {
  const app = await renderAdmin('Bans');

  await app.pressAndWait('Horn', 'Lift ban');

  expect(screen.getByText('Nobody is banned')).toBeOnTheScreen();
});

test('lists a new ban on returning from its form', async () => {
  const app = await renderAdmin('Bans');
  await app.press('Ban an address');
  await app.fill('IP address', ' 203.0.113.0/24 ');

  await app.pressAndWait('Add ban');
  await app.waitForServer();

  expect(screen.getByText('203.0.113.0/24')).toBeOnTheScreen();
});

test('shows an invalid ban address beside its field', async () => {
  const app = await renderAdmin('BanForm');
  await app.fill('IP address', 'example.org');

  await app.pressAndWait('Add ban');

  expect(screen.getByText(/^Enter an IP address/)).toBeOnTheScreen();
});
