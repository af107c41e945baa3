import {
  concatenateSignals,
  generateFan,
  generateSilence,
  generateTone,
} from '../../../dev/audio/synthesis';
import {loadNodeDenoiser} from '../../../dev/denoiser/nodeDenoiser';
import {createTestChain} from './chainHarness';

const withoutDenoiser = {loadDenoiser: async () => null};

const createTone = (frequencyHz, levelDb) =>
  generateTone({durationS: 1, levelDb, frequencyHz});

async function getDiagnosticsAfter(samples, options) {
  const {chain, pushSamples} = await createTestChain(options);
  chain.setDiagnosticsEnabled(true);
  await pushSamples(samples);
  return chain.getDiagnostics();
}

test('the spectrum peaks at the frequency and level of a tone', async () => {
  const {spectrum} = await getDiagnosticsAfter(createTone(3700, -20));

  const peakDb = Math.max(...spectrum.beforeDb);
  const peakHz = spectrum.frequenciesHz[spectrum.beforeDb.indexOf(peakDb)];
  expect(peakDb).toBeCloseTo(-20, 0);
  expect(peakHz / 3700).toBeCloseTo(1, 1);
});

test('the spectrum after the chain lacks the rumble of the one before', async () => {
  const {spectrum} = await getDiagnosticsAfter(createTone(50, -20));

  expect(spectrum.beforeDb[0] - spectrum.afterDb[0]).toBeGreaterThan(30);
});

test('both spectra show the same moment', async () => {
  const samples = concatenateSignals(
    createTone(3700, -20),
    generateSilence(0.02),
  );

  const {spectrum} = await getDiagnosticsAfter(samples);

  expect(Math.max(...spectrum.beforeDb)).toBeCloseTo(
    Math.max(...spectrum.afterDb),
  );
});

test.each([
  ['sent', createTone(700, -20), {}],
  ['highPass', createTone(50, -20), {}],
  [
    'denoiser',
    generateFan({durationS: 1, levelDb: -20}),
    {loadDenoiser: loadNodeDenoiser},
  ],
  ['belowThreshold', createTone(700, -58), {}],
  ['notSpeech', createTone(700, -20), withoutDenoiser],
])('logs the outcome %s', async (outcome, samples, options) => {
  const {log} = await getDiagnosticsAfter(samples, options);

  expect(log[0].outcome).toBe(outcome);
});

test('a continuing sound is one log entry', async () => {
  const {log} = await getDiagnosticsAfter(createTone(700, -20));

  expect(log).toEqual([expect.objectContaining({durationMs: 1000})]);
});

test('silence is not logged', async () => {
  const {log} = await getDiagnosticsAfter(generateSilence(1));

  expect(log).toEqual([]);
});

test('reports the time per block', async () => {
  let timeMs = 0;
  // Each block has two timed sections, and each section sees one tick.
  const getTimeMs = () => (timeMs += 0.5);

  const {blockTimeMs} = await getDiagnosticsAfter(generateSilence(1), {
    getTimeMs,
  });

  expect(blockTimeMs).toEqual({mean: 1, max: 1, budget: 8});
});
