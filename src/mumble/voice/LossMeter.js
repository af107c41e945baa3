const DECAY_PER_SAMPLE = 0.6;

/** Keeps one lost ping on an otherwise idle link from reading as heavy loss. */
const MIN_PACKET_COUNT = 50;

/** Turns the running `good` and `lost` counters of one direction into a recent loss rate. */
export default class LossMeter {
  constructor() {
    this.previous = {good: 0, lost: 0};
    this.goodCount = 0;
    this.lostCount = 0;
  }

  addSample({good = 0, lost = 0}) {
    this.goodCount =
      this.goodCount * DECAY_PER_SAMPLE +
      Math.max(0, good - this.previous.good);
    // A late packet decrements `lost`.
    this.lostCount = Math.max(
      0,
      this.lostCount * DECAY_PER_SAMPLE + lost - this.previous.lost,
    );
    this.previous = {good, lost};
  }

  getLossPercent() {
    const packetCount = Math.max(
      this.goodCount + this.lostCount,
      MIN_PACKET_COUNT,
    );
    return Math.round((100 * this.lostCount) / packetCount);
  }
}
