import {
  generateSilence,
  generateTone,
  splitBlocks,
} from '../../../dev/audio/synthesis';
import {createFakeDenoiser} from '../../../dev/denoiser/fakeDenoiser';
import {createCaptureChain} from '../../../src/audio/capture/captureChain';
import {BLOCK_SIZE, SAMPLES_PER_MS} from '../../../src/audio/constants';
import {measureLevelDb} from '../../support/audioEngine';
import {createTestChain} from './chainHarness';

const tone = generateTone({durationS: 0.2, levelDb: -22, frequencyHz: 700});
const toneBlocks = splitBlocks(tone);

/** `wrapRun` receives the fake model's run function and returns its replacement. */
function createChainWithRun(wrapRun) {
  const model = createFakeDenoiser();
  return createTestChain({
    loadDenoiser: async () => ({...model, run: wrapRun(model.run)}),
  });
}

const createAsynchronousChain = () =>
  createChainWithRun(run => async input => run(input));

function throwError() {
  throw new Error('inference failed');
}

test('a synchronous model outputs during pushBlock', async () => {
  const {chain, outputs} = await createTestChain();

  chain.pushBlock(toneBlocks[0]);

  expect(outputs).toHaveLength(1);
});

test('an asynchronous model gives the same output from a reused input buffer', async () => {
  const expected = await createTestChain();
  await expected.pushSamples(tone);
  const {chain, outputs} = await createAsynchronousChain();
  const buffer = new Float32Array(BLOCK_SIZE);

  for (const block of toneBlocks) {
    buffer.set(block);
    chain.pushBlock(buffer);
  }
  await chain.waitUntilIdle();

  expect(outputs).toEqual(expected.outputs);
});

test('without voice activation every block is open', async () => {
  const {outputs, pushSamples} = await createTestChain();

  await pushSamples(generateSilence(0.03));

  expect(outputs.map(({isOpen}) => isOpen)).toEqual([true, true, true]);
});

test.each([
  [false, 20],
  [true, 260],
])(
  'useVoiceActivation %s delays by %i ms',
  async (useVoiceActivation, delayMs) => {
    const {chain, outputs, pushSamples} = await createTestChain({
      useVoiceActivation,
    });

    await pushSamples(
      generateTone({durationS: 0.3, levelDb: -60, frequencyHz: 700}),
    );

    const firstAudibleIndex = outputs.findIndex(({block}) =>
      block.some(Boolean),
    );
    expect(firstAudibleIndex * BLOCK_SIZE).toBe(delayMs * SAMPLES_PER_MS);
    expect(chain.getDelaySampleCount()).toBe(delayMs * SAMPLES_PER_MS);
  },
);

test('passes audio while the model is loading', () => {
  const onOutput = jest.fn();
  const chain = createCaptureChain({
    loadDenoiser: () => new Promise(() => {}),
    getTimeMs: () => 0,
    onOutput,
  });

  toneBlocks.forEach(chain.pushBlock);

  expect(measureLevelDb(onOutput.mock.lastCall[0])).toBeCloseTo(-22, 0);
});

test.each([
  [
    'fails to load',
    () => createTestChain({loadDenoiser: async () => throwError()}),
  ],
  [
    'keeps returning NaN',
    () => createChainWithRun(run => input => run(input).fill(NaN)),
  ],
  ['throws', () => createChainWithRun(() => throwError)],
  ['rejects', () => createChainWithRun(() => async () => throwError())],
])('reports a model that %s and passes all audio', async (_, createChain) => {
  const {outputs, statuses, pushSamples} = await createChain();

  await pushSamples(tone);

  expect(statuses.at(-1).isDenoiserFailed).toBe(true);
  expect(outputs).toHaveLength(toneBlocks.length);
  expect(measureLevelDb(outputs.at(-1).block)).toBeCloseTo(-22, 0);
});

test('recovers from a non-finite model output', async () => {
  const {outputs, pushSamples} = await createChainWithRun(run =>
    jest.fn(run).mockImplementationOnce(input => run(input).fill(NaN)),
  );

  await pushSamples(tone);

  expect(outputs.every(({block}) => block.every(Number.isFinite))).toBe(true);
  expect(measureLevelDb(outputs.at(-1).block)).toBeCloseTo(-22, 0);
});

test('reset discards buffered audio', async () => {
  const {chain, outputs, pushSamples} = await createTestChain({
    useVoiceActivation: true,
  });
  await pushSamples(tone);

  chain.reset();
  await pushSamples(generateSilence(0.3));

  expect(outputs.some(({block}) => block.some(Boolean))).toBe(false);
});

test('reset discards blocks that await inference', async () => {
  const {chain, outputs} = await createAsynchronousChain();
  toneBlocks.forEach(chain.pushBlock);

  chain.reset();
  await chain.waitUntilIdle();

  expect(outputs).toEqual([]);
});

test('close releases the model', async () => {
  const model = {...createFakeDenoiser(), close: jest.fn()};
  const {chain} = await createTestChain({loadDenoiser: async () => model});

  await chain.close();

  expect(model.close).toHaveBeenCalledTimes(1);
});

test('the threshold is the floor plus the margin', async () => {
  const {chain} = await createTestChain({vadMarginDb: 15});

  const {floorDb, thresholdDb} = chain.getLevels();

  expect(thresholdDb - floorDb).toBe(15);
});

test('rejects an unknown profile', async () => {
  const {chain} = await createTestChain();

  expect(() => chain.configure({profile: 'track'})).toThrow('"track"');
});

test('rejects a block of the wrong length', async () => {
  const {chain} = await createTestChain();

  expect(() => chain.pushBlock(new Float32Array(128))).toThrow('length 128');
});
