import FFT from 'fft.js';
import {BLOCK_SIZE, SAMPLE_RATE} from '../constants';
import {powerToDb} from './decibels';
import {DENOISER_DELAY_SAMPLES} from './DenoiserStream';

const FFT_SIZE = 1024;
const HISTORY_SIZE = FFT_SIZE + DENOISER_DELAY_SAMPLES;
const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;
const BAND_COUNT = 48;
const MIN_FREQUENCY_HZ = 50;
const MAX_FREQUENCY_HZ = 16000;

const getBandFrequencyHz = position =>
  MIN_FREQUENCY_HZ *
  (MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ) ** (position / (BAND_COUNT - 1));

export const BAND_FREQUENCIES_HZ = Array.from({length: BAND_COUNT}, (_, band) =>
  Math.round(getBandFrequencyHz(band)),
);

// The lowest bands are narrower than a bin, so neighbors may share one.
const BAND_BINS = BAND_FREQUENCIES_HZ.map((_, band) => {
  const start = Math.round(getBandFrequencyHz(band - 0.5) / BIN_WIDTH_HZ);
  const end = Math.round(getBandFrequencyHz(band + 0.5) / BIN_WIDTH_HZ);
  return {start, end: Math.max(end, start + 1)};
});

// A Hann window, scaled so that the bins' powers sum to the mean square.
const WINDOW = Float32Array.from(
  {length: FFT_SIZE},
  (_, index) =>
    (Math.sin((Math.PI * index) / FFT_SIZE) ** 2 * Math.sqrt(16 / 3)) /
    FFT_SIZE,
);

/** Keeps a signal's latest samples, and transforms them only when the display asks. */
export class SpectrumAnalyzer {
  constructor() {
    this.fft = new FFT(FFT_SIZE);
    this.samples = new Float32Array(HISTORY_SIZE);
    this.windowed = new Array(FFT_SIZE).fill(0);
    this.spectrum = this.fft.createComplexArray();
  }

  addBlock(block) {
    this.samples.copyWithin(0, BLOCK_SIZE);
    this.samples.set(block, HISTORY_SIZE - BLOCK_SIZE);
  }

  /** Returns the level in dBFS at each of BAND_FREQUENCIES_HZ, as it was `delaySampleCount` samples ago. */
  computeLevelsDb(delaySampleCount) {
    const {samples, windowed, spectrum} = this;
    const offset = HISTORY_SIZE - FFT_SIZE - delaySampleCount;
    for (let index = 0; index < FFT_SIZE; index++) {
      windowed[index] = samples[offset + index] * WINDOW[index];
    }
    this.fft.realTransform(spectrum, windowed);
    return BAND_BINS.map(({start, end}) => {
      let power = 0;
      for (let index = 2 * start; index < 2 * end; index++) {
        power += spectrum[index] * spectrum[index];
      }
      return Math.min(0, powerToDb(power || 0));
    });
  }
}
