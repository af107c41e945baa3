import {
  startDante,
  startMicrosocks,
  startTinyproxy,
} from '../../support/proxies';
import {createRideGroup, startRideServer} from '../../support/rideGroup';

const CREDENTIALS = {username: 'rider', password: 'secret'};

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

async function joinThroughProxy(startProxy, proxyChanges) {
  const {proxy, stop} = await startProxy();
  group.addCleanup(stop);
  const rider = await group.createRider('Sam');
  const {id: proxyId} = await rider.storage.proxies.add({
    ...proxy,
    ...proxyChanges,
  });
  const serverId = await rider.connect(server, {proxyId});
  return {...rider, serverId, stopProxy: stop};
}

test.each([
  ['tinyproxy', 'tcp', () => startTinyproxy(CREDENTIALS)],
  ['microsocks', 'tcp', () => startMicrosocks(CREDENTIALS)],
  ['Dante', 'udp', () => startDante()],
])(
  'voice passes both ways through %s over %s, with no direct traffic',
  async (_name, transport, startProxy) => {
    const sam = await joinThroughProxy(startProxy);
    const ana = await group.joinRide('Ana', server);
    await group.advanceUntil(() => sam.getSession().transport === transport);

    await group.sendSpeech(sam, ana);
    await group.sendSpeech(ana, sam);
    await sam.sessions.pingSavedServer(sam.serverId);

    expect(sam.getSession().transport).toBe(transport);
    expect(sam.tap.directOperations).toEqual([]);
  },
);

test('with voice direct, UDP bypasses an HTTP proxy', async () => {
  const sam = await joinThroughProxy(() => startTinyproxy(), {
    voiceViaProxy: false,
  });

  await group.advanceUntil(() => sam.getSession().transport === 'udp');

  expect(sam.tap.directOperations).not.toContain('connectTls');
});

test.each([
  [
    'proxyAuthFailed',
    'tinyproxy',
    () => startTinyproxy({...CREDENTIALS, password: 'other'}),
  ],
  [
    'proxyAuthFailed',
    'microsocks',
    () => startMicrosocks({...CREDENTIALS, password: 'other'}),
  ],
  [
    'proxyRefused',
    'tinyproxy',
    () => startTinyproxy({...CREDENTIALS, allowedPorts: [443]}),
  ],
  ['proxyRefused', 'Dante', () => startDante({blockedPorts: [server.port]})],
])('%s from %s ends the session', async (code, _name, startProxy) => {
  const sam = await joinThroughProxy(startProxy, CREDENTIALS);

  expect(sam.getSession()).toMatchObject({state: 'failed', error: {code}});
});

test('a proxy that stops during a ride is retried, and never bypassed', async () => {
  const sam = await joinThroughProxy(() => startMicrosocks());

  await sam.stopProxy();
  await sam.waitForState('reconnecting');
  await group.advanceUntil(
    () => sam.getSession().error.code === 'proxyUnreachable',
  );

  expect(sam.getSession().state).toBe('reconnecting');
  expect(sam.tap.directOperations).toEqual([]);
});
