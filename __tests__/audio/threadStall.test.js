import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createWasmCodec} from '../../dev/standIns/wasmCodec';
import {
  createTestEngine,
  createTone,
  decodePackets,
  encodeTransmission,
  measureAudibleMs,
  measureLevelDb,
  sliceMs,
} from '../support/audioEngine';

const STALL_MS = 50;

let codec;
beforeAll(async () => {
  codec = await createWasmCodec();
});

/** Defers every callback due within the stall to its end, as a busy JS thread does. */
function createStallingScheduler(stallStartMs, stallMs) {
  const scheduler = createManualScheduler();
  return {
    ...scheduler,
    setTimeout(callback, delayMs) {
      const nowMs = scheduler.getTimeMs();
      const intoStallMs = nowMs + delayMs - stallStartMs;
      const isStalled = intoStallMs >= 0 && intoStallMs < stallMs;
      return scheduler.setTimeout(
        callback,
        isStalled ? stallStartMs + stallMs - nowMs : delayMs,
      );
    },
  };
}

async function hearTone(stallStartMs, stallMs) {
  const scheduler = createStallingScheduler(stallStartMs, stallMs);
  const {engine, listen} = await createTestEngine({codec, scheduler});
  const packets = encodeTransmission(codec, createTone(1));
  // Each packet schedules the next, so that stalled playback callbacks may run first.
  function deliverPacket(index) {
    engine.receiveVoice('ana', packets[index]);
    if (index + 1 < packets.length) {
      const delayMs = (index + 1) * 20 - scheduler.getTimeMs();
      scheduler.setTimeout(() => deliverPacket(index + 1), delayMs);
    }
  }
  deliverPacket(0);
  return sliceMs(await listen(1000), 300, 1000);
}

async function measureStallErrorDb(stallStartMs, stallMs) {
  const expected = await hearTone(0, 0);
  const actual = await hearTone(stallStartMs, stallMs);
  return measureLevelDb(
    actual.map((sample, index) => sample - expected[index]),
  );
}

test.each([500, 505, 510, 519])(
  'a 50 ms stall at %i ms leaves the output unchanged',
  async stallStartMs => {
    expect(await measureStallErrorDb(stallStartMs, STALL_MS)).toBeLessThan(-50);
  },
);

test('a stall longer than the output queue is audible', async () => {
  expect(await measureStallErrorDb(500, 100)).toBeGreaterThan(-40);
});

test('a 50 ms stall loses no speech', async () => {
  const {speak, listen, packets} = await createTestEngine({
    codec,
    settings: {mode: 'open'},
    scheduler: createStallingScheduler(505, STALL_MS),
  });

  speak(createTone(1));
  await listen(1200);

  expect(
    measureAudibleMs(decodePackets(codec, packets)),
  ).toBeGreaterThanOrEqual(1000);
});
