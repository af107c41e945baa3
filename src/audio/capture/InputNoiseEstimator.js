import {BLOCK_MS} from '../constants';
import {SILENCE_DB} from './decibels';

// Steps per block. Equal steps up and down converge on the median.
const STEP_DB = 0.15;
const VOICE_RISE_DB = 0.002;
const VOICE_FALL_DB = 0.05;

// A wide gap that lasts is a change of surroundings, such as a headset that starts after digital silence.
const WIDE_GAP_DB = 15;
const WIDE_GAP_BLOCKS = 500 / BLOCK_MS;

/** Tracks the median level before the denoiser; during voice it follows only the pauses. */
export class InputNoiseEstimator {
  constructor() {
    this.noiseDb = null;
    this.wideGapBlockCount = 0;
  }

  update(levelDb, isVoice) {
    const gapDb = levelDb - this.getNoiseDb();
    const isWideGap = gapDb < -WIDE_GAP_DB || (gapDb > WIDE_GAP_DB && !isVoice);
    this.wideGapBlockCount = isWideGap ? this.wideGapBlockCount + 1 : 0;
    if (this.noiseDb === null || this.wideGapBlockCount >= WIDE_GAP_BLOCKS) {
      this.noiseDb = levelDb;
    } else if (gapDb > 0) {
      this.noiseDb += isVoice ? VOICE_RISE_DB : STEP_DB;
    } else if (gapDb < 0) {
      this.noiseDb -= isVoice ? VOICE_FALL_DB : STEP_DB;
    }
  }

  getNoiseDb() {
    return this.noiseDb ?? SILENCE_DB;
  }
}
