import {
  ALPINE_HOST,
  CLUB_HOST,
  CLUB_PASSWORD,
  VAN_HOST,
  VAN_PORT,
} from '../../dev/fakeMumble';
import {LOGIN_DURATION_MS} from '../support/createTestClient';
import {createIdleClient, createIdleRider} from './support';

const VAN = {host: VAN_HOST, port: VAN_PORT};
const CLUB = {host: CLUB_HOST, password: CLUB_PASSWORD};

test('the first connection stops at the certificate, without starting a call', async () => {
  const {connect, controls, getSession, services} = await createIdleClient();

  const serverId = await connect({certFingerprint: null});

  expect(getSession(serverId).error).toMatchObject({
    code: 'certificateUntrusted',
    details: {fingerprint: controls.getFingerprint(ALPINE_HOST)},
  });
  expect(services.permissions.requestedNames).toEqual([]);
});

test.each([null, 'a'.repeat(64)])(
  'one acceptance replaces the pin %s and connects',
  async certFingerprint => {
    const {connect, getSession, sessions, settle} = await createIdleClient();
    const serverId = await connect({certFingerprint});

    await settle(sessions.trustCertificate(serverId));

    expect(getSession(serverId).state).toBe('connected');
  },
);

test('every login presents a client certificate', async () => {
  const {users, ownSession} = (await createIdleRider()).getRideSession();

  expect(users.get(ownSession).hasCertificate).toBe(true);
});

test('a password from the prompt is saved and used', async () => {
  const {connect, getSession, sessions, settle, storage} =
    await createIdleClient();
  const serverId = await connect({host: CLUB_HOST});
  expect(getSession(serverId).error.details.type).toBe('wrongServerPassword');

  await settle(sessions.submitPassword(serverId, CLUB_PASSWORD));

  expect(getSession(serverId).state).toBe('connected');
  expect(await storage.servers.getPassword(serverId)).toBe(CLUB_PASSWORD);
});

test.each([
  ['hostNotFound', 'failed'],
  ['tlsFailed', 'failed'],
  ['refused', 'reconnecting'],
  ['handshakeReset', 'reconnecting'],
])('%s on the first attempt leaves the session %s', async (code, state) => {
  const {connect, controls, getSession} = await createIdleClient();
  controls.setConnectError(ALPINE_HOST, code);

  const serverId = await connect();

  expect(getSession(serverId)).toMatchObject({state, error: {code}});
});

test('an unreadable identity fails the session before any traffic', async () => {
  const {connect, controls, getSession, services} = await createIdleClient();
  services.keychain.entries.set('leeward.identity', 'damaged');

  const serverId = await connect();

  expect(getSession(serverId).error.code).toBe('identityUnreadable');
  expect(controls.getConnectionAttempts()).toEqual([]);
});

test('deleting a server disconnects it', async () => {
  const {advance, controls, serverId, sessions, storage} =
    await createIdleRider();

  await storage.servers.remove(serverId);
  await advance(LOGIN_DURATION_MS);

  expect(sessions.store.getState().items).toEqual([]);
  expect(controls.getOpenSocketCount()).toBe(0);
});

test("editing the address does not carry the old server's channel over", async () => {
  const {controls, serverId, settle, storage, getRideSession} =
    await createIdleRider();
  const certFingerprint = controls.getFingerprint(VAN_HOST);

  await settle(storage.servers.update(serverId, {...VAN, certFingerprint}));

  expect(getRideSession()).toMatchObject({state: 'connected', channelId: 0});
});

test("editing the address drops the old server's channels and welcome text", async () => {
  const {controls, serverId, settle, storage, getRideSession} =
    await createIdleRider();
  controls.setUnreachable(VAN_HOST, true);

  await settle(storage.servers.update(serverId, VAN));

  expect(getRideSession()).toMatchObject({
    channels: new Map(),
    channelId: null,
    welcomeText: '',
  });
});

test('editing the label keeps the connection', async () => {
  const {controls, serverId, settle, storage} = await createIdleRider();

  await settle(storage.servers.update(serverId, {label: 'Alps'}));

  expect(controls.getConnectionAttempts()).toHaveLength(1);
});

test('a third server is refused', async () => {
  const {addServer, connect, sessions} = await createIdleRider();
  await connect(VAN);
  const thirdId = await addServer(CLUB);

  expect(() => sessions.connect(thirdId)).toThrow(
    expect.objectContaining({code: 'sessionLimit'}),
  );
});

test('a failed session does not count toward the limit', async () => {
  const {connect, getSession} = await createIdleRider();
  await connect({...VAN, certFingerprint: null});

  const thirdId = await connect(CLUB);

  expect(getSession(thirdId).state).toBe('connected');
});

test('a server that is connected after the only other one failed hears the rider', async () => {
  const {connect, sessions} = await createIdleClient();
  await connect({certFingerprint: null});

  const vanId = await connect(VAN);

  expect(sessions.store.getState().talkServerIds).toEqual([vanId]);
});

test('an exception from the network service fails the session', async () => {
  const {connect, getSession, services} = await createIdleClient();
  const error = new TypeError('invalid argument');
  jest.spyOn(services.network, 'connectTls').mockImplementation(() => {
    throw error;
  });

  const serverId = await connect();

  expect(getSession(serverId)).toMatchObject({state: 'failed', error});
});

test('when the talk target is disconnected, the remaining server takes over', async () => {
  const {connect, serverId, sessions} = await createIdleRider();
  const vanId = await connect(VAN);

  sessions.disconnect(serverId);

  expect(sessions.store.getState().talkServerIds).toEqual([vanId]);
});
