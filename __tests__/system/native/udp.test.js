import {loadAddon} from '../../../dev/addon/loadAddon';
import {findFreePort} from '../../../dev/servers/findFreePort';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createLoopbackPeers} from '../../support/loopbackPeers';
import {waitUntil} from '../../support/waitUntil';

const binding = loadAddon();
const services = createNativeServices(binding);
let peers;

beforeAll(async () => {
  peers = await createLoopbackPeers(services);
});

afterEach(() => peers.closeAll());

test.each([
  ['an IPv4 literal', '127.0.0.1', '127.0.0.1'],
  ['an IPv6 literal', '::1', '::1'],
  ['a name', 'localhost', '127.0.0.1'],
])('exchanges a datagram with %s', async (_, host, address) => {
  const {port} = await peers.startUdpServer({host: address});
  const client = peers.openUdp({host, port});

  client.send(Uint8Array.of(1, 2, 3));

  expect(await client.waitForDatagram()).toEqual([1, 2, 3]);
});

test('sends every datagram from the same port', async () => {
  const server = await peers.startUdpServer();
  const client = peers.openUdp(server);

  client.send(Uint8Array.of(1));
  await client.waitForDatagram(0);
  client.send(Uint8Array.of(2));
  await client.waitForDatagram(1);

  expect(server.senders[1].port).toBe(server.senders[0].port);
});

test('stays open after an ICMP port-unreachable error', async () => {
  const port = await findFreePort();
  const openUdp = jest.spyOn(binding, 'openUdp');
  const client = peers.openUdp({host: '127.0.0.1', port});
  const operationId = openUdp.mock.results[0].value;
  client.send(Uint8Array.of(1));
  await waitUntil(() => binding.getPendingByteCount(operationId) === 0);

  await peers.startUdpServer({port});
  client.send(Uint8Array.of(2));

  expect(await client.waitForDatagram()).toEqual([2]);
  expect(client.closes).toEqual([]);
});

test('reports a port outside the valid range', async () => {
  const client = peers.openUdp({host: '127.0.0.1', port: 65536});

  expect(await client.waitForClose()).toMatchObject({code: 'unreachable'});
});
