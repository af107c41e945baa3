import fc from 'fast-check';
import {
  SERVER,
  createDevice,
  getItems,
  openStorage,
  rejectNextCall,
} from './openStorage';

const SERVERS_KEY = 'leeward.servers';

function openWithText(key, text) {
  const device = createDevice();
  device.keyValueStore.entries.set(key, text);
  return openStorage(device);
}

const readRecords = (device, key) =>
  JSON.parse(device.keyValueStore.entries.get(key)).records;

test('an invalid record is reported and the others open', async () => {
  const valid = {...SERVER, id: 'a', createdAt: '2026-05-04T09:00:00.000Z'};
  const records = [{id: 'b', port: 'broken'}, valid];

  const {servers, problems} = await openWithText(
    SERVERS_KEY,
    JSON.stringify({version: 1, records}),
  );

  expect(getItems(servers)).toMatchObject([valid]);
  expect(problems.store.getState().unreadableKeys).toEqual([SERVERS_KEY]);
});

test('an invalid settings record survives a later write', async () => {
  const key = 'leeward.audioSettings';
  const invalid = {mode: 'unknown', vadMarginDb: 12};
  const {audioSettings, device} = await openWithText(
    key,
    JSON.stringify({version: 1, records: [invalid]}),
  );

  await audioSettings.update({mode: 'vad'});

  expect(readRecords(device, key)).toContainEqual(invalid);
});

test('any text that is not a document survives a later write', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async text => {
      const {servers, device} = await openWithText(SERVERS_KEY, text);

      await servers.add(SERVER);

      expect(readRecords(device, SERVERS_KEY)).toContain(text);
    }),
    {seed: 1, numRuns: 50},
  );
});

test('a document of a later format version is never written', async () => {
  const text = JSON.stringify({version: 2, servers: []});
  const {servers, device} = await openWithText(SERVERS_KEY, text);

  await expect(servers.add(SERVER)).rejects.toMatchObject({
    code: 'storageUnreadable',
  });

  expect(device.keyValueStore.entries.get(SERVERS_KEY)).toBe(text);
});

test('a write after a failed read keeps the stored records', async () => {
  const {servers: firstServers, device} = await openStorage();
  await firstServers.add(SERVER);
  rejectNextCall(device.keyValueStore, 'getItem');
  const {servers} = await openStorage(device);
  expect(getItems(servers)).toEqual([]);

  await servers.add(SERVER);

  expect(readRecords(device, SERVERS_KEY)).toHaveLength(2);
});

test('the user can discard unreadable records and keep the others', async () => {
  const {servers, problems, device} = await openWithText(
    SERVERS_KEY,
    'damaged',
  );
  const server = await servers.add(SERVER);

  await problems.discardUnreadable();

  expect(readRecords(device, SERVERS_KEY)).toEqual([server]);
  expect(problems.store.getState().unreadableKeys).toEqual([]);
});

test('discarding an unreadable proxy makes no server direct', async () => {
  const {servers, proxies, problems} = await openWithText(
    'leeward.proxies',
    'damaged',
  );
  const {id} = await servers.add({...SERVER, proxyId: 'global'});

  await problems.discardUnreadable();

  expect(() => proxies.getProxyFor(servers.getById(id))).toThrow(
    expect.objectContaining({code: 'proxyMissing'}),
  );
});
