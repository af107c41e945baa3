export const POLL_INTERVAL_MS = 250;
/** Bridges the gap between an assistant's question and its follow-up. */
export const RESUME_DELAY_MS = 1500;
/** Recognition that outlasts this is a listener for a wake word, such as a navigation app's. */
export const MAX_RECOGNITION_MS = 15000;
/** Such a listener restarts its recording now and then, so it is ignored until it has been absent this long. */
export const LISTENER_EXPIRY_MS = 60000;

/**
 * Detects the assistant and other apps' calls on Android from the system's active recordings. Audio focus cannot
 * identify them, since navigation prompts and music take the focus too, but those never record.
 * Android does not name a recording's owner, so `getRecordingCounts` includes this app's own capture.
 */
export function createRecordingMonitor({
  scheduler,
  getRecordingCounts,
  onBegin,
  onEnd,
}) {
  let cancelPolling = null;
  let ownCallCount = 0;
  let initialCallCount = 0;
  let listenerExpiryMs = 0;
  let interruption = null;

  function detectAssistant(recognitionCount, timeMs) {
    if (recognitionCount === 0) {
      return false;
    }
    const isListener =
      timeMs < listenerExpiryMs ||
      (interruption && timeMs - interruption.startMs >= MAX_RECOGNITION_MS);
    if (isListener) {
      listenerExpiryMs = timeMs + LISTENER_EXPIRY_MS;
    }
    return !isListener;
  }

  function endInterruption() {
    if (interruption) {
      interruption = null;
      onEnd();
    }
  }

  function applyCounts({callCount, recognitionCount}) {
    const timeMs = scheduler.getTimeMs();
    // This app's capture is stopped during an interruption.
    const isCall =
      callCount > initialCallCount + (interruption ? 0 : ownCallCount);
    const isAssistant = detectAssistant(recognitionCount, timeMs);
    if (!isCall && !isAssistant) {
      if (interruption && timeMs - interruption.lastSeenMs >= RESUME_DELAY_MS) {
        endInterruption();
      }
    } else if (interruption) {
      interruption.lastSeenMs = timeMs;
    } else {
      interruption = {startMs: timeMs, lastSeenMs: timeMs};
      onBegin(isCall ? 'call' : 'assistant');
    }
  }

  async function pollCounts() {
    const counts = await getRecordingCounts();
    if (cancelPolling) {
      applyCounts(counts);
    }
  }

  /** Repeatable. Recordings that exist at the first call never interrupt, because the user chose this app after them. */
  async function start({needsMicrophone}) {
    ownCallCount = needsMicrophone ? 1 : 0;
    if (!cancelPolling) {
      const {callCount, recognitionCount} = await getRecordingCounts();
      initialCallCount = callCount;
      listenerExpiryMs =
        recognitionCount > 0 ? scheduler.getTimeMs() + LISTENER_EXPIRY_MS : 0;
      cancelPolling = scheduler.setInterval(pollCounts, POLL_INTERVAL_MS);
    }
  }

  function stop() {
    cancelPolling?.();
    cancelPolling = null;
    endInterruption();
  }

  return {start, stop, isInterrupted: () => interruption !== null};
}
