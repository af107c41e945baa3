import {BLOCK_MS, BLOCK_SIZE} from '../../src/audio/constants';

const SILENCE = new Float32Array(BLOCK_SIZE);

/**
 * An audio device on the scheduler's clock. Like hardware it keeps time when
 * the JS thread is late: the overdue blocks are played from the queue as it
 * was, and their callbacks then arrive in a burst.
 *
 * @param readInput `(block, timeMs)` fills a zeroed block whose first sample is from `timeMs`.
 * @param writeOutput `(block, timeMs)` receives every block played, silence on an underrun.
 */
export function createScheduledAudioDevice({
  scheduler,
  readInput = () => {},
  writeOutput = () => {},
}) {
  const input = new Float32Array(BLOCK_SIZE);
  let queue = [];
  let stopCaptureClock = null;
  let stopPlaybackClock = null;

  /** Calls `onBlocks` with the start times of the blocks that have ended since its last call. */
  function startClock(onBlocks) {
    let startMs = scheduler.getTimeMs();
    let cancel = scheduler.setTimeout(handleTimeout, BLOCK_MS);
    function handleTimeout() {
      const nowMs = scheduler.getTimeMs();
      const startTimesMs = [];
      for (; startMs + BLOCK_MS <= nowMs; startMs += BLOCK_MS) {
        startTimesMs.push(startMs);
      }
      const delayMs = Math.ceil(startMs + BLOCK_MS - nowMs);
      cancel = scheduler.setTimeout(handleTimeout, delayMs);
      onBlocks(startTimesMs);
    }
    return () => cancel();
  }

  return {
    async startCapture(onBlock) {
      stopCaptureClock = startClock(startTimesMs =>
        startTimesMs.forEach(timeMs => {
          readInput(input.fill(0), timeMs);
          onBlock(input);
        }),
      );
    },

    async stopCapture() {
      stopCaptureClock();
    },

    async startPlayback(onBlockPlayed) {
      stopPlaybackClock = startClock(startTimesMs => {
        const playedCount = Math.min(queue.length, startTimesMs.length);
        startTimesMs.forEach(timeMs =>
          writeOutput(queue.shift() ?? SILENCE, timeMs),
        );
        for (let count = 0; count < playedCount; count++) {
          onBlockPlayed();
        }
      });
    },

    async stopPlayback() {
      stopPlaybackClock();
      queue = [];
    },

    enqueuePlayback: block => queue.push(block.slice()),
    getQueuedBlockCount: () => queue.length,
  };
}
