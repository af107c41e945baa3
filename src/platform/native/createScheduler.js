import {runEach} from './runEach';

const TIMER_OPERATION_ID = 0;
const MIN_INTERVAL_MS = 1;

/** Multiplexes timeouts and intervals onto the one native timer, which runs with the screen locked. */
export function createScheduler(binding, operations) {
  const timers = new Set();

  function updateNativeTimer() {
    if (timers.size === 0) {
      binding.clearTimer();
      return;
    }
    let deadlineMs = Infinity;
    timers.forEach(timer => {
      deadlineMs = Math.min(deadlineMs, timer.deadlineMs);
    });
    binding.setTimer(deadlineMs);
  }

  function runTimer(timer, nowMs) {
    // An earlier callback of the same expiry may have cancelled it.
    if (!timers.has(timer)) {
      return;
    }
    if (timer.intervalMs === null) {
      timers.delete(timer);
    } else {
      // Keeps the phase, and skips the periods that a stall or sleep has missed.
      const lateMs = (nowMs - timer.deadlineMs) % timer.intervalMs;
      timer.deadlineMs = nowMs - lateMs + timer.intervalMs;
    }
    timer.callback();
  }

  function runExpiredTimers() {
    const nowMs = binding.getTimeMs();
    const expiredTimers = [...timers]
      .filter(timer => timer.deadlineMs <= nowMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs);
    try {
      runEach(expiredTimers, timer => runTimer(timer, nowMs));
    } finally {
      updateNativeTimer();
    }
  }

  function addTimer(callback, delayMs, intervalMs) {
    const deadlineMs = binding.getTimeMs() + (delayMs > 0 ? delayMs : 0);
    const timer = {callback, deadlineMs, intervalMs};
    timers.add(timer);
    updateNativeTimer();
    return () => {
      if (timers.delete(timer)) {
        updateNativeTimer();
      }
    };
  }

  operations.subscribe(TIMER_OPERATION_ID, {timer: runExpiredTimers});

  return {
    getTimeMs: () => binding.getTimeMs(),
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(
        callback,
        intervalMs,
        intervalMs > MIN_INTERVAL_MS ? intervalMs : MIN_INTERVAL_MS,
      ),
  };
}
