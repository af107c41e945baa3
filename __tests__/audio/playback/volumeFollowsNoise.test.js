import {generateFan, generateWind} from '../../../dev/audio/synthesis';
import {loadNodeDenoiser} from '../../../dev/denoiser/nodeDenoiser';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {MAX_NOISE_BOOST_DB} from '../../../src/audio/playback/Mixer';
import {
  createTestEngine,
  createTone,
  encodeTransmission,
  measureLevelDb,
  sliceMs,
} from '../../support/audioEngine';

const VOICE_DB = -30;
// Covers the noise estimate's reaction and the 3 s ramp of the boost.
const SETTLE_MS = 4500;
const WIND = generateWind({durationS: 6, levelDb: -5});
const QUIET_ROOM = generateFan({durationS: 6, levelDb: -65});

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

async function createCall(settings) {
  const call = await createTestEngine({
    codec,
    loadDenoiser: loadNodeDenoiser,
    settings: {volumeFollowsNoise: true, ...settings},
  });
  return {
    ...call,

    async playNoise(noise) {
      call.speak(noise);
      await call.listen(SETTLE_MS);
    },

    async measureBoostDb() {
      call.receive('ana', encodeTransmission(codec, createTone(0.5, VOICE_DB)));
      const output = await call.listen(700);
      return measureLevelDb(sliceMs(output, 200, 500)) - VOICE_DB;
    },
  };
}

test.each(['ptt', 'vad', 'open'])(
  'strong wind raises incoming voice to the limit in mode %s',
  async mode => {
    const {playNoise, measureBoostDb} = await createCall({mode});

    await playNoise(WIND);

    expect(await measureBoostDb()).toBeCloseTo(MAX_NOISE_BOOST_DB, 0);
  },
);

test('wind raises incoming voice while muted', async () => {
  const {engine, playNoise, measureBoostDb} = await createCall();
  engine.setMuted(true);

  await playNoise(WIND);

  expect(await measureBoostDb()).toBeCloseTo(MAX_NOISE_BOOST_DB, 0);
});

test('wind changes nothing with volumeFollowsNoise off', async () => {
  const {playNoise, measureBoostDb} = await createCall({
    volumeFollowsNoise: false,
  });

  await playNoise(WIND);

  expect(await measureBoostDb()).toBeCloseTo(0, 0);
});

test('the volume falls back at a stop', async () => {
  const {playNoise, measureBoostDb} = await createCall();
  await playNoise(WIND);

  await playNoise(QUIET_ROOM);

  expect(await measureBoostDb()).toBeCloseTo(0, 0);
});

test('a call that ended in wind leaves no boost for the next', async () => {
  const {engine, endCall, speak, listen, playNoise, measureBoostDb} =
    await createCall();
  await playNoise(WIND);
  endCall();
  await listen(1000);
  speak(QUIET_ROOM);

  engine.acquire({capture: true});

  expect(await measureBoostDb()).toBeCloseTo(0, 0);
});
