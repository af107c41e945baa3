import {generateTone, splitBlocks} from '../../../dev/audio/synthesis';
import {HighPassFilter} from '../../../src/audio/capture/HighPassFilter';
import {BLOCK_SIZE} from '../../../src/audio/constants';
import {measureLevelDb} from '../../support/audioEngine';

function filterSamples(samples) {
  const filter = new HighPassFilter();
  const output = samples.slice();
  splitBlocks(output).forEach(block => filter.processBlock(block, block));
  return output;
}

test.each([50, 75, 150, 300, 4000])(
  'has the gain of a 4th-order Butterworth filter at %i Hz',
  frequencyHz => {
    const tone = generateTone({durationS: 2, levelDb: -10, frequencyHz});
    const expectedGainDb = -10 * Math.log10(1 + (150 / frequencyHz) ** 8);

    const settled = filterSamples(tone).subarray(tone.length / 2);

    expect(measureLevelDb(settled) + 10).toBeCloseTo(expectedGainDb, 1);
  },
);

test.each([
  [NaN, 0],
  [Infinity, 1],
  [-1e30, -1],
])('filters the sample %d as %d', (sample, replacement) => {
  const createImpulse = value => new Float32Array(BLOCK_SIZE).fill(value, 5, 6);

  expect(filterSamples(createImpulse(sample))).toEqual(
    filterSamples(createImpulse(replacement)),
  );
});
