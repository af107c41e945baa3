import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {createMicrophoneAccess} from './createMicrophoneAccess';
import {createRiderAlerts} from './createRiderAlerts';
import {canBeHeard, isLive} from './snapshot';

/** One encoder serves all talk targets, so it follows the worst of their links. */
function getLinkQuality(snapshots) {
  const limits = snapshots.map(item => item.maxBandwidth).filter(Boolean);
  if (limits.length === 0) {
    return null;
  }
  return {
    maxBandwidth: Math.min(...limits),
    lossPercent: Math.max(...snapshots.map(item => item.lossPercent)),
    isTunneled: snapshots.some(item => item.transport === 'tcp'),
  };
}

/**
 * Joins the sessions to the audio engine. The call holds the audio devices from
 * the first session to the last, so a reconnect never touches the audio route.
 */
export function createCall({sessions, engine, storage, services}) {
  const {appState, permissions, scheduler} = services;
  const store = createStore(() => ({
    isActive: false,
    isMuted: false,
    isDeafened: false,
    microphone: 'unknown',
    riderEvent: null,
  }));
  let deviceHold = null;
  let canTransmit = null;
  let linkQuality = null;

  const microphoneAccess = createMicrophoneAccess({
    permissions,
    onChange(microphone) {
      if (microphone !== store.getState().microphone) {
        store.setState({microphone});
        updateEngine();
      }
    },
  });
  const riderAlerts = createRiderAlerts({
    scheduler,
    playCue(name) {
      if (storage.audioSettings.store.getState().riderCuesOn) {
        engine.playCue(name);
      }
    },
    setRiderEvent: riderEvent => store.setState({riderEvent}),
  });

  function updateDeviceHold() {
    const {isActive, microphone} = store.getState();
    const capture = microphone === 'granted';
    const isCurrent = isActive ? deviceHold?.capture === capture : !deviceHold;
    if (!isCurrent) {
      const previousHold = deviceHold;
      // Acquiring before releasing keeps playback running.
      deviceHold = isActive
        ? {capture, release: engine.acquire({capture})}
        : null;
      previousHold?.release();
    }
  }

  function updateEngine() {
    const {items, talkServerIds} = sessions.store.getState();
    const listeners = items.filter(
      item => talkServerIds.includes(item.serverId) && canBeHeard(item),
    );
    const nextQuality = getLinkQuality(listeners);
    if (nextQuality && !shallow(nextQuality, linkQuality)) {
      linkQuality = nextQuality;
      engine.setLinkQuality(linkQuality);
    }
    const nextCanTransmit =
      listeners.length > 0 && store.getState().microphone === 'granted';
    if (nextCanTransmit !== canTransmit) {
      canTransmit = nextCanTransmit;
      engine.setCanTransmit(canTransmit);
    }
    updateDeviceHold();
  }

  function setSelfState(changes) {
    store.setState(changes);
    const {isMuted, isDeafened} = store.getState();
    // As on the server, a deafened user is also muted.
    const selfMute = isMuted || isDeafened;
    engine.setMuted(selfMute);
    engine.setDeafened(isDeafened);
    sessions.setSelfState({selfMute, selfDeaf: isDeafened});
  }

  function startCall() {
    store.setState({isActive: true});
    engine.restoreStages();
    microphoneAccess.requestOnce();
  }

  function endCall() {
    engine.releaseAllKeys();
    setSelfState({isActive: false, isMuted: false, isDeafened: false});
  }

  function handleSessions() {
    const {items} = sessions.store.getState();
    // Without a pin an attempt can only end in the certificate prompt, which needs no audio.
    const isActive = items.some(
      item =>
        isLive(item) && storage.servers.getById(item.serverId)?.certFingerprint,
    );
    if (isActive !== store.getState().isActive) {
      (isActive ? startCall : endCall)();
    }
    updateEngine();
    riderAlerts.update(items);
  }

  sessions.events.on('cue', name => {
    if (store.getState().isActive) {
      engine.playCue(name);
    }
  });
  sessions.events.on('voice', (speakerKey, packet) =>
    engine.receiveVoice(speakerKey, packet),
  );
  sessions.events.on('speakerRemoved', speakerKey =>
    engine.removeSpeaker(speakerKey),
  );
  engine.on('packet', sessions.sendVoice);
  const subscriptions = [
    sessions.store.subscribe(handleSessions),
    // The user may have changed the permission in the system settings.
    appState.subscribe(
      isForeground => isForeground && microphoneAccess.refreshStatus(),
    ),
  ];
  updateEngine();

  return {
    store,
    /** Unmuting also ends deafening, which would keep the microphone muted. */
    setMuted: isMuted =>
      setSelfState(isMuted ? {isMuted} : {isMuted, isDeafened: false}),
    setDeafened: isDeafened => setSelfState({isDeafened}),
    requestMicrophone: microphoneAccess.request,
    refreshMicrophone: microphoneAccess.refreshStatus,
    close: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
