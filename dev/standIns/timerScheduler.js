/** A scheduler on the JavaScript timers of Node or the browser. */
export function createTimerScheduler() {
  return {
    getTimeMs: () => performance.now(),
    setTimeout(callback, delayMs) {
      const handle = setTimeout(callback, delayMs);
      return () => clearTimeout(handle);
    },
    setInterval(callback, intervalMs) {
      const handle = setInterval(callback, intervalMs);
      return () => clearInterval(handle);
    },
  };
}
