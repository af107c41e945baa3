import {BLOCK_MS, BLOCK_SIZE} from '../constants';
import {dbToGain} from './decibels';

const TARGET_SPEECH_DB = -22;
const MIN_GAIN_DB = -12;
const MAX_GAIN_DB = 15;
// Boost ends where it would bring the noise under the speech to this level.
const MAX_BOOSTED_FLOOR_DB = -50;
const SPEECH_AVERAGE_BLOCKS = 2000 / BLOCK_MS;
const BOOST_ATTACK_DB = 5;
const BOOST_RELEASE_DB = 2.5;

export const LIMITER_CEILING = dbToGain(-1);
const LIMITER_RELEASE_FACTOR = dbToGain(0.4);
const LIMITER_ATTACK_SAMPLES = 24;

function measurePeak(block) {
  let peakSquare = 0;
  for (let index = 0; index < BLOCK_SIZE; index++) {
    const sample = block[index];
    if (sample * sample > peakSquare) {
      peakSquare = sample * sample;
    }
  }
  return Math.sqrt(peakSquare);
}

/**
 * Brings speech to a steady level and limits peaks. A boost ends within 60 ms
 * of the speech, so the noise in pauses is not lifted.
 */
export class AutomaticGain {
  constructor() {
    this.speechPower = dbToGain(TARGET_SPEECH_DB) ** 2;
    this.speechBlockCount = 0;
    this.gainDb = 0;
    this.limiterGain = 1;
    this.appliedGain = 1;
  }

  /** Adds a speech block's mean square to the talker's average. */
  measureSpeech(power) {
    this.speechBlockCount = Math.min(
      this.speechBlockCount + 1,
      SPEECH_AVERAGE_BLOCKS,
    );
    this.speechPower += (power - this.speechPower) / this.speechBlockCount;
  }

  /** Moves gainDb toward what the talker's average level needs. */
  updateGain(isSpeech, floorDb) {
    const neededDb = TARGET_SPEECH_DB - 10 * Math.log10(this.speechPower);
    const headroomDb = Math.max(0, MAX_BOOSTED_FLOOR_DB - floorDb);
    const maxGainDb = isSpeech ? Math.min(MAX_GAIN_DB, headroomDb) : 0;
    const targetDb = Math.max(MIN_GAIN_DB, Math.min(neededDb, maxGainDb));
    this.gainDb = Math.max(
      this.gainDb - BOOST_RELEASE_DB,
      Math.min(targetDb, this.gainDb + BOOST_ATTACK_DB),
    );
  }

  /** Ramps to the current gain across the block; no output sample exceeds LIMITER_CEILING. */
  processBlock(input, output) {
    const levelGain = dbToGain(this.gainDb);
    const safeGain = LIMITER_CEILING / measurePeak(input);
    this.limiterGain = Math.min(
      1,
      safeGain / levelGain,
      this.limiterGain * LIMITER_RELEASE_FACTOR,
    );
    const targetGain = levelGain * this.limiterGain;
    const isAttacking = this.appliedGain > safeGain;
    const rampLength = isAttacking ? LIMITER_ATTACK_SAMPLES : BLOCK_SIZE;
    const step = (targetGain - this.appliedGain) / rampLength;
    let gain = this.appliedGain;
    for (let index = 0; index < rampLength; index++) {
      gain += step;
      output[index] = input[index] * gain;
    }
    for (let index = rampLength; index < BLOCK_SIZE; index++) {
      output[index] = input[index] * targetGain;
    }
    if (isAttacking) {
      for (let index = 0; index < rampLength; index++) {
        const magnitude = Math.min(LIMITER_CEILING, Math.abs(output[index]));
        output[index] = Math.sign(output[index]) * magnitude;
      }
    }
    this.appliedGain = targetGain;
  }
}
