import {createRiderPresence} from './createRiderPresence';

export const RIDER_EVENT_DURATION_MS = 30000;
const RIDER_CUE_WINDOW_MS = 60000;
export const MAX_RIDER_CUE_COUNT = 4;
const MIN_REPEAT_INTERVAL_MS = 2000;
const CUE_NAMES = {lost: 'riderLost', back: 'riderBack'};

/** Turns the rider events of all sessions into rate-limited cues and a short-lived `riderEvent`. */
export function createRiderAlerts({scheduler, playCue, setRiderEvent}) {
  const presenceByServerId = new Map();
  let recentCues = [];
  let cancelExpiry = null;

  function playLimitedCue(type, timeMs) {
    recentCues = recentCues.filter(
      cue => timeMs - cue.timeMs < RIDER_CUE_WINDOW_MS,
    );
    const isRepeat = recentCues.some(
      cue => cue.type === type && timeMs - cue.timeMs < MIN_REPEAT_INTERVAL_MS,
    );
    if (!isRepeat && recentCues.length < MAX_RIDER_CUE_COUNT) {
      recentCues.push({type, timeMs});
      playCue(CUE_NAMES[type]);
    }
  }

  function clearEvent() {
    cancelExpiry?.();
    cancelExpiry = null;
    setRiderEvent(null);
  }

  function onEvent(type, name) {
    const timeMs = scheduler.getTimeMs();
    playLimitedCue(type, timeMs);
    cancelExpiry?.();
    cancelExpiry = scheduler.setTimeout(clearEvent, RIDER_EVENT_DURATION_MS);
    setRiderEvent({type, name, timeMs});
  }

  return {
    update(snapshots) {
      presenceByServerId.forEach((presence, serverId) => {
        if (!snapshots.some(snapshot => snapshot.serverId === serverId)) {
          presence.close();
          presenceByServerId.delete(serverId);
        }
      });
      for (const snapshot of snapshots) {
        if (!presenceByServerId.has(snapshot.serverId)) {
          presenceByServerId.set(
            snapshot.serverId,
            createRiderPresence({scheduler, onEvent}),
          );
        }
        presenceByServerId.get(snapshot.serverId).update(snapshot);
      }
      if (cancelExpiry && !snapshots.some(({state}) => state === 'connected')) {
        clearEvent();
      }
    },
  };
}
