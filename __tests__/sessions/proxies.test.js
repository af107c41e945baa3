import {ALPINE_HOST} from '../../dev/fakeMumble';
import {createIdleClient, createIdleRider, joinRide} from './support';

const SOCKS_PROXY = {type: 'socks5', host: 'proxy.example.org', port: 1080};

async function createProxiedRider(proxyFields) {
  const client = await createIdleClient();
  const proxy = await client.storage.proxies.add({
    ...SOCKS_PROXY,
    ...proxyFields,
  });
  return {...(await joinRide(client, {proxyId: proxy.id})), proxy};
}

test('with voice through the proxy, neither DNS nor a ping goes direct', async () => {
  const {controls, serverId, sessions, settle, getRideSession} =
    await createProxiedRider();

  const reply = await settle(sessions.pingSavedServer(serverId));

  expect(getRideSession().state).toBe('connected');
  expect(reply).toBeNull();
  expect(controls.getDirectHosts()).not.toContain(ALPINE_HOST);
});

test('a direct server is pinged, and its ping is saved', async () => {
  const {addServer, sessions, settle, storage} = await createIdleClient();
  const serverId = await addServer();

  const {pingMs} = await settle(sessions.pingSavedServer(serverId));

  expect(storage.servers.getById(serverId).lastPingMs).toBe(pingMs);
});

test('the proxy receives its saved password', async () => {
  const {getRideSession} = await createProxiedRider({
    port: 1081,
    username: 'rider',
    password: 'secret',
  });

  expect(getRideSession().state).toBe('connected');
});

test.each([
  [
    'proxyAuthFailed',
    'failed',
    {port: 1081, username: 'rider', password: 'wrong'},
  ],
  ['proxyRefused', 'failed', {type: 'http', port: 8082}],
  ['proxyUnreachable', 'reconnecting', {port: 9}],
])(
  '%s leaves the session %s, and never direct',
  async (code, state, proxyFields) => {
    const {advance, controls, getRideSession} =
      await createProxiedRider(proxyFields);

    await advance(30000);

    expect(getRideSession()).toMatchObject({state, error: {code}});
    expect(controls.getDirectHosts()).not.toContain(ALPINE_HOST);
  },
);

test('deleting the proxy ends its session, and nothing goes direct', async () => {
  const {controls, proxy, serverId, sessions, settle, storage, getRideSession} =
    await createProxiedRider();

  await settle(storage.proxies.remove(proxy.id));
  await settle(sessions.pingSavedServer(serverId));

  expect(getRideSession()).toMatchObject({
    state: 'failed',
    error: {code: 'proxyMissing'},
  });
  expect(controls.getDirectHosts()).not.toContain(ALPINE_HOST);
});

test('a new global proxy takes over an open direct connection', async () => {
  const {controls, settle, storage, getRideSession} = await createIdleRider();

  await settle(storage.proxies.add({...SOCKS_PROXY, isGlobal: true}));

  expect(getRideSession()).toMatchObject({state: 'connected', channelId: 1});
  expect(controls.getConnectionAttempts().at(-1).proxy).toMatchObject(
    SOCKS_PROXY,
  );
});
