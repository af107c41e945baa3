const MICROTASK_FLUSH_COUNT = 30;

async function flushMicrotasks() {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index++) {
    await undefined;
  }
}

/** A scheduler whose clock moves only through `advance` and `advanceAsync`. */
export function createManualScheduler() {
  const timers = new Set();
  let timeMs = 0;

  function addTimer(callback, delayMs, intervalMs) {
    const timer = {callback, dueMs: timeMs + Math.max(0, delayMs), intervalMs};
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  /** Runs the earliest timer due by `endMs`, and returns whether there was one. */
  function runNextTimer(endMs) {
    let next = null;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && (!next || timer.dueMs < next.dueMs)) {
        next = timer;
      }
    }
    if (!next) {
      return false;
    }
    timeMs = next.dueMs;
    if (next.intervalMs) {
      next.dueMs += next.intervalMs;
    } else {
      timers.delete(next);
    }
    next.callback();
    return true;
  }

  return {
    getTimeMs: () => timeMs,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
    getPendingCount: () => timers.size,

    advance(durationMs) {
      const endMs = timeMs + durationMs;
      while (runNextTimer(endMs)) {}
      timeMs = endMs;
    },

    /** Like `advance`, and lets promise continuations run between timers. */
    async advanceAsync(durationMs) {
      const endMs = timeMs + durationMs;
      do {
        await flushMicrotasks();
      } while (runNextTimer(endMs));
      timeMs = endMs;
    },
  };
}
