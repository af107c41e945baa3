import {ALPINE_HOST, createFakeMumble} from '../../../dev/fakeMumble';
import {createManualScheduler} from '../../../dev/standIns/manualScheduler';
import {encodeMessage} from '../../../src/mumble/wire/messages';
import {concatBytes} from '../../../src/utils/bytes';
import TestClient from './TestClient';

export const SUNDAY_RIDE_ID = 1;
const ROUND_TRIPS_MS = 500;

/** Fake servers on a manual clock. */
export function createFakeSetup() {
  const scheduler = createManualScheduler();
  const {network, controls, servers} = createFakeMumble({scheduler});

  function startClient({
    host = ALPINE_HOST,
    clientNetwork = network,
    ...options
  } = {}) {
    const client = new TestClient({network: clientNetwork, scheduler});
    client.transport.connect({
      host,
      port: servers.get(host)?.port ?? 64738,
      username: 'Noor',
      identity: {certificatePem: options.username ?? 'Noor'},
      expectedFingerprint: servers.get(host)?.fingerprint,
      ...options,
    });
    return client;
  }

  /** Advances the clock by `durationMs`, and then settles like `promise`. */
  async function settle(promise, durationMs = ROUND_TRIPS_MS) {
    await Promise.allSettled([promise, scheduler.advanceAsync(durationMs)]);
    return promise;
  }

  const connect = options => settle(startClient(options));

  async function connectToRide(options) {
    const client = await connect(options);
    await settle(client.transport.joinChannel(SUNDAY_RIDE_ID));
    return client;
  }

  return {
    scheduler,
    network,
    controls,
    servers,
    startClient,
    settle,
    connect,
    connectToRide,
  };
}

export const MINIMAL_LOGIN = [
  ['ChannelState', {channelId: 0, name: 'Root'}],
  ['UserState', {session: 1, name: 'Noor'}],
  ['UserState', {session: 2, name: 'Ana'}],
  ['ServerSync', {session: 1}],
];

/** A client whose TLS connection is open, with a server that sends only what the test passes in. */
export async function openScriptedConnection(
  scheduler = createManualScheduler(),
) {
  const callbacks = {};
  const socket = {
    write() {},
    send() {},
    close() {},
    getPendingByteCount: () => 0,
  };
  const openSocket = (options, socketCallbacks) => {
    Object.assign(callbacks, {...socketCallbacks, ...callbacks});
    return socket;
  };
  const network = {
    resolveSrv: async () => [],
    connectTls: openSocket,
    openUdp: openSocket,
  };
  const client = new TestClient({network, scheduler});
  client.transport.connect({
    host: 'scripted.example.org',
    port: 1,
    username: 'Noor',
  });
  await scheduler.advanceAsync(0);
  callbacks.onOpen({remoteAddress: '192.0.2.1'});

  /** Delivers `[name, message]` pairs as one read. */
  const receive = (...messages) =>
    callbacks.onData(concatBytes(messages.map(pair => encodeMessage(...pair))));
  return {client, scheduler, callbacks, receive};
}

export async function logInScripted(scheduler) {
  const connection = await openScriptedConnection(scheduler);
  connection.receive(...MINIMAL_LOGIN);
  return connection;
}
