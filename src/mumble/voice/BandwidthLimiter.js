const WINDOW_PACKET_COUNT = 360;
const PACKET_OVERHEAD_BYTE_COUNT = 32;

/** Leaves room for jitter between the send time and the arrival time that the server measures. */
const USABLE_FRACTION = 0.98;

/**
 * Mirrors the server's limit: it averages the last 360 voice packets over the time that they
 * span, and silently drops a packet that would raise the average above `maxBandwidth`.
 */
export default class BandwidthLimiter {
  constructor() {
    this.sizes = new Uint16Array(WINDOW_PACKET_COUNT);
    this.timesMs = new Float64Array(WINDOW_PACKET_COUNT);
    this.oldestIndex = 0;
    this.totalSize = 0;
    /** In bit/s. */
    this.maxBandwidth = Infinity;
  }

  startWindow(timeMs) {
    this.timesMs.fill(timeMs);
  }

  /** Returns the earliest time at which the server accepts a packet of `byteCount` bytes. */
  getSendTimeMs(byteCount) {
    const windowSize =
      this.totalSize -
      this.sizes[this.oldestIndex] +
      byteCount +
      PACKET_OVERHEAD_BYTE_COUNT;
    const windowMs =
      (windowSize * 8000) / (this.maxBandwidth * USABLE_FRACTION);
    return this.timesMs[this.oldestIndex] + windowMs;
  }

  recordPacket(byteCount, timeMs) {
    const size = byteCount + PACKET_OVERHEAD_BYTE_COUNT;
    this.totalSize += size - this.sizes[this.oldestIndex];
    this.sizes[this.oldestIndex] = size;
    this.timesMs[this.oldestIndex] = timeMs;
    this.oldestIndex = (this.oldestIndex + 1) % WINDOW_PACKET_COUNT;
  }

  /** Records that the newest `byteCount` bytes had not reached the server by `timeMs`. */
  recordUndelivered(byteCount, timeMs) {
    let remainingByteCount = byteCount;
    for (
      let age = 1;
      age <= WINDOW_PACKET_COUNT && remainingByteCount > 0;
      age++
    ) {
      const index =
        (this.oldestIndex - age + WINDOW_PACKET_COUNT) % WINDOW_PACKET_COUNT;
      if (this.sizes[index] === 0) {
        return;
      }
      this.timesMs[index] = timeMs;
      remainingByteCount -= this.sizes[index] - PACKET_OVERHEAD_BYTE_COUNT;
    }
  }
}
