import {
  ALPINE_HOST,
  FAKE_PROXIES,
  VAN_HOST,
  VAN_PORT,
} from '../../dev/fakeMumble';
import {pingServer} from '../../src/mumble/pingServer';
import {
  createFakeSetup,
  openScriptedConnection,
} from '../support/mumble/fakeSetup';

let setup;
let scheduler;
let controls;
beforeEach(() => {
  setup = createFakeSetup();
  ({scheduler, controls} = setup);
});

describe('ending', () => {
  test('disconnect reports closed once, without an error', async () => {
    const client = await setup.connect();

    client.transport.disconnect();
    client.transport.disconnect();

    expect(client.events.state.slice(2)).toEqual([
      {state: 'closed', error: null},
    ]);
  });

  test.each([0, 10, 30, 60, 100, 1000])(
    'disconnect after %d ms leaves no socket or timer',
    async delayMs => {
      const client = setup.startClient();
      await scheduler.advanceAsync(delayMs);

      client.transport.disconnect();
      await scheduler.advanceAsync(0);

      expect([
        controls.getOpenSocketCount(),
        scheduler.getPendingCount(),
      ]).toEqual([0, 0]);
    },
  );

  test('nothing follows closed when a listener disconnects during the login', async () => {
    const client = setup.startClient();
    client.transport.on('channels', () => client.transport.disconnect());

    await scheduler.advanceAsync(1000);

    expect(client.eventNames).toEqual(['state', 'channels', 'state']);
    expect(scheduler.getPendingCount()).toBe(0);
  });

  test.each([0, 2500, 4600])(
    'a link that goes silent %d ms after a ping is detected within 15 s',
    async delayMs => {
      const client = await setup.connect();
      await scheduler.advanceAsync(delayMs);

      controls.silenceLink();
      await scheduler.advanceAsync(15000);

      expect(client.error.code).toBe('linkSilent');
    },
  );

  test('survives an 8 s stall', async () => {
    const client = await setup.connect();
    await scheduler.advanceAsync(4500);

    controls.silenceLink();
    await scheduler.advanceAsync(8000);
    controls.resumeLink();
    await scheduler.advanceAsync(60000);

    expect(client.state).toBe('connected');
  });

  test('a server that never answers the login gives loginTimeout', async () => {
    const connection = await openScriptedConnection();

    await connection.scheduler.advanceAsync(15000);

    expect(connection.client.error.code).toBe('loginTimeout');
  });

  test("a refusal carries the server's reason", async () => {
    const refusal = {type: 'serverFull', reason: 'Server is full'};
    controls.setLoginRefusal(null, refusal);

    const {error} = await setup.connect();

    expect(error).toMatchObject({code: 'rejected', details: refusal});
  });
});

describe('SRV records', () => {
  const host = 'club.example.com';
  const connectToVan = options =>
    setup.connect({
      host,
      expectedFingerprint: controls.getFingerprint(VAN_HOST),
      ...options,
    });
  const getAttemptedHosts = () =>
    controls.getConnectionAttempts().map(attempt => attempt.host);

  beforeEach(() =>
    controls.setSrvRecords(host, [
      {host: ALPINE_HOST, port: 64738, priority: 30, weight: 0},
      {host: VAN_HOST, port: VAN_PORT, priority: 20, weight: 1},
      {host: 'heavy.example.com', port: 1, priority: 20, weight: 9},
      {host: 'first.example.com', port: 1, priority: 10, weight: 0},
    ]),
  );

  test('are tried by priority and weight until one connects', async () => {
    const client = await connectToVan();

    expect(getAttemptedHosts()).toEqual([
      'first.example.com',
      'heavy.example.com',
      VAN_HOST,
    ]);
    expect(client.transport.getVoiceTransport()).toBe('udp');
  });

  test('a certificate mismatch does not move on to the next target', async () => {
    const {error} = await connectToVan({expectedFingerprint: '0'.repeat(64)});

    expect([error.code, getAttemptedHosts().at(-1)]).toEqual([
      'certificateChanged',
      VAN_HOST,
    ]);
  });
});

describe('proxies', () => {
  const [socksWithUdp, socksWithoutUdp, http] = FAKE_PROXIES;

  test.each([
    ['SOCKS5 with UDP', socksWithUdp, 'udp'],
    ['SOCKS5 without UDP', socksWithoutUdp, 'tcp'],
    ['HTTP', http, 'tcp'],
  ])(
    'voice through %s sends nothing direct',
    async (label, proxy, transport) => {
      const client = await setup.connect({
        proxy: {...proxy, voiceViaProxy: true},
      });

      await setup.settle(client.sendPackets(1));

      expect(controls.getReceivedVoice()).toMatchObject([{transport}]);
      expect(controls.getDirectHosts()).toEqual([]);
    },
  );

  test('direct voice that the server does not accept uses the tunnel', async () => {
    const client = await setup.connect({
      proxy: {...http, voiceViaProxy: false},
    });

    await setup.settle(client.sendPackets(1));

    expect(controls.getReceivedVoice()).toMatchObject([{transport: 'tcp'}]);
    expect(controls.getDirectHosts()).toEqual([ALPINE_HOST]);
  });

  test('a failed proxy is not followed by a direct attempt', async () => {
    const {error} = await setup.connect({
      proxy: {...socksWithoutUdp, password: 'wrong', voiceViaProxy: true},
    });

    expect([error.code, controls.getDirectHosts()]).toEqual([
      'proxyAuthFailed',
      [],
    ]);
  });
});

describe('pingServer', () => {
  const pingVan = () =>
    setup.settle(pingServer(setup, {host: VAN_HOST, port: VAN_PORT}), 3000);

  test('measures the round trip', async () => {
    const {latencyMs, maxUserCount} = setup.servers.get(VAN_HOST);

    expect(await pingVan()).toEqual({
      pingMs: 2 * latencyMs,
      userCount: 2,
      maxUserCount,
    });
  });

  test('retries after a lost request', async () => {
    controls.setUdpBlocked(null, true);
    scheduler.setTimeout(() => controls.setUdpBlocked(null, false), 100);

    expect(await pingVan()).toMatchObject({userCount: 2});
  });

  test('resolves with null and closes its socket when there is no reply', async () => {
    controls.setUdpBlocked(null, true);

    expect(await pingVan()).toBeNull();
    expect([
      controls.getOpenSocketCount(),
      scheduler.getPendingCount(),
    ]).toEqual([0, 0]);
  });
});
