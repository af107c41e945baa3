import {loadAddon} from '../../../dev/addon/loadAddon';
import {findFreePort} from '../../../dev/servers/findFreePort';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createLoopbackPeers} from '../../support/loopbackPeers';
import {
  startDante,
  startMicrosocks,
  startTinyproxy,
} from '../../support/proxies';

const CREDENTIALS = {username: 'rider', password: 'secret'};
const services = createNativeServices(loadAddon());
const startedProxies = [];
let peers;

async function startProxy(start, options) {
  const started = await start(options);
  startedProxies.push(started);
  return started;
}

beforeAll(async () => {
  peers = await createLoopbackPeers(services);
});

afterEach(async () => {
  peers.closeAll();
  await Promise.all(startedProxies.splice(0).map(({stop}) => stop()));
});

describe.each([
  ['tinyproxy', startTinyproxy],
  ['microsocks', startMicrosocks],
  ['Dante', startDante],
])('%s', (_, start) => {
  test('carries TLS to a name that the proxy resolves', async () => {
    const {proxy} = await startProxy(start, CREDENTIALS);
    const {port} = await peers.startTlsServer();
    const client = peers.connectTls({host: 'localhost', port}, {proxy});

    client.write(Buffer.from('hello'));

    expect(String(await client.waitForBytes(5))).toBe('hello');
    expect(client.info.remoteAddress).toBeNull();
  });

  test('reports proxyTargetUnreachable for a closed port', async () => {
    const {proxy} = await startProxy(start);
    const target = {host: '127.0.0.1', port: await findFreePort()};

    const client = peers.connectTls(target, {proxy});

    expect(await client.waitForClose()).toMatchObject({
      code: 'proxyTargetUnreachable',
      details: {reachedServer: false},
    });
  });
});

describe.each([
  ['tinyproxy', startTinyproxy],
  ['microsocks', startMicrosocks],
])('%s', (_, start) => {
  test.each([
    ['a wrong password', {password: 'wrong'}],
    ['missing credentials', {username: null, password: null}],
  ])('reports proxyAuthFailed for %s', async (__, changes) => {
    const {proxy} = await startProxy(start, CREDENTIALS);

    const client = peers.connectTls(await peers.startTlsServer(), {
      proxy: {...proxy, ...changes},
    });

    expect((await client.waitForClose()).code).toBe('proxyAuthFailed');
  });

  test('reaches an IPv6 literal', async () => {
    const {proxy} = await startProxy(start);
    const server = await peers.startTlsServer({host: '::1'});

    const client = peers.connectTls(server, {proxy});

    expect((await client.waitForOpen()).fingerprint).toBe(peers.fingerprint);
  });

  test('closes UDP with proxyUdpUnsupported and sends nothing directly', async () => {
    const {proxy} = await startProxy(start, CREDENTIALS);
    const server = await peers.startUdpServer();
    const client = peers.openUdp(server, proxy);

    client.send(Uint8Array.of(1));

    expect((await client.waitForClose()).code).toBe('proxyUdpUnsupported');
    expect(server.senders).toEqual([]);
  });
});

test.each([
  ['tinyproxy', startTinyproxy, () => ({allowedPorts: [443]})],
  ['Dante', startDante, port => ({blockedPorts: [port]})],
])('%s reports proxyRefused for a forbidden port', async (_, start, forbid) => {
  const server = await peers.startTlsServer();
  const {proxy} = await startProxy(start, forbid(server.port));

  const client = peers.connectTls(server, {proxy});

  expect((await client.waitForClose()).code).toBe('proxyRefused');
});

test('reports proxyUnreachable and does not connect directly', async () => {
  const server = await peers.startTlsServer();
  const proxy = {type: 'socks5', host: '127.0.0.1', port: await findFreePort()};

  const client = peers.connectTls(server, {proxy});

  expect((await client.waitForClose()).code).toBe('proxyUnreachable');
  expect(server.sockets).toEqual([]);
});

test('reports proxyProtocol when a SOCKS5 proxy is set as HTTP', async () => {
  const {proxy} = await startProxy(startMicrosocks);

  const client = peers.connectTls(await peers.startTlsServer(), {
    proxy: {...proxy, type: 'http'},
  });

  expect((await client.waitForClose()).code).toBe('proxyProtocol');
});

test.each(['127.0.0.1', 'localhost'])(
  'relays UDP to %s through Dante',
  async host => {
    const {proxy} = await startProxy(startDante);
    const {port} = await peers.startUdpServer();
    const client = peers.openUdp({host, port}, proxy);

    client.send(Uint8Array.of(1, 2, 3));

    expect(await client.waitForDatagram()).toEqual([1, 2, 3]);
  },
);

test('closes UDP when the proxy ends the association', async () => {
  const {proxy, stop} = await startProxy(startDante);
  const client = peers.openUdp(await peers.startUdpServer(), proxy);
  client.send(Uint8Array.of(1));
  await client.waitForDatagram();

  await stop();

  expect((await client.waitForClose()).code).toBe('connectionLost');
});
