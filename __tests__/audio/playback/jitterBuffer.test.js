import fc from 'fast-check';
import {concatenateSignals} from '../../../dev/audio/synthesis';
import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {BLOCK_MS, BLOCK_SIZE} from '../../../src/audio/constants';
import JitterBuffer from '../../../src/audio/playback/JitterBuffer';
import {
  createTone,
  encodeTransmission,
  findOnsetMs,
  measureAudibleMs,
  measureFrequencyHz,
  sliceMs,
} from '../../support/audioEngine';

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

const encodeTone = durationS =>
  encodeTransmission(codec, createTone(durationS));

const scheduleArrivals = (packets, getDelayMs = () => 0) =>
  packets.map((packet, index) => ({
    packet,
    timeMs: packet.frameNumber * BLOCK_MS + getDelayMs(index),
  }));

/** Plays `arrivals` through a jitter buffer, and logs its decoder calls. */
function playArrivals(arrivals, durationMs) {
  const calls = [];
  const logCalls = decoder =>
    Object.fromEntries(
      Object.entries(decoder).map(([name, method]) => [
        name,
        (...parameters) => {
          calls.push(name);
          return method(...parameters);
        },
      ]),
    );
  const buffer = new JitterBuffer({
    createDecoder: () => logCalls(codec.createDecoder()),
  });
  const pending = [...arrivals].sort((a, b) => a.timeMs - b.timeMs);
  const blocks = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += BLOCK_MS) {
    while (pending[0]?.timeMs <= timeMs) {
      buffer.push(pending.shift().packet);
    }
    blocks.push(new Float32Array(BLOCK_SIZE));
    buffer.read(blocks.at(-1));
  }
  const {backlogMs, isEmpty} = buffer;
  const countCalls = name => calls.filter(call => call === name).length;
  const closedCount = countCalls('close');
  buffer.close();
  const output = concatenateSignals(...blocks);
  return {output, backlogMs, isEmpty, countCalls, closedCount};
}

test('starts playing about 60 ms after the first packet', () => {
  const {output} = playArrivals(scheduleArrivals(encodeTone(0.5)), 300);

  expect(findOnsetMs(output)).toBeGreaterThan(50);
  expect(findOnsetMs(output)).toBeLessThan(70);
});

test('decodes reordered packets without concealment', () => {
  const packets = encodeTone(1);

  const {countCalls} = playArrivals(
    scheduleArrivals(packets, index => (index % 5 === 3 ? 35 : 0)),
    1200,
  );

  expect(countCalls('decode')).toBe(packets.length);
  expect(countCalls('conceal') + countCalls('decodeFec')).toBe(0);
});

test('plays a duplicated packet once', () => {
  const packets = encodeTone(0.5);

  const {countCalls} = playArrivals(
    scheduleArrivals([...packets, ...packets]),
    800,
  );

  expect(countCalls('decode')).toBe(packets.length);
});

test('recovers one lost packet from the FEC data of the next', () => {
  const {countCalls} = playArrivals(
    scheduleArrivals(encodeTone(1).toSpliced(10, 1)),
    1200,
  );

  expect([countCalls('decodeFec'), countCalls('conceal')]).toEqual([1, 0]);
});

test('keeps its timing through a burst of lost packets', () => {
  const packets = encodeTone(2);

  const lossy = playArrivals(scheduleArrivals(packets.toSpliced(10, 4)), 1000);

  expect(lossy.backlogMs).toBe(
    playArrivals(scheduleArrivals(packets), 1000).backlogMs,
  );
});

test.each([10, 20, 40, 60])('plays %i ms packets without a gap', packetMs => {
  const encoder = codec.createEncoder();
  const tone = createTone(1.2);
  const packets = Array.from({length: 1200 / packetMs}, (_, index) => ({
    opusData: encoder.encode(
      sliceMs(tone, index * packetMs, (index + 1) * packetMs),
    ),
    frameNumber: (index * packetMs) / BLOCK_MS,
    isTerminator: index === 1200 / packetMs - 1,
  }));

  const {output, countCalls} = playArrivals(scheduleArrivals(packets), 1500);

  expect(countCalls('conceal')).toBe(0);
  expect(measureAudibleMs(output)).toBeGreaterThanOrEqual(1190);
});

test('accepts an empty terminator', () => {
  const packets = encodeTone(0.2);
  packets.at(-1).opusData = new Uint8Array(0);

  const {isEmpty, countCalls} = playArrivals(scheduleArrivals(packets), 300);

  expect([isEmpty, countCalls('conceal')]).toEqual([true, 0]);
});

test('closes its decoder when the terminator is lost', () => {
  const {closedCount} = playArrivals(
    scheduleArrivals(encodeTone(0.2).slice(0, -1)),
    600,
  );

  expect(closedCount).toBe(1);
});

test.each([
  ['after a pause', () => 1000, -1],
  ['in the same burst', () => 200, undefined],
])('plays a transmission whose numbers restart %s', (_, getDelayMs, end) => {
  const first = encodeTone(0.2).slice(0, end);
  const second = encodeTone(0.2);

  const {countCalls} = playArrivals(
    [...scheduleArrivals(first), ...scheduleArrivals(second, getDelayMs)],
    2000,
  );

  expect(countCalls('decode')).toBe(first.length + second.length);
});

test('adapts its delay until jitter makes no packet late', () => {
  const arrivals = scheduleArrivals(encodeTone(6), index =>
    index % 4 === 2 ? 90 : 0,
  );
  const countRepairs = ({countCalls}) =>
    countCalls('conceal') + countCalls('decodeFec');

  expect(countRepairs(playArrivals(arrivals, 5000))).toBe(
    countRepairs(playArrivals(arrivals, 1000)),
  );
});

test('accumulates no delay from a sender whose clock is 2 % fast', () => {
  const {backlogMs} = playArrivals(
    scheduleArrivals(encodeTone(10.2), index => -0.4 * index),
    9900,
  );

  expect(backlogMs).toBeLessThan(170);
});

describe('after a 3 s stall', () => {
  let packets;
  let arrivals;
  beforeAll(() => {
    packets = encodeTone(9);
    arrivals = scheduleArrivals(packets).map(({packet, timeMs}) => ({
      packet,
      timeMs: timeMs >= 500 && timeMs < 3500 ? 3500 : timeMs,
    }));
  });

  test('plays every packet', () => {
    expect(playArrivals(arrivals, 9500).countCalls('decode')).toBe(
      packets.length,
    );
  });

  test('drains at double speed, not faster', () => {
    const {backlogMs} = playArrivals(arrivals, 4500);

    expect(backlogMs).toBeGreaterThan(1950);
    expect(backlogMs).toBeLessThan(2100);
  });

  test('preserves the pitch while it drains', () => {
    const {output} = playArrivals(arrivals, 4600);

    expect(measureFrequencyHz(sliceMs(output, 3600, 4600))).toBeCloseTo(
      440,
      -1,
    );
  });

  test('is back near its target within 4 s, with no silence to use', () => {
    expect(playArrivals(arrivals, 7500).backlogMs).toBeLessThanOrEqual(100);
  });
});

test('outputs finite samples and runs empty for any packets', () => {
  const arrival = fc.record({
    timeMs: fc.nat(300),
    packet: fc.record({
      opusData: fc.uint8Array({maxLength: 60}),
      frameNumber: fc.oneof(fc.nat(40), fc.nat()),
      isTerminator: fc.boolean(),
    }),
  });

  fc.assert(
    fc.property(fc.array(arrival, {maxLength: 8}), arrivals => {
      const {output, isEmpty} = playArrivals(arrivals, 3000);

      expect(output.every(Number.isFinite)).toBe(true);
      expect(isEmpty).toBe(true);
    }),
    {seed: 1, numRuns: 40},
  );
});
