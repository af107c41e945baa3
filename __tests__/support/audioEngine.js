import {
  concatenateSignals,
  generateTone,
  splitBlocks,
} from '../../dev/audio/synthesis';
import {createFakeDenoiser} from '../../dev/denoiser/fakeDenoiser';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import {createScheduledAudioDevice} from '../../dev/standIns/scheduledAudioDevice';
import {measurePower, powerToDb} from '../../src/audio/capture/decibels';
import {BLOCK_SIZE, SAMPLES_PER_MS} from '../../src/audio/constants';
import {createAudioEngine} from '../../src/audio/createAudioEngine';
import Packetizer from '../../src/audio/transmit/Packetizer';

const SETTINGS = {
  mode: 'ptt',
  profile: 'light',
  vadMarginDb: 9,
  cuesOn: false,
  volumeFollowsNoise: false,
  evenOutRiders: false,
  openKeyReminderOn: true,
};

export const AUDIBLE_DB = -45;

export const measureLevelDb = samples => powerToDb(measurePower(samples));

export const sliceMs = (samples, startMs, endMs) =>
  samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);

export const measureAudibleMs = samples =>
  (splitBlocks(samples).filter(block => measureLevelDb(block) > AUDIBLE_DB)
    .length *
    BLOCK_SIZE) /
  SAMPLES_PER_MS;

export const findOnsetMs = samples =>
  samples.findIndex(sample => Math.abs(sample) > 0.02) / SAMPLES_PER_MS;

/** Counts a tone's cycles with hysteresis, so that codec noise near a zero crossing adds none. */
export function measureFrequencyHz(samples) {
  const threshold = Math.sqrt(measurePower(samples)) / 2;
  const extremes = samples.filter(sample => Math.abs(sample) > threshold);
  const cycleStarts = extremes.filter(
    (sample, index) => sample > 0 && extremes[index - 1] < 0,
  );
  return (cycleStarts.length * 1000 * SAMPLES_PER_MS) / samples.length;
}

export const createTone = (durationS, levelDb = -20, frequencyHz = 440) =>
  generateTone({durationS, levelDb, frequencyHz});

/** Encodes `samples` as one transmission. */
export function encodeTransmission(codec, samples, linkQuality = {}) {
  const packets = [];
  const packetizer = new Packetizer(codec, packet => packets.push(packet));
  packetizer.setLinkQuality(linkQuality);
  splitBlocks(samples).forEach(block => packetizer.pushBlock(block));
  packetizer.endTransmission();
  return packets;
}

export function decodePackets(codec, packets) {
  const decoder = codec.createDecoder();
  const output = new Float32Array(5760);
  const chunks = packets.map(({opusData}) =>
    output.slice(0, decoder.decode(opusData, output)),
  );
  decoder.close();
  return concatenateSignals(...chunks);
}

/** An engine in a call, on a manual clock, with its input and output in memory. */
export async function createTestEngine({
  codec,
  settings,
  scheduler = createManualScheduler(),
  isInCall = true,
  loadDenoiser = async () => createFakeDenoiser(),
}) {
  const packets = [];
  const cues = [];
  let inputBlocks = [];
  let outputBlocks = [];
  const audioDevice = createScheduledAudioDevice({
    scheduler,
    readInput: block => block.set(inputBlocks.shift() ?? []),
    writeOutput: block => outputBlocks.push(block),
  });
  const engine = createAudioEngine({
    audioDevice,
    codec,
    scheduler,
    loadDenoiser,
  });
  engine.configure({...SETTINGS, ...settings});
  engine.on('packet', packet => packets.push(packet));
  engine.on('cue', name => cues.push(name));
  await engine.waitUntilIdle();
  engine.setCanTransmit(isInCall);
  const endCall = isInCall ? engine.acquire({capture: true}) : null;
  await scheduler.advanceAsync(0);

  return {
    engine,
    scheduler,
    audioDevice,
    packets,
    cues,
    endCall,
    getState: engine.store.getState,

    /** Feeds `samples` to the microphone from the next block on. */
    speak(samples) {
      inputBlocks = splitBlocks(samples);
    },

    /** Delivers each packet at the time of its frame number. */
    receive(speakerKey, incomingPackets, gain = 1) {
      for (const packet of incomingPackets) {
        scheduler.setTimeout(
          () => engine.receiveVoice(speakerKey, {...packet, gain}),
          packet.frameNumber * 10,
        );
      }
    },

    /** Advances the clock, and returns what was played meanwhile. */
    async listen(durationMs) {
      outputBlocks = [];
      await scheduler.advanceAsync(durationMs);
      return concatenateSignals(...outputBlocks);
    },
  };
}
