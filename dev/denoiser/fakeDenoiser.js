import {measurePower, powerToDb} from '../../src/audio/capture/decibels';
import {
  CONTROL_INDEX,
  DENOISER_DELAY_SAMPLES,
} from '../../src/audio/capture/DenoiserStream';
import {BLOCK_SIZE} from '../../src/audio/constants';

const SPEECH_LEVEL_DB = -45;
const STATE_INDEX = CONTROL_INDEX + 1;

/** A synchronous model with the real one's delay. It removes nothing, and calls every loud block speech. */
export function createFakeDenoiser() {
  const output = new Float32Array(STATE_INDEX + DENOISER_DELAY_SAMPLES);
  return {
    tensorLength: output.length,
    run(input) {
      const block = input.subarray(0, BLOCK_SIZE);
      const isSpeech = powerToDb(measurePower(block)) > SPEECH_LEVEL_DB;
      output.set(input.subarray(STATE_INDEX, STATE_INDEX + BLOCK_SIZE));
      output[CONTROL_INDEX] = isSpeech ? 0.999 : 0.001;
      output.set(input.subarray(STATE_INDEX + BLOCK_SIZE), STATE_INDEX);
      output.set(block, output.length - BLOCK_SIZE);
      return output;
    },
    close() {},
  };
}
