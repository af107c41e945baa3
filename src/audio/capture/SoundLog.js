import {BLOCK_MS} from '../constants';
import {powerToDb} from './decibels';

const WINDOW_MS = 500;
const MAX_ENTRY_COUNT = 50;
const AUDIBLE_DB = -60;
// A stage has stopped a sound once the level is this far below the microphone's.
const STOPPING_ATTENUATION_DB = 15;

/** Records how much each stage attenuates the input, and what became of each audible sound. */
export class SoundLog {
  constructor() {
    /** Newest first. Replaced, never mutated. */
    this.entries = [];
    this.attenuationDb = {highPass: 0, denoiser: 0};
    this.lastOutcome = null;
    this.nextId = 1;
    this.startWindow();
  }

  startWindow() {
    this.blockCount = 0;
    this.inputSum = 0;
    this.highPassedSum = 0;
    this.denoisedSum = 0;
    this.wasOpen = false;
    this.wasLoud = false;
  }

  /** The powers are the block's mean squares before and after each stage. */
  addBlock({inputPower, highPassedPower, denoisedPower, gate, timeMs}) {
    this.inputSum += inputPower;
    this.highPassedSum += highPassedPower;
    this.denoisedSum += denoisedPower;
    this.wasOpen ||= gate.isOpen;
    this.wasLoud ||= gate.isLoud;
    if (++this.blockCount * BLOCK_MS >= WINDOW_MS) {
      this.finishWindow(timeMs);
      this.startWindow();
    }
  }

  finishWindow(endTimeMs) {
    const inputDb = powerToDb(this.inputSum / this.blockCount);
    const highPassedDb = powerToDb(this.highPassedSum / this.blockCount);
    const denoisedDb = powerToDb(this.denoisedSum / this.blockCount);
    this.attenuationDb = {
      highPass: Math.max(0, inputDb - highPassedDb),
      denoiser: Math.max(0, highPassedDb - denoisedDb),
    };
    const outcome = inputDb < AUDIBLE_DB ? null : this.classifyWindow();
    if (outcome && outcome === this.lastOutcome) {
      const [latest, ...older] = this.entries;
      const levelDb = Math.max(latest.levelDb, inputDb);
      const durationMs = latest.durationMs + WINDOW_MS;
      this.entries = [{...latest, levelDb, durationMs}, ...older];
    } else if (outcome) {
      const entry = {
        id: this.nextId++,
        timeMs: endTimeMs - WINDOW_MS,
        durationMs: WINDOW_MS,
        levelDb: inputDb,
        outcome,
      };
      this.entries = [entry, ...this.entries].slice(0, MAX_ENTRY_COUNT);
    }
    this.lastOutcome = outcome;
  }

  classifyWindow() {
    const {highPass, denoiser} = this.attenuationDb;
    if (this.wasOpen) {
      return 'sent';
    }
    if (highPass + denoiser < STOPPING_ATTENUATION_DB) {
      return this.wasLoud ? 'notSpeech' : 'belowThreshold';
    }
    return highPass >= STOPPING_ATTENUATION_DB || highPass > denoiser
      ? 'highPass'
      : 'denoiser';
  }
}
