import fc from 'fast-check';
import {generateTone, splitBlocks} from '../../../dev/audio/synthesis';
import {
  AutomaticGain,
  LIMITER_CEILING,
} from '../../../src/audio/capture/AutomaticGain';
import {measurePower} from '../../../src/audio/capture/decibels';
import {BLOCK_SIZE} from '../../../src/audio/constants';
import {measureLevelDb} from '../../support/audioEngine';

/** Returns the last output block. */
function feedTone(
  automaticGain,
  {levelDb, isSpeech, durationS = 1, floorDb = -66},
) {
  const output = new Float32Array(BLOCK_SIZE);
  const tone = generateTone({durationS, levelDb, frequencyHz: 400});
  for (const block of splitBlocks(tone)) {
    if (isSpeech) {
      automaticGain.measureSpeech(measurePower(block));
    }
    automaticGain.updateGain(isSpeech, floorDb);
    automaticGain.processBlock(block, output);
  }
  return output;
}

test.each([-35, -12])('brings speech at %i dBFS to -22 dBFS', levelDb => {
  const output = feedTone(new AutomaticGain(), {levelDb, isSpeech: true});

  expect(measureLevelDb(output)).toBeCloseTo(-22, 0);
});

test('does not lift the noise after quiet speech', () => {
  const automaticGain = new AutomaticGain();
  feedTone(automaticGain, {levelDb: -40, isSpeech: true});

  const noise = {levelDb: -60, isSpeech: false, durationS: 0.08};

  expect(measureLevelDb(feedTone(automaticGain, noise))).toBeCloseTo(-60, 1);
});

test('does not boost speech over a high noise floor', () => {
  const speech = {levelDb: -35, isSpeech: true, floorDb: -45};

  expect(measureLevelDb(feedTone(new AutomaticGain(), speech))).toBeCloseTo(
    -35,
  );
});

test('no sample exceeds the limiter ceiling', () => {
  const levels = fc.array(fc.integer({min: -60, max: 10}), {minLength: 1});
  fc.assert(
    fc.property(levels, levelsDb => {
      const automaticGain = new AutomaticGain();
      feedTone(automaticGain, {levelDb: -40, isSpeech: true, durationS: 0.2});
      for (const levelDb of levelsDb) {
        const burst = {levelDb, isSpeech: true, durationS: 0.01};
        const peak = Math.max(...feedTone(automaticGain, burst).map(Math.abs));
        expect(peak).toBeLessThanOrEqual(LIMITER_CEILING + 1e-6);
      }
    }),
    {seed: 1, numRuns: 30},
  );
});
