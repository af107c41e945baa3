// Installed apps hold this data. Never edit the fixture: add a migration.
import fixture from './fixtures/formatVersion1.json';
import {createDevice, getItems, openStorage} from './openStorage';

function openFixture() {
  const device = createDevice();
  for (const [key, document] of Object.entries(fixture.keyValueStore)) {
    device.keyValueStore.entries.set(key, JSON.stringify(document));
  }
  for (const [key, secret] of Object.entries(fixture.keychain)) {
    device.keychain.entries.set(key, secret);
  }
  return openStorage(device);
}

const getStoredRecords = name =>
  fixture.keyValueStore[`leeward.${name}`].records;

test.each(['servers', 'proxies', 'userPrefs', 'remoteBindings', 'recordings'])(
  'version 1 %s open whole',
  async name => {
    const storage = await openFixture();

    expect(getItems(storage[name])).toMatchObject(getStoredRecords(name));
  },
);

test.each(['audioSettings', 'appSettings'])(
  'version 1 %s open whole',
  async name => {
    const storage = await openFixture();

    expect(storage[name].store.getState()).toMatchObject(
      getStoredRecords(name)[0],
    );
  },
);

test('version 1 secrets open whole', async () => {
  const {servers, proxies, identity} = await openFixture();

  expect(await servers.getPassword('server1')).toBe('server password');
  expect(await servers.getTokens('server1')).toEqual(['channel password']);
  expect(await proxies.getPassword('proxy1')).toBe('proxy password');
  expect(await identity.getIdentity()).toEqual({
    certificatePem: 'certificate',
    privateKeyPem: 'private key',
  });
});
