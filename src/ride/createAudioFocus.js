import {createTaskQueue} from '../utils/createTaskQueue';
import {addListeners, watchStores} from './subscriptions';

/** Neither platform promises to report the end of an interruption, so audio is reclaimed at this interval. */
export const RECOVERY_INTERVAL_MS = 10000;

/** Holds the audio session exactly while the engine uses a device, and recovers from interruptions. */
export function createAudioFocus({
  audioSession,
  appState,
  scheduler,
  engine,
  audioSettings,
  routes,
  learning,
}) {
  const enqueueTask = createTaskQueue();
  /** `{needsMicrophone}` while the engine holds a device, else null. */
  let demand = null;
  let activeMixing = null;
  let cancelRecovery = null;
  let interruptionCount = 0;

  const isInterrupted = () => routes.store.getState().isInterrupted;

  function isMixingAllowed() {
    const needsMediaButtons =
      audioSession.mixingDisablesMediaButtons && learning.isActive();
    return audioSettings.store.getState().mixWithOthers && !needsMediaButtons;
  }

  async function applyDemand() {
    if (demand) {
      await audioSession.activate({...demand, mixWithOthers: activeMixing});
      await routes.handleSessionActivated();
    } else {
      routes.handleSessionDeactivated();
      await audioSession.deactivate();
    }
  }

  function synchronizeSession() {
    activeMixing = isMixingAllowed();
    return enqueueTask(applyDemand);
  }

  function setDemand(nextDemand) {
    demand = nextDemand;
    return synchronizeSession();
  }

  function beginInterruption() {
    interruptionCount++;
    routes.store.setState({isInterrupted: true});
    routes.handleSessionDeactivated();
    engine.setSuspended(true);
  }

  async function resumeAudio() {
    if (!isInterrupted()) {
      return;
    }
    const initialCount = interruptionCount;
    try {
      if (demand) {
        await synchronizeSession();
      }
    } catch {
      // The interrupting app still holds the session; the recovery interval tries again.
      return;
    }
    // Another interruption may have begun during the activation.
    if (interruptionCount === initialCount) {
      routes.store.setState({isInterrupted: false});
      engine.setSuspended(false);
    }
  }

  function updateRecoveryTimer() {
    if (isInterrupted() && !cancelRecovery) {
      cancelRecovery = scheduler.setInterval(resumeAudio, RECOVERY_INTERVAL_MS);
    } else if (!isInterrupted() && cancelRecovery) {
      cancelRecovery();
      cancelRecovery = null;
    }
  }

  function applyMixingChange() {
    if (demand && !isInterrupted() && activeMixing !== isMixingAllowed()) {
      // A refusal means that another app took the session.
      synchronizeSession().catch(beginInterruption);
    }
  }

  function watch() {
    engine.setDeviceGuard({
      beforeStart: ({capture}) => setDemand({needsMicrophone: capture}),
      afterStop: () => setDemand(null),
    });
    return [
      addListeners(audioSession, {
        interruption: event =>
          event.isInterrupted ? beginInterruption() : resumeAudio(),
      }),
      appState.subscribe(isForeground => isForeground && resumeAudio()),
      watchStores([routes.store], updateRecoveryTimer),
      watchStores([audioSettings.store, learning.store], applyMixingChange),
      () => cancelRecovery?.(),
    ];
  }

  return {watch};
}
