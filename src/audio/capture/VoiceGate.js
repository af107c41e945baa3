import {BLOCK_MS} from '../constants';
import {SILENCE_DB} from './decibels';

// The denoiser's residual can be far below anything audible; the margin counts from here at least.
export const MIN_FLOOR_DB = -66;
const FLOOR_RISE_DB = 0.1;
const FLOOR_RISE_DURING_VOICE_DB = 0.02;
const FLOOR_FALL_FRACTION = 0.2;

const MIN_LOUD_BLOCKS = 30 / BLOCK_MS;
const SUSTAIN_HYSTERESIS_DB = 3;
const SUSTAIN_PROBABILITY = 0.7;

// The hold grows with each block of clear speech: a sentence is one
// transmission, and a false opening ends early.
const MIN_HOLD_BLOCKS = 350 / BLOCK_MS;
const MAX_HOLD_BLOCKS = 700 / BLOCK_MS;
const HOLD_GROWTH_BLOCKS = 3;
const CLEAR_SPEECH_PROBABILITY = 0.9;

// A cumulative sum of log odds: clear speech opens the gate in a few blocks and
// doubtful speech within the look-ahead, while a short false alarm decays.
const EVIDENCE_BIAS = 1;
const EVIDENCE_TO_OPEN = 5;

/** Decides per block whether the user is speaking, from the denoised level and the speech probability. */
export class VoiceGate {
  constructor() {
    this.levelDb = SILENCE_DB;
    this.floorDb = MIN_FLOOR_DB;
    this.isOpen = false;
    /** Whether the level has exceeded floor plus margin for 30 ms. */
    this.isLoud = false;
    this.loudBlockCount = 0;
    this.evidence = 0;
    this.holdBlocks = MIN_HOLD_BLOCKS;
    this.remainingHoldBlocks = 0;
  }

  update(levelDb, speechProbability, marginDb) {
    const excessDb = levelDb - this.floorDb - marginDb;
    this.levelDb = levelDb;
    this.loudBlockCount = excessDb > 0 ? this.loudBlockCount + 1 : 0;
    this.isLoud = this.loudBlockCount >= MIN_LOUD_BLOCKS;
    this.accumulateEvidence(speechProbability);
    this.adaptHold(speechProbability);

    const startsVoice = this.isLoud && this.evidence >= EVIDENCE_TO_OPEN;
    const sustainsVoice =
      this.isOpen &&
      excessDb > -SUSTAIN_HYSTERESIS_DB &&
      speechProbability > SUSTAIN_PROBABILITY;
    this.remainingHoldBlocks =
      startsVoice || sustainsVoice
        ? this.holdBlocks
        : Math.max(0, this.remainingHoldBlocks - 1);
    this.isOpen = this.remainingHoldBlocks > 0;
    this.trackFloor(levelDb);
  }

  raiseFloor(floorDb) {
    this.floorDb = Math.max(this.floorDb, floorDb);
  }

  accumulateEvidence(speechProbability) {
    const logOdds = Math.log(speechProbability / (1 - speechProbability));
    const evidence = this.evidence + logOdds - EVIDENCE_BIAS;
    this.evidence = Math.min(EVIDENCE_TO_OPEN, Math.max(0, evidence));
  }

  adaptHold(speechProbability) {
    if (!this.isOpen) {
      this.holdBlocks = MIN_HOLD_BLOCKS;
    } else if (speechProbability > CLEAR_SPEECH_PROBABILITY) {
      this.holdBlocks = Math.min(
        MAX_HOLD_BLOCKS,
        this.holdBlocks + HOLD_GROWTH_BLOCKS,
      );
    }
  }

  trackFloor(levelDb) {
    const gapDb = Math.max(MIN_FLOOR_DB, levelDb) - this.floorDb;
    const riseDb = this.isOpen ? FLOOR_RISE_DURING_VOICE_DB : FLOOR_RISE_DB;
    this.floorDb +=
      gapDb > 0 ? Math.min(gapDb, riseDb) : FLOOR_FALL_FRACTION * gapDb;
  }
}
