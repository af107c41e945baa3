import {WaveFile} from 'wavefile';
import {
  concatenateSignals,
  generateSilence,
} from '../../../dev/audio/synthesis';
import {createMemoryFiles} from '../../../dev/standIns/memoryFiles';
import {
  createMemoryKeyValueStore,
  createMemoryKeychain,
} from '../../../dev/standIns/memoryStores';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {BLOCK_SIZE, SAMPLE_RATE} from '../../../src/audio/constants';
import {
  FREE_SPACE_INTERVAL_MS,
  MAX_RECORDING_S,
  MIN_FREE_BYTES,
  createRecorder,
} from '../../../src/audio/recorder/createRecorder';
import RecordingWriter from '../../../src/audio/recorder/RecordingWriter';
import {createStorage} from '../../../src/storage/createStorage';
import {
  createTestEngine,
  createTone,
  findOnsetMs,
  measureAudibleMs,
} from '../../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

async function createTestRecorder({
  files = createMemoryFiles(),
  keyValueStore = createMemoryKeyValueStore(),
  settings,
} = {}) {
  const context = await createTestEngine({codec, settings});
  const storage = createStorage({
    keyValueStore,
    keychain: createMemoryKeychain(),
  });
  await storage.load();
  const {recordings} = storage;
  const recorder = createRecorder({...context, files, codec, recordings});
  const getItems = () => recordings.store.getState().items;

  async function hearRecording(kind, startS) {
    await recorder.play(getItems()[0].id, kind, startS);
    return context.listen(5000);
  }
  return {...context, files, keyValueStore, recorder, getItems, hearRecording};
}

/** Records 4 s in which a tone sounds from 2 to 3 s. */
async function recordTone(settings) {
  const context = await createTestRecorder({settings});
  await context.recorder.start({serverLabel: 'Alpine Riders'});
  context.speak(concatenateSignals(generateSilence(2), createTone(1)));
  await context.listen(4000);
  return context;
}

async function createRecording(settings = {mode: 'vad'}) {
  const context = await recordTone(settings);
  await context.recorder.stop();
  return context;
}

describe('recording', () => {
  test('lists the recording with its server and duration', async () => {
    const {getItems} = await createRecording();

    expect(getItems()).toMatchObject([
      {serverLabel: 'Alpine Riders', durationS: 4},
    ]);
  });

  test('writes a WAV file that another reader opens, even before stop', async () => {
    const {files, getItems} = await recordTone();

    const wav = new WaveFile(await files.readBytes(getItems()[0].rawPath));

    expect(wav.fmt).toMatchObject({sampleRate: 48000, numChannels: 1});
    expect(wav.getSamples()).toHaveLength(4 * SAMPLE_RATE);
  });

  test.each(['vad', 'open'])(
    'puts both files on one timeline in mode %s',
    async mode => {
      const {hearRecording} = await createRecording({mode});

      const rawOnsetMs = findOnsetMs(await hearRecording('raw'));
      const sentOnsetMs = findOnsetMs(await hearRecording('processed'));

      expect(Math.abs(sentOnsetMs - rawOnsetMs)).toBeLessThan(30);
    },
  );

  test('leaves what was not transmitted out of the processed file', async () => {
    const {hearRecording} = await createRecording({mode: 'ptt'});

    expect(measureAudibleMs(await hearRecording('processed'))).toBe(0);
    expect(measureAudibleMs(await hearRecording('raw'))).toBe(1000);
  });

  test('removes both files with the recording', async () => {
    const {recorder, files, getItems} = await recordTone();
    const [{id, rawPath, processedPath}] = getItems();

    await recorder.remove(id);

    expect(getItems()).toEqual([]);
    expect(await files.getSize(rawPath)).toBeNull();
    expect(await files.getSize(processedPath)).toBeNull();
  });
});

describe('limits', () => {
  test('refuses to start with under 200 MB free', async () => {
    const {recorder, files} = await createTestRecorder();
    files.setFreeBytes(MIN_FREE_BYTES - 1);

    await expect(recorder.start()).rejects.toMatchObject({code: 'storageLow'});
  });

  test('stops when free storage falls under 200 MB', async () => {
    const {recorder, files, listen} = await recordTone();

    files.setFreeBytes(MIN_FREE_BYTES - 1);
    await listen(FREE_SPACE_INTERVAL_MS);

    expect(recorder.store.getState()).toMatchObject({
      isRecording: false,
      stopReason: 'storageLow',
    });
  });

  test('stops at 2 h', async () => {
    const {recorder, engine, listen} = await createTestRecorder();
    // Counting the samples without converting them keeps 720,000 blocks quick.
    const {addBlock} = RecordingWriter.prototype;
    RecordingWriter.prototype.addBlock = function countSamples() {
      this.sampleCount += BLOCK_SIZE;
    };
    await recorder.start();

    for (let index = 0; index < MAX_RECORDING_S * 100 + 200; index++) {
      engine.emit('captureBlock');
    }
    RecordingWriter.prototype.addBlock = addBlock;
    await listen(0);

    expect(recorder.store.getState()).toMatchObject({
      durationS: MAX_RECORDING_S,
      stopReason: 'timeLimit',
    });
  });

  test('stops and keeps what was written when a write fails', async () => {
    const {recorder, files, listen, getItems} = await recordTone();

    jest.spyOn(files, 'appendBytes').mockRejectedValue(new Error('EIO'));
    await listen(1000);

    expect(recorder.store.getState().stopReason).toBe('writeFailed');
    expect(getItems()[0].durationS).toBe(4);
  });
});

describe('after a crash', () => {
  async function restartRecorder({files, keyValueStore}) {
    const context = await createTestRecorder({files, keyValueStore});
    await context.recorder.recover();
    return context;
  }

  test('restores the duration', async () => {
    const {getItems} = await restartRecorder(await recordTone());

    expect(getItems()[0].durationS).toBe(4);
  });

  test('plays an Ogg file that ends inside a page', async () => {
    const crashed = await recordTone({mode: 'open'});
    const [{processedPath}] = crashed.getItems();
    const bytes = await crashed.files.readBytes(processedPath);
    await crashed.files.writeBytes(processedPath, bytes.subarray(0, -9));

    const {hearRecording} = await restartRecorder(crashed);

    expect(
      measureAudibleMs(await hearRecording('processed')),
    ).toBeGreaterThanOrEqual(1000);
  });
});

describe('playback', () => {
  test.each(['raw', 'processed'])(
    'starts the %s file at startS',
    async kind => {
      const {hearRecording} = await createRecording({mode: 'open'});

      const onsetMs = findOnsetMs(await hearRecording(kind, 1.6));

      expect(onsetMs).toBeGreaterThan(400);
      expect(onsetMs).toBeLessThan(1000);
    },
  );

  test('publishes its position', async () => {
    const {recorder, listen, getItems} = await createRecording();

    await recorder.play(getItems()[0].id, 'raw');
    await listen(2500);

    expect(recorder.store.getState().playback).toMatchObject({positionS: 2});
  });

  test('clears its state at the end of the file', async () => {
    const {recorder, hearRecording} = await createRecording();

    await hearRecording('processed');

    expect(recorder.store.getState().playback).toBeNull();
  });

  test('reports a missing file', async () => {
    const {recorder, files, getItems} = await createRecording();
    const [{id, rawPath}] = getItems();
    await files.remove(rawPath);

    await recorder.play(id, 'raw');

    expect(recorder.store.getState()).toMatchObject({
      playback: null,
      playbackError: {code: 'recordingUnreadable'},
    });
  });
});
