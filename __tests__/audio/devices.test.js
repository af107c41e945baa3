import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import {WATCHDOG_INTERVAL_MS} from '../../src/audio/createDeviceManager';
import {createTestEngine, measureAudibleMs} from '../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

async function createGuardedEngine() {
  const context = await createTestEngine({codec, isInCall: false});
  const guard = {beforeStart: jest.fn(), afterStop: jest.fn()};
  context.engine.setDeviceGuard(guard);
  return {...context, guard};
}

test('runs the microphone only while a hold needs it', async () => {
  const {engine, listen, getState} = await createGuardedEngine();
  engine.acquire({capture: false});
  const release = engine.acquire({capture: true});
  await listen(10);

  release();
  await listen(10);

  expect(getState()).toMatchObject({isCapturing: false, isPlaying: true});
});

test('leaves no timer after the last release', async () => {
  const {endCall, listen, scheduler} = await createTestEngine({codec});

  endCall();
  await listen(0);

  expect(scheduler.getPendingCount()).toBe(0);
});

test('finishes a cue after the last release, then stops', async () => {
  const {engine, endCall, listen, getState} = await createTestEngine({codec});

  engine.playCue('linkLost');
  endCall();

  expect(measureAudibleMs(await listen(1500))).toBe(560);
  expect(getState().isPlaying).toBe(false);
});

test('waits for beforeStart before it starts a stream', async () => {
  const {engine, guard, listen, getState} = await createGuardedEngine();
  guard.beforeStart.mockReturnValue(new Promise(() => {}));

  engine.acquire({capture: true});
  await listen(100);

  expect(guard.beforeStart).toHaveBeenCalledWith({capture: true});
  expect(getState()).toMatchObject({isCapturing: false, isPlaying: false});
});

test('calls afterStop once after the last release', async () => {
  const {engine, guard, listen} = await createGuardedEngine();
  const releases = [engine.acquire({capture: true}), engine.acquire({})];
  await listen(10);

  releases.forEach(release => release());
  await listen(10);

  expect(guard.afterStop).toHaveBeenCalledTimes(1);
});

test('stops the streams but keeps the session during an interruption', async () => {
  const {engine, guard, listen, getState} = await createGuardedEngine();
  engine.acquire({capture: true});
  await listen(10);

  engine.setSuspended(true);
  await listen(5000);

  expect(getState()).toMatchObject({isCapturing: false, isPlaying: false});
  expect(guard.afterStop).not.toHaveBeenCalled();
});

test('resumes after an interruption', async () => {
  const {engine, listen, getState} = await createTestEngine({codec});
  engine.setSuspended(true);
  await listen(100);

  engine.setSuspended(false);
  await listen(10);

  expect(getState()).toMatchObject({isCapturing: true, isPlaying: true});
});

test('keeps a latched transmission through a device restart', async () => {
  const {engine, listen, getState} = await createTestEngine({codec});
  engine.pressKey('remote', 'toggle');
  await listen(100);

  await engine.restartDevices();
  await listen(100);

  expect(getState().isTransmitting).toBe(true);
});

describe('when the microphone fails to start', () => {
  async function createFailedEngine() {
    const context = await createGuardedEngine();
    jest
      .spyOn(context.audioDevice, 'startCapture')
      .mockRejectedValueOnce(new Error('device is busy'));
    context.engine.acquire({capture: true});
    await context.listen(10);
    return context;
  }

  test('reports it and keeps playing', async () => {
    const {getState} = await createFailedEngine();

    expect(getState()).toMatchObject({
      deviceError: {code: 'captureFailed'},
      isPlaying: true,
    });
  });

  test('tries again', async () => {
    const {listen, getState} = await createFailedEngine();

    await listen(WATCHDOG_INTERVAL_MS);

    expect(getState()).toMatchObject({deviceError: null, isCapturing: true});
  });
});

test('restarts a microphone that stops delivering', async () => {
  const {audioDevice, listen, packets} = await createTestEngine({
    codec,
    settings: {mode: 'open'},
  });
  await audioDevice.stopCapture();

  await listen(2 * WATCHDOG_INTERVAL_MS + 100);

  expect(packets.length).toBeGreaterThan(0);
});
