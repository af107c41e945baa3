import {screen} from '@testing-library/react-native';
import {renderApplication} from '../../support/renderApplication';

const FINGERPRINT = 'ab12'.repeat(16);

const getServers = app => app.client.storage.servers.store.getState().items;

async function openAddForm() {
  const app = await renderApplication();
  await app.press('Add');
  return app;
}

async function openEditForm(fields) {
  const app = await renderApplication();
  const serverId = await app.addServer({host: 'voice.example.org', ...fields});
  await app.navigate('ServerForm', {serverId});
  return {app, serverId};
}

test('saves trimmed values and returns to the list', async () => {
  const app = await openAddForm();
  await app.fill('Host', ' Voice.Example.org ');
  await app.fill('Username', ' Sam ');

  await app.press('Save');

  expect(getServers(app)).toMatchObject([
    {host: 'voice.example.org', port: 64738, username: 'Sam'},
  ]);
  expect(app.navigationRef.getCurrentRoute().name).toBe('Servers');
});

test('shows each error beside its field and saves nothing', async () => {
  const app = await openAddForm();
  await app.fill('Port', '70000');

  await app.press('Save');

  expect(screen.getByText('Host required')).toBeOnTheScreen();
  expect(screen.getByText('Port 1–65535')).toBeOnTheScreen();
  expect(getServers(app)).toEqual([]);
});

test.each([
  ['voice.example.org:50100', 'voice.example.org'],
  ['[2001:db8::1]:50100', '2001:db8::1'],
])('a pasted %s fills host and port', async (text, expectedHost) => {
  const app = await openAddForm();

  await app.fill('Host', text);

  expect(screen.getByLabelText('Host')).toHaveDisplayValue(expectedHost);
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('50100');
});

test('a link pasted inside a message saves its fields and channel', async () => {
  const app = await openAddForm();
  await app.fill(
    'Host',
    'Join us: MUMBLE://Sam@voice.example.org:50100/Sunday%20ride?title=Alps tomorrow',
  );

  await app.press('Save');

  expect(getServers(app)).toMatchObject([
    {
      host: 'voice.example.org',
      port: 50100,
      username: 'Sam',
      label: 'Alps',
      lastChannelPath: ['Sunday ride'],
    },
  ]);
});

test('a pasted proxy link is named as the cause', async () => {
  const app = await openAddForm();

  await app.fill(
    'Host',
    'leeward://proxy?type=socks5&host=proxy.example.org&port=1080',
  );

  expect(screen.getByText(/This link is for a proxy/)).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  const app = await openAddForm();
  await app.fill('Host', 'voice.example.org');

  await app.press('Back');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('voice.example.org');
});

test('a failed save is shown and keeps the form', async () => {
  const app = await openAddForm();
  app.services.keyValueStore.setItem = () =>
    Promise.reject(new Error('disk full'));
  await app.fill('Host', 'voice.example.org');
  await app.fill('Username', 'Sam');

  await app.press('Save');

  expect(screen.getByText(/disk full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('Sam');
});

test('editing the label keeps the password and the pin', async () => {
  const {app, serverId} = await openEditForm({
    password: 'secret',
    certFingerprint: FINGERPRINT,
  });
  await app.fill('Label', 'Alps');

  await app.press('Save');

  expect(getServers(app)).toMatchObject([
    {label: 'Alps', certFingerprint: FINGERPRINT},
  ]);
  expect(await app.client.storage.servers.getPassword(serverId)).toBe('secret');
});
