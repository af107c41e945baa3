import {loadAddon} from '../../../dev/addon/loadAddon';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createLoopbackPeers} from '../../support/loopbackPeers';

const HEADER_BYTES = 12;
let dnsServer;
let peers;

const services = createNativeServices(loadAddon(), {
  getDnsServer: async () => dnsServer,
});

const encodeName = name =>
  Buffer.concat(
    [...name.split('.'), ''].map(label =>
      Buffer.from([label.length, ...Buffer.from(label)]),
    ),
  );

const encodeUint16s = (...values) =>
  Buffer.from(Uint16Array.from(values).buffer).swap16();

function encodeAnswer({host, port, priority, weight}) {
  const data = Buffer.concat([
    encodeUint16s(priority, weight, port),
    encodeName(host),
  ]);
  const [questionPointer, srvType, internetClass] = [0xc00c, 33, 1];
  return Buffer.concat([
    encodeUint16s(questionPointer, srvType, internetClass, 0, 60, data.length),
    data,
  ]);
}

function createResponse(query, records) {
  return Buffer.concat([
    encodeUint16s(query.readUInt16BE(0), 0x8180, 1, records.length, 0, 0),
    query.subarray(HEADER_BYTES),
    ...records.map(encodeAnswer),
  ]);
}

const RECORDS = [
  {host: 'a.voice.test', port: 50100, priority: 10, weight: 5},
  {host: 'b.voice.test', port: 64738, priority: 20, weight: 0},
];

beforeAll(async () => {
  peers = await createLoopbackPeers(services);
});

afterEach(() => peers.closeAll());

test('returns the records of _mumble._tcp below the host', async () => {
  const expectedName = encodeName('_mumble._tcp.voice.test');
  dnsServer = await peers.startUdpServer({
    createReply: query =>
      createResponse(query, query.includes(expectedName) ? RECORDS : []),
  });

  expect(await services.network.resolveSrv('voice.test')).toEqual(RECORDS);
});

test('returns no records when the host has none', async () => {
  dnsServer = await peers.startUdpServer({
    createReply: query => createResponse(query, []),
  });

  expect(await services.network.resolveSrv('voice.test')).toEqual([]);
});

test('retransmits a lost query', async () => {
  dnsServer = await peers.startUdpServer({
    createReply: query =>
      dnsServer.senders.length === 1 ? null : createResponse(query, RECORDS),
  });

  expect(await services.network.resolveSrv('voice.test')).toEqual(RECORDS);
});

test('ignores responses with another identifier until the timeout', async () => {
  dnsServer = await peers.startUdpServer({
    createReply(query) {
      query[0] ^= 0xff;
      return createResponse(query, RECORDS);
    },
  });

  expect(await services.network.resolveSrv('voice.test')).toEqual([]);
});
