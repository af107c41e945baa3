import {createFakeDenoiser} from '../../dev/denoiser/fakeDenoiser';
import {ALPINE_HOST, createFakeMumble} from '../../dev/fakeMumble';
import {createFakeAppState} from '../../dev/standIns/fakeAppState';
import {createFakeCertificates} from '../../dev/standIns/fakeCertificates';
import {createFakePermissions} from '../../dev/standIns/fakePermissions';
import {createManualNetworkStatus} from '../../dev/standIns/manualNetworkStatus';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createMemoryFiles} from '../../dev/standIns/memoryFiles';
import {
  createMemoryKeyValueStore,
  createMemoryKeychain,
} from '../../dev/standIns/memoryStores';
import {createScheduledAudioDevice} from '../../dev/standIns/scheduledAudioDevice';
import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import MumbleTransport from '../../src/mumble/MumbleTransport';
import {createClient} from '../../src/sessions/createClient';

/** Covers a login and a rejoin on the slowest fake server. */
export const LOGIN_DURATION_MS = 1000;

/** An audio device that delivers no blocks, which makes long simulations fast. */
export const createIdleAudioDevice = () => ({
  async startCapture() {},
  async stopCapture() {},
  async startPlayback() {},
  async stopPlayback() {},
  enqueuePlayback() {},
  getQueuedBlockCount: () => Infinity,
});

/**
 * Starts a client on `services`, which must hold `scheduler`, `network`, `codec`
 * and `certificates`. The other services default to stand-ins.
 */
export async function startClient(overrides) {
  const {scheduler, network} = overrides;
  const services = {
    createTransport: () => new MumbleTransport({network, scheduler}),
    audioDevice: createScheduledAudioDevice({scheduler}),
    loadDenoiser: async () => createFakeDenoiser(),
    keyValueStore: createMemoryKeyValueStore(),
    keychain: createMemoryKeychain(),
    files: createMemoryFiles(),
    networkStatus: createManualNetworkStatus(),
    permissions: createFakePermissions({platform: 'android'}),
    appState: createFakeAppState(),
    ...overrides,
  };
  const client = createClient(services);
  await client.start();
  const cues = [];
  client.engine.on('cue', name => cues.push(name));

  const getSession = serverId =>
    client.sessions.store
      .getState()
      .items.find(item => item.serverId === serverId);
  return {...client, client, services, cues, getSession};
}

/**
 * A started client on fakeMumble, stand-ins and the manual scheduler. It has
 * the client's parts (`sessions`, `call`, `storage`, `engine`) as properties.
 */
export async function createTestClient(serviceOverrides = {}) {
  const scheduler = createManualScheduler();
  const {network, controls} = createFakeMumble({scheduler});
  const started = await startClient({
    scheduler,
    network,
    codec: await createWasmCodec(),
    certificates: createFakeCertificates(),
    ...serviceOverrides,
  });
  const {sessions, storage, services} = started;
  const advance = durationMs => scheduler.advanceAsync(durationMs);

  /** Saves a server that is already trusted, Alpine Riders by default, and returns its id. */
  async function addServer({host = ALPINE_HOST, ...fields} = {}) {
    const server = await storage.servers.add({
      host,
      username: 'Sam',
      certFingerprint: controls.getFingerprint(host),
      ...fields,
    });
    return server.id;
  }

  return {
    ...started,
    scheduler,
    controls,
    advance,
    addServer,

    async connect({channelPath, ...fields} = {}) {
      const serverId = await addServer(fields);
      sessions.connect(serverId, {channelPath});
      await advance(LOGIN_DURATION_MS);
      return serverId;
    },

    /** Awaits `promise` while the fake server answers. */
    async settle(promise) {
      const [result] = await Promise.all([promise, advance(LOGIN_DURATION_MS)]);
      return result;
    },

    /** Switches the fake network and the phone's report of it together. */
    setOnline(isConnected) {
      controls.setOnline(isConnected);
      services.networkStatus.setStatus({isConnected});
    },
  };
}
