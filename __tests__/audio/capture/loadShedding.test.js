import {
  generateFan,
  generateSilence,
  generateTone,
} from '../../../dev/audio/synthesis';
import {createFakeDenoiser} from '../../../dev/denoiser/fakeDenoiser';
import {loadNodeDenoiser} from '../../../dev/denoiser/nodeDenoiser';
import {measureLevelDb} from '../../support/audioEngine';
import {createTestChain} from './chainHarness';

function createChainWithInferenceTime(inferenceMs) {
  const model = createFakeDenoiser();
  let timeMs = 0;
  const run = input => {
    timeMs += inferenceMs;
    return model.run(input);
  };
  return createTestChain({
    loadDenoiser: async () => ({...model, run}),
    getTimeMs: () => timeMs,
  });
}

async function createFullyShedChain() {
  const harness = await createTestChain();
  harness.chain.setSlowMode(true);
  await harness.pushSamples(generateSilence(3));
  return harness;
}

test('acceptance check 11: slow mode disables one named stage a second, cheapest first', async () => {
  const {statuses, pushSamples} = await createFullyShedChain();

  await pushSamples(generateSilence(2));

  expect(statuses.map(({disabledStages}) => disabledStages)).toEqual([
    ['spectrum'],
    ['spectrum', 'auto'],
    ['spectrum', 'auto', 'denoiser'],
  ]);
});

test('disables a stage when the measured mean exceeds 8 ms', async () => {
  const {statuses, pushSamples} = await createChainWithInferenceTime(8.5);

  await pushSamples(generateSilence(1));

  expect(statuses.at(-1).disabledStages).toEqual(['spectrum']);
});

test('disables nothing at a mean of 8 ms', async () => {
  const {statuses, pushSamples} = await createChainWithInferenceTime(8);

  await pushSamples(generateSilence(3));

  expect(statuses).toEqual([]);
});

test('a shed denoiser adds no delay', async () => {
  const {chain, pushSamples} = await createFullyShedChain();

  await pushSamples(generateSilence(0.01));

  expect(chain.getDelaySampleCount()).toBe(0);
});

test('the high-pass runs with every stage shed', async () => {
  const {outputs, pushSamples} = await createFullyShedChain();

  await pushSamples(
    generateTone({durationS: 1, levelDb: -10, frequencyHz: 50}),
  );

  expect(measureLevelDb(outputs.at(-1).block)).toBeLessThan(-45);
});

test('shedding the denoiser moves the floor to the raw noise at once', async () => {
  const {chain, pushSamples} = await createTestChain({
    loadDenoiser: loadNodeDenoiser,
  });
  chain.setSlowMode(true);

  await pushSamples(generateFan({durationS: 3.01, levelDb: -30}));

  expect(chain.getLevels().floorDb).toBeGreaterThan(-35);
});

test('a shed spectrum is null', async () => {
  const {chain} = await createFullyShedChain();

  chain.setDiagnosticsEnabled(true);

  expect(chain.getDiagnostics().spectrum).toBeNull();
});

test('restoreStages enables every stage again', async () => {
  const {chain, statuses} = await createFullyShedChain();

  chain.restoreStages();

  expect(statuses.at(-1).disabledStages).toEqual([]);
});
