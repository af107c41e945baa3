import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {CUES} from '../../../src/audio/playback/cues';
import {OUTPUT_CEILING} from '../../../src/audio/playback/Mixer';
import {
  createTestEngine,
  createTone,
  encodeTransmission,
  measureAudibleMs,
  measureFrequencyHz,
  measureLevelDb,
  sliceMs,
} from '../../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

const createCall = settings => createTestEngine({codec, settings});
const encodeTone = (...parameters) =>
  encodeTransmission(codec, createTone(...parameters));

async function measureHeardDb({levelDb = -20, gain = 1, ...settings}) {
  const {receive, listen} = await createCall(settings);
  receive('ana', encodeTone(2, levelDb), gain);
  return measureLevelDb(sliceMs(await listen(2000), 1500, 2000));
}

describe('voices', () => {
  test('sums two speakers', async () => {
    const {receive, listen} = await createCall();

    receive('ana', encodeTone(1, -20, 300));
    receive('rui', encodeTone(1, -20, 700));

    const levelDb = measureLevelDb(sliceMs(await listen(1000), 500, 1000));
    expect(levelDb).toBeCloseTo(-17, 0);
  });

  test('limits eight loud speakers at 200 %', async () => {
    const {receive, listen} = await createCall();

    for (let index = 0; index < 8; index++) {
      receive(index, encodeTone(0.3, -6), 2);
    }

    const peak = Math.max(...(await listen(400)).map(Math.abs));
    expect(peak).toBeCloseTo(OUTPUT_CEILING, 3);
  });

  test('evens out a quiet and a loud rider', async () => {
    const quietDb = await measureHeardDb({levelDb: -27, evenOutRiders: true});
    const loudDb = await measureHeardDb({levelDb: -13, evenOutRiders: true});

    expect(Math.abs(loudDb - quietDb)).toBeLessThan(1);
  });

  test.each([false, true])(
    'plays 50 %% volume 6 dB lower with evenOutRiders %s',
    async evenOutRiders => {
      const fullDb = await measureHeardDb({evenOutRiders});
      const halfDb = await measureHeardDb({evenOutRiders, gain: 0.5});

      expect(fullDb - halfDb).toBeCloseTo(6, 0);
    },
  );

  test('plays no voice while deafened', async () => {
    const {engine, receive, listen} = await createCall();
    engine.setDeafened(true);

    receive('ana', encodeTone(0.3));

    expect(measureAudibleMs(await listen(600))).toBe(0);
  });
});

describe('cues', () => {
  async function measureCuePitchChangeHz(name) {
    const {engine, listen} = await createCall();
    engine.playCue(name);
    const output = await listen(700);
    return (
      measureFrequencyHz(sliceMs(output, 400, 500)) -
      measureFrequencyHz(sliceMs(output, 100, 200))
    );
  }

  test.each(Object.keys(CUES))('plays %s, also while deafened', async name => {
    const {engine, listen} = await createCall({cuesOn: true});
    engine.setDeafened(true);

    engine.playCue(name);

    expect(measureAudibleMs(await listen(400))).toBeGreaterThanOrEqual(80);
  });

  test('falls on a lost link', async () => {
    expect(await measureCuePitchChangeHz('linkLost')).toBeLessThan(-300);
  });

  test('rises on a restored link', async () => {
    expect(await measureCuePitchChangeHz('linkRestored')).toBeGreaterThan(300);
  });

  test('silences only key and unkey when cuesOn is false', async () => {
    const {engine, cues} = await createCall({cuesOn: false});

    ['key', 'unkey', 'linkLost'].forEach(engine.playCue);

    expect(cues).toEqual(['linkLost']);
  });

  test('ends a run of waiting cues on the latest state', async () => {
    const {engine, listen} = await createCall();

    ['linkLost', 'linkRestored', 'linkLost'].forEach(engine.playCue);

    const output = await listen(2000);
    expect(measureFrequencyHz(sliceMs(output, 1000, 1200))).toBeCloseTo(
      880,
      -2,
    );
  });
});

describe('replay', () => {
  test('plays only the last transmission, at normal speed', async () => {
    const {engine, receive, listen} = await createCall();
    receive('ana', encodeTone(0.5, -20, 300));
    await listen(1000);
    receive('rui', encodeTone(1, -20, 700));
    await listen(1500);

    engine.replayLastTransmission();

    const output = await listen(2000);
    expect(Math.abs(measureAudibleMs(output) - 1000)).toBeLessThanOrEqual(20);
    expect(measureFrequencyHz(sliceMs(output, 200, 1000))).toBeCloseTo(700, -1);
  });

  test('keeps the last 30 s of a longer transmission', async () => {
    const {engine, listen} = await createTestEngine({codec, isInCall: false});
    engine.acquire({capture: false});
    const {opusData} = encodeTone(0.2)[5];
    for (let frameNumber = 0; frameNumber < 3200; frameNumber += 2) {
      engine.receiveVoice('ana', {opusData, frameNumber, gain: 1});
    }
    engine.removeSpeaker('ana');

    engine.replayLastTransmission();

    await listen(29900);
    expect(engine.store.getState().isReplaying).toBe(true);
    await listen(400);
    expect(engine.store.getState().isReplaying).toBe(false);
  });

  test('a second press stops it', async () => {
    const {engine, receive, listen} = await createCall();
    receive('ana', encodeTone(1));
    await listen(1500);
    engine.replayLastTransmission();
    await listen(200);

    engine.replayLastTransmission();

    expect(measureAudibleMs(await listen(1000))).toBeLessThan(100);
  });

  test('answers with the blocked cue when nothing has been heard', async () => {
    const {engine, cues} = await createCall();

    engine.replayLastTransmission();

    expect(cues).toEqual(['blocked']);
  });

  test('ignores a rider whose volume is 0 %', async () => {
    const {engine, receive, listen} = await createCall();
    receive('ana', encodeTone(0.5));
    await listen(1000);
    receive('rui', encodeTone(0.5), 0);
    await listen(1000);

    engine.replayLastTransmission();

    expect(measureAudibleMs(await listen(1000))).toBeGreaterThan(450);
  });

  test('stops when the call ends', async () => {
    const {engine, receive, listen, endCall} = await createCall();
    receive('ana', encodeTone(1));
    await listen(1500);
    engine.replayLastTransmission();
    await listen(200);

    endCall();

    expect(measureAudibleMs(await listen(1000))).toBeLessThan(100);
  });

  test('discards the history when the call ends', async () => {
    const {receive, listen, endCall, getState} = await createCall();
    receive('ana', encodeTone(0.2));
    await listen(500);

    endCall();

    expect(getState().canReplay).toBe(false);
  });
});
