import {BLOCK_MS} from './constants';
import {createPacketClip} from './playback/Speaker';
import Packetizer from './transmit/Packetizer';

export const SOUND_CHECK_MS = 5000;

/**
 * Encodes a few seconds of the capture chain's output and plays them back.
 * Publishes `soundCheck` and `wasSoundCheckSilent` to `store`.
 */
export function createSoundCheck({codec, store, acquire, playClip}) {
  let packets = [];
  const packetizer = new Packetizer(codec, packet => packets.push(packet));
  let remainingMs = 0;
  let releaseDevices = null;
  let stopClip = null;

  function finishCheck(wasSoundCheckSilent) {
    packets = [];
    stopClip = null;
    releaseDevices();
    store.setState({soundCheck: 'idle', wasSoundCheckSilent});
  }

  function playRecording() {
    packetizer.endTransmission();
    if (packets.length === 0) {
      finishCheck(true);
      return;
    }
    store.setState({soundCheck: 'playing'});
    stopClip = playClip(createPacketClip(codec, packets), () =>
      finishCheck(false),
    );
  }

  function stop() {
    if (store.getState().soundCheck === 'recording') {
      packetizer.endTransmission();
      finishCheck(false);
    } else {
      stopClip?.();
    }
  }

  return {
    start() {
      stop();
      remainingMs = SOUND_CHECK_MS;
      store.setState({soundCheck: 'recording', wasSoundCheckSilent: false});
      releaseDevices = acquire({capture: true, incomingVoice: false});
    },

    pushBlock(block, isOpen) {
      if (store.getState().soundCheck !== 'recording') {
        return;
      }
      if (isOpen) {
        packetizer.pushBlock(block);
      } else {
        packetizer.skipBlock();
      }
      remainingMs -= BLOCK_MS;
      if (remainingMs <= 0) {
        playRecording();
      }
    },

    stop,
    setLinkQuality: linkQuality => packetizer.setLinkQuality(linkQuality),
  };
}
