import {setTimeout as sleep} from 'node:timers/promises';
import {loadAddon} from '../../dev/addon/loadAddon';
import {startMumbleServer} from '../../dev/servers/mumbleServer';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createScheduledAudioDevice} from '../../dev/standIns/scheduledAudioDevice';
import {BLOCK_MS, SAMPLE_RATE} from '../../src/audio/constants';
import {createNativeServices} from '../../src/platform/native/createNativeServices';
import {AUDIBLE_DB, measureLevelDb} from './audioEngine';
import {startClient} from './createTestClient';
import {createNetworkTap} from './networkTap';
import {waitUntil} from './waitUntil';

export const RIDE_CHANNEL_NAME = 'Sunday ride';

const TONE_STEP = (2 * Math.PI * 400) / SAMPLE_RATE;
const CLOCK_STEP_MS = 100;
// Longer than any cue, so that only speech reaches it.
const SPEECH_BLOCK_COUNT = 100;

export const nativeServices = createNativeServices(loadAddon());

const identityByUsername = new Map();

/** RSA key generation is slow, so the tests of one file share each rider's identity. */
function getIdentity(username) {
  if (!identityByUsername.has(username)) {
    identityByUsername.set(
      username,
      nativeServices.certificates.generate(username),
    );
  }
  return identityByUsername.get(username);
}

/** 400 Hz has four whole periods per block, so the blocks join without a click. */
function writeTone(block) {
  block.forEach((_sample, index) => {
    block[index] = 0.1 * Math.sin(index * TONE_STEP);
  });
}

/**
 * Clients on the native core and real servers. With the default manual
 * `scheduler`, long waits are short and a slow machine causes no timeouts.
 */
export function createRideGroup({scheduler = createManualScheduler()} = {}) {
  const cleanups = [];
  const taps = [];

  /** A client whose microphone carries a tone. */
  async function createRider(username) {
    const tap = createNetworkTap(nativeServices.network);
    const speaker = {audibleBlockCount: 0};
    const started = await startClient({
      ...nativeServices,
      scheduler,
      network: tap.network,
      certificates: {generate: () => getIdentity(username)},
      audioDevice: createScheduledAudioDevice({
        scheduler,
        readInput: writeTone,
        writeOutput(block) {
          speaker.audibleBlockCount =
            measureLevelDb(block) > AUDIBLE_DB
              ? speaker.audibleBlockCount + 1
              : 0;
        },
      }),
    });
    const {sessions, storage, services} = started;
    taps.push(tap);
    cleanups.push(started.close);
    const getSession = () => sessions.store.getState().items[0];

    return {
      ...started,
      tap,
      speaker,
      getSession,
      getChannelName: () =>
        getSession().channels.get(getSession().channelId).name,
      waitForState: state => waitUntil(() => getSession().state === state),

      /** Saves and connects `server`, and resolves when the first attempt has ended. */
      async connect({host, port, fingerprint}, fields) {
        const {id} = await storage.servers.add({
          host,
          port,
          username,
          certFingerprint: fingerprint,
          ...fields,
        });
        sessions.connect(id, {channelPath: [RIDE_CHANNEL_NAME]});
        await waitUntil(() => started.getSession(id).state !== 'connecting');
        return id;
      },

      setOnline(isConnected) {
        tap.isOnline = isConnected;
        services.networkStatus.setStatus({isConnected});
      },
    };
  }

  /** Advances the manual clock, never past an unanswered TCP ping. */
  async function advance(durationMs, stepMs = CLOCK_STEP_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      await scheduler.advanceAsync(stepMs);
      await sleep(1);
      await waitUntil(() => !taps.some(tap => tap.isAwaitingPingReply));
    }
  }

  async function advanceUntil(
    isMet,
    {timeoutMs = 30000, stepMs = CLOCK_STEP_MS} = {},
  ) {
    for (let elapsedMs = 0; !isMet(); elapsedMs += stepMs) {
      if (elapsedMs > timeoutMs) {
        throw new Error(`timeoutMs ${timeoutMs} passed before ${isMet}`);
      }
      await advance(stepMs, stepMs);
    }
  }

  return {
    scheduler,
    createRider,
    advance,
    advanceUntil,
    addCleanup: cleanup => cleanups.push(cleanup),

    /** Starts a server of this group's own, for a test that changes or exhausts it. */
    async startServer(ini) {
      const server = await startRideServer(ini);
      cleanups.push(() => server.close());
      return server;
    },

    async joinRide(username, server, fields) {
      const rider = await createRider(username);
      return {...rider, serverId: await rider.connect(server, fields)};
    },

    /** Holds `talker`'s key until `listener` has played a second of sound, and rejects if it never does. */
    async sendSpeech(talker, listener) {
      await advanceUntil(() => listener.speaker.audibleBlockCount === 0);
      talker.engine.pressKey('test', 'hold');
      await advanceUntil(
        () => listener.speaker.audibleBlockCount > SPEECH_BLOCK_COUNT,
        {stepMs: BLOCK_MS},
      );
      talker.engine.releaseKey('test');
      await advanceUntil(() => !talker.engine.store.getState().isTransmitting);
    },

    async close() {
      for (const cleanup of cleanups.splice(0).reverse()) {
        await cleanup();
      }
    },
  };
}

/** Starts a real server that has the ride channel. The caller closes it. */
export async function startRideServer(ini) {
  // The manual clock runs faster than real time, and so does the voice.
  const server = await startMumbleServer({ini: {bandwidth: 10000000, ...ini}});
  const group = createRideGroup();
  try {
    const {sessions, serverId} = await group.joinRide('SuperUser', server, {
      password: server.superUserPassword,
    });
    await sessions
      .getAdmin(serverId)
      .createChannel({parentId: 0, name: RIDE_CHANNEL_NAME});
    return server;
  } catch (error) {
    await server.close();
    throw error;
  } finally {
    await group.close();
  }
}
