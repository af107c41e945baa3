import {isSelfMuted} from '../utils/talkPresentation';

/** The talk key as the screen, remotes, notification and floating window press it. */
export function createTalkKey({engine, call, audioSettings}) {
  const toggleMute = () => call.setMuted(!isSelfMuted(call.store.getState()));

  function getMuteCueName() {
    if (isSelfMuted(call.store.getState())) {
      return 'unkey';
    }
    return engine.isTransmitAllowed() ? 'key' : 'blocked';
  }

  /**
   * An open microphone transmits regardless of the key, so there a press mutes or
   * unmutes instead. Otherwise the unkey cue would play while the rider stays on air.
   */
  function press(source, style = audioSettings.store.getState().pttStyle) {
    if (audioSettings.store.getState().mode === 'open') {
      toggleMute();
      engine.playCue(getMuteCueName());
    } else {
      engine.pressKey(source, style);
    }
  }

  return {press, release: source => engine.releaseKey(source), toggleMute};
}
