import CodedError from '../../utils/CodedError';
import {SAMPLE_RATE} from '../constants';
import {openOggOpusReader} from './oggOpusFile';
import StreamClip from './StreamClip';
import {openWavReader} from './wavFile';

const FORMATS = {
  raw: {pathKey: 'rawPath', openReader: openWavReader},
  processed: {pathKey: 'processedPath', openReader: openOggOpusReader},
};

/** Plays one recording at a time. Publishes `playback` and `playbackError` to `store`. */
export function createRecordingPlayer({engine, files, codec, store}) {
  /** The latest request, with `stopClip` once its file is open. */
  let currentRequest = null;

  function stop() {
    const stopClip = currentRequest?.stopClip;
    currentRequest = null;
    stopClip?.();
    store.setState({playback: null});
  }

  function finishRequest(request, error) {
    if (currentRequest === request) {
      currentRequest = null;
      store.setState({
        playback: null,
        playbackError:
          error && new CodedError('recordingUnreadable', error.message),
      });
    }
  }

  function updatePosition(positionSamples) {
    const positionS = Math.floor(positionSamples / SAMPLE_RATE);
    const {playback} = store.getState();
    if (positionS > playback.positionS) {
      store.setState({playback: {...playback, positionS}});
    }
  }

  async function openClip(recording, kind, startS) {
    const {pathKey, openReader} = FORMATS[kind];
    const path = recording[pathKey];
    const size = await files.getSize(path);
    if (size === null) {
      throw new Error(`no file exists at path ${path}`);
    }
    const startSample = Math.round(startS * SAMPLE_RATE);
    const reader = await openReader({files, codec, path, size, startSample});
    return new StreamClip(reader, updatePosition);
  }

  async function play(recording, kind, startS) {
    stop();
    const request = {};
    currentRequest = request;
    store.setState({
      playback: {id: recording.id, kind, positionS: Math.floor(startS)},
      playbackError: null,
    });
    try {
      const clip = await openClip(recording, kind, startS);
      if (currentRequest === request) {
        request.stopClip = engine.playClip(clip, () =>
          finishRequest(request, clip.error),
        );
      } else {
        clip.close();
      }
    } catch (error) {
      finishRequest(request, error);
    }
  }

  return {play, stop};
}
