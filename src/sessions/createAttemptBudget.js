// By default a server bans an address at its 11th connection within 120 s.
// The window has one second of margin for the difference between the clocks.
export const AUTOBAN_WINDOW_MS = 121000;
export const AUTOMATIC_ATTEMPT_LIMIT = 8;
export const MANUAL_ATTEMPT_LIMIT = 10;

/**
 * Counts the recent connections to each host. Ports share a count, because the
 * virtual servers of one process share their autoban list.
 */
export function createAttemptBudget(scheduler) {
  const attempts = new Set();

  function removeExpiredAttempts() {
    for (const attempt of attempts) {
      if (attempt.timeMs <= scheduler.getTimeMs() - AUTOBAN_WINDOW_MS) {
        attempts.delete(attempt);
      }
    }
  }

  return {
    /** Returns the time until fewer than `attemptLimit` attempts are in the window. */
    getWaitMs(host, attemptLimit) {
      removeExpiredAttempts();
      const newestFirstMs = [...attempts]
        .filter(attempt => attempt.host === host)
        .map(attempt => attempt.timeMs)
        .sort((first, second) => second - first);
      if (newestFirstMs.length < attemptLimit) {
        return 0;
      }
      const expiryMs = newestFirstMs[attemptLimit - 1] + AUTOBAN_WINDOW_MS;
      return expiryMs - scheduler.getTimeMs();
    },

    /**
     * Counts an attempt and returns `settle(reachedServer)`. The first call
     * refunds it, or dates it at the latest time that the server can have seen it.
     */
    recordAttempt(host) {
      const attempt = {host, timeMs: scheduler.getTimeMs()};
      let isSettled = false;
      attempts.add(attempt);
      return reachedServer => {
        if (isSettled) {
          return;
        }
        isSettled = true;
        attempt.timeMs = scheduler.getTimeMs();
        if (!reachedServer) {
          attempts.delete(attempt);
        }
      };
    },
  };
}
