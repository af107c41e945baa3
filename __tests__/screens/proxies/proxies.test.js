import {act, screen} from '@testing-library/react-native';
import {renderApplication} from '../../support/renderApplication';

const PROXY = {
  label: 'Club proxy',
  type: 'socks5',
  host: 'proxy.example.org',
  port: 1080,
};
const SERVER = {
  label: 'Alpine Riders',
  host: 'voice.example.org',
  username: 'Sam',
};

const getProxies = app => app.client.storage.proxies.store.getState().items;

async function openNewForm() {
  const app = await renderApplication();
  await app.navigate('Proxies');
  await app.press('Add proxy');
  return app;
}

/** Opens the list with one proxy, which one server uses. */
async function openList({isGlobal = false} = {}) {
  const app = await renderApplication();
  const {proxies, servers} = app.client.storage;
  const {proxy, server} = await act(async () => {
    const addedProxy = await proxies.add({
      ...PROXY,
      username: 'rider',
      password: 'secret',
      isGlobal,
    });
    const proxyId = isGlobal ? 'global' : addedProxy.id;
    return {proxy: addedProxy, server: await servers.add({...SERVER, proxyId})};
  });
  await app.navigate('Proxies');
  const getServerProxy = () => proxies.getProxyFor(servers.getById(server.id));
  return {app, proxy, server, getServerProxy};
}

test('an added proxy appears in the list', async () => {
  const app = await openNewForm();
  await app.press('HTTP');
  await app.fill('Host', ' Proxy.Example.org ');

  await app.press('Save');

  expect(screen.getByText('HTTP · proxy.example.org:8080')).toBeOnTheScreen();
});

test('a port out of range blocks the save', async () => {
  const app = await openNewForm();
  await app.fill('Host', 'proxy.example.org');
  await app.fill('Port', '70000');

  await app.press('Save');

  expect(screen.getByText('Port 1–65535')).toBeOnTheScreen();
  expect(getProxies(app)).toEqual([]);
});

test.each([
  ['proxy.example.org:9050', {type: 'socks5', port: 9050}],
  [
    'http://rider:p%40ss@proxy.example.org:3128/',
    {type: 'http', port: 3128, username: 'rider', hasPassword: true},
  ],
  [
    'leeward://proxy?type=http&host=proxy.example.org&port=3128',
    {type: 'http', port: 3128},
  ],
])('%s pasted as the host fills the form', async (text, expected) => {
  const app = await openNewForm();
  await app.fill('Host', text);

  await app.press('Save');

  expect(getProxies(app)).toMatchObject([
    {host: 'proxy.example.org', ...expected},
  ]);
});

test('a failed save keeps the form open with its values', async () => {
  const app = await openNewForm();
  await app.fill('Host', 'proxy.example.org');
  jest
    .spyOn(app.services.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await app.press('Save');

  expect(screen.getByText(/disk full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('proxy.example.org')).toBeOnTheScreen();
});

test('an edit keeps a password that the keychain cannot read at that moment', async () => {
  const {app, proxy} = await openList();
  jest
    .spyOn(app.services.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('locked'));
  await app.press('Club proxy');
  await app.fill('Port', '1081');

  await app.press('Save');

  expect(getProxies(app)).toMatchObject([{port: 1081}]);
  expect(await app.client.storage.proxies.getPassword(proxy.id)).toBe('secret');
});

test('a proxy can be applied to all servers from its menu', async () => {
  const {app} = await openList();
  await app.press('More for Club proxy');

  await app.press('Apply to all servers');

  expect(screen.getByText('All servers')).toBeOnTheScreen();
});

test('turning off apply to all names the servers that become direct, and can be cancelled', async () => {
  const {app, proxy, getServerProxy} = await openList({isGlobal: true});
  await app.press('Club proxy');
  await app.press('Apply to all servers');
  await app.press('Save');
  expect(
    screen.getByText(/connect to Alpine Riders directly/),
  ).toBeOnTheScreen();

  await app.press('Cancel');

  expect(getServerProxy()).toEqual(proxy);
});

test('a proxy added from the server form is chosen for that server', async () => {
  const app = await renderApplication();
  await app.navigate('ServerForm');
  await app.press('Add proxy');
  await app.fill('Host', 'proxy.example.org');

  await app.press('Save');

  expect(
    screen.getByRole('radio', {name: /proxy\.example\.org/}),
  ).toBeChecked();
});

describe('deleting a proxy that is in use', () => {
  async function openDeleteSheet() {
    const list = await openList();
    await list.app.press('More for Club proxy');
    await list.app.press('Delete');
    return list;
  }

  test('asks first and names its server', async () => {
    const {app} = await openDeleteSheet();

    expect(screen.getByText(/Alpine Riders uses it/)).toBeOnTheScreen();
    expect(getProxies(app)).toHaveLength(1);
  });

  test('can make the server direct', async () => {
    const {app, getServerProxy} = await openDeleteSheet();

    await app.press('Delete and connect directly');

    expect(getServerProxy()).toBeNull();
  });

  test('can keep the server offline until its form chooses again', async () => {
    const {app, server, getServerProxy} = await openDeleteSheet();
    await app.press('Delete and stay offline');
    await app.navigate('ServerForm', {serverId: server.id});
    expect(screen.getByText("This server's proxy is gone")).toBeOnTheScreen();

    await app.press('None');
    await app.press('Save');

    expect(getServerProxy()).toBeNull();
  });
});
