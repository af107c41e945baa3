import {SILENCE_DB} from './decibels';

// Steps per block. Equal steps up and down converge on the median.
const STEP_DB = 0.15;
const VOICE_RISE_DB = 0.002;
const VOICE_FALL_DB = 0.05;
// A gap this wide is a change of surroundings, such as a headset that starts after digital silence.
const WIDE_GAP_DB = 15;
const WIDE_GAP_STEP_DB = 1;

/** Tracks the median level before the denoiser; during voice it follows only the pauses. */
export class InputNoiseEstimator {
  constructor() {
    this.noiseDb = null;
  }

  update(levelDb, isVoice) {
    this.noiseDb ??= levelDb;
    const gapDb = levelDb - this.noiseDb;
    let stepDb = STEP_DB;
    if (isVoice && gapDb > -WIDE_GAP_DB) {
      stepDb = gapDb > 0 ? VOICE_RISE_DB : VOICE_FALL_DB;
    } else if (Math.abs(gapDb) > WIDE_GAP_DB) {
      stepDb = WIDE_GAP_STEP_DB;
    }
    this.noiseDb += Math.sign(gapDb) * stepDb;
  }

  getNoiseDb() {
    return this.noiseDb ?? SILENCE_DB;
  }
}
