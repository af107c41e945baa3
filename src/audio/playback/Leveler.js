import {BLOCK_SIZE} from '../constants';

const TARGET_RMS = 0.1;
const MIN_GAIN = 0.35;
const MAX_GAIN = 2.8;
// -50 dBFS, and 13 dB below the speech level: quieter blocks are pauses or noise.
const MIN_SPEECH_POWER = 1e-5;
const MIN_RELATIVE_POWER = 0.05;
const AVERAGED_BLOCKS = 200;
const GAIN_SMOOTHING = 0.03;
const STRIDE = 4;

/** Finds the gain that brings one speaker's speech to -20 dBFS, within 9 dB either way. */
export default class Leveler {
  constructor() {
    this.speechPower = 0;
    this.speechBlockCount = 0;
    this.gain = 1;
  }

  /** Measures the next block and returns the gain for it. */
  updateGain(block) {
    let energy = 0;
    for (let index = 0; index < BLOCK_SIZE; index += STRIDE) {
      energy += block[index] * block[index];
    }
    const power = (energy * STRIDE) / BLOCK_SIZE;
    // The cap keeps a speaker measurable after a drop in level.
    const referencePower = Math.min(this.speechPower, TARGET_RMS ** 2);
    if (
      power > MIN_SPEECH_POWER &&
      power > MIN_RELATIVE_POWER * referencePower
    ) {
      this.speechBlockCount = Math.min(
        AVERAGED_BLOCKS,
        this.speechBlockCount + 1,
      );
      this.speechPower += (power - this.speechPower) / this.speechBlockCount;
      const idealGain = TARGET_RMS / Math.sqrt(this.speechPower);
      const targetGain = Math.min(MAX_GAIN, Math.max(MIN_GAIN, idealGain));
      this.gain += GAIN_SMOOTHING * (targetGain - this.gain);
    }
    return this.gain;
  }
}
