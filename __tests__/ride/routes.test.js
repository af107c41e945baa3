import {ROUTE_RETRY_DELAY_MS} from '../../src/ride/createRoutes';
import {createTestRide} from '../support/createTestRide';

const SETTLE_MS = 1000;
const WIRED_HEADSET = {id: 'wired', type: 'wired', name: 'Earphones'};

async function joinWithHeadset() {
  const phone = await createTestRide();
  phone.audioSession.connectHeadset();
  await phone.joinRide();
  return phone;
}

async function joinAndDropHeadset() {
  const phone = await joinWithHeadset();
  phone.audioSession.dropHeadset();
  await phone.advance(SETTLE_MS);
  return phone;
}

test('a call uses the connected headset', async () => {
  const {audioSession} = await joinWithHeadset();

  expect(audioSession.getActiveRoute().type).toBe('bluetooth');
});

test('a call without a headset uses the speaker, not the earpiece', async () => {
  const {audioSession, joinRide} = await createTestRide();

  await joinRide();

  expect(audioSession.getActiveRoute().type).toBe('speaker');
});

test('a connected headset is left alone until audio is needed', async () => {
  const {audioSession, advance} = await createTestRide();

  audioSession.connectHeadset();
  await advance(SETTLE_MS);

  expect(audioSession.getActiveRoute().type).toBe('earpiece');
});

test('a lost headset falls back to the speaker with a cue', async () => {
  const {audioSession, cues} = await joinAndDropHeadset();

  expect(audioSession.getActiveRoute().type).toBe('speaker');
  expect(cues).toEqual(['routeLost']);
});

test('the notification reports a lost headset', async () => {
  const {getNotification} = await joinAndDropHeadset();

  expect(getNotification().text).toMatch('Headset lost');
});

test('a headset that returns under a new id is used again with a cue', async () => {
  const {audioSession, advance, cues} = await joinAndDropHeadset();

  audioSession.connectHeadset({id: 'new', type: 'bluetooth', name: 'Intercom'});
  await advance(SETTLE_MS);

  expect(audioSession.getActiveRoute().id).toBe('new');
  expect(cues).toEqual(['routeLost', 'routeRestored']);
});

test('the route survives a reconnect without a new activation', async () => {
  const {audioSession, advance, setOnline, sessions} = await joinWithHeadset();
  const deactivate = jest.spyOn(audioSession, 'deactivate');

  setOnline(false);
  await advance(SETTLE_MS);
  setOnline(true);
  await advance(SETTLE_MS);

  expect(sessions.store.getState().items[0].state).toBe('connected');
  expect(audioSession.getActiveRoute().type).toBe('bluetooth');
  expect(deactivate).not.toHaveBeenCalled();
});

test('the headset is taken back after another app moves the route', async () => {
  const {audioSession, advance} = await joinWithHeadset();

  await audioSession.selectRoute('earpiece');
  await advance(SETTLE_MS);

  expect(audioSession.getActiveRoute().type).toBe('bluetooth');
});

describe('a headset that refuses the hands-free link', () => {
  async function connectRefusingHeadset() {
    const phone = await createTestRide();
    await phone.joinRide();
    jest
      .spyOn(phone.audioSession, 'selectRoute')
      .mockRejectedValueOnce(new Error('refused'));
    phone.audioSession.connectHeadset();
    await phone.advance(SETTLE_MS);
    return phone;
  }

  test('is not shown as the route in use', async () => {
    const {ride} = await connectRefusingHeadset();

    expect(ride.routes.store.getState().currentRoute.type).toBe('speaker');
  });

  test('is requested again', async () => {
    const {audioSession, advance} = await connectRefusingHeadset();

    await advance(ROUTE_RETRY_DELAY_MS);

    expect(audioSession.getActiveRoute().type).toBe('bluetooth');
  });
});

test('choosing the speaker during a call overrides the headset without a cue', async () => {
  const {ride, audioSession, advance, cues} = await joinWithHeadset();

  await ride.routes.selectRoute('speaker');
  await advance(2 * ROUTE_RETRY_DELAY_MS);

  expect(audioSession.getActiveRoute().type).toBe('speaker');
  expect(cues).toEqual([]);
});

test('the next call returns to the headset after the speaker was chosen', async () => {
  const {ride, audioSession, sessions, advance, joinRide} =
    await joinWithHeadset();
  await ride.routes.selectRoute('speaker');
  sessions.disconnectAll();
  await advance(SETTLE_MS);

  await joinRide();

  expect(audioSession.getActiveRoute().type).toBe('bluetooth');
});

test('the saved route type decides between two headsets', async () => {
  const {storage, audioSession, joinRide} = await createTestRide();
  await storage.audioSettings.update({preferredRouteType: 'wired'});
  audioSession.connectHeadset();
  audioSession.connectHeadset(WIRED_HEADSET);

  await joinRide();

  expect(audioSession.getActiveRoute()).toEqual(WIRED_HEADSET);
});
