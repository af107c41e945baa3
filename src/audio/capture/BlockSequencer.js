/**
 * Passes blocks in order to a handler that may return a promise. While one is
 * pending, later blocks are copied and queued; otherwise nothing is copied.
 */
export class BlockSequencer {
  /** @param {(block: Float32Array) => Promise<void> | undefined} handleBlock */
  constructor(handleBlock) {
    this.handleBlock = handleBlock;
    this.queuedBlocks = [];
    /** Resolves when the queue is empty; null while idle. */
    this.draining = null;
  }

  pushBlock(block) {
    if (this.draining) {
      this.queuedBlocks.push(block.slice());
      return;
    }
    const pending = this.handleBlock(block);
    if (pending) {
      this.draining = this.drainQueue(pending);
    }
  }

  async drainQueue(pending) {
    try {
      await pending;
      while (this.queuedBlocks.length > 0) {
        await this.handleBlock(this.queuedBlocks.shift());
      }
    } finally {
      this.draining = null;
    }
  }

  clear() {
    this.queuedBlocks.length = 0;
  }
}
