import {BLOCKS_PER_SECOND} from '../constants';

export const BLOCK_BUDGET_MS = 8;
const SLOW_MODE_PENALTY_MS = 9;

/** Cheapest first. The high-pass and the gate are never shed. */
const SHEDDING_ORDER = ['spectrum', 'auto', 'denoiser'];

/** Disables one more stage after each second whose mean block time exceeds the budget. */
export class LoadMonitor {
  constructor() {
    this.isSlowMode = false;
    /** Replaced, never mutated, so that a change shows as a new identity. */
    this.disabledStages = [];
    /** Of the latest complete second. */
    this.meanMs = 0;
    this.maxMs = 0;
    this.startWindow();
  }

  startWindow() {
    this.blockCount = 0;
    this.totalMs = 0;
    this.windowMaxMs = 0;
  }

  /** Counts work that the chain does between blocks. */
  addOverhead(elapsedMs) {
    this.totalMs += elapsedMs;
  }

  addBlock(elapsedMs) {
    const blockMs = elapsedMs + (this.isSlowMode ? SLOW_MODE_PENALTY_MS : 0);
    this.totalMs += blockMs;
    this.windowMaxMs = Math.max(this.windowMaxMs, blockMs);
    if (++this.blockCount < BLOCKS_PER_SECOND) {
      return;
    }
    this.meanMs = this.totalMs / this.blockCount;
    this.maxMs = this.windowMaxMs;
    this.startWindow();
    const shedCount = this.disabledStages.length;
    if (this.meanMs > BLOCK_BUDGET_MS && shedCount < SHEDDING_ORDER.length) {
      this.disabledStages = SHEDDING_ORDER.slice(0, shedCount + 1);
    }
  }

  isEnabled(stage) {
    return !this.disabledStages.includes(stage);
  }

  restoreStages() {
    if (this.disabledStages.length > 0) {
      this.disabledStages = [];
    }
    this.startWindow();
  }
}
