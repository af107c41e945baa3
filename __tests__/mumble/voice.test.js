import fc from 'fast-check';
import {ALPINE_HOST} from '../../dev/fakeMumble';
import {PHRASES} from '../../dev/fakeMumble/phrasePackets';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import {PING_INTERVAL_MS} from '../../src/mumble/constants';
import BandwidthLimiter from '../../src/mumble/voice/BandwidthLimiter';
import SendQueue, {
  MAX_PENDING_BYTE_COUNT,
} from '../../src/mumble/voice/SendQueue';
import {SPEAKING_TIMEOUT_MS} from '../../src/mumble/voice/SpeakingTracker';
import {
  EARLY_PING_DELAY_MS,
  UDP_PING_TIMEOUT_MS,
} from '../../src/mumble/voice/VoiceLink';
import {createFakeSetup} from '../support/mumble/fakeSetup';

let setup;
let scheduler;
let controls;
let client;
beforeEach(async () => {
  setup = createFakeSetup();
  ({scheduler, controls} = setup);
  client = await setup.connectToRide();
});

/** Sends one packet every 20 ms. */
async function transmit(durationMs, speaker = client) {
  for (let index = 0; index < durationMs / 20; index++) {
    speaker.sendPackets(1, {firstIndex: index, byteCount: 80});
    await scheduler.advanceAsync(20);
  }
}

const hearAna = (durationMs = 100) =>
  setup.settle(controls.speak(ALPINE_HOST, 'Ana', durationMs));

async function fallBackToTunnel() {
  controls.setUdpBlocked(null, true);
  await scheduler.advanceAsync(3 * PING_INTERVAL_MS + UDP_PING_TIMEOUT_MS);
}

describe('UDP and the tunnel', () => {
  test('a slow first ping is replaced long before the next interval', async () => {
    controls.setSlow(null, true, 100);
    const {events} = await setup.connect();
    await scheduler.advanceAsync(200);
    expect(events.ping.at(-1).pingMs).toBeGreaterThan(200);

    controls.setSlow(null, false);
    await scheduler.advanceAsync(EARLY_PING_DELAY_MS + 100);

    expect(events.ping.at(-1).pingMs).toBe(38);
  });

  test('stays on UDP after two missed pings', async () => {
    controls.setUdpBlocked(null, true);

    await scheduler.advanceAsync(2 * PING_INTERVAL_MS + UDP_PING_TIMEOUT_MS);

    expect(client.transport.getVoiceTransport()).toBe('udp');
  });

  test('sends through the tunnel after three missed pings', async () => {
    await fallBackToTunnel();

    await setup.settle(client.sendPackets(1));

    expect(client.events.ping.at(-1)).toEqual({
      pingMs: 38,
      transport: 'tcp',
      lossPercent: 0,
    });
    expect(controls.getReceivedVoice()).toMatchObject([{transport: 'tcp'}]);
  });

  test('a rider who only listens hears through the tunnel', async () => {
    await fallBackToTunnel();

    await hearAna();

    expect(client.events.voice).toHaveLength(5);
  });

  test('returns both directions to UDP at the next answered ping', async () => {
    await fallBackToTunnel();

    controls.setUdpBlocked(null, false);
    await scheduler.advanceAsync(PING_INTERVAL_MS);

    const [connection] = setup.servers.get(ALPINE_HOST).connections;
    expect([
      client.transport.getVoiceTransport(),
      connection.prefersUdp,
    ]).toEqual(['udp', true]);
    expect(controls.getReceivedVoice()).toEqual([]);
  });

  test('resynchronises both nonces after a long loss during speech', async () => {
    controls.setUdpBlocked(null, true);
    controls.speak(ALPINE_HOST, 'Ana', 3000);
    await transmit(3000);
    await fallBackToTunnel();

    controls.setUdpBlocked(null, false);
    await scheduler.advanceAsync(PING_INTERVAL_MS);

    expect(client.transport.getVoiceTransport()).toBe('udp');
  });
});

describe('loss', () => {
  async function transmitWithLoss() {
    let datagramCount = 0;
    const openUdp = (options, callbacks) => {
      const socket = setup.network.openUdp(options, callbacks);
      return {
        ...socket,
        send: datagram => ++datagramCount % 10 === 0 || socket.send(datagram),
      };
    };
    const speaker = await setup.connect({
      username: 'Lossy',
      clientNetwork: {...setup.network, openUdp},
    });
    await transmit(10000, speaker);
    return speaker;
  }

  test('is 0 on a clean link', async () => {
    await transmit(10000);

    expect(client.events.ping.at(-1).lossPercent).toBe(0);
  });

  test('follows what the server failed to receive', async () => {
    const speaker = await transmitWithLoss();

    expect(speaker.events.ping.at(-1).lossPercent).toBe(10);
  });
});

describe('receiving', () => {
  test("applies a user's volume as gain", async () => {
    client.transport.setUserPref('Ana', {muted: false, volumePct: 150});

    await hearAna(20);

    expect(client.events.voice).toMatchObject([{gain: 1.5}]);
  });

  test('a muted user is neither heard nor marked as speaking', async () => {
    client.transport.setUserPref('Ana', {muted: true, volumePct: 100});

    await hearAna();

    expect([client.events.voice, client.events.speaking]).toEqual([[], []]);
  });

  test('speaking ends by timeout when the terminator is lost', async () => {
    await hearAna(2000);

    controls.setUdpBlocked(null, true);
    await scheduler.advanceAsync(SPEAKING_TIMEOUT_MS + 200);

    expect(client.events.speaking.map(({isSpeaking}) => isSpeaking)).toEqual([
      true,
      false,
    ]);
  });

  test('speaking ends when the connection closes', async () => {
    await hearAna(2000);

    controls.dropLink();

    expect(client.events.speaking.at(-1).isSpeaking).toBe(false);
  });

  test("the fake riders' phrases decode to audible sound", async () => {
    const codec = await createWasmCodec();
    const decoder = codec.createDecoder();
    const output = new Float32Array(5760);

    const peaks = PHRASES.map(packets =>
      Math.max(
        ...packets.map(packet =>
          Math.max(...output.subarray(0, decoder.decode(packet, output))),
        ),
      ),
    );

    decoder.close();
    expect(Math.min(...peaks)).toBeGreaterThan(0.2);
  });
});

describe('sending through a stalled tunnel', () => {
  async function transmitDuringStall(durationMs) {
    await fallBackToTunnel();
    controls.silenceLink();
    await transmit(durationMs);
    controls.resumeLink();
    await scheduler.advanceAsync(500);
    return controls.getReceivedVoice().map(({frameNumber}) => frameNumber / 2);
  }

  test('loses nothing in 3 s and catches up at once', async () => {
    expect(await transmitDuringStall(3000)).toEqual([...Array(150).keys()]);
  });

  test('keeps only the newest 4 s beyond what the socket holds', async () => {
    const socketPacketCount = Math.ceil(MAX_PENDING_BYTE_COUNT / 80);

    const indexes = await transmitDuringStall(8000);

    const queuedIndexes = indexes.filter(index => index >= socketPacketCount);
    expect(queuedIndexes[0]).toBeGreaterThanOrEqual(200);
    expect(queuedIndexes.at(-1)).toBe(399);
  });
});

test("paced packets never exceed the server's average over 360 packets", () => {
  const bursts = fc.array(
    fc.record({
      packetCount: fc.nat(150),
      byteCount: fc.integer({min: 10, max: 300}),
      pauseMs: fc.nat(2000),
    }),
    {minLength: 8},
  );
  fc.assert(
    fc.property(
      bursts,
      fc.integer({min: 16000, max: 130000}),
      (sequence, maxBandwidth) => {
        const clock = createManualScheduler();
        const serverWindow = Array(360).fill({timeMs: 0, bitCount: 0});
        let highestBandwidth = 0;
        const send = packet => {
          const elapsedS =
            (clock.getTimeMs() - serverWindow.shift().timeMs) / 1000;
          serverWindow.push({
            timeMs: clock.getTimeMs(),
            bitCount: (packet.length + 32) * 8,
          });
          const bandwidth =
            serverWindow.reduce((sum, {bitCount}) => sum + bitCount, 0) /
            elapsedS;
          highestBandwidth = Math.max(highestBandwidth, bandwidth);
        };
        const limiter = Object.assign(new BandwidthLimiter(), {maxBandwidth});
        const queue = new SendQueue({
          scheduler: clock,
          limiter,
          getPendingByteCount: () => 0,
          send,
        });

        for (const {packetCount, byteCount, pauseMs} of sequence) {
          Array.from({length: packetCount}, () =>
            queue.enqueue(new Uint8Array(byteCount)),
          );
          clock.advance(pauseMs);
        }

        expect(highestBandwidth).toBeGreaterThan(0);
        expect(highestBandwidth).toBeLessThanOrEqual(maxBandwidth);
      },
    ),
    {seed: 4, numRuns: 20},
  );
});
