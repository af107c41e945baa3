import {
  concatenateSignals,
  generateTone,
  splitBlocks,
} from '../../../dev/audio/synthesis';
import {LookAhead} from '../../../src/audio/capture/LookAhead';
import {SAMPLES_PER_MS} from '../../../src/audio/constants';
import {measureFrequencyHz} from '../../support/audioEngine';

const tone = generateTone({durationS: 2, levelDb: -20, frequencyHz: 210});
const blocks = splitBlocks(tone);

const feedBlocks = (lookAhead, inputBlocks, isOpen) =>
  inputBlocks.map(block => lookAhead.processBlock(block, isOpen).slice());

const getDelayMs = lookAhead =>
  lookAhead.getDelaySampleCount() / SAMPLES_PER_MS;

test('delays by 240 ms while closed', () => {
  const outputs = feedBlocks(new LookAhead(), blocks, false);

  expect(outputs[24]).toEqual(blocks[0]);
});

test('the first open block is the unmodified audio of 240 ms earlier', () => {
  const lookAhead = new LookAhead();
  feedBlocks(lookAhead, blocks.slice(0, 30), false);

  expect(lookAhead.processBlock(blocks[30], true)).toEqual(blocks[6]);
});

test('drains to 200 ms while open', () => {
  const lookAhead = new LookAhead();

  feedBlocks(lookAhead, blocks, true);

  expect(getDelayMs(lookAhead)).toBeGreaterThanOrEqual(200);
  expect(getDelayMs(lookAhead)).toBeLessThan(208);
});

test('preserves pitch while draining', () => {
  const lookAhead = new LookAhead();
  feedBlocks(lookAhead, blocks.slice(0, 100), false);

  const output = concatenateSignals(
    ...feedBlocks(lookAhead, blocks.slice(100), true),
  );

  expect(Math.abs(measureFrequencyHz(output) - 210)).toBeLessThanOrEqual(1);
});

test('has the full 240 ms again as soon as it closes', () => {
  const lookAhead = new LookAhead();
  feedBlocks(lookAhead, blocks, true);

  lookAhead.processBlock(blocks[0], false);

  expect(getDelayMs(lookAhead)).toBe(240);
});
