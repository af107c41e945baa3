import {SERVER, getItems, openStorage, rejectNextCall} from './openStorage';

const FINGERPRINT = 'a'.repeat(64);

test('a saved server is present after a restart', async () => {
  const {servers, device} = await openStorage();
  const server = await servers.add(SERVER);

  const reopened = await openStorage(device);

  expect(getItems(reopened.servers)).toEqual([server]);
});

test('the password and tokens are stored only in the keychain', async () => {
  const {servers, device} = await openStorage();
  const {id} = await servers.add({...SERVER, password: 'secret-password'});
  await servers.setTokens(id, ['secret-token']);

  expect([...device.keyValueStore.entries.values()].join()).not.toContain(
    'secret',
  );
  expect(await servers.getPassword(id)).toBe('secret-password');
  expect(await servers.getTokens(id)).toEqual(['secret-token']);
});

test.each([
  ['no password keeps it', undefined, 'old'],
  ['an empty password removes it', '', ''],
  ['a new password replaces it', 'new', 'new'],
])('an update with %s', async (_title, password, expected) => {
  const {servers} = await openStorage();
  const {id} = await servers.add({...SERVER, password: 'old'});

  await servers.update(id, {label: 'Club', password});

  expect(await servers.getPassword(id)).toBe(expected);
});

test.each([{host: 'other.example.org'}, {port: 1234}])(
  'editing %j clears the pin',
  async changes => {
    const {servers} = await openStorage();
    const server = await servers.add({...SERVER, certFingerprint: FINGERPRINT});

    const updated = await servers.update(server.id, {...server, ...changes});

    expect(updated).toMatchObject({certFingerprint: null, certTrustedAt: null});
  },
);

test('retyping the host in another letter case keeps the pin', async () => {
  const {servers} = await openStorage();
  const {id} = await servers.add({...SERVER, certFingerprint: FINGERPRINT});

  const updated = await servers.update(id, {host: ' Voice.Example.ORG '});

  expect(updated.certFingerprint).toBe(FINGERPRINT);
});

test('a new pin records when it was trusted', async () => {
  const {servers} = await openStorage();
  const {id} = await servers.add(SERVER);

  const updated = await servers.update(id, {certFingerprint: FINGERPRINT});

  expect(Date.parse(updated.certTrustedAt)).toBeGreaterThan(0);
});

test("removing a server removes its secrets and preferences, and no other's", async () => {
  const {servers, userPrefs, device} = await openStorage();
  const removed = await servers.add({...SERVER, password: 'secret'});
  const kept = await servers.add(SERVER);
  await servers.setTokens(removed.id, ['token']);
  await userPrefs.setPref(removed.id, 'Ana', {muted: true});
  await userPrefs.setPref(kept.id, 'Ana', {muted: true});

  await servers.remove(removed.id);

  expect(device.keychain.entries.size).toBe(0);
  expect(getItems(userPrefs).map(pref => pref.serverId)).toEqual([kept.id]);
});

test('a server whose password cannot be deleted stays, so that deleting can be repeated', async () => {
  const {servers, device} = await openStorage();
  const server = await servers.add({...SERVER, password: 'secret'});
  rejectNextCall(device.keychain, 'removeSecret');

  await expect(servers.remove(server.id)).rejects.toThrow('I/O error');

  expect(getItems(servers)).toEqual([server]);
});

test('concurrent adds stop at 100 servers', async () => {
  const {servers} = await openStorage();

  const results = await Promise.allSettled(
    Array.from({length: 101}, () => servers.add(SERVER)),
  );

  expect(getItems(servers)).toHaveLength(100);
  expect(results[100].reason.code).toBe('serverLimit');
});

test('concurrent updates of one server all apply', async () => {
  const {servers, device} = await openStorage();
  const {id} = await servers.add(SERVER);

  await Promise.all([
    servers.update(id, {label: 'Club'}),
    servers.update(id, {lastPingMs: 42}),
  ]);

  const reopened = await openStorage(device);
  expect(reopened.servers.getById(id)).toMatchObject({
    label: 'Club',
    lastPingMs: 42,
  });
});

test('a failed write leaves the record and its password unchanged', async () => {
  const {servers, device} = await openStorage();
  const server = await servers.add({...SERVER, password: 'old'});
  rejectNextCall(device.keyValueStore, 'setItem');

  await expect(
    servers.update(server.id, {label: 'Club', password: 'new'}),
  ).rejects.toThrow('I/O error');

  expect(getItems(servers)).toEqual([server]);
  expect(await servers.getPassword(server.id)).toBe('old');
});

test('an invalid server is refused', async () => {
  const {servers} = await openStorage();

  await expect(servers.add({...SERVER, port: 70000})).rejects.toMatchObject({
    code: 'invalidRecord',
  });
});
