import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../dev/fakeMumble';
import {LOSS_GRACE_MS} from '../../src/sessions/createRiderPresence';
import {LOGIN_DURATION_MS, createTestClient} from '../support/createTestClient';
import {RIDE_CHANNEL, createIdleRider, joinRide} from './support';

const VAN = {host: VAN_HOST, port: VAN_PORT, channelPath: ['Van crew']};

let client;

beforeEach(async () => {
  client = await createTestClient();
});

afterEach(() => client.close());

async function reconnect({advance, setOnline}) {
  setOnline(false);
  await advance(100);
  setOnline(true);
  await advance(LOGIN_DURATION_MS);
}

/** Holds the key briefly, and returns the hosts that received voice. */
async function talk({advance, controls, engine}) {
  controls.clearRecords();
  engine.pressKey('test', 'hold');
  await advance(200);
  engine.releaseKey('test');
  await advance(500);
  return [
    ...new Set(controls.getReceivedVoice().map(voice => voice.host)),
  ].sort();
}

/** Lets `name` speak briefly, and returns the packets that reached the engine. */
async function listenTo({advance, controls, engine}, name, host = ALPINE_HOST) {
  const receiveVoice = jest.spyOn(engine, 'receiveVoice').mockClear();
  controls.speak(host, name, 200);
  await advance(500);
  return receiveVoice.mock.calls.map(([, packet]) => packet);
}

const getOwnUser = ({users, ownSession}) => users.get(ownSession);

test('nothing is transmitted on first use before the rider acts', async () => {
  const {advance, controls} = await joinRide(client);

  await advance(1000);

  expect(controls.getReceivedVoice()).toEqual([]);
});

test('of two servers, only the first hears the rider', async () => {
  const rider = await joinRide(client);
  await rider.connect(VAN);

  expect(await talk(rider)).toEqual([ALPINE_HOST]);
});

test('both servers hear the rider when both are chosen', async () => {
  const rider = await joinRide(client);
  const vanId = await rider.connect(VAN);

  rider.sessions.setTalkServers([rider.serverId, vanId]);

  expect(await talk(rider)).toEqual([VAN_HOST, ALPINE_HOST]);
});

test('the second server does not hear the rider while the first reconnects', async () => {
  const rider = await joinRide(client);
  await rider.connect(VAN);
  rider.controls.dropLink(ALPINE_HOST);
  await rider.advance(200);

  expect(await talk(rider)).toEqual([]);
  expect(rider.cues).toContain('blocked');
});

describe('after a kick from the server that hears the rider', () => {
  async function kickFromTalkServer() {
    const rider = await joinRide(client);
    const vanId = await rider.connect(VAN);
    rider.controls.kick(ALPINE_HOST);
    await rider.advance(200);
    return {...rider, vanId};
  }

  test('the other server does not hear them', async () => {
    expect(await talk(await kickFromTalkServer())).toEqual([]);
  });

  test('dismissing the kick does not choose the other server', async () => {
    const rider = await kickFromTalkServer();

    rider.sessions.disconnect(rider.serverId);

    expect(await talk(rider)).toEqual([]);
  });

  test('the other server hears them once it is chosen', async () => {
    const rider = await kickFromTalkServer();

    rider.sessions.setTalkServers([rider.vanId]);

    expect(await talk(rider)).toEqual([VAN_HOST]);
  });

  test('connecting again restores the choice', async () => {
    const rider = await kickFromTalkServer();

    rider.sessions.connect(rider.serverId);
    await rider.advance(LOGIN_DURATION_MS);

    expect(await talk(rider)).toEqual([ALPINE_HOST]);
  });
});

test('the second server is heard', async () => {
  const rider = await joinRide(client);
  await rider.connect(VAN);

  expect(await listenTo(rider, 'Petra', VAN_HOST)).not.toEqual([]);
});

test('speech from before a drop is not sent after it', async () => {
  const rider = await joinRide(client);
  rider.controls.setUdpBlocked(ALPINE_HOST, true);
  rider.controls.silenceLink();
  await talk(rider);

  await reconnect(rider);

  expect(rider.getRideSession().state).toBe('connected');
  expect(rider.controls.getReceivedVoice()).toEqual([]);
});

test('an open microphone is heard only in the rejoined channel', async () => {
  const rider = await joinRide(client);
  await rider.storage.audioSettings.update({mode: 'open'});

  await reconnect(rider);

  const channelIds = rider.controls
    .getReceivedVoice()
    .map(voice => voice.channelId);
  expect(new Set(channelIds)).toEqual(new Set([RIDE_CHANNEL.id]));
});

test('volume and mute of other riders persist after a reconnect', async () => {
  const rider = await joinRide(client);
  await rider.sessions.setUserPref(rider.serverId, 'Jonas', {volumePct: 150});
  await rider.sessions.setUserPref(rider.serverId, 'Mara', {muted: true});

  await reconnect(rider);

  expect((await listenTo(rider, 'Jonas'))[0].gain).toBe(1.5);
  expect(await listenTo(rider, 'Mara')).toEqual([]);
});

test('a muted rider stays muted under a name in another letter case', async () => {
  const rider = await joinRide(client);

  await rider.sessions.setUserPref(rider.serverId, 'mara', {muted: true});

  expect(await listenTo(rider, 'Mara')).toEqual([]);
});

test('self-mute persists after a reconnect', async () => {
  const rider = await joinRide(client);
  rider.call.setMuted(true);

  await reconnect(rider);

  expect(getOwnUser(rider.getRideSession()).selfMute).toBe(true);
  expect(await talk(rider)).toEqual([]);
});

test('ending deafening restores an unmuted microphone', async () => {
  const rider = await joinRide(client);
  rider.call.setDeafened(true);
  await rider.advance(500);

  rider.call.setDeafened(false);
  await rider.advance(500);

  expect(await talk(rider)).toEqual([ALPINE_HOST]);
});

test('a reconnect does not restart the audio devices', async () => {
  const rider = await joinRide(client);
  const stopCapture = jest.spyOn(rider.services.audioDevice, 'stopCapture');
  const stopPlayback = jest.spyOn(rider.services.audioDevice, 'stopPlayback');

  await reconnect(rider);

  expect(stopCapture).not.toHaveBeenCalled();
  expect(stopPlayback).not.toHaveBeenCalled();
});

test('Disconnect releases the audio devices and every timer', async () => {
  const {advance, engine, scheduler, sessions} = await joinRide(client);

  sessions.disconnectAll();
  await advance(LOGIN_DURATION_MS);

  expect(engine.store.getState()).toMatchObject({
    isCapturing: false,
    isPlaying: false,
  });
  expect(scheduler.getPendingCount()).toBe(0);
});

test('with the microphone denied, the call is listen-only', async () => {
  client.services.permissions.setAnswer('microphone', 'denied');

  const rider = await joinRide(client);

  expect(rider.call.store.getState().microphone).toBe('denied');
  expect(await talk(rider)).toEqual([]);
  expect(await listenTo(rider, 'Ana')).not.toEqual([]);
});

test('a permission granted in the system settings applies on return to the app', async () => {
  const {appState, permissions} = client.services;
  permissions.setAnswer('microphone', 'blocked');
  const rider = await joinRide(client);
  appState.setForeground(false);

  permissions.setStatus('microphone', 'granted');
  appState.setForeground(true);
  await rider.advance(100);

  expect(await talk(rider)).toEqual([ALPINE_HOST]);
});

test('a permission that cannot be read does not stop the app from starting', async () => {
  jest
    .spyOn(client.services.permissions, 'getStatus')
    .mockRejectedValue(new Error('no activity'));

  await expect(client.start()).resolves.toBeUndefined();
});

test('a server mute has a cue', async () => {
  const {advance, controls, cues} = await joinRide(client);

  controls.setServerMute(ALPINE_HOST, true);
  await advance(500);

  expect(cues).toEqual(['serverMuted']);
});

test('a server mute has a notice while it lasts', async () => {
  const {advance, controls, getRideSession} = await joinRide(client);
  controls.setServerMute(ALPINE_HOST, true);
  await advance(500);
  expect(getRideSession().notice.code).toBe('serverMuted');

  controls.setServerMute(ALPINE_HOST, false);
  await advance(500);

  expect(getRideSession().notice).toBeNull();
});

test('muting a rider who is speaking clears their mark', async () => {
  const {advance, controls, serverId, sessions} = await joinRide(client);
  controls.speak(ALPINE_HOST, 'Ana', 2000);
  await advance(300);
  expect(Object.keys(sessions.speakingStore.getState())).toHaveLength(1);

  await sessions.setUserPref(serverId, 'Ana', {muted: true});
  await advance(40);

  expect(sessions.speakingStore.getState()).toEqual({});
});

test('a drop clears who is speaking', async () => {
  const {advance, controls, sessions, setOnline} = await joinRide(client);
  controls.speak(ALPINE_HOST, 'Ana', 2000);
  await advance(300);
  expect(Object.keys(sessions.speakingStore.getState())).toHaveLength(1);

  setOnline(false);

  expect(sessions.speakingStore.getState()).toEqual({});
});

test.each([
  [true, ['riderLost']],
  [false, []],
])(
  'with riderCuesOn %s, a lost rider is shown and plays %j',
  async (riderCuesOn, expectedCues) => {
    const {advance, call, controls, cues, storage} = await createIdleRider();
    await storage.audioSettings.update({riderCuesOn});

    controls.removeRider(ALPINE_HOST, 'Ana');
    await advance(LOSS_GRACE_MS + 500);

    expect(call.store.getState().riderEvent).toMatchObject({
      type: 'lost',
      name: 'Ana',
    });
    expect(cues).toEqual(expectedCues);
  },
);

test('a rider whom an admin renames is not announced as lost', async () => {
  const {advance, cues, serverId, sessions, settle} = await createIdleRider();
  const admin = sessions.getAdmin(serverId);
  const {id} = await settle(admin.findRegisteredUser('Ana'));

  await settle(admin.renameRegisteredUser(id, 'Anabela'));
  await advance(LOSS_GRACE_MS);

  expect(cues).toEqual([]);
});
