import {createAudioEngine} from '../audio/createAudioEngine';
import {createRecorder} from '../audio/recorder/createRecorder';
import {createStorage} from '../storage/createStorage';
import {createCall} from './createCall';
import {createSessions} from './createSessions';

/** Everything that the app does without a screen, on the given `services`. */
export function createClient(services) {
  const {audioDevice, codec, files, loadDenoiser, scheduler} = services;
  const storage = createStorage(services);
  const engine = createAudioEngine({
    audioDevice,
    codec,
    loadDenoiser,
    scheduler,
  });
  const recorder = createRecorder({
    engine,
    files,
    codec,
    scheduler,
    recordings: storage.recordings,
  });
  const sessions = createSessions({storage, services});
  const call = createCall({sessions, engine, storage, services});
  const settingsStore = storage.audioSettings.store;
  const unsubscribeSettings = settingsStore.subscribe(settings =>
    engine.configure(settings),
  );

  return {
    storage,
    engine,
    recorder,
    sessions,
    call,

    async start() {
      await Promise.all([storage.load(), call.refreshMicrophone()]);
      engine.configure(settingsStore.getState());
      await recorder.recover();
    },

    async close() {
      sessions.close();
      call.close();
      unsubscribeSettings();
      await recorder.stop();
      await engine.close();
    },
  };
}
