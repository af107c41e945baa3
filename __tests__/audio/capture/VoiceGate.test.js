import {MIN_FLOOR_DB, VoiceGate} from '../../../src/audio/capture/VoiceGate';

const MARGIN_DB = 9;
const SPEECH = {levelDb: -25, probability: 0.9999};
const SILENCE = {levelDb: -100, probability: 0.001};

function feedGate(gate, blockCount, {levelDb, probability}) {
  for (let index = 0; index < blockCount; index++) {
    gate.update(levelDb, probability, MARGIN_DB);
  }
  return gate;
}

test('stays closed for 20 ms of speech', () => {
  expect(feedGate(new VoiceGate(), 2, SPEECH).isOpen).toBe(false);
});

test('opens after 30 ms of certain speech', () => {
  const certain = {...SPEECH, probability: 1};

  expect(feedGate(new VoiceGate(), 3, certain).isOpen).toBe(true);
});

test('stays closed for a loud sound that is not speech', () => {
  const gust = {levelDb: -10, probability: 0.3};

  expect(feedGate(new VoiceGate(), 50, gust).isOpen).toBe(false);
});

test('stays closed for speech within the margin of the floor', () => {
  const distant = {...SPEECH, levelDb: MIN_FLOOR_DB + MARGIN_DB - 1};

  expect(feedGate(new VoiceGate(), 50, distant).isOpen).toBe(false);
});

test('holds through a 500 ms pause', () => {
  const gate = feedGate(new VoiceGate(), 20, SPEECH);

  expect(feedGate(gate, 50, SILENCE).isOpen).toBe(true);
});

test('closes within 400 ms of doubtful speech', () => {
  const gate = feedGate(new VoiceGate(), 20, {...SPEECH, probability: 0.8});
  expect(gate.isOpen).toBe(true);

  expect(feedGate(gate, 40, SILENCE).isOpen).toBe(false);
});

test('closes within 1 s of the end of speech', () => {
  const gate = feedGate(new VoiceGate(), 20, SPEECH);

  expect(feedGate(gate, 100, SILENCE).isOpen).toBe(false);
});

test('the floor takes seconds to rise to a steady sound', () => {
  const drone = {levelDb: -30, probability: 0.01};
  const gate = new VoiceGate();

  expect(feedGate(gate, 100, drone).floorDb).toBeLessThan(-50);
  expect(feedGate(gate, 900, drone).floorDb).toBeCloseTo(-30);
});

test('the floor falls within 200 ms', () => {
  const gate = feedGate(new VoiceGate(), 1000, {levelDb: -30, probability: 0});

  feedGate(gate, 20, {levelDb: -60, probability: 0});

  expect(gate.floorDb).toBeLessThan(-59);
});
