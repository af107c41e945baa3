import {BLOCKS_PER_SECOND} from '../constants';

const MIN_TARGET_MS = 60;
const MAX_BACKLOG_MS = 200;

const MAX_TARGET_MS = 140;
const TARGET_STEP_MS = 20;
const TARGET_DECAY_MS_PER_BLOCK = 2 / BLOCKS_PER_SECOND;
// One step below the target, so that an isolated late packet does not raise it.
const MIN_JITTER_MS = MIN_TARGET_MS - TARGET_STEP_MS;

const LEAD_WINDOW_BLOCKS = BLOCKS_PER_SECOND;
// One splice removes 7.5 to 15 ms, so draining ends within this margin of the target.
const DRAIN_MARGIN_MS = 7.5;
const MIN_DRAIN_SPEED = 1.1;
const MAX_DRAIN_SPEED = 2;

/** Chooses one speaker's buffering target and playback speed. */
export default class DelayController {
  constructor() {
    this.jitterMs = MIN_JITTER_MS;
    this.startTransmission();
  }

  get targetMs() {
    return Math.max(MIN_TARGET_MS, this.jitterMs);
  }

  startTransmission() {
    this.isDraining = false;
    this.startWindow();
  }

  startWindow() {
    this.windowBlockCount = 0;
    this.minLeadMs = Infinity;
  }

  /**
   * Whether a transmission whose first packet holds `packetMs` may start. Time alone does not
   * suffice: a burst of playback callbacks counts it too early, and a burst of packets too late.
   */
  isReady(waitedMs, backlogMs, packetMs) {
    const {targetMs} = this;
    return (
      (waitedMs >= targetMs && backlogMs >= targetMs - TARGET_STEP_MS) ||
      waitedMs >= 2 * targetMs ||
      backlogMs - packetMs >= targetMs
    );
  }

  /** Records that a packet arrived `leadMs` before its turn to play. */
  recordLead(leadMs) {
    this.minLeadMs = Math.min(this.minLeadMs, leadMs);
  }

  /** Records a late packet, and returns whether the target had room to rise. */
  recordLatePacket() {
    const hasRoom = this.jitterMs + TARGET_STEP_MS <= MAX_TARGET_MS;
    this.jitterMs = Math.min(MAX_TARGET_MS, this.jitterMs + TARGET_STEP_MS);
    return hasRoom;
  }

  /** Returns the speed for the next block. Call it once per played block. */
  updateSpeed(backlogMs) {
    this.jitterMs = Math.max(
      MIN_JITTER_MS,
      this.jitterMs - TARGET_DECAY_MS_PER_BLOCK,
    );
    if (++this.windowBlockCount === LEAD_WINDOW_BLOCKS) {
      // A lead that no packet of a whole window needed is only delay.
      this.isDraining ||= this.minLeadMs > this.targetMs;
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
