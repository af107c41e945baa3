import fs from 'node:fs';
import {runChain} from '../../../dev/audio/runChain';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {
  concatenateSignals,
  generateSilence,
  generateTone,
  generateWind,
  mixSignals,
} from '../../../dev/audio/synthesis';
import {loadNodeDenoiser} from '../../../dev/denoiser/nodeDenoiser';
import {PROFILE_NAMES} from '../../../src/audio/capture/profiles';
import {measureLevelDb} from '../../support/audioEngine';

const speech = concatenateSignals(generateSilence(0.5), readSpeechFixture());

async function denoiseSamples(samples, profile) {
  const result = await runChain(samples, {
    loadDenoiser: loadNodeDenoiser,
    profile,
  });
  return result.denoised;
}

async function applyHighPass(samples) {
  const result = await runChain(samples, {
    loadDenoiser: () => Promise.reject(new Error('bypassed')),
  });
  return result.denoised;
}

const measureSnrDb = (actual, expected) =>
  measureLevelDb(expected) -
  measureLevelDb(actual.map((sample, index) => sample - expected[index]));

test('the model file is under 2 MB', () => {
  const path = require.resolve('../../../assets/models/denoiser.tflite');

  expect(fs.statSync(path).size).toBeLessThan(2e6);
});

test('Helmet improves speech in wind by at least 6 dB', async () => {
  const noisy = mixSignals(speech, generateWind({durationS: 3, levelDb: -18}));
  const expected = await applyHighPass(speech);
  const inputSnrDb = measureSnrDb(await applyHighPass(noisy), expected);

  const outputSnrDb = measureSnrDb(
    await denoiseSamples(noisy, 'helmet'),
    expected,
  );

  expect(outputSnrDb - inputSnrDb).toBeGreaterThan(6);
});

test('each profile removes at least 5 dB more wind than the one before', async () => {
  const wind = generateWind({durationS: 2, levelDb: -20});
  let previousDb = measureLevelDb(await applyHighPass(wind));

  for (const profile of PROFILE_NAMES) {
    const levelDb = measureLevelDb(await denoiseSamples(wind, profile));
    expect(levelDb).toBeLessThan(previousDb - 5);
    previousDb = levelDb;
  }
});

test('Light leaves clean speech almost untouched', async () => {
  const denoised = await denoiseSamples(speech, 'light');

  expect(measureSnrDb(denoised, await applyHighPass(speech))).toBeGreaterThan(
    25,
  );
});

test('Light passes the band above 8 kHz during speech', async () => {
  const treble = generateTone({durationS: 3, levelDb: -40, frequencyHz: 12000});
  const withoutTreble = await denoiseSamples(speech, 'light');

  const withTreble = await denoiseSamples(mixSignals(speech, treble), 'light');

  const passed = withTreble.map(
    (sample, index) => sample - withoutTreble[index],
  );
  const duringSpeech = passed.subarray(speech.length / 4, treble.length);
  expect(measureLevelDb(duringSpeech)).toBeGreaterThan(-43);
});

test.each([
  ['digital silence', 0],
  ['full-scale clipping', 40],
  ['NaN', NaN],
  ['Infinity', Infinity],
])('speech passes after 1 s of %s', async (_, scale) => {
  const fault = generateWind({durationS: 1, levelDb: -10}).map(
    sample => sample * scale,
  );

  const denoised = await denoiseSamples(
    concatenateSignals(fault, speech),
    'helmet',
  );

  expect(denoised.every(Number.isFinite)).toBe(true);
  expect(
    measureSnrDb(
      denoised.subarray(fault.length + speech.length / 2),
      (await applyHighPass(speech)).subarray(speech.length / 2),
    ),
  ).toBeGreaterThan(10);
});
