import {BLOCK_SIZE, SAMPLE_RATE} from '../constants';

const CUTOFF_HZ = 150;
// State below this is flushed, because arithmetic on subnormal numbers is slow.
const MIN_STATE = 1e-20;

/** Returns one biquad of a Butterworth high-pass; its numerator is gain * (1, -2, 1). */
function designSection(poleAngle) {
  const warped = Math.tan((Math.PI * CUTOFF_HZ) / SAMPLE_RATE);
  const damping = 2 * Math.cos(poleAngle) * warped;
  const gain = 1 / (1 + damping + warped * warped);
  return {
    gain,
    a1: 2 * (warped * warped - 1) * gain,
    a2: (1 - damping + warped * warped) * gain,
  };
}

const FIRST_SECTION = designSection(Math.PI / 8);
const SECOND_SECTION = designSection((3 * Math.PI) / 8);

/** A 4th-order Butterworth high-pass that also clamps its input and replaces NaN with 0. */
export class HighPassFilter {
  constructor() {
    this.state = new Float64Array(4);
    /** Mean squares of the latest block. */
    this.inputPower = 0;
    this.outputPower = 0;
  }

  processBlock(input, output) {
    const {state} = this;
    const {a1: firstA1, a2: firstA2} = FIRST_SECTION;
    const {a1: secondA1, a2: secondA2} = SECOND_SECTION;
    const gain = FIRST_SECTION.gain * SECOND_SECTION.gain;
    let first1 = state[0];
    let first2 = state[1];
    let second1 = state[2];
    let second2 = state[3];
    let inputSum = 0;
    let outputSum = 0;
    for (let index = 0; index < BLOCK_SIZE; index++) {
      let sample = input[index];
      if (!(sample * sample <= 1)) {
        sample = Math.sign(sample) || 0;
      }
      const middle = sample + first1;
      first1 = first2 - 2 * sample - firstA1 * middle;
      first2 = sample - firstA2 * middle;
      const last = middle + second1;
      second1 = second2 - 2 * middle - secondA1 * last;
      second2 = middle - secondA2 * last;
      output[index] = gain * last;
      inputSum += sample * sample;
      outputSum += last * last;
    }
    state[0] = first1;
    state[1] = first2;
    state[2] = second1;
    state[3] = second2;
    if (outputSum < MIN_STATE) {
      state.fill(0);
    }
    this.inputPower = inputSum / BLOCK_SIZE;
    this.outputPower = (gain * gain * outputSum) / BLOCK_SIZE;
  }
}
