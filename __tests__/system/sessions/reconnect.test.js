import {once} from 'node:events';
import net from 'node:net';
import {
  RIDE_CHANNEL_NAME,
  createRideGroup,
  startRideServer,
} from '../../support/rideGroup';
import {waitUntil} from '../../support/waitUntil';

let group;
let server;

beforeAll(async () => {
  server = await startRideServer();
});

afterAll(() => server.close());

beforeEach(() => {
  group = createRideGroup();
});

afterEach(() => group.close());

/** A TCP relay to the server. After `changeAddress`, open connections go silent and stay open. */
async function startRelay() {
  const {host, port, fingerprint} = server;
  const sockets = [];
  let localAddress = '127.0.0.1';
  const listener = net.createServer(clientSocket => {
    const serverSocket = net.connect({host, port, localAddress});
    clientSocket.pipe(serverSocket).pipe(clientSocket);
    for (const socket of [clientSocket, serverSocket]) {
      socket.on('error', () => {});
      sockets.push(socket);
    }
  });
  group.addCleanup(() => {
    sockets.forEach(socket => socket.destroy());
    listener.close();
  });
  await once(listener.listen(0, host), 'listening');
  return {
    host,
    port: listener.address().port,
    fingerprint,
    changeAddress(address) {
      sockets.forEach(socket => socket.unpipe());
      localAddress = address;
    },
  };
}

test('acceptance check 4: losing the network plays the falling cue and counts down from 10, and its return reconnects at once with the rising cue', async () => {
  const sam = await group.joinRide('Sam', server);
  const ana = await group.joinRide('Ana', server);

  sam.setOnline(false);
  expect(sam.cues).toEqual(['linkLost']);
  expect(sam.getSession().nextRetryAtMs).toBe(
    group.scheduler.getTimeMs() + 10000,
  );
  // The clock stands still from here, so the countdown cannot cause the attempt.
  sam.setOnline(true);
  await sam.waitForState('connected');

  expect(sam.cues).toEqual(['linkLost', 'linkRestored']);
  expect(sam.getChannelName()).toBe(RIDE_CHANNEL_NAME);
  await group.sendSpeech(sam, ana);
});

test('acceptance check 5: no attempt follows Disconnect within 30 s', async () => {
  const sam = await group.joinRide('Sam', server);

  sam.sessions.disconnect(sam.serverId);
  sam.services.networkStatus.setStatus({networkId: 'mobile'});
  await group.advance(31000, 1000);

  expect(sam.tap.connectionCount).toBe(1);
  expect(sam.sessions.store.getState().items).toEqual([]);
});

test('acceptance check 8: a third server is refused until one of two is disconnected', async () => {
  const sam = await group.joinRide('Sam', server);
  await sam.connect(await group.startServer());

  await expect(sam.connect(server, {username: 'Kim'})).rejects.toMatchObject({
    code: 'sessionLimit',
  });
  sam.sessions.disconnect(sam.serverId);
  sam.sessions.connect(sam.storage.servers.store.getState().items[2].id);

  const getItems = () => sam.sessions.store.getState().items;
  await waitUntil(() => getItems()[1].state !== 'connecting');
  expect(getItems()).toMatchObject([
    {state: 'connected'},
    {state: 'connected'},
  ]);
});

test('riders find each other again after a server restart', async () => {
  const sam = await group.joinRide('Sam', server);
  const ana = await group.joinRide('Ana', server);

  await server.restart();
  await Promise.all([
    sam.waitForState('reconnecting'),
    ana.waitForState('reconnecting'),
  ]);
  await group.advance(10000);
  await Promise.all([
    sam.waitForState('connected'),
    ana.waitForState('connected'),
  ]);

  expect(sam.cues).toEqual(['linkLost', 'linkRestored']);
  expect(sam.getChannelName()).toBe(RIDE_CHANNEL_NAME);
  await group.sendSpeech(ana, sam);
});

test('a rider returns from a new address while the old connection lingers', async () => {
  const relay = await startRelay();
  const sam = await group.joinRide('Sam', relay);
  const ana = await group.joinRide('Ana', server);

  relay.changeAddress('127.0.0.2');
  sam.services.networkStatus.setStatus({networkId: 'mobile'});
  await sam.waitForState('connected');

  await waitUntil(() => server.getLog().includes('Disconnecting ghost'));
  expect(sam.getChannelName()).toBe(RIDE_CHANNEL_NAME);
  await group.sendSpeech(sam, ana);
});

test('a flapping network does not trip the default autoban', async () => {
  const strictServer = await group.startServer({autobanAttempts: 10});
  const sam = await group.joinRide('Sam', strictServer);

  for (let index = 0; index < 30; index++) {
    sam.setOnline(false);
    sam.setOnline(true);
    await waitUntil(
      () =>
        sam.getSession().state === 'connected' ||
        sam.getSession().nextRetryAtMs,
    );
  }
  // The server would reset this new connection if it had banned the address.
  sam.sessions.disconnect(sam.serverId);
  sam.sessions.connect(sam.serverId);
  await waitUntil(() => sam.getSession().state !== 'connecting');

  expect(sam.getSession().state).toBe('connected');
});

test('a listener hears through the tunnel while UDP is blocked, and returns to UDP', async () => {
  const sam = await group.joinRide('Sam', server);
  const ana = await group.joinRide('Ana', server);
  const waitForTransport = transport =>
    group.advanceUntil(() => sam.getSession().transport === transport);
  await waitForTransport('udp');

  sam.tap.isUdpBlocked = true;
  await waitForTransport('tcp');
  await group.sendSpeech(ana, sam);
  await group.sendSpeech(sam, ana);
  sam.tap.isUdpBlocked = false;
  await waitForTransport('udp');
  await group.sendSpeech(ana, sam);

  expect(sam.tap.connectionCount).toBe(1);
});
