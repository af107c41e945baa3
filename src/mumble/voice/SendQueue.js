const MAX_QUEUE_DURATION_MS = 4000;
const PACKET_DURATION_MS = 20;
const MAX_PACKET_COUNT = MAX_QUEUE_DURATION_MS / PACKET_DURATION_MS;

/** Bytes in the socket cannot be withdrawn, so beyond this, packets wait where they can expire. */
export const MAX_PENDING_BYTE_COUNT = 4096;

/** Holds outgoing voice while the socket is congested or the bandwidth limit is reached. */
export default class SendQueue {
  constructor({scheduler, limiter, getPendingByteCount, send}) {
    Object.assign(this, {scheduler, limiter, getPendingByteCount, send});
    this.entries = [];
    this.cancelRetry = null;
  }

  enqueue(packet) {
    if (this.entries.length === MAX_PACKET_COUNT) {
      this.entries.shift();
    }
    const expiresAtMs = this.scheduler.getTimeMs() + MAX_QUEUE_DURATION_MS;
    this.entries.push({packet, expiresAtMs});
    this.drain();
  }

  clear() {
    this.entries = [];
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  drain() {
    const nowMs = this.scheduler.getTimeMs();
    while (this.entries.length > 0) {
      const {packet, expiresAtMs} = this.entries[0];
      if (nowMs <= expiresAtMs) {
        if (!this.canSend(packet, nowMs)) {
          this.scheduleRetry();
          return;
        }
        this.limiter.recordPacket(packet.length, nowMs);
        this.send(packet);
      }
      this.entries.shift();
    }
  }

  canSend(packet, nowMs) {
    const pendingByteCount = this.getPendingByteCount();
    if (pendingByteCount > MAX_PENDING_BYTE_COUNT) {
      this.limiter.recordUndelivered(pendingByteCount, nowMs);
      return false;
    }
    return nowMs >= this.limiter.getSendTimeMs(packet.length);
  }

  scheduleRetry() {
    this.cancelRetry ??= this.scheduler.setTimeout(() => {
      this.cancelRetry = null;
      this.drain();
    }, PACKET_DURATION_MS);
  }
}
