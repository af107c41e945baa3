// A default server accepts a burst of 5 and then 1 per second. Both values leave a margin.
const BURST_MESSAGE_COUNT = 4;
const MESSAGE_INTERVAL_MS = 1100;

/** Mirrors the leaky bucket with which the server silently drops excess messages. */
export default class RateLimiter {
  constructor(scheduler) {
    this.scheduler = scheduler;
    this.usedCount = 0;
    this.drainedAtMs = scheduler.getTimeMs();
  }

  /** Takes a token and returns 0, or returns the time until one is available. */
  acquireToken() {
    const nowMs = this.scheduler.getTimeMs();
    const drainedCount = Math.floor(
      (nowMs - this.drainedAtMs) / MESSAGE_INTERVAL_MS,
    );
    // Like the server's, this bucket discards the fraction of an interval that is left over.
    if (drainedCount > 0) {
      this.usedCount = Math.max(0, this.usedCount - drainedCount);
      this.drainedAtMs = nowMs;
    }
    if (this.usedCount >= BURST_MESSAGE_COUNT) {
      return this.drainedAtMs + MESSAGE_INTERVAL_MS - nowMs;
    }
    this.usedCount++;
    return 0;
  }

  /** Records that the server dropped a message, so its bucket is full. */
  exhaustTokens() {
    this.usedCount = BURST_MESSAGE_COUNT;
    this.drainedAtMs = this.scheduler.getTimeMs();
  }
}
