const BATCH_CHANNEL_COUNT = 200;
const BATCH_INTERVAL_MS = 250;

/**
 * Asks for the permissions of channels, the only way to learn where the user may not speak.
 * Batches keep a large server's queries from delaying tunnelled voice. Replies are never awaited:
 * server 1.3 does not repeat a value that it has already sent.
 */
export default class PermissionPoller {
  constructor({scheduler, control}) {
    Object.assign(this, {scheduler, control});
    this.channelIds = [];
    this.cancelNextBatch = null;
  }

  /** Replaces the pending queries. */
  queryChannels(channelIds) {
    this.channelIds = channelIds;
    this.sendBatch();
  }

  queryChannelFirst(channelId) {
    this.channelIds.unshift(channelId);
    this.sendBatch();
  }

  stop() {
    this.channelIds = [];
    this.cancelNextBatch?.();
  }

  sendBatch() {
    if (this.cancelNextBatch || this.channelIds.length === 0) {
      return;
    }
    const batch = this.channelIds.splice(0, BATCH_CHANNEL_COUNT);
    this.control.sendAll(
      'PermissionQuery',
      batch.map(channelId => ({channelId})),
    );
    this.cancelNextBatch = this.scheduler.setTimeout(() => {
      this.cancelNextBatch = null;
      this.sendBatch();
    }, BATCH_INTERVAL_MS);
  }
}
