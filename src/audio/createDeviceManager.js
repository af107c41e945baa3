import CodedError from '../utils/CodedError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {OUTPUT_QUEUE_BLOCKS} from './constants';

export const WATCHDOG_INTERVAL_MS = 2000;

/**
 * Runs capture and playback while something holds them, one transition at a
 * time. A stream that fails to start or stops delivering is started again.
 * Publishes `isCapturing`, `isPlaying` and `deviceError` to `store`.
 */
export function createDeviceManager({
  audioDevice,
  scheduler,
  store,
  onCaptureBlock,
  renderBlock,
  onDemandChange,
  onFailure,
}) {
  const enqueueTask = createTaskQueue();
  const holds = new Set();
  const streams = {
    playback: {
      stateKey: 'isPlaying',
      errorCode: 'playbackFailed',
      start: () => audioDevice.startPlayback(handleBlockPlayed),
      stop: () => audioDevice.stopPlayback(),
    },
    capture: {
      stateKey: 'isCapturing',
      errorCode: 'captureFailed',
      start: () => audioDevice.startCapture(handleCaptureBlock),
      stop: () => audioDevice.stopCapture(),
    },
  };
  const streamNames = Object.keys(streams);
  const progressedNames = new Set();
  let guard = {};
  /** What `guard.beforeStart` last prepared, or null after `guard.afterStop`. */
  let session = null;
  let isSuspended = false;
  let pendingCount = 0;
  let cancelWatchdog = null;

  const isHeld = name => [...holds].some(hold => hold[name]);
  const isNeeded = name => !isSuspended && isHeld(name);
  const isRunning = name => store.getState()[streams[name].stateKey];

  function handleCaptureBlock(block) {
    progressedNames.add('capture');
    onCaptureBlock(block);
  }

  function handleBlockPlayed() {
    progressedNames.add('playback');
    fillOutputQueue();
  }

  function fillOutputQueue() {
    if (!isRunning('playback')) {
      return;
    }
    const queuedCount = audioDevice.getQueuedBlockCount();
    for (let count = queuedCount; count < OUTPUT_QUEUE_BLOCKS; count++) {
      audioDevice.enqueuePlayback(renderBlock());
    }
  }

  async function startStream(name) {
    await streams[name].start();
    progressedNames.add(name);
    store.setState({[streams[name].stateKey]: true});
    fillOutputQueue();
  }

  async function stopStream(name) {
    store.setState({[streams[name].stateKey]: false});
    await streams[name].stop();
  }

  async function prepareSession() {
    const capture = isHeld('capture');
    if (!session || session.isStale || (capture && !session.capture)) {
      session = {capture, isStale: true};
      await guard.beforeStart?.({capture});
      session.isStale = isSuspended;
    }
  }

  async function reconcileStreams(restartedNames) {
    let deviceError = null;
    async function runStep(code, action) {
      try {
        await action();
      } catch (error) {
        deviceError ??= new CodedError(code, error.message, {cause: error});
      }
    }

    for (const name of streamNames) {
      if (
        isRunning(name) &&
        (!isNeeded(name) || restartedNames.includes(name))
      ) {
        await runStep(streams[name].errorCode, () => stopStream(name));
      }
    }
    for (const name of streamNames) {
      await runStep(streams[name].errorCode, async () => {
        if (isNeeded(name) && !isRunning(name)) {
          await prepareSession();
          await startStream(name);
        }
      });
    }
    if (session && holds.size === 0 && !streamNames.some(isRunning)) {
      session = null;
      await runStep('sessionFailed', () => guard.afterStop?.());
    }
    if (deviceError?.code !== store.getState().deviceError?.code) {
      store.setState({deviceError});
    }
    if (deviceError) {
      onFailure();
    }
  }

  function requestTransition(restartedNames = []) {
    pendingCount++;
    return enqueueTask(async () => {
      try {
        await reconcileStreams(restartedNames);
      } finally {
        pendingCount--;
        armWatchdog();
      }
    });
  }

  function checkStreams() {
    if (pendingCount > 0) {
      return;
    }
    const failedNames = streamNames.filter(
      name => isNeeded(name) && !(isRunning(name) && progressedNames.has(name)),
    );
    progressedNames.clear();
    if (failedNames.length > 0) {
      requestTransition(failedNames);
    } else {
      armWatchdog();
    }
  }

  /** A timeout, not an interval: two checks in a row after a stall would see no progress. */
  function armWatchdog() {
    cancelWatchdog?.();
    cancelWatchdog = streamNames.some(isNeeded)
      ? scheduler.setTimeout(checkStreams, WATCHDOG_INTERVAL_MS)
      : null;
  }

  function handleDemandChange() {
    requestTransition();
    onDemandChange();
  }

  return {
    /** Returns the release function. A hold for local sounds only passes `incomingVoice` false. */
    acquire({capture = false, playback = true, incomingVoice = playback} = {}) {
      const hold = {capture, playback, incomingVoice};
      holds.add(hold);
      handleDemandChange();
      return () => {
        if (holds.delete(hold)) {
          handleDemandChange();
        }
      };
    },

    setSuspended(newIsSuspended) {
      isSuspended = newIsSuspended;
      if (isSuspended && session) {
        session.isStale = true;
      }
      handleDemandChange();
    },

    setGuard(newGuard) {
      guard = newGuard ?? {};
    },

    async close() {
      holds.clear();
      handleDemandChange();
      await requestTransition();
    },

    restart: () => requestTransition(streamNames),
    isHeld,
    isNeeded,
    isSuspended: () => isSuspended,
  };
}
