import {BLOCK_MS} from '../constants';
import KeyState from './KeyState';
import Packetizer from './Packetizer';

// People release the key on the last syllable, and a headset delivers it later still.
const RELEASE_TAIL_MS = 200;
export const OPEN_KEY_REMINDER_MS = 60000;

/**
 * Decides which blocks from the capture chain are transmitted, and publishes
 * `isKeyed`, `isLatched` and `isTransmitting` to `store`.
 */
export function createTransmitter({codec, store, onPacket, playCue}) {
  const packetizer = new Packetizer(codec, onPacket);
  const key = new KeyState(handleKeyChange);
  let settings = {mode: 'ptt', openKeyReminderOn: false};
  let isAllowed = false;
  let sinceReleaseMs = Infinity;
  let sinceAllowedMs = 0;
  let latchedSilenceMs = 0;

  function handleKeyChange() {
    const {isKeyed, isLatched} = key;
    const wasKeyed = store.getState().isKeyed;
    latchedSilenceMs = 0;
    if (wasKeyed && !isKeyed && isAllowed) {
      sinceReleaseMs = 0;
    }
    store.setState({isKeyed, isLatched});
    if (isKeyed !== wasKeyed) {
      playCue(isKeyed ? 'key' : 'unkey');
    }
  }

  function setTransmitting(isTransmitting) {
    if (store.getState().isTransmitting !== isTransmitting) {
      store.setState({isTransmitting});
    }
  }

  function endTransmission() {
    sinceReleaseMs = Infinity;
    packetizer.endTransmission();
    setTransmitting(false);
  }

  return {
    configure(newSettings) {
      const hasModeChanged = newSettings.mode !== settings.mode;
      settings = newSettings;
      if (hasModeChanged) {
        key.releaseAll();
        endTransmission();
      }
    },

    /** The key survives `newIsAllowed` false, so a latched rider is heard again after a reconnect. */
    setAllowed(newIsAllowed) {
      if (newIsAllowed === isAllowed) {
        return;
      }
      isAllowed = newIsAllowed;
      sinceAllowedMs = 0;
      endTransmission();
    },

    pressKey(source, style) {
      if (isAllowed || key.isKeyed) {
        key.press(source, style);
      } else {
        playCue('blocked');
      }
    },

    /** `block` was captured `delayMs` ago. */
    pushBlock(block, isOpen, delayMs) {
      const isRequested =
        key.isKeyed ||
        sinceReleaseMs < RELEASE_TAIL_MS + delayMs ||
        settings.mode === 'open' ||
        (settings.mode === 'vad' && isOpen);
      // What was said before an unmute must not leave the look-ahead.
      const isTransmitting =
        isRequested && isAllowed && sinceAllowedMs >= delayMs;
      sinceReleaseMs += BLOCK_MS;
      sinceAllowedMs += BLOCK_MS;
      if (isTransmitting) {
        packetizer.pushBlock(block);
      } else {
        packetizer.skipBlock();
      }
      setTransmitting(packetizer.isTransmitting);
    },

    /** Reports whether the last `durationMs` of input held speech. */
    trackSpeech(isVoice, durationMs) {
      const isCounting = key.isLatched && settings.openKeyReminderOn;
      latchedSilenceMs =
        isCounting && !isVoice ? latchedSilenceMs + durationMs : 0;
      if (latchedSilenceMs >= OPEN_KEY_REMINDER_MS) {
        latchedSilenceMs = 0;
        playCue('openKey');
      }
    },

    endTransmission,
    isAllowed: () => isAllowed,
    releaseKey: source => key.release(source),
    releaseAllKeys: () => key.releaseAll(),
    setLinkQuality: linkQuality => packetizer.setLinkQuality(linkQuality),
  };
}
