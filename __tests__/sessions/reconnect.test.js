import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../dev/fakeMumble';
import {RETRY_INTERVAL_MS} from '../../src/sessions/retryPolicy';
import {LOGIN_DURATION_MS} from '../support/createTestClient';
import {
  RIDE_CHANNEL,
  createIdleClient,
  createIdleRider,
  joinRide,
} from './support';

const RECONNECT_MS = RETRY_INTERVAL_MS + LOGIN_DURATION_MS;
const IN_RIDE_CHANNEL = {state: 'connected', channelId: RIDE_CHANNEL.id};

function getPeakAttemptCount(controls) {
  const timesMs = controls
    .getConnectionAttempts()
    .filter(attempt => attempt.reachedServer)
    .map(attempt => attempt.timeMs);
  const countWindow = startMs =>
    timesMs.filter(timeMs => timeMs >= startMs && timeMs <= startMs + 120000)
      .length;
  return Math.max(...timesMs.map(countWindow));
}

test('losing the network plays the falling cue and counts down from 10 s', async () => {
  const {scheduler, cues, setOnline, getRideSession} = await createIdleRider();

  setOnline(false);

  expect(cues).toEqual(['linkLost']);
  expect(getRideSession()).toMatchObject({
    state: 'reconnecting',
    isOffline: true,
    nextRetryAtMs: scheduler.getTimeMs() + 10000,
  });
});

test('the returning network reconnects at once, with the rising cue', async () => {
  const {advance, cues, setOnline, getRideSession} = await createIdleRider();
  setOnline(false);
  await advance(35000);

  setOnline(true);
  await advance(LOGIN_DURATION_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  expect(cues).toEqual(['linkLost', 'linkRestored']);
});

test('an unreachable server is tried every 10 s, without limit', async () => {
  const {advance, controls} = await createIdleRider();
  controls.clearRecords();
  controls.setConnectError(ALPINE_HOST, 'refused');

  controls.dropLink();
  await advance(205000);

  expect(controls.getConnectionAttempts()).toHaveLength(20);
});

test('retries run while the app is in the background', async () => {
  const {advance, controls, services, getRideSession} = await createIdleRider();
  services.appState.setForeground(false);

  controls.dropLink();
  await advance(RECONNECT_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
});

test('a link that goes silent is detected within 15 s', async () => {
  const {advance, controls, getRideSession} = await createIdleRider();

  controls.silenceLink();
  await advance(15000);

  expect(getRideSession()).toMatchObject({
    state: 'reconnecting',
    error: {code: 'linkSilent'},
  });
});

test('a change from Wi-Fi to mobile data logs in again at once', async () => {
  const {advance, controls, services, getRideSession} = await createIdleRider();
  const {ownSession} = getRideSession();

  controls.changeAddress();
  services.networkStatus.setStatus({networkId: 'mobile'});
  await advance(LOGIN_DURATION_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  expect(getRideSession().ownSession).not.toBe(ownSession);
});

test('a repeated network status leaves the link alone', async () => {
  const {cues, services} = await createIdleRider();

  services.networkStatus.setStatus({isConnected: true});

  expect(cues).toEqual([]);
});

test('Retry now skips the countdown', async () => {
  const {advance, controls, sessions, serverId, getRideSession} =
    await createIdleRider();
  controls.dropLink();
  await advance(LOGIN_DURATION_MS);

  sessions.retryNow(serverId);
  await advance(LOGIN_DURATION_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
});

test('Disconnect during the countdown ends all attempts', async () => {
  const {advance, controls, sessions, serverId, setOnline} =
    await createIdleRider();
  setOnline(false);
  controls.clearRecords();

  sessions.disconnect(serverId);
  setOnline(true);
  await advance(30000);

  expect(controls.getConnectionAttempts()).toEqual([]);
});

test('Disconnect before the credentials have loaded opens no socket', async () => {
  const {addServer, advance, controls, sessions} = await createIdleClient();
  const serverId = await addServer();

  sessions.connect(serverId);
  sessions.disconnect(serverId);
  await advance(LOGIN_DURATION_MS);

  expect(controls.getConnectionAttempts()).toEqual([]);
});

test.each([
  ['kicked', controls => controls.kick(ALPINE_HOST, 'Too loud')],
  ['banned', controls => controls.ban(ALPINE_HOST, 'Too loud')],
  ['replaced', controls => controls.replaceSession(ALPINE_HOST)],
])('being %s stops the retries, with a cue', async (code, endSession) => {
  const {advance, controls, cues, setOnline, getRideSession} =
    await createIdleRider();
  controls.clearRecords();

  endSession(controls);
  await advance(30000);
  setOnline(false);
  setOnline(true);
  await advance(30000);

  expect(getRideSession()).toMatchObject({state: 'failed', error: {code}});
  expect(cues).toEqual(['retriesStopped']);
  expect(controls.getConnectionAttempts()).toEqual([]);
});

test('a changed certificate stops the retries, with a cue', async () => {
  const {advance, controls, cues, getRideSession} = await createIdleRider();

  controls.changeCertificate(ALPINE_HOST);
  controls.dropLink();
  await advance(RECONNECT_MS);

  expect(getRideSession()).toMatchObject({
    state: 'failed',
    error: {code: 'certificateChanged'},
  });
  expect(cues).toEqual(['linkLost', 'retriesStopped']);
});

test.each([
  [
    'a name in use',
    (controls, isOn) =>
      controls.setLoginRefusal(
        ALPINE_HOST,
        isOn ? {type: 'usernameInUse'} : null,
      ),
  ],
  [
    'a full server',
    (controls, isOn) =>
      controls.setLoginRefusal(ALPINE_HOST, isOn ? {type: 'serverFull'} : null),
  ],
  [
    'a failed DNS lookup',
    (controls, isOn) =>
      controls.setConnectError(ALPINE_HOST, isOn ? 'hostNotFound' : null),
  ],
  [
    'a socket that the system cannot open',
    (controls, isOn) =>
      controls.setConnectError(ALPINE_HOST, isOn ? 'internalError' : null),
  ],
])('%s during a ride is retried', async (_title, setFault) => {
  const {advance, controls, getRideSession} = await createIdleRider();
  setFault(controls, true);
  controls.dropLink();
  await advance(RECONNECT_MS);

  setFault(controls, false);
  await advance(RECONNECT_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
});

test('a keychain that is locked during a reconnect is read again', async () => {
  const {advance, controls, services, getRideSession} = await createIdleRider();
  jest
    .spyOn(services.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('locked'));
  controls.dropLink();
  await advance(RECONNECT_MS);
  expect(getRideSession().error.code).toBe('keychainUnreadable');

  await advance(RECONNECT_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
});

test('a failed SRV lookup during a ride leads to the last target, not to another server on the typed address', async () => {
  const client = await createIdleClient();
  const {advance, controls} = client;
  controls.setSrvRecords(VAN_HOST, [
    {host: ALPINE_HOST, port: 64738, priority: 0, weight: 0},
  ]);
  const {getRideSession} = await joinRide(client, {
    host: VAN_HOST,
    port: VAN_PORT,
    certFingerprint: controls.getFingerprint(ALPINE_HOST),
  });

  controls.setSrvRecords(VAN_HOST, []);
  controls.dropLink();
  await advance(RECONNECT_MS);

  expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
});

describe('the autoban budget', () => {
  async function flapNetwork({advance, setOnline}, flapCount) {
    for (let index = 0; index < flapCount; index++) {
      setOnline(false);
      await advance(500);
      setOnline(true);
      await advance(1500);
    }
  }

  test('a flapping network causes at most 8 connections per 120 s', async () => {
    const rider = await createIdleRider();

    await flapNetwork(rider, 150);

    expect(getPeakAttemptCount(rider.controls)).toBe(8);
  });

  test('taps on Retry now cause at most 10 connections per 120 s', async () => {
    const {advance, controls, sessions, serverId} = await createIdleRider();
    controls.setLoginRefusal(ALPINE_HOST, {type: 'serverFull'});
    controls.dropLink();

    for (let index = 0; index < 200; index++) {
      await advance(1000);
      sessions.retryNow(serverId);
    }

    expect(getPeakAttemptCount(controls)).toBe(10);
  });

  test('the countdown shows the true time of a delayed attempt', async () => {
    const rider = await createIdleRider();
    const {advance, controls, scheduler, getRideSession} = rider;
    await flapNetwork(rider, 8);
    const waitMs = getRideSession().nextRetryAtMs - scheduler.getTimeMs();
    controls.clearRecords();

    await advance(waitMs - 1);
    expect(controls.getConnectionAttempts()).toEqual([]);
    await advance(LOGIN_DURATION_MS);

    expect(waitMs).toBeGreaterThan(RETRY_INTERVAL_MS);
    expect(getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  });

  test('attempts that are cancelled during the SRV lookup are free', async () => {
    const rider = await createIdleRider();
    const resolveSrv = jest
      .spyOn(rider.services.network, 'resolveSrv')
      .mockReturnValue(new Promise(() => {}));
    await flapNetwork(rider, 10);

    resolveSrv.mockRestore();
    await flapNetwork(rider, 1);

    expect(rider.getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  });

  test('without budget, a link that outlasts a short loss of signal is kept', async () => {
    const rider = await createIdleRider();
    const {advance, controls, services} = rider;
    await flapNetwork(rider, 7);

    controls.silenceLink();
    services.networkStatus.setStatus({isConnected: false});
    await advance(3000);
    controls.resumeLink();
    services.networkStatus.setStatus({isConnected: true});
    await advance(LOGIN_DURATION_MS);

    expect(rider.getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  });

  test('without budget, a network change keeps the working link', async () => {
    const rider = await createIdleRider();
    await flapNetwork(rider, 7);

    rider.services.networkStatus.setStatus({networkId: 'mobile'});

    expect(rider.getRideSession()).toMatchObject(IN_RIDE_CHANNEL);
  });
});
