import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';
import {createCaptureChain} from './capture/captureChain';
import {BLOCK_MS, SAMPLES_PER_MS} from './constants';
import {createDeviceManager} from './createDeviceManager';
import {createSoundCheck} from './createSoundCheck';
import {createPlayer} from './playback/createPlayer';
import {createTransmitter} from './transmit/createTransmitter';

const LEVEL_POLL_BLOCKS = 10;
const KEY_CUES = ['key', 'unkey'];

const INITIAL_STATE = {
  isPlaying: false,
  isCapturing: false,
  isKeyed: false,
  isLatched: false,
  isTransmitting: false,
  autoChosen: null,
  disabledStages: [],
  isDenoiserFailed: false,
  isSlowMode: false,
  canReplay: false,
  isReplaying: false,
  soundCheck: 'idle',
  wasSoundCheckSilent: false,
  deviceError: null,
};

/**
 * Connects the audio device to the capture chain, the transmitter and the
 * player; docs/playback.md describes them. Events:
 * - `packet` `{opusData, frameNumber, isTerminator}`, to be sent;
 * - `captureBlock`, each microphone block, valid only during the call;
 * - `cue`, the name of each cue that is queued.
 */
export function createAudioEngine({
  audioDevice,
  codec,
  loadDenoiser,
  scheduler,
}) {
  const engine = new EventEmitter();
  const store = createStore(() => INITIAL_STATE);
  let settings = {mode: 'ptt'};
  let isMuted = false;
  let isDeafened = false;
  let canTransmit = false;
  let outputBlockCount = 0;

  const chain = createCaptureChain({
    loadDenoiser,
    getTimeMs: () => scheduler.getTimeMs(),
    onOutput: handleChainOutput,
    onStatus: status => store.setState(status),
  });
  const devices = createDeviceManager({
    audioDevice,
    scheduler,
    store,
    onCaptureBlock: handleCaptureBlock,
    renderBlock: () => player.renderBlock(),
    onDemandChange: handleDemandChange,
    onFailure: handleDeviceFailure,
  });
  const {acquire} = devices;
  const player = createPlayer({codec, scheduler, store, acquire});
  const transmitter = createTransmitter({
    codec,
    store,
    playCue,
    onPacket: packet => engine.emit('packet', packet),
  });
  const soundCheck = createSoundCheck({
    codec,
    store,
    acquire,
    playClip: player.playClip,
  });

  const getCaptureDelayMs = () => chain.getDelaySampleCount() / SAMPLES_PER_MS;

  function handleCaptureBlock(block) {
    if (store.getState().isCapturing) {
      engine.emit('captureBlock', block);
      chain.pushBlock(block);
    }
  }

  function handleChainOutput(block, isOpen) {
    transmitter.pushBlock(block, isOpen, getCaptureDelayMs());
    soundCheck.pushBlock(block, isOpen);
    if (++outputBlockCount % LEVEL_POLL_BLOCKS === 0) {
      const {isVoice, inputNoiseDb} = chain.getLevels();
      transmitter.trackSpeech(isVoice, LEVEL_POLL_BLOCKS * BLOCK_MS);
      player.setNoiseDb(inputNoiseDb);
    }
  }

  function updatePermission() {
    const state = store.getState();
    const hasMicrophoneFailed = state.deviceError && !state.isCapturing;
    transmitter.setAllowed(
      canTransmit &&
        !isMuted &&
        !isDeafened &&
        state.soundCheck === 'idle' &&
        devices.isNeeded('capture') &&
        !hasMicrophoneFailed,
    );
  }

  function handleDemandChange() {
    updatePermission();
    if (!devices.isNeeded('capture')) {
      transmitter.releaseAllKeys();
    }
    if (!devices.isHeld('incomingVoice')) {
      player.removeAllSpeakers();
      player.discardReplay();
    }
  }

  /** Sounds that cannot play now would be stale later, and would hold the device. */
  function handleDeviceFailure() {
    soundCheck.stop();
    if (!store.getState().isPlaying) {
      player.stopAll();
    }
  }

  function handleStateChange(state, previous) {
    if (previous.isCapturing && !state.isCapturing) {
      chain.reset();
      transmitter.endTransmission();
      player.setNoiseDb(-Infinity);
    }
    if (previous.isPlaying && !state.isPlaying) {
      player.resetNoiseBoost();
    }
    updatePermission();
  }

  function playCue(name) {
    const isSilenced = !settings.cuesOn && KEY_CUES.includes(name);
    if (!isSilenced && !devices.isSuspended()) {
      player.playCue(name);
      engine.emit('cue', name);
    }
  }

  function stopSounds() {
    soundCheck.stop();
    player.stopAll();
  }

  store.subscribe(handleStateChange);

  return Object.assign(engine, {
    store,
    acquire,
    playCue,
    getCaptureDelayMs,

    configure(audioSettings) {
      settings = audioSettings;
      const {mode, profile, vadMarginDb} = settings;
      transmitter.configure(settings);
      player.configure(settings);
      chain.configure({
        profile,
        vadMarginDb,
        useVoiceActivation: mode === 'vad',
      });
    },

    setSuspended(isSuspended) {
      devices.setSuspended(isSuspended);
      if (isSuspended) {
        stopSounds();
      }
    },

    setMuted(newIsMuted) {
      isMuted = newIsMuted;
      updatePermission();
      if (isMuted) {
        transmitter.releaseAllKeys();
      }
    },

    setDeafened(newIsDeafened) {
      isDeafened = newIsDeafened;
      updatePermission();
      if (isDeafened) {
        transmitter.releaseAllKeys();
        player.removeAllSpeakers();
      }
    },

    setCanTransmit(newCanTransmit) {
      canTransmit = newCanTransmit;
      updatePermission();
    },

    setLinkQuality(linkQuality) {
      transmitter.setLinkQuality(linkQuality);
      soundCheck.setLinkQuality(linkQuality);
    },

    receiveVoice(speakerKey, packet) {
      if (!isDeafened && devices.isNeeded('incomingVoice')) {
        player.receiveVoice(speakerKey, packet);
      }
    },

    /** During a replay it stops that replay, so one button serves both. */
    replayLastTransmission() {
      const {canReplay, isReplaying} = store.getState();
      if (isReplaying) {
        player.stopReplay();
      } else if (canReplay && !devices.isSuspended()) {
        player.startReplay();
      } else {
        playCue('blocked');
      }
    },

    startSoundCheck() {
      soundCheck.start();
      transmitter.releaseAllKeys();
    },

    setSlowMode(isSlowMode) {
      chain.setSlowMode(isSlowMode);
      store.setState({isSlowMode});
    },

    async close() {
      devices.setSuspended(true);
      stopSounds();
      await devices.close();
      await chain.close();
    },

    isTransmitAllowed: transmitter.isAllowed,
    pressKey: transmitter.pressKey,
    releaseKey: transmitter.releaseKey,
    releaseAllKeys: transmitter.releaseAllKeys,
    restartDevices: devices.restart,
    setDeviceGuard: devices.setGuard,
    removeSpeaker: player.removeSpeaker,
    playClip: player.playClip,
    stopSoundCheck: soundCheck.stop,
    restoreStages: chain.restoreStages,
    setDiagnosticsEnabled: chain.setDiagnosticsEnabled,
    getLevels: chain.getLevels,
    getDiagnostics: chain.getDiagnostics,
    /** Resolves once the denoiser has loaded and every captured block has been processed. */
    waitUntilIdle: chain.waitUntilIdle,
  });
}
