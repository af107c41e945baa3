import {BLOCK_MS, BLOCK_SIZE, SAMPLES_PER_MS} from '../constants';
import {TimeStretchQueue} from '../timeStretch';

const LOOK_AHEAD_BLOCKS = 240 / BLOCK_MS;
const DRAINED_SAMPLES = 200 * SAMPLES_PER_MS;
const DRAIN_SPEED = 1.04;

/**
 * Delays audio by 240 ms, so that a transmission starts before the gate's
 * decision. While the gate is open, compression shortens the delay to 200 ms.
 */
export class LookAhead {
  constructor() {
    this.ring = Array.from(
      {length: LOOK_AHEAD_BLOCKS},
      () => new Float32Array(BLOCK_SIZE),
    );
    this.oldestIndex = 0;
    this.openBlockCount = 0;
    this.queue = new TimeStretchQueue((LOOK_AHEAD_BLOCKS + 1) * BLOCK_SIZE);
    this.output = new Float32Array(BLOCK_SIZE);
  }

  /** Returns one delayed block, valid until the next call. */
  processBlock(block, isOpen) {
    const {ring, queue, output, oldestIndex} = this;
    if (isOpen) {
      if (this.openBlockCount++ === 0) {
        for (let offset = 0; offset < LOOK_AHEAD_BLOCKS; offset++) {
          queue.write(ring[(oldestIndex + offset) % LOOK_AHEAD_BLOCKS]);
        }
      }
      queue.write(block);
      // The buffered blocks hold the first consonant, so they are not compressed.
      const speed = this.openBlockCount > LOOK_AHEAD_BLOCKS ? DRAIN_SPEED : 1;
      queue.read(output, speed, DRAINED_SAMPLES);
    } else {
      this.openBlockCount = 0;
      queue.clear();
      output.set(ring[oldestIndex]);
    }
    ring[oldestIndex].set(block);
    this.oldestIndex = (oldestIndex + 1) % LOOK_AHEAD_BLOCKS;
    return output;
  }

  getDelaySampleCount() {
    return this.queue.length || LOOK_AHEAD_BLOCKS * BLOCK_SIZE;
  }
}
