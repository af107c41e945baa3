import {OUTPUT_QUEUE_BLOCKS} from '../constants';
import Mixer from './Mixer';
import {createPacketClip} from './Speaker';
import TransmissionHistory from './TransmissionHistory';

// The end of a sound is still in the output queue, and then in a Bluetooth headset's buffer.
const FLUSH_BLOCKS = OUTPUT_QUEUE_BLOCKS + 25;

/**
 * Everything that the user hears. Cues and clips hold the playback device
 * until they have been heard. Publishes `canReplay` and `isReplaying` to `store`.
 */
export function createPlayer({codec, scheduler, store, acquire}) {
  const mixer = new Mixer(codec);
  const history = new TransmissionHistory();
  let releaseDevice = null;
  let remainingFlushBlocks = 0;
  let stopReplayClip = null;

  function holdDevice() {
    remainingFlushBlocks = FLUSH_BLOCKS;
    releaseDevice ??= acquire({incomingVoice: false});
  }

  function releaseHold() {
    const release = releaseDevice;
    releaseDevice = null;
    release?.();
  }

  function playClip(source, onEnd) {
    mixer.addClip(source, onEnd);
    holdDevice();
    return () => mixer.removeClip(source);
  }

  function stopReplay() {
    stopReplayClip?.();
  }

  return {
    playClip,
    stopReplay,

    configure({evenOutRiders, volumeFollowsNoise}) {
      mixer.settings = {evenOutRiders, volumeFollowsNoise};
    },

    setNoiseDb(noiseDb) {
      mixer.noiseDb = noiseDb;
    },

    resetNoiseBoost() {
      mixer.boostDb = 0;
    },

    playCue(name) {
      mixer.cues.enqueue(name);
      holdDevice();
    },

    receiveVoice(speakerKey, packet) {
      mixer.pushPacket(speakerKey, packet);
      // A rider at 0 % volume is not heard, and must not displace one who was.
      if (packet.gain !== 0) {
        history.add(speakerKey, packet, scheduler.getTimeMs());
      }
      if (!store.getState().canReplay && history.latest) {
        store.setState({canReplay: true});
      }
    },

    startReplay() {
      const clip = createPacketClip(codec, history.getLatestPackets());
      store.setState({isReplaying: true});
      stopReplayClip = playClip(clip, () => {
        stopReplayClip = null;
        store.setState({isReplaying: false});
      });
    },

    discardReplay() {
      stopReplay();
      history.clear();
      store.setState({canReplay: false});
    },

    renderBlock() {
      const block = mixer.renderBlock();
      if (mixer.isPlayingLocalSound) {
        remainingFlushBlocks = FLUSH_BLOCKS;
      } else if (releaseDevice && --remainingFlushBlocks === 0) {
        releaseHold();
      }
      return block;
    },

    /** Discards everything that has yet to play. */
    stopAll() {
      mixer.removeAllSpeakers();
      mixer.removeAllClips();
      mixer.cues.clear();
      releaseHold();
    },

    removeSpeaker: speakerKey => mixer.removeSpeaker(speakerKey),
    removeAllSpeakers: () => mixer.removeAllSpeakers(),
  };
}
