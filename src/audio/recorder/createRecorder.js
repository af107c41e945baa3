import {nanoid} from 'nanoid/non-secure';
import {createStore} from 'zustand/vanilla';
import CodedError from '../../utils/CodedError';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {SAMPLE_RATE} from '../constants';
import {createRecordingPlayer} from './createRecordingPlayer';
import RecordingWriter from './RecordingWriter';
import {BYTES_PER_SAMPLE, WAV_HEADER_BYTES, createWavHeader} from './wavFile';

export const MAX_RECORDING_S = 2 * 60 * 60;
export const MIN_FREE_BYTES = 200e6;
export const FREE_SPACE_INTERVAL_MS = 5000;

/** The ride recorder: the microphone as WAV, and the transmitted packets as Ogg Opus. */
export function createRecorder({engine, files, codec, scheduler, recordings}) {
  const store = createStore(() => ({
    isRecording: false,
    recordingId: null,
    durationS: 0,
    stopReason: null,
    playback: null,
    playbackError: null,
  }));
  const player = createRecordingPlayer({engine, files, codec, store});
  /** `{id, writer, detach}` while recording. */
  let active = null;
  const enqueueTask = createTaskQueue();

  function getRecording(id) {
    const recording = recordings.store
      .getState()
      .items.find(item => item.id === id);
    if (!recording) {
      throw new CodedError('recordNotFound', `no recording has id ${id}`, {id});
    }
    return recording;
  }

  const isStorageLow = async () =>
    (await files.getFreeBytes()) < MIN_FREE_BYTES;

  /** A duration that cannot be saved here is restored by `recover` at the next launch. */
  function stopAutomatically(stopReason) {
    enqueueTask(() => finishRecording(stopReason)).catch(() => {});
  }

  function checkFreeSpace() {
    isStorageLow().then(
      isLow => isLow && stopAutomatically('storageLow'),
      () => stopAutomatically('writeFailed'),
    );
  }

  /** Feeds `writer` from the engine, and returns the function that stops it. */
  function attachWriter(writer) {
    function handleBlock(block) {
      writer.addBlock(block);
      if (writer.sampleCount % SAMPLE_RATE === 0) {
        const durationS = writer.sampleCount / SAMPLE_RATE;
        store.setState({durationS});
        if (durationS >= MAX_RECORDING_S) {
          detach();
          stopAutomatically('timeLimit');
        }
      }
    }
    function handlePacket(packet) {
      writer.addPacket(packet, engine.getCaptureDelayMs());
    }
    function detach() {
      engine.off('captureBlock', handleBlock).off('packet', handlePacket);
      cancelSpaceCheck();
      releaseDevices();
    }

    engine.on('captureBlock', handleBlock).on('packet', handlePacket);
    const releaseDevices = engine.acquire({capture: true, playback: false});
    const cancelSpaceCheck = scheduler.setInterval(
      checkFreeSpace,
      FREE_SPACE_INTERVAL_MS,
    );
    return detach;
  }

  async function startRecording(serverLabel) {
    if (active) {
      return;
    }
    if (await isStorageLow()) {
      throw new CodedError(
        'storageLow',
        `free storage is below MIN_FREE_BYTES ${MIN_FREE_BYTES}`,
      );
    }
    const startedAt = new Date().toISOString();
    const basePath = `${files.recordingsDirectory}/ride-${startedAt.slice(0, 10)}-${nanoid(6)}`;
    const paths = {
      rawPath: `${basePath}-raw.wav`,
      processedPath: `${basePath}-sent.opus`,
    };
    const writer = new RecordingWriter({
      files,
      ...paths,
      onError: () => stopAutomatically('writeFailed'),
    });
    try {
      await writer.open();
      const {id} = await recordings.add({
        startedAt,
        durationS: 0,
        serverLabel,
        ...paths,
      });
      active = {id, writer, detach: attachWriter(writer)};
    } catch (error) {
      await Promise.allSettled(Object.values(paths).map(removeFile));
      throw new CodedError('writeFailed', error.message, {cause: error});
    }
    store.setState({
      isRecording: true,
      recordingId: active.id,
      durationS: 0,
      stopReason: null,
    });
  }

  async function finishRecording(stopReason) {
    if (!active) {
      return;
    }
    const {id, writer, detach} = active;
    active = null;
    detach();
    store.setState({isRecording: false, recordingId: null, stopReason});
    await recordings.update(id, {durationS: Math.ceil(await writer.close())});
  }

  async function removeFile(path) {
    if ((await files.getSize(path)) !== null) {
      await files.remove(path);
    }
  }

  async function removeRecording(id) {
    const {rawPath, processedPath} = getRecording(id);
    if (active?.id === id) {
      await finishRecording(null);
    }
    if (store.getState().playback?.id === id) {
      player.stop();
    }
    await removeFile(rawPath);
    await removeFile(processedPath);
    await recordings.remove(id);
  }

  async function recoverRecording({id, rawPath}) {
    const size = (await files.getSize(rawPath)) ?? 0;
    const sampleCount = Math.floor(
      (size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE,
    );
    if (sampleCount <= 0) {
      await removeRecording(id);
      return;
    }
    await files.writeBytes(rawPath, createWavHeader(sampleCount), 0);
    await recordings.update(id, {
      durationS: Math.ceil(sampleCount / SAMPLE_RATE),
    });
  }

  /**
   * A recording keeps durationS 0 until it is finished, so a crash leaves that
   * value. One that cannot be repaired now is tried again at the next launch.
   */
  async function recoverRecordings() {
    const unfinished = recordings.store
      .getState()
      .items.filter(({id, durationS}) => durationS === 0 && id !== active?.id);
    await Promise.allSettled(unfinished.map(recoverRecording));
  }

  return {
    store,
    start: ({serverLabel = ''} = {}) =>
      enqueueTask(() => startRecording(serverLabel)),
    stop: () => enqueueTask(() => finishRecording(null)),
    remove: id => enqueueTask(() => removeRecording(id)),
    recover: () => enqueueTask(recoverRecordings),
    play: async (id, kind, startS = 0) =>
      player.play(getRecording(id), kind, startS),
    stopPlayback: player.stop,
  };
}
