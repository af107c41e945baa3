import {Platform} from 'react-native';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import NativeAudioSession from '../../specs/NativeLeewardAudioSession';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import {createAudioSession} from '../../src/platform/audioSession';
import {
  LISTENER_EXPIRY_MS,
  MAX_RECOGNITION_MS,
  POLL_INTERVAL_MS,
  RESUME_DELAY_MS,
} from '../../src/platform/recordingMonitor';

jest.mock('react-native-audio-api', () => ({}));
jest.mock('../../specs/NativeLeewardAudioSession', () => ({
  activate: jest.fn(async () => {}),
  deactivate: jest.fn(async () => {}),
  onRoutesChanged: jest.fn(),
  onInterruption: jest.fn(),
}));
jest.mock('../../specs/NativeLeewardSystemAndroid', () => ({}));

const OPTIONS = {mixWithOthers: true, needsMicrophone: true};
const NO_RECORDINGS = {callCount: 0, recognitionCount: 0};
const ASSISTANT = {callCount: 0, recognitionCount: 1};
const OTHER_CALL = {callCount: 1, recognitionCount: 0};

/** Activates a session whose own capture is counted while it is not interrupted, as on a phone. */
async function startSession({
  initialCounts = NO_RECORDINGS,
  needsMicrophone = true,
} = {}) {
  jest.clearAllMocks();
  Platform.OS = 'android';
  const scheduler = createManualScheduler();
  const session = createAudioSession({scheduler});
  const events = [];
  let otherCounts = initialCounts;
  let isCapturing = false;
  NativeSystem.getRecordingCounts = async () => ({
    ...otherCounts,
    callCount: otherCounts.callCount + Number(isCapturing),
  });
  session.on('interruption', ({isInterrupted}) => {
    events.push(isInterrupted ? 'begin' : 'end');
    isCapturing = needsMicrophone && !isInterrupted;
  });
  await session.activate({...OPTIONS, needsMicrophone});
  isCapturing = needsMicrophone;

  async function runOtherApps(counts, durationMs = POLL_INTERVAL_MS) {
    otherCounts = counts;
    await scheduler.advanceAsync(durationMs);
  }
  return {scheduler, session, events, runOtherApps};
}

test("the app's own capture is no interruption", async () => {
  const {events, runOtherApps} = await startSession();

  await runOtherApps(NO_RECORDINGS, 5000);

  expect(events).toEqual([]);
});

describe.each([
  ['the assistant', ASSISTANT],
  ["another app's call", OTHER_CALL],
])('%s', (name, counts) => {
  test('interrupts until its recording ends', async () => {
    const {events, runOtherApps} = await startSession();

    await runOtherApps(counts, 5000);
    expect(events).toEqual(['begin']);

    await runOtherApps(NO_RECORDINGS, 5000);
    expect(events).toEqual(['begin', 'end']);
  });

  test('interrupts a session without a microphone', async () => {
    const {events, runOtherApps} = await startSession({needsMicrophone: false});

    await runOtherApps(counts);

    expect(events).toEqual(['begin']);
  });

  test('makes activate reject while it records', async () => {
    const {session, runOtherApps} = await startSession();
    await runOtherApps(counts);

    await expect(session.activate(OPTIONS)).rejects.toMatchObject({
      code: 'audioSessionFailed',
    });
  });

  test('does not interrupt if it recorded before activation', async () => {
    const {events, runOtherApps} = await startSession({initialCounts: counts});

    await runOtherApps(counts, 2 * LISTENER_EXPIRY_MS);

    expect(events).toEqual([]);
  });
});

test('releases the audio mode for the assistant', async () => {
  const {runOtherApps} = await startSession();

  await runOtherApps(ASSISTANT);

  expect(NativeAudioSession.deactivate).toHaveBeenCalledTimes(1);
});

test("leaves the route alone during another app's call", async () => {
  const {runOtherApps} = await startSession();

  await runOtherApps(OTHER_CALL);

  expect(NativeAudioSession.deactivate).not.toHaveBeenCalled();
});

test("another app's call has no time limit", async () => {
  const {events, runOtherApps} = await startSession();

  await runOtherApps(OTHER_CALL, 4 * MAX_RECOGNITION_MS);

  expect(events).toEqual(['begin']);
});

test('a short gap in the recording does not end the interruption', async () => {
  const {events, runOtherApps} = await startSession();
  await runOtherApps(ASSISTANT);

  await runOtherApps(NO_RECORDINGS, RESUME_DELAY_MS - POLL_INTERVAL_MS);
  await runOtherApps(ASSISTANT);

  expect(events).toEqual(['begin']);
});

test('a wake-word listener interrupts once, even if it restarts its recording', async () => {
  const {events, runOtherApps} = await startSession();

  await runOtherApps(ASSISTANT, MAX_RECOGNITION_MS + 2 * RESUME_DELAY_MS);
  await runOtherApps(NO_RECORDINGS, 5000);
  await runOtherApps(ASSISTANT, 2 * LISTENER_EXPIRY_MS);

  expect(events).toEqual(['begin', 'end']);
});

test('the assistant interrupts again after a wake-word listener has stopped', async () => {
  const {events, runOtherApps} = await startSession({initialCounts: ASSISTANT});
  await runOtherApps(NO_RECORDINGS, LISTENER_EXPIRY_MS);

  await runOtherApps(ASSISTANT);

  expect(events).toEqual(['begin']);
});

test('deactivate ends a running interruption', async () => {
  const {session, events, runOtherApps} = await startSession();
  await runOtherApps(OTHER_CALL);

  await session.deactivate();

  expect(events).toEqual(['begin', 'end']);
});

test('deactivate stops the polling', async () => {
  const {scheduler, session} = await startSession();

  await session.deactivate();

  expect(scheduler.getPendingCount()).toBe(0);
});
