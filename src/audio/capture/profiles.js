import {BLOCKS_PER_SECOND} from '../constants';
import {dbToGain} from './decibels';

/**
 * minimumGain bounds the denoiser's attenuation. Auto chooses a profile once
 * the high-passed noise level reaches its minNoiseDb.
 */
export const PROFILES = {
  light: {minimumGain: dbToGain(-6), minNoiseDb: -Infinity},
  road: {minimumGain: dbToGain(-16), minNoiseDb: -56},
  highway: {minimumGain: dbToGain(-26), minNoiseDb: -46},
  helmet: {minimumGain: dbToGain(-60), minNoiseDb: -36},
};

/** From the lightest to the strongest. */
export const PROFILE_NAMES = Object.keys(PROFILES);

const HYSTERESIS_DB = 4;
const FIRST_CHOICE_BLOCKS = 0.3 * BLOCKS_PER_SECOND;
const STRENGTHEN_BLOCKS = BLOCKS_PER_SECOND;
const RELAX_BLOCKS = 10 * BLOCKS_PER_SECOND;

function findProfileIndex(noiseDb) {
  let index = PROFILE_NAMES.length - 1;
  while (noiseDb < PROFILES[PROFILE_NAMES[index]].minNoiseDb) {
    index--;
  }
  return index;
}

/** Chooses a profile from the noise level: a stronger one quickly, a lighter one slowly. */
export class AutoProfile {
  constructor() {
    /** Null until the first choice. */
    this.chosenName = null;
    this.louderBlockCount = 0;
    this.quieterBlockCount = 0;
  }

  update(noiseDb) {
    const chosenIndex = PROFILE_NAMES.indexOf(this.chosenName);
    const matchingIndex = findProfileIndex(noiseDb);
    const isQuieter = findProfileIndex(noiseDb + HYSTERESIS_DB) < chosenIndex;
    this.louderBlockCount =
      matchingIndex > chosenIndex ? this.louderBlockCount + 1 : 0;
    this.quieterBlockCount = isQuieter ? this.quieterBlockCount + 1 : 0;
    const strengthenBlocks = this.chosenName
      ? STRENGTHEN_BLOCKS
      : FIRST_CHOICE_BLOCKS;
    if (
      this.louderBlockCount >= strengthenBlocks ||
      this.quieterBlockCount >= RELAX_BLOCKS
    ) {
      this.chosenName = PROFILE_NAMES[matchingIndex];
      this.louderBlockCount = 0;
      this.quieterBlockCount = 0;
    }
  }
}
