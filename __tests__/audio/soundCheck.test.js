import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import {SOUND_CHECK_MS} from '../../src/audio/createSoundCheck';
import {
  createTestEngine,
  createTone,
  measureAudibleMs,
} from '../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

async function startSoundCheck(options) {
  const context = await createTestEngine({codec, isInCall: false, ...options});
  context.engine.startSoundCheck();
  return context;
}

test('plays back what was said once the recording ends', async () => {
  const {speak, listen} = await startSoundCheck();

  speak(createTone(1));

  expect(measureAudibleMs(await listen(SOUND_CHECK_MS))).toBe(0);
  expect(measureAudibleMs(await listen(2000))).toBeGreaterThanOrEqual(1000);
});

test('transmits nothing meanwhile, even with an open microphone', async () => {
  const {speak, listen, packets} = await startSoundCheck({
    isInCall: true,
    settings: {mode: 'open'},
  });

  speak(createTone(1));
  await listen(SOUND_CHECK_MS + 1000);

  expect(packets).toEqual([]);
});

test('reports when voice activation would have sent nothing', async () => {
  const {listen, getState} = await startSoundCheck({settings: {mode: 'vad'}});

  await listen(SOUND_CHECK_MS + 100);

  expect(getState()).toMatchObject({
    soundCheck: 'idle',
    wasSoundCheckSilent: true,
  });
});

test.each([1000, SOUND_CHECK_MS + 1000])(
  'releases the devices when stopped after %i ms',
  async elapsedMs => {
    const {engine, listen, getState} = await startSoundCheck();
    await listen(elapsedMs);

    engine.stopSoundCheck();
    await listen(500);

    expect(getState()).toMatchObject({
      soundCheck: 'idle',
      isCapturing: false,
      isPlaying: false,
    });
  },
);
