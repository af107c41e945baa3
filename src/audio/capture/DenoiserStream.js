import {BLOCK_SIZE} from '../constants';
import {measurePower} from './decibels';

export const DENOISER_DELAY_SAMPLES = 2 * BLOCK_SIZE;

/** Holds the minimum gain in the input tensor and the speech probability in the output tensor. */
export const CONTROL_INDEX = BLOCK_SIZE;

const MAX_NON_FINITE_BLOCKS = 10;

/**
 * A stateless model: one tensor in and one of the same length out, each laid
 * out as a block, one control value and the recurrent state.
 *
 * @typedef {object} DenoiserModel
 * @property {number} tensorLength
 * @property {(input: Float32Array) => Float32Array | Promise<Float32Array>} run
 * @property {() => void} close
 */

/** Carries a DenoiserModel's state from one block to the next. */
export class DenoiserStream {
  /** @param {DenoiserModel} model */
  constructor(model) {
    this.model = model;
    this.tensor = new Float32Array(model.tensorLength);
    /** The latest output, its mean square and its speech probability. */
    this.block = this.tensor.subarray(0, BLOCK_SIZE);
    this.power = 0;
    this.speechProbability = 0;
    this.nonFiniteBlockCount = 0;
  }

  /** Returns the output tensor, or a promise of it, for acceptOutput. Throws if resets do not help. */
  startInference(block, minimumGain) {
    if (this.nonFiniteBlockCount >= MAX_NON_FINITE_BLOCKS) {
      throw new Error(
        `model output was non-finite for ${MAX_NON_FINITE_BLOCKS} consecutive blocks`,
      );
    }
    this.tensor.set(block);
    this.tensor[CONTROL_INDEX] = minimumGain;
    return this.model.run(this.tensor);
  }

  /** A non-finite output would stay in the state for good, so it is replaced with silence. */
  acceptOutput(outputTensor) {
    this.tensor.set(outputTensor);
    this.power = measurePower(this.block);
    this.speechProbability = this.tensor[CONTROL_INDEX];
    if (Number.isFinite(this.power + this.speechProbability)) {
      this.nonFiniteBlockCount = 0;
    } else {
      this.nonFiniteBlockCount++;
      this.tensor.fill(0);
      this.power = 0;
      this.speechProbability = 0;
    }
  }
}
