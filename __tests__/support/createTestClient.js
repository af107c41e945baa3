import {createStandInServices} from '../../dev/createStandInServices';
import {ALPINE_HOST} from '../../dev/fakeMumble';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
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

/** Starts a client on stand-ins. `overrides` must hold `scheduler`, and may replace any service. */
export async function startClient(overrides) {
  const {services, fakeMumble} = await createStandInServices(overrides);
  const client = createClient(services);
  await client.start();
  const cues = [];
  client.engine.on('cue', name => cues.push(name));

  const getSession = serverId =>
    client.sessions.store
      .getState()
      .items.find(item => item.serverId === serverId);
  return {
    ...client,
    client,
    services,
    controls: fakeMumble.controls,
    cues,
    getSession,
  };
}

/**
 * A started client on fakeMumble, stand-ins and the manual scheduler. It has
 * the client's parts (`sessions`, `call`, `storage`, `engine`) as properties.
 */
export async function createTestClient({
  scheduler = createManualScheduler(),
  ...serviceOverrides
} = {}) {
  const started = await startClient({scheduler, ...serviceOverrides});
  const {controls, sessions, storage, services} = started;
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
