import {RECOVERY_INTERVAL_MS} from '../../src/ride/createAudioFocus';
import {createTestRide} from '../support/createTestRide';

const SETTLE_MS = 1000;
const RUNNING = {isCapturing: true, isPlaying: true};
const STOPPED = {isCapturing: false, isPlaying: false};

async function joinAndTakePhoneCall() {
  const phone = await createTestRide();
  phone.audioSession.connectHeadset();
  await phone.joinRide();
  phone.engine.pressKey('screen', 'toggle');
  phone.audioSession.startPhoneCall();
  await phone.advance(SETTLE_MS);
  return phone;
}

test('a call activates a mixing audio session with the microphone', async () => {
  const {audioSession, joinRide} = await createTestRide();

  await joinRide();

  expect(audioSession.activeOptions).toEqual({
    mixWithOthers: true,
    needsMicrophone: true,
  });
});

test('disconnecting releases the microphone and the audio session', async () => {
  const {audioSession, joinRide, sessions, advance, getEngineState} =
    await createTestRide();
  await joinRide();

  sessions.disconnectAll();
  await advance(SETTLE_MS);

  expect(getEngineState()).toMatchObject(STOPPED);
  expect(audioSession.activeOptions).toBeNull();
});

test('audio stays stopped for the whole of a phone call', async () => {
  const {advance, getEngineState} = await joinAndTakePhoneCall();

  await advance(3 * RECOVERY_INTERVAL_MS);

  expect(getEngineState()).toMatchObject({...STOPPED, deviceError: null});
});

test('audio resumes on the headset after a phone call', async () => {
  const {audioSession, advance, getEngineState} = await joinAndTakePhoneCall();

  audioSession.endPhoneCall();
  await advance(SETTLE_MS);

  expect(getEngineState()).toMatchObject(RUNNING);
  expect(audioSession.getActiveRoute().type).toBe('bluetooth');
});

test('a latched key does not transmit again after a phone call', async () => {
  const {audioSession, advance, getEngineState} = await joinAndTakePhoneCall();

  audioSession.endPhoneCall();
  await advance(SETTLE_MS);

  expect(getEngineState().isTransmitting).toBe(false);
});

test('audio resumes when the end of an interruption is never reported', async () => {
  const {audioSession, advance, getEngineState} = await joinAndTakePhoneCall();

  audioSession.endPhoneCall({isReported: false});
  await advance(RECOVERY_INTERVAL_MS);

  expect(getEngineState()).toMatchObject(RUNNING);
});

test('a second phone call that begins during the resumption keeps audio paused', async () => {
  const {audioSession, ride, advance} = await joinAndTakePhoneCall();
  const {getRoutes} = audioSession;
  jest.spyOn(audioSession, 'getRoutes').mockImplementationOnce(() => {
    audioSession.startPhoneCall();
    return getRoutes();
  });

  audioSession.endPhoneCall();
  await advance(SETTLE_MS);

  expect(ride.routes.store.getState().isInterrupted).toBe(true);
});

test('audio does not resume after an interruption that outlasted the call', async () => {
  const {audioSession, sessions, advance, getEngineState} =
    await joinAndTakePhoneCall();
  sessions.disconnectAll();
  await advance(SETTLE_MS);

  audioSession.endPhoneCall();
  await advance(RECOVERY_INTERVAL_MS);

  expect(getEngineState()).toMatchObject(STOPPED);
  expect(audioSession.activeOptions).toBeNull();
});

test('turning mixing off applies to the running call', async () => {
  const {audioSession, storage, joinRide, advance} = await createTestRide();
  await joinRide();

  await storage.audioSettings.update({mixWithOthers: false});
  await advance(0);

  expect(audioSession.activeOptions.mixWithOthers).toBe(false);
});

test('iOS stops mixing only while a button is being learned', async () => {
  const {audioSession, ride, joinRide, advance} = await createTestRide({
    platform: 'ios',
  });
  await joinRide();

  ride.learning.listenForKeys();
  await advance(0);
  expect(audioSession.activeOptions.mixWithOthers).toBe(false);

  ride.learning.stop();
  await advance(0);
  expect(audioSession.activeOptions.mixWithOthers).toBe(true);
});
