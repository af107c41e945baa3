import {concatenateSignals} from '../../dev/audio/synthesis';
import {BLOCK_SIZE, SAMPLE_RATE} from '../../src/audio/constants';
import {TimeStretchQueue} from '../../src/audio/timeStretch';
import {
  createTone,
  measureFrequencyHz,
  measureLevelDb,
} from '../support/audioEngine';

function readBlocks(input, blockCount, speed, minRemaining) {
  const queue = new TimeStretchQueue(input.length);
  queue.write(input);
  const blocks = Array.from({length: blockCount}, () => {
    const block = new Float32Array(BLOCK_SIZE);
    queue.read(block, speed, minRemaining);
    return block;
  });
  return {queue, output: concatenateSignals(...blocks)};
}

test('returns its input unchanged at speed 1', () => {
  const input = createTone(0.05);

  expect(readBlocks(input, 5, 1).output).toEqual(input);
});

test.each([1.1, 1.5, 2])('consumes input at speed %d', speed => {
  const {queue} = readBlocks(createTone(3), 100, speed);

  expect(3 - queue.length / SAMPLE_RATE).toBeCloseTo(speed, 1);
});

test.each([85, 140, 230, 390])(
  'preserves the pitch and level of a %i Hz tone at double speed',
  frequencyHz => {
    const {output} = readBlocks(createTone(3, -20, frequencyHz), 100, 2);

    expect(Math.abs(measureFrequencyHz(output) - frequencyHz)).toBeLessThan(2);
    expect(measureLevelDb(output)).toBeCloseTo(-20, 1);
  },
);

test('does not compress below minRemaining', () => {
  const input = createTone(0.5);

  const {queue} = readBlocks(input, 1, 2, input.length - BLOCK_SIZE);

  expect(queue.length).toBe(input.length - BLOCK_SIZE);
});

test('refuses a write beyond its capacity', () => {
  const queue = new TimeStretchQueue(BLOCK_SIZE);

  expect(() => queue.write(createTone(0.02))).toThrow(RangeError);
});
