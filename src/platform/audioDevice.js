import {AudioContext, AudioRecorder} from 'react-native-audio-api';
import {BLOCK_SIZE, SAMPLE_RATE} from '../audio/constants';

const CAPTURE_OPTIONS = {
  sampleRate: SAMPLE_RATE,
  bufferLength: BLOCK_SIZE,
  channelCount: 1,
};

function checkResult({status, message}) {
  if (status === 'error') {
    throw new Error(`AudioRecorder failed: ${message}`);
  }
}

/** Capture and playback on react-native-audio-api, patched for voice communication (see patches/). */
export function createAudioDevice() {
  let recorder = null;
  let playback = null;

  async function stopCapture() {
    const stoppedRecorder = recorder;
    recorder = null;
    // An error result means that the system had stopped the stream already.
    await stoppedRecorder?.stop();
    stoppedRecorder?.clearOnAudioReady();
  }

  async function startCapture(onBlock) {
    const startedRecorder = new AudioRecorder();
    recorder = startedRecorder;
    try {
      checkResult(
        recorder.onAudioReady(CAPTURE_OPTIONS, ({buffer, numFrames}) => {
          // A stop or a route change flushes a partial block.
          if (recorder === startedRecorder && numFrames === BLOCK_SIZE) {
            onBlock(buffer.getChannelData(0));
          }
        }),
      );
      checkResult(await recorder.start());
    } catch (error) {
      await stopCapture();
      throw error;
    }
  }

  async function stopPlayback() {
    const stoppedPlayback = playback;
    playback = null;
    if (stoppedPlayback) {
      stoppedPlayback.source.onBufferEnded = null;
      await stoppedPlayback.context.close();
    }
  }

  async function startPlayback(onBlockPlayed) {
    const context = new AudioContext({sampleRate: SAMPLE_RATE});
    const source = context.createBufferQueueSource();
    // enqueueBuffer copies, so one buffer serves every block.
    const buffer = context.createBuffer(1, BLOCK_SIZE, SAMPLE_RATE);
    const startedPlayback = {
      context,
      source,
      buffer,
      samples: buffer.getChannelData(0),
      lastQueuedId: -1,
      lastPlayedId: -1,
    };
    playback = startedPlayback;
    // Buffer ids are consecutive, so a lost event cannot distort the queue length.
    source.onBufferEnded = ({bufferId}) => {
      if (playback === startedPlayback) {
        playback.lastPlayedId = Number(bufferId);
        onBlockPlayed();
      }
    };
    source.connect(context.destination);
    try {
      await context.resume();
      // The default offset of -1 fails the method's own range check.
      source.start(0, 0);
    } catch (error) {
      await stopPlayback();
      throw error;
    }
  }

  function enqueuePlayback(block) {
    if (playback) {
      // copyToChannel would copy the whole ArrayBuffer behind a subarray.
      playback.samples.set(block);
      playback.lastQueuedId = Number(
        playback.source.enqueueBuffer(playback.buffer),
      );
    }
  }

  return {
    startCapture,
    stopCapture,
    startPlayback,
    stopPlayback,
    enqueuePlayback,
    getQueuedBlockCount: () =>
      playback ? playback.lastQueuedId - playback.lastPlayedId : 0,
  };
}
