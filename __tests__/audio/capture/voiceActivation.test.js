import {runChain} from '../../../dev/audio/runChain';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {
  concatenateSignals,
  generateDrone,
  generateFan,
  generateSilence,
  generateWind,
  mixSignals,
} from '../../../dev/audio/synthesis';
import {loadNodeDenoiser} from '../../../dev/denoiser/nodeDenoiser';
import {SAMPLES_PER_MS} from '../../../src/audio/constants';

describe.each([
  ['with the denoiser', loadNodeDenoiser],
  ['without the denoiser', async () => null],
])('%s', (variant, loadDenoiser) => {
  async function findSpansMs(samples) {
    const result = await runChain(samples, {loadDenoiser, profile: 'auto'});
    return result.transmittedSpansMs;
  }

  test(`acceptance check 6: 20 s of fan stay gated, then a sentence is sent whole from its first consonant, ${variant}`, async () => {
    const speech = readSpeechFixture(-14);
    const speechEndMs = 20000 + speech.length / SAMPLES_PER_MS;

    const spans = await findSpansMs(
      mixSignals(
        generateFan({durationS: 24, levelDb: -26}),
        concatenateSignals(generateSilence(20), speech),
      ),
    );

    expect(spans).toHaveLength(1);
    const [[startMs, endMs]] = spans;
    expect(startMs).toBeGreaterThan(19700);
    expect(startMs).toBeLessThanOrEqual(20000);
    expect(endMs).toBeGreaterThanOrEqual(speechEndMs);
  });

  test.each([
    ['a fan', generateFan],
    ['a drone', generateDrone],
    ['gusting wind', generateWind],
  ])(
    '%s that starts after digital silence stays gated',
    async (_, generateNoise) => {
      const noise = generateNoise({durationS: 3, levelDb: -18});

      expect(
        await findSpansMs(concatenateSignals(generateSilence(1), noise)),
      ).toEqual([]);
    },
  );
});
