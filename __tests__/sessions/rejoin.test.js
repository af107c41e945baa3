import {RETRY_INTERVAL_MS} from '../../src/sessions/retryPolicy';
import {LOGIN_DURATION_MS} from '../support/createTestClient';
import {RIDE_CHANNEL, createIdleRider} from './support';

const CAFE_CHANNEL = {id: 2, path: ['Café stop']};

/** Reconnects, and stalls the link between the login and the reply to the rejoin. */
async function stallRejoin({advance, controls, setOnline, getRideSession}) {
  const {ownSession} = getRideSession();
  setOnline(false);
  setOnline(true);
  while (getRideSession().ownSession === ownSession) {
    await advance(1);
  }
  controls.silenceLink();
}

async function resumeLink({advance, controls}) {
  controls.resumeLink();
  await advance(LOGIN_DURATION_MS);
}

test('unmuting during the rejoin reaches the server', async () => {
  const rider = await createIdleRider();
  rider.call.setMuted(true);
  await stallRejoin(rider);

  rider.call.setMuted(false);
  await resumeLink(rider);

  const {users, ownSession} = rider.getRideSession();
  expect(users.get(ownSession).selfMute).toBe(false);
});

test('a link that is opened during the rejoin is followed', async () => {
  const rider = await createIdleRider();
  await stallRejoin(rider);

  rider.sessions.connect(rider.serverId, {channelPath: CAFE_CHANNEL.path});
  await resumeLink(rider);

  expect(rider.getRideSession().channelId).toBe(CAFE_CHANNEL.id);
});

test('a connection that ends during the rejoin is not announced as restored', async () => {
  const rider = await createIdleRider();
  await stallRejoin(rider);

  await rider.advance(15000 + RETRY_INTERVAL_MS + LOGIN_DURATION_MS);

  expect(rider.cues).toEqual(['linkLost', 'linkRestored']);
});

test('a rejoin that outlasts the request timeout succeeds', async () => {
  const rider = await createIdleRider();
  await stallRejoin(rider);

  await rider.advance(12000);
  await resumeLink(rider);

  expect(rider.cues).toEqual(['linkLost', 'linkRestored']);
  expect(rider.getRideSession().channelId).toBe(RIDE_CHANNEL.id);
});

test('a link that is followed on a stalled connection does not override a later choice', async () => {
  const rider = await createIdleRider();
  const {advance, controls, serverId, sessions, settle} = rider;
  controls.silenceLink();
  sessions.connect(serverId, {channelPath: CAFE_CHANNEL.path});
  await advance(11000);
  await resumeLink(rider);
  await settle(sessions.joinChannel(serverId, RIDE_CHANNEL.id));

  controls.dropLink();
  await advance(RETRY_INTERVAL_MS + LOGIN_DURATION_MS);

  expect(rider.getRideSession().channelId).toBe(RIDE_CHANNEL.id);
});
