import {BLOCK_SIZE, SAMPLE_RATE} from '../constants';

const DECIMATION = 12;
const DECIMATED_RATE = SAMPLE_RATE / DECIMATION;
const DECIMATED_BLOCK_SIZE = BLOCK_SIZE / DECIMATION;
const WINDOW_SIZE = 2.5 * DECIMATED_BLOCK_SIZE;
const MIN_LAG = DECIMATED_RATE / 400;
const MAX_LAG = DECIMATED_RATE / 80;
const HISTORY_SIZE = WINDOW_SIZE + MAX_LAG + 1;

const MIN_CORRELATION = 0.7;
// A multiple of the period must beat the period itself by this factor.
const LONGER_LAG_PENALTY = 1.1;
const MAX_PITCH_STEP = 0.08;
// The first blocks of a run include the onset, which a drone has too.
const ONSET_BLOCKS = 2;
const MIN_RUN_BLOCKS = 4;
const RECENT_BLOCKS = 12;
const MIN_PITCH_RANGE = 0.03;

// Consonants and short vowels fail the check, so its verdict lasts beyond each vowel that passes.
const HANGOVER_BLOCKS = 60;
const SPEECH_PROBABILITY = 0.999;
const NOISE_PROBABILITY = 0.01;

const measureRange = values => Math.max(...values) - Math.min(...values);

/**
 * Replaces the model's speech probability while the denoiser is off. Speech is
 * periodic, unlike wind or a fan, and its pitch moves, unlike a drone.
 */
export class VoicingDetector {
  constructor() {
    this.history = new Float32Array(HISTORY_SIZE);
    this.correlations = new Float32Array(MAX_LAG + 2);
    this.logPeriod = 0;
    this.runBlockCount = 0;
    this.blocksSinceVowel = Infinity;
    this.recentLogPeriods = [];
  }

  /** Returns the speech probability of `block`. */
  processBlock(block) {
    this.blocksSinceVowel = this.detectVowel(block)
      ? 0
      : this.blocksSinceVowel + 1;
    return this.blocksSinceVowel < HANGOVER_BLOCKS
      ? SPEECH_PROBABILITY
      : NOISE_PROBABILITY;
  }

  detectVowel(block) {
    this.appendDecimated(block);
    this.correlateHistory();
    const logPeriod = Math.log(this.findPeriod());
    const continuesRun = Math.abs(logPeriod - this.logPeriod) < MAX_PITCH_STEP;
    this.logPeriod = logPeriod;
    this.runBlockCount = continuesRun ? this.runBlockCount + 1 : 0;

    const {recentLogPeriods} = this;
    if (this.runBlockCount < ONSET_BLOCKS) {
      recentLogPeriods.length = 0;
      return false;
    }
    recentLogPeriods.push(logPeriod);
    if (recentLogPeriods.length > RECENT_BLOCKS) {
      recentLogPeriods.shift();
    }
    return (
      this.runBlockCount >= MIN_RUN_BLOCKS &&
      measureRange(recentLogPeriods) > MIN_PITCH_RANGE
    );
  }

  appendDecimated(block) {
    const {history} = this;
    history.copyWithin(0, DECIMATED_BLOCK_SIZE);
    let position = HISTORY_SIZE - DECIMATED_BLOCK_SIZE;
    for (let start = 0; start < BLOCK_SIZE; start += DECIMATION) {
      let sum = 0;
      for (let index = start; index < start + DECIMATION; index += 2) {
        sum += block[index];
      }
      history[position++] = sum;
    }
  }

  sumProducts(firstLag, secondLag) {
    const {history} = this;
    const shift = firstLag - secondLag;
    const end = HISTORY_SIZE - firstLag;
    let sum = 0;
    for (let index = end - WINDOW_SIZE; index < end; index++) {
      sum += history[index] * history[index + shift];
    }
    return sum;
  }

  /** Fills `correlations` with normalized values. */
  correlateHistory() {
    const {history} = this;
    const energy = this.sumProducts(0, 0);
    let laggedEnergy = this.sumProducts(MIN_LAG - 2, MIN_LAG - 2);
    for (let lag = MIN_LAG - 1; lag <= MAX_LAG + 1; lag++) {
      const entering = history[HISTORY_SIZE - WINDOW_SIZE - lag];
      const leaving = history[HISTORY_SIZE - lag];
      laggedEnergy += entering * entering - leaving * leaving;
      this.correlations[lag] =
        this.sumProducts(0, lag) / Math.sqrt(energy * laggedEnergy + 1e-20);
    }
  }

  /** Returns the pitch period in decimated samples, or NaN if the window is not periodic. */
  findPeriod() {
    const {correlations} = this;
    let period = NaN;
    let requiredHeight = MIN_CORRELATION;
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
      const rise = correlations[lag] - correlations[lag - 1];
      const fall = correlations[lag] - correlations[lag + 1];
      if (rise > 0 && fall >= 0) {
        // The vertex of the parabola through the three points.
        const offset = (rise - fall) / (2 * (rise + fall));
        const height = correlations[lag] + ((rise - fall) * offset) / 4;
        if (height > requiredHeight) {
          period = lag + offset;
          requiredHeight = height * LONGER_LAG_PENALTY;
        }
      }
    }
    return period;
  }
}
