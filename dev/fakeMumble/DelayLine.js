/** Runs deliveries in order, each after the current latency. While paused it holds them, as TCP would. */
export default class DelayLine {
  constructor(scheduler, getLatencyMs) {
    Object.assign(this, {scheduler, getLatencyMs});
    this.entries = [];
    this.pendingByteCount = 0;
    this.isPaused = false;
    this.cancelTimer = null;
  }

  enqueue(deliver, byteCount = 0) {
    const dueMs = this.scheduler.getTimeMs() + this.getLatencyMs();
    this.entries.push({deliver, byteCount, dueMs});
    this.pendingByteCount += byteCount;
    this.scheduleDelivery();
  }

  setPaused(isPaused) {
    this.isPaused = isPaused;
    this.scheduleDelivery();
  }

  clear() {
    this.entries = [];
    this.pendingByteCount = 0;
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  scheduleDelivery() {
    if (!this.cancelTimer && !this.isPaused && this.entries.length > 0) {
      const {dueMs} = this.entries[0];
      this.cancelTimer = this.scheduler.setTimeout(
        () => this.deliverEntries(dueMs),
        Math.max(0, dueMs - this.scheduler.getTimeMs()),
      );
    }
  }

  deliverEntries(scheduledMs) {
    // A real timer can fire slightly before its due time.
    const nowMs = Math.max(scheduledMs, this.scheduler.getTimeMs());
    while (!this.isPaused && this.entries[0]?.dueMs <= nowMs) {
      const {deliver, byteCount} = this.entries.shift();
      this.pendingByteCount -= byteCount;
      deliver();
    }
    this.cancelTimer = null;
    this.scheduleDelivery();
  }
}
