import {createWasmCodec} from '../../../dev/standIns/wasmCodec';
import {BLOCK_MS, BLOCK_SIZE} from '../../../src/audio/constants';
import JitterBuffer from '../../../src/audio/playback/JitterBuffer';
import {createTone, encodeTransmission} from '../../support/audioEngine';

const TOLERANCE_MS = 10;

let codec;
let packets;
beforeAll(async () => {
  codec = await createWasmCodec();
  packets = encodeTransmission(codec, createTone(8));
});

/** Maps a packet's send time to its arrival time on a link that stalls once per start time. */
const stallLink = (startTimesMs, durationMs) => timeMs => {
  const startMs = startTimesMs.find(
    start => timeMs >= start && timeMs < start + durationMs,
  );
  return startMs === undefined ? timeMs : startMs + durationMs;
};

/** Plays until `endMs`, and returns the backlog then and the times of concealment. */
function playPackets(endMs, {getArrivalMs = timeMs => timeMs, isReading} = {}) {
  const concealTimesMs = [];
  let timeMs = 0;
  const buffer = new JitterBuffer({
    createDecoder() {
      const decoder = codec.createDecoder();
      function conceal(output, sampleCount) {
        concealTimesMs.push(timeMs);
        return decoder.conceal(output, sampleCount);
      }
      return {...decoder, conceal};
    },
  });
  const block = new Float32Array(BLOCK_SIZE);
  const pending = [...packets];
  for (; timeMs < endMs; timeMs += BLOCK_MS) {
    while (getArrivalMs(pending[0].frameNumber * BLOCK_MS) <= timeMs) {
      buffer.push(pending.shift());
    }
    if (isReading?.(timeMs) ?? true) {
      buffer.read(block);
    }
  }
  const {backlogMs} = buffer;
  buffer.close();
  return {backlogMs, concealTimesMs};
}

const measureAddedDelayMs = (endMs, options) =>
  playPackets(endMs, options).backlogMs - playPackets(endMs).backlogMs;

test.each([70, 100, 160])(
  'one %i ms stall of the link adds no delay 3 s later',
  stallMs => {
    const getArrivalMs = stallLink([1000], stallMs);

    expect(measureAddedDelayMs(4000, {getArrivalMs})).toBeLessThanOrEqual(
      TOLERANCE_MS,
    );
  },
);

test.each([20, 30, 100])(
  'an output underrun of %i ms adds no delay 3 s later',
  underrunMs => {
    const isReading = timeMs => timeMs < 1000 || timeMs >= 1000 + underrunMs;

    expect(measureAddedDelayMs(4000, {isReading})).toBeLessThanOrEqual(
      TOLERANCE_MS,
    );
  },
);

test('a 3 s stall of the link adds no delay 4 s after its end', () => {
  const getArrivalMs = stallLink([500], 3000);

  expect(measureAddedDelayMs(7500, {getArrivalMs})).toBeLessThanOrEqual(
    TOLERANCE_MS,
  );
});

test('a transmission that starts with a burst does not wait as well', () => {
  const getArrivalMs = stallLink([0], 60);

  expect(measureAddedDelayMs(500, {getArrivalMs})).toBeLessThanOrEqual(
    TOLERANCE_MS,
  );
});

test('a stall that recurs every 1.5 s is soon covered by the buffer', () => {
  const getArrivalMs = stallLink([500, 2000, 3500, 5000, 6500], 90);

  const {concealTimesMs} = playPackets(7500, {getArrivalMs});

  expect(concealTimesMs.filter(timeMs => timeMs > 4000)).toEqual([]);
});
