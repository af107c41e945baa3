import {act, screen} from '@testing-library/react-native';
import {ALPINE_HOST, MARSHALS_CHANNEL_PASSWORD} from '../../../dev/fakeMumble';
import {renderAdmin} from './renderAdmin';

const RIDE_ID = 1;
const CAFE_ID = 2;

test('creates a channel whose description stays text', async () => {
  const app = await renderAdmin('Admin');
  await app.pressAndWait('Create, edit, lock and delete', 'New channel');
  await app.fill('Name', ' Fast group ');
  await app.fill('Description', 'Gaps <2 s\nNo overtaking');

  await app.pressAndWait('Create channel');

  expect(app.findChannel('Fast group').description).toBe(
    'Gaps &lt;2 s<br />No overtaking',
  );
  expect(app.navigationRef.getCurrentRoute().name).toBe('AdminChannels');
});

test('shows a taken name beside its field', async () => {
  const app = await renderAdmin('ChannelForm', {parentId: 0});
  await app.fill('Name', 'Café stop');

  await app.pressAndWait('Create channel');

  expect(screen.getByText(/channel name is taken/)).toBeOnTheScreen();
});

test('loads a long description for editing', async () => {
  await renderAdmin('ChannelForm', {channelId: RIDE_ID});

  expect(screen.getByDisplayValue(/^Three passes.*<\/a>$/)).toBeOnTheScreen();
});

test('keeps a field that changed on the server during an edit', async () => {
  const app = await renderAdmin('ChannelForm', {channelId: CAFE_ID});
  await app.fill('Name', 'Lunch');
  await app.request(admin => admin.updateChannel(CAFE_ID, {maxUsers: 8}));

  await app.pressAndWait('Save');

  expect(app.findChannel('Lunch')).toMatchObject({
    maxUsers: 8,
    description: 'Helmets off.',
  });
});

test('saves typed text after a reconnect', async () => {
  const app = await renderAdmin('ChannelForm', {channelId: CAFE_ID});
  await app.fill('Name', 'Lunch');
  await act(async () => app.controls.fakeMumble.dropLink(ALPINE_HOST));
  await app.advance(15000);

  await app.pressAndWait('Save');

  expect(app.findChannel('Lunch').id).toBe(CAFE_ID);
});

test('moves a channel into another', async () => {
  const app = await renderAdmin('ChannelForm', {channelId: CAFE_ID});

  await app.pressAndWait('Inside', 'Sunday ride', 'Save');

  expect(app.findChannel('Café stop').parentId).toBe(RIDE_ID);
});

test('deletes a channel after a confirmation', async () => {
  const app = await renderAdmin('AdminChannels');

  await app.pressAndWait('Café stop', 'Delete channel', 'Delete');

  expect(app.findChannel('Café stop')).toBeUndefined();
});

test('brings every rider into one channel', async () => {
  const app = await renderAdmin('AdminChannels');

  await app.pressAndWait('Café stop', 'Bring everyone here', 'Move everyone');

  const namesElsewhere = [...app.getSession().users.values()]
    .filter(user => user.channelId !== CAFE_ID)
    .map(user => user.name);
  expect(namesElsewhere).toEqual([]);
});

test('withdraws the tools when the permission is revoked', async () => {
  const app = await renderAdmin('Admin');
  const {entries} = await app.request(admin => admin.getAcl(0));

  await app.request(admin =>
    admin.updateAclEntry(0, entries[0], {group: 'marshals'}).catch(() => {}),
  );

  expect(screen.getByText('Not available to you')).toBeOnTheScreen();
});

test('says so when the channel being edited is deleted', async () => {
  const app = await renderAdmin('ChannelForm', {channelId: CAFE_ID});

  await app.request(admin => admin.removeChannel(CAFE_ID));

  expect(screen.getByText('Channel deleted')).toBeOnTheScreen();
});

test('a saved channel password opens its channel', async () => {
  const app = await renderAdmin('ChannelPasswords');
  await app.press('Add password');
  await app.fill('Password', ` ${MARSHALS_CHANNEL_PASSWORD} `);

  await app.pressAndWait('Save');

  expect(app.findChannel('Marshals').canEnter).toBe(true);
});

test('forgets a channel password', async () => {
  const app = await renderAdmin();
  await act(() => app.client.sessions.setTokens(app.serverId, ['hairpin']));
  await app.navigate('ChannelPasswords', {serverId: app.serverId});

  await app.pressAndWait('Forget password', 'Forget');

  expect(await app.client.storage.servers.getTokens(app.serverId)).toEqual([]);
});
