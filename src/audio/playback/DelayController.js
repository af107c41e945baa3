import {BLOCKS_PER_SECOND} from '../constants';

const MIN_TARGET_MS = 60;
const MAX_BACKLOG_MS = 200;

const MAX_TARGET_MS = 140;
const TARGET_STEP_MS = 20;
const TARGET_DECAY_MS_PER_BLOCK = 2 / BLOCKS_PER_SECOND;

const DRIFT_WINDOW_BLOCKS = 2 * BLOCKS_PER_SECOND;
const DRIFT_TOLERANCE_MS = 30;
// One splice removes up to this much, so draining stops this far above the target.
const DRAIN_MARGIN_MS = 15;
const MIN_DRAIN_SPEED = 1.1;
const MAX_DRAIN_SPEED = 2;

/** Chooses one speaker's buffering target and playback speed. */
export default class DelayController {
  constructor() {
    this.targetMs = MIN_TARGET_MS;
    this.startTransmission();
  }

  startTransmission() {
    this.isDraining = false;
    this.startWindow();
  }

  startWindow() {
    this.windowBlockCount = 0;
    this.windowMinimumMs = Infinity;
  }

  /**
   * Whether a transmission may start playing. Time alone does not suffice,
   * since a burst of playback callbacks counts it too early.
   */
  isReady(waitedMs, backlogMs) {
    const {targetMs} = this;
    return (
      (waitedMs >= targetMs && backlogMs >= targetMs - TARGET_STEP_MS) ||
      waitedMs >= 2 * targetMs ||
      backlogMs > MAX_BACKLOG_MS
    );
  }

  /** Raises the target after a late packet, and returns whether it had room to rise. */
  raiseTarget() {
    const hasRoom = this.targetMs + TARGET_STEP_MS <= MAX_TARGET_MS;
    this.targetMs = Math.min(MAX_TARGET_MS, this.targetMs + TARGET_STEP_MS);
    return hasRoom;
  }

  /** Returns the speed for the next block. Call it once per played block. */
  updateSpeed(backlogMs) {
    this.targetMs = Math.max(
      MIN_TARGET_MS,
      this.targetMs - TARGET_DECAY_MS_PER_BLOCK,
    );
    this.windowMinimumMs = Math.min(this.windowMinimumMs, backlogMs);
    if (++this.windowBlockCount === DRIFT_WINDOW_BLOCKS) {
      // A backlog that no jitter used for a whole window is only delay.
      this.isDraining ||=
        this.windowMinimumMs > this.targetMs + DRIFT_TOLERANCE_MS;
      this.startWindow();
    }

    const excessMs = backlogMs - this.targetMs;
    this.isDraining =
      backlogMs > MAX_BACKLOG_MS ||
      (this.isDraining && excessMs > DRAIN_MARGIN_MS);
    if (!this.isDraining) {
      return 1;
    }
    const speed = 1 + excessMs / MAX_BACKLOG_MS;
    return Math.min(MAX_DRAIN_SPEED, Math.max(MIN_DRAIN_SPEED, speed));
  }
}
