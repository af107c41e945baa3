import WebSocket from 'ws';

import {buildAddon} from '../../../dev/addon/buildAddon';
import {createBridgeServices} from '../../../dev/live/createBridgeServices';
import {startBridge} from '../../../dev/live/startBridge';
import {createLoopbackPeers} from '../../support/loopbackPeers';
import {waitUntil} from '../../support/waitUntil';

const ORIGIN = 'http://127.0.0.1:5173';
let bridge;
let services;
let peers;

buildAddon();

const createServicesFrom = origin =>
  createBridgeServices({
    port: bridge.port,
    createWebSocket: url => new WebSocket(url, {origin}),
  });

beforeAll(async () => {
  bridge = await startBridge({allowedOrigin: ORIGIN});
  services = createServicesFrom(ORIGIN);
  peers = await createLoopbackPeers(services);
});

afterEach(() => peers.closeAll());

afterAll(() => bridge.close());

test('carries a TLS connection', async () => {
  const client = peers.connectTls(await peers.startTlsServer());

  client.write(Buffer.from('hello'));

  expect(String(await client.waitForBytes(5))).toBe('hello');
  expect(client.info.remoteAddress).toBe('127.0.0.1');
});

test('carries datagrams', async () => {
  const client = peers.openUdp(await peers.startUdpServer());

  client.send(Uint8Array.of(1, 2, 3));

  expect(await client.waitForDatagram()).toEqual([1, 2, 3]);
});

test('preserves the code and details of an error', async () => {
  const client = peers.connectTls(await peers.startTlsServer(), {
    expectedFingerprint: null,
  });

  expect(await client.waitForClose()).toMatchObject({
    code: 'certificateUntrusted',
    details: {fingerprint: peers.fingerprint, reachedServer: true},
  });
});

test('closes the real socket when the page closes its own', async () => {
  const server = await peers.startTlsServer();
  const client = peers.connectTls(server);
  await client.waitForOpen();

  client.close();

  await waitUntil(() => server.sockets[0]?.destroyed);
  expect(client.closes).toEqual([]);
});

test('round-trips an identity through PKCS#12', async () => {
  const {generate, exportPkcs12, importPkcs12} = services.certificates;
  const identity = await generate('Ana');

  const bytes = await exportPkcs12(identity, 'secret');

  expect(await importPkcs12(bytes, 'secret')).toEqual(identity);
});

test.each(['http://127.0.0.1:5174', undefined])(
  'refuses the origin %s',
  async origin => {
    const {certificates} = createServicesFrom(origin);

    await expect(certificates.generate('Ana')).rejects.toMatchObject({
      code: 'unreachable',
    });
  },
);
