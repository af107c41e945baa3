import {BLOCK_SIZE, SAMPLES_PER_MS} from '../../src/audio/constants';
import {createNativeServices} from '../../src/platform/native/createNativeServices';
import {createClient} from '../../src/sessions/createClient';
import {loadAddon} from '../addon/loadAddon';
import {createStandInServices} from '../createStandInServices';
import {loadNodeDenoiser} from '../denoiser/nodeDenoiser';
import {createScheduledAudioDevice} from '../standIns/scheduledAudioDevice';

/**
 * The app's client on the native core, with arrays as microphone and speaker.
 * It trusts the first certificate that the server presents.
 *
 * @param link The result of parseLink.
 * @param proxy Null, or `{type, host, port, username, password}`; voice uses it too.
 * @param wrapNetwork Lets a test impair the network service.
 */
export async function createHeadlessClient({
  link,
  proxy = null,
  audioSettings = {},
  loadDenoiser = loadNodeDenoiser,
  wrapNetwork = network => network,
}) {
  const nativeServices = createNativeServices(loadAddon());
  const {scheduler} = nativeServices;
  const outputBlocks = [];
  let input = null;

  function readInput(block, timeMs) {
    if (!input) {
      return;
    }
    if (input.offset === 0) {
      input.startMs = timeMs;
    }
    block.set(input.samples.subarray(input.offset, input.offset + BLOCK_SIZE));
    input.offset += BLOCK_SIZE;
    if (input.offset >= input.samples.length) {
      input.resolve(input.startMs);
      input = null;
    }
  }

  const {services} = await createStandInServices({
    ...nativeServices,
    network: wrapNetwork(nativeServices.network),
    loadDenoiser,
    audioDevice: createScheduledAudioDevice({
      scheduler,
      readInput,
      writeOutput: (block, timeMs) => outputBlocks.push({block, timeMs}),
    }),
  });
  services.permissions.setStatus('microphone', 'granted');
  const client = createClient(services);
  const {storage, sessions, engine} = client;
  await client.start();
  await storage.audioSettings.update(audioSettings);
  await Promise.all([storage.identity.getIdentity(), engine.waitUntilIdle()]);
  const proxyRecord =
    proxy && (await storage.proxies.add({...proxy, voiceViaProxy: true}));
  const {id: serverId} = await storage.servers.add({
    host: link.host,
    port: link.port,
    username: link.username,
    password: link.password,
    certFingerprint: link.fingerprint,
    proxyId: proxyRecord?.id ?? null,
  });
  await storage.servers.setTokens(serverId, link.tokens);

  const getSession = () => sessions.store.getState().items[0];

  return {
    ...client,
    scheduler,
    getSession,

    /** Connects, and calls `onSession` on every change of the session but the first certificate prompt. */
    connect(onSession = () => {}) {
      let isTrustRequested = false;
      sessions.store.subscribe(({items: [session]}) => {
        const isPrompt =
          session?.state === 'failed' &&
          session.error.code === 'certificateUntrusted';
        if (isPrompt && !isTrustRequested) {
          isTrustRequested = true;
          sessions.trustCertificate(serverId);
        } else if (session && !isPrompt) {
          onSession(session);
        }
      });
      sessions.connect(serverId, {channelPath: link.channelPath});
    },

    /** Feeds `samples` to the microphone. Resolves after the last one, with the time of the first. */
    speak: samples =>
      new Promise(resolve => {
        input = {samples, offset: 0, resolve};
      }),

    /** Returns what the speaker played between two scheduler times. */
    getOutput(startMs, endMs = scheduler.getTimeMs()) {
      const toSamples = timeMs =>
        Math.round((timeMs - startMs) * SAMPLES_PER_MS);
      const output = new Float32Array(toSamples(endMs));
      for (const {block, timeMs} of outputBlocks) {
        const offset = toSamples(timeMs);
        if (offset >= 0 && offset < output.length) {
          output.set(block.subarray(0, output.length - offset), offset);
        }
      }
      return output;
    },
  };
}
