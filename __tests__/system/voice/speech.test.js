import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {
  concatenateSignals,
  generateFan,
  generateSilence,
  mixSignals,
} from '../../../dev/audio/synthesis';
import {startMumbleServer} from '../../../dev/servers/mumbleServer';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {
  decodePackets,
  measureAudibleMs,
  measureLevelDb,
  sliceMs,
} from '../../support/audioEngine';
import {connectHeadlessClient} from '../../support/headless';
import {computeStoi, findDelayMs} from '../../support/speechMeasures';
import {waitUntil} from '../../support/waitUntil';

// 90 dB SPL at a microphone whose full scale is 120 dB SPL.
const FAN_LEVEL_DB = -30;
const FAN_DURATION_S = 20;

// At the level of the automatic gain control, so that input and output compare directly.
const speech = readSpeechFixture(-22);
let server;
let codec;
const clients = [];

beforeAll(async () => {
  [server, codec] = await Promise.all([startMumbleServer(), createWasmCodec()]);
});
afterEach(() => Promise.all(clients.splice(0).map(client => client.close())));
afterAll(() => server.close());

async function connect(username, options) {
  const client = await connectHeadlessClient(server, username, options);
  clients.push(client);
  return client;
}

const hasHeardTerminator = client =>
  client.receivedPackets.some(packet => packet.isTerminator);

async function sayWithKey(client) {
  client.engine.pressKey('test', 'hold');
  await client.speak(concatenateSignals(generateSilence(0.1), speech));
  client.engine.releaseKey('test');
}

test.each(['udp', 'tcp'])(
  'two clients exchange speech over %s',
  async transport => {
    const ana = await connect('Ana', {transport});
    const rui = await connect('Rui', {transport});
    await waitUntil(() => ana.getSession().users.size === 2);

    await Promise.all([ana, rui].map(sayWithKey));

    for (const listener of [ana, rui]) {
      await waitUntil(() => hasHeardTerminator(listener));
      const heard = decodePackets(codec, listener.receivedPackets);
      const aligned = sliceMs(heard, findDelayMs(speech, heard), Infinity);
      expect(computeStoi(speech, aligned)).toBeGreaterThan(0.85);
      // A loaded machine makes the jitter buffer play at up to double speed.
      await waitUntil(
        () =>
          measureAudibleMs(listener.getOutput(listener.connectedAtMs)) >
          0.4 * measureAudibleMs(speech),
      );
    }
  },
);

test.each([
  ['with the denoiser', false],
  ['with the denoiser shed', true],
])(
  'acceptance check 6: %s, a fan never opens voice activation and the far end hears the first consonant',
  async (_, isShed) => {
    const listener = await connect('Listener');
    const rider = await connect('Rider', {audioSettings: {mode: 'vad'}});
    const getDisabledStages = () =>
      rider.engine.store.getState().disabledStages;
    rider.engine.setSlowMode(isShed);
    await waitUntil(() => getDisabledStages().includes('denoiser') === isShed);
    const input = mixSignals(
      generateFan({durationS: FAN_DURATION_S + 5, levelDb: FAN_LEVEL_DB}),
      concatenateSignals(
        generateSilence(FAN_DURATION_S),
        readSpeechFixture(FAN_LEVEL_DB + 14),
      ),
    );

    await rider.speak(sliceMs(input, 0, FAN_DURATION_S * 1000));
    const fanPacketCount = rider.sentPackets.length;
    await rider.speak(sliceMs(input, FAN_DURATION_S * 1000, Infinity));
    await waitUntil(() => hasHeardTerminator(listener));

    expect(fanPacketCount).toBe(0);
    // The transmission starts before the "St" of "Stop", which keeps its level.
    const heard = decodePackets(codec, listener.receivedPackets);
    const onsetMs = findDelayMs(
      sliceMs(speech, 0, 1000),
      sliceMs(heard, 0, 1500),
    );
    expect(onsetMs).toBeGreaterThan(0);
    expect(onsetMs).toBeLessThan(300);
    expect(
      measureLevelDb(sliceMs(heard, onsetMs, onsetMs + 80)),
    ).toBeGreaterThan(measureLevelDb(sliceMs(speech, 0, 80)) - 15);
  },
  120000,
);
