import {randomBytes} from 'node:crypto';

import {loadAddon} from '../../../dev/addon/loadAddon';
import {findFreePort} from '../../../dev/servers/findFreePort';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createLoopbackPeers} from '../../support/loopbackPeers';
import {waitUntil} from '../../support/waitUntil';

const services = createNativeServices(loadAddon());
const MEGABYTE = 1 << 20;
let peers;
let identity;

beforeAll(async () => {
  peers = await createLoopbackPeers(services);
  identity = await services.certificates.generate('Ana');
});

afterEach(() => peers.closeAll());

describe.each(['TLSv1.2', 'TLSv1.3'])('%s', maxVersion => {
  test('exchanges data with a server whose fingerprint matches', async () => {
    const client = peers.connectTls(await peers.startTlsServer({maxVersion}));

    client.write(Buffer.from('hello'));

    expect(String(await client.waitForBytes(5))).toBe('hello');
  });

  test('presents the client certificate', async () => {
    const server = await peers.startTlsServer({maxVersion});

    peers.connectTls(server, {identity});

    const socket = await waitUntil(() => server.sockets[0]);
    expect(socket.getPeerCertificate().subject.CN).toBe('Ana');
  });

  test.each([
    ['certificateUntrusted', null],
    ['certificateChanged', 'ab'.repeat(32)],
  ])('aborts the handshake with %s', async (code, expectedFingerprint) => {
    const server = await peers.startTlsServer({maxVersion});
    const client = peers.connectTls(server, {identity, expectedFingerprint});

    client.write(Buffer.from('password'));

    expect(await client.waitForClose()).toMatchObject({
      code,
      details: {fingerprint: peers.fingerprint, reachedServer: true},
    });
    await waitUntil(() => server.failures.length > 0);
    expect(server.sockets).toEqual([]);
  });
});

test.each([
  ['a name', 'localhost', '127.0.0.1'],
  ['an IPv6 literal', '::1', '::1'],
])('reports the address that it reached for %s', async (_, host, address) => {
  const {port} = await peers.startTlsServer({host: address});

  const client = peers.connectTls({host, port});

  expect(await client.waitForOpen()).toEqual({
    fingerprint: peers.fingerprint,
    remoteAddress: address,
    remotePort: port,
  });
});

test('sends the host name as SNI', async () => {
  const server = await peers.startTlsServer();

  peers.connectTls({host: 'localhost', port: server.port});

  const socket = await waitUntil(() => server.sockets[0]);
  expect(socket.servername).toBe('localhost');
});

test('delivers 8 MB in order in both directions', async () => {
  const bytes = randomBytes(8 * MEGABYTE);
  const client = peers.connectTls(await peers.startTlsServer());

  client.write(bytes);

  expect((await client.waitForBytes(bytes.length)).equals(bytes)).toBe(true);
});

test('counts bytes as pending until the server has received them', async () => {
  const server = await peers.startTlsServer({onSocket: () => {}});
  const client = peers.connectTls(server);
  const socket = await waitUntil(() => server.sockets[0]);

  client.write(new Uint8Array(32 * MEGABYTE));
  expect(client.getPendingByteCount()).toBeGreaterThan(16 * MEGABYTE);

  socket.resume();
  await waitUntil(() => client.getPendingByteCount() === 0);
});

test('delivers what was written just before close', async () => {
  const received = [];
  const server = await peers.startTlsServer({
    onSocket: socket => socket.on('data', chunk => received.push(`${chunk}`)),
  });
  const client = peers.connectTls(server);
  await client.waitForOpen();

  client.write(Buffer.from('last'));
  client.close();

  await waitUntil(() => server.sockets[0]?.destroyed);
  expect(received).toEqual(['last']);
  expect(client.closes).toEqual([]);
});

test('delivers the last data before an orderly close by the server', async () => {
  const server = await peers.startTlsServer();
  const client = peers.connectTls(server);

  (await waitUntil(() => server.sockets[0])).end('kicked');

  expect(await client.waitForClose()).toBeNull();
  expect(String(await client.waitForBytes(6))).toBe('kicked');
});

test('reports connectionLost when the server vanishes', async () => {
  const server = await peers.startTlsServer();
  const client = peers.connectTls(server);
  await client.waitForOpen();

  (await waitUntil(() => server.sockets[0])).destroy();

  expect(await client.waitForClose()).toMatchObject({
    code: 'connectionLost',
    details: {reachedServer: true},
  });
});

test('reports refused for a closed port', async () => {
  const port = await findFreePort();

  const client = peers.connectTls({host: '127.0.0.1', port});

  expect(await client.waitForClose()).toMatchObject({
    code: 'refused',
    details: {reachedServer: false},
  });
});

test.each([
  ['handshakeReset', socket => socket.resetAndDestroy()],
  ['tlsFailed', socket => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n')],
])('reports %s for a server that does no TLS', async (code, onSocket) => {
  const client = peers.connectTls(await peers.startTcpServer(onSocket));

  expect(await client.waitForClose()).toMatchObject({
    code,
    details: {reachedServer: true},
  });
});

test('reports hostNotFound for a host that contains a space', async () => {
  const client = peers.connectTls({host: 'local host', port: 64738});

  expect(await client.waitForClose()).toMatchObject({code: 'hostNotFound'});
});

test('reports tlsFailed for a corrupt identity before it dials', async () => {
  const client = peers.connectTls(await peers.startTlsServer(), {
    identity: {...identity, privateKeyPem: 'corrupt'},
  });

  expect(await client.waitForClose()).toMatchObject({
    code: 'tlsFailed',
    details: {reachedServer: false},
  });
});
