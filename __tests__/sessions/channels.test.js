import {ALPINE_HOST, MARSHALS_CHANNEL_PASSWORD} from '../../dev/fakeMumble';
import {RETRY_INTERVAL_MS} from '../../src/sessions/retryPolicy';
import {LOGIN_DURATION_MS} from '../support/createTestClient';
import {RIDE_CHANNEL, createIdleClient, createIdleRider} from './support';

const CAFE_CHANNEL_ID = 2;
const ANNOUNCEMENTS_CHANNEL_ID = 3;
const MARSHALS_CHANNEL_ID = 4;

async function dropAndReconnect({advance, controls}, changeServer = () => {}) {
  controls.dropLink();
  await advance(LOGIN_DURATION_MS);
  await changeServer();
  await advance(RETRY_INTERVAL_MS);
}

test('an unregistered rider returns to the channel that they last joined', async () => {
  const rider = await createIdleRider();
  await rider.settle(
    rider.sessions.joinChannel(rider.serverId, CAFE_CHANNEL_ID),
  );

  await dropAndReconnect(rider);

  expect(rider.getRideSession()).toMatchObject({
    state: 'connected',
    channelId: CAFE_CHANNEL_ID,
  });
});

test('the session never counts as connected in the root during a rejoin', async () => {
  const rider = await createIdleRider();
  const channelIds = new Set();
  rider.sessions.store.subscribe(({items: [{state, channelId}]}) => {
    if (state === 'connected') {
      channelIds.add(channelId);
    }
  });

  await dropAndReconnect(rider);

  expect([...channelIds]).toEqual([RIDE_CHANNEL.id]);
});

test('a later connect returns to the last channel', async () => {
  const {advance, sessions, serverId, getRideSession} = await createIdleRider();
  sessions.disconnect(serverId);

  sessions.connect(serverId);
  await advance(LOGIN_DURATION_MS);

  expect(getRideSession().channelId).toBe(RIDE_CHANNEL.id);
});

test('a password channel is rejoined with its saved token', async () => {
  const rider = await createIdleRider();
  const {sessions, serverId, settle} = rider;
  await sessions.setTokens(serverId, [MARSHALS_CHANNEL_PASSWORD]);
  await settle(sessions.joinChannel(serverId, MARSHALS_CHANNEL_ID));

  await dropAndReconnect(rider);

  expect(rider.getRideSession().channelId).toBe(MARSHALS_CHANNEL_ID);
});

describe('when the channel was deleted during the outage', () => {
  async function loseChannel() {
    const rider = await createIdleRider();
    await dropAndReconnect(rider, () =>
      rider.controls.removeChannel(ALPINE_HOST, 'Sunday ride'),
    );
    return rider;
  }

  test('a cue and a notice say so', async () => {
    const {cues, getRideSession} = await loseChannel();

    expect(cues).toEqual(['linkLost', 'linkRestored', 'rejoinFailed']);
    expect(getRideSession().notice).toMatchObject({
      code: 'rejoinFailed',
      details: {channelName: 'Sunday ride'},
    });
  });

  test('the rider joins it once it is created again', async () => {
    const {sessions, serverId, settle, getRideSession} = await loseChannel();

    const channelId = await settle(
      sessions
        .getAdmin(serverId)
        .createChannel({parentId: 0, name: 'Sunday ride'}),
    );

    expect(getRideSession()).toMatchObject({channelId, notice: null});
  });

  test('a rider who chose another channel stays there', async () => {
    const {sessions, serverId, settle, getRideSession} = await loseChannel();
    await settle(sessions.joinChannel(serverId, CAFE_CHANNEL_ID));

    await settle(
      sessions
        .getAdmin(serverId)
        .createChannel({parentId: 0, name: 'Sunday ride'}),
    );

    expect(getRideSession()).toMatchObject({
      channelId: CAFE_CHANNEL_ID,
      notice: null,
    });
  });
});

test('a refused rejoin is tried again at the next login', async () => {
  const rider = await createIdleRider();
  const {controls, getRideSession} = rider;
  await dropAndReconnect(rider, () =>
    controls.setRequestDenial(ALPINE_HOST, 'Closed'),
  );
  expect(getRideSession()).toMatchObject({
    channelId: 0,
    notice: {code: 'rejoinFailed'},
  });

  await dropAndReconnect(rider, () =>
    controls.setRequestDenial(ALPINE_HOST, null),
  );

  expect(getRideSession()).toMatchObject({
    channelId: RIDE_CHANNEL.id,
    notice: null,
  });
});

test('a link to the connected server only changes channel', async () => {
  const {advance, controls, sessions, serverId, getRideSession} =
    await createIdleRider();

  sessions.connect(serverId, {channelPath: ['café STOP']});
  await advance(LOGIN_DURATION_MS);

  expect(getRideSession().channelId).toBe(CAFE_CHANNEL_ID);
  expect(controls.getConnectionAttempts()).toHaveLength(1);
});

test("a link's channel is joined after the certificate prompt", async () => {
  const {connect, getSession, sessions, settle} = await createIdleClient();
  const serverId = await connect({
    certFingerprint: null,
    channelPath: RIDE_CHANNEL.path,
  });

  await settle(sessions.trustCertificate(serverId));

  expect(getSession(serverId).channelId).toBe(RIDE_CHANNEL.id);
});

test('a link to a missing channel joins its parent and says so', async () => {
  const {getRideSession} = await createIdleRider({
    channelPath: ['Sunday ride', 'Fast group'],
  });

  expect(getRideSession()).toMatchObject({
    channelId: RIDE_CHANNEL.id,
    notice: {code: 'channelNotFound', details: {channelName: 'Fast group'}},
  });
});

test('a link to a closed channel shows the refusal', async () => {
  const {getRideSession} = await createIdleRider({channelPath: ['Marshals']});

  expect(getRideSession()).toMatchObject({
    state: 'connected',
    notice: {code: 'permissionDenied'},
  });
});

test('a link to a closed channel that is opened during an outage keeps the rider in their channel', async () => {
  const rider = await createIdleRider();

  await dropAndReconnect(rider, () =>
    rider.sessions.connect(rider.serverId, {channelPath: ['Marshals']}),
  );

  expect(rider.getRideSession()).toMatchObject({
    channelId: RIDE_CHANNEL.id,
    notice: {code: 'permissionDenied'},
  });
});

test('a move to a listen-only channel has a cue', async () => {
  const {advance, controls, cues} = await createIdleRider();

  controls.moveUser(ALPINE_HOST, 'Sam', ANNOUNCEMENTS_CHANNEL_ID);
  await advance(LOGIN_DURATION_MS);

  expect(cues).toEqual(['serverMuted']);
});

test('connecting again after a kick repeats the cue of a listen-only channel', async () => {
  const {advance, controls, cues, serverId, sessions} = await createIdleRider({
    channelPath: ['Announcements'],
  });
  await advance(LOGIN_DURATION_MS);
  controls.kick(ALPINE_HOST);
  await advance(LOGIN_DURATION_MS);

  sessions.connect(serverId);
  await advance(LOGIN_DURATION_MS);

  expect(cues).toEqual(['serverMuted', 'retriesStopped', 'serverMuted']);
});
