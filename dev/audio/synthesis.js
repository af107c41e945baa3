import {dbToGain, measurePower} from '../../src/audio/capture/decibels';
import {BLOCK_SIZE, SAMPLE_RATE} from '../../src/audio/constants';

const TWO_PI = 2 * Math.PI;

/** Returns a seeded generator of uniform values in [0, 1) (xorshift32). */
export function createRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

function createLowPass(cutoffHz) {
  const coefficient = 1 - Math.exp((-TWO_PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  return sample => (state += coefficient * (sample - state));
}

/** Returns a function of time that moves between random values in [-1, 1], `rateHz` times a second. */
function createContour(random, rateHz, durationS) {
  const knotCount = Math.ceil(rateHz * durationS) + 2;
  const knots = Array.from({length: knotCount}, () => 2 * random() - 1);
  return timeS => {
    const index = Math.floor(timeS * rateHz);
    const fraction = timeS * rateHz - index;
    return knots[index] + fraction * (knots[index + 1] - knots[index]);
  };
}

function renderSignal(durationS, levelDb, getSample) {
  const samples = generateSilence(durationS);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getSample(index / SAMPLE_RATE);
  }
  return scaleToLevel(samples, levelDb);
}

export const generateSilence = durationS =>
  new Float32Array(Math.round(durationS * SAMPLE_RATE));

/** Returns a copy of `samples` whose mean square is `levelDb` dBFS. */
export function scaleToLevel(samples, levelDb) {
  const gain = dbToGain(levelDb) / Math.sqrt(measurePower(samples));
  return samples.map(sample => sample * gain);
}

/** Returns the sum, as long as the longest signal. */
export function mixSignals(...signals) {
  const sum = new Float32Array(Math.max(...signals.map(({length}) => length)));
  for (const signal of signals) {
    for (let index = 0; index < signal.length; index++) {
      sum[index] += signal[index];
    }
  }
  return sum;
}

export function concatenateSignals(...signals) {
  const joined = new Float32Array(
    signals.reduce((total, {length}) => total + length, 0),
  );
  let offset = 0;
  for (const signal of signals) {
    joined.set(signal, offset);
    offset += signal.length;
  }
  return joined;
}

/** Returns views of `samples`; an incomplete last block is omitted. */
export const splitBlocks = samples =>
  Array.from({length: Math.floor(samples.length / BLOCK_SIZE)}, (_, index) =>
    samples.subarray(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
  );

export const generateTone = ({durationS, levelDb, frequencyHz}) =>
  renderSignal(durationS, levelDb, timeS =>
    Math.sin(TWO_PI * frequencyHz * timeS),
  );

/** A steady sawtooth-like hum of 12 harmonics. */
export const generateDrone = ({durationS, levelDb, frequencyHz = 140}) =>
  renderSignal(durationS, levelDb, timeS => {
    let sample = 0;
    for (let harmonic = 1; harmonic <= 12; harmonic++) {
      sample += Math.sin(TWO_PI * harmonic * frequencyHz * timeS) / harmonic;
    }
    return sample;
  });

/** Steady broadband noise with a blade tone. */
export function generateFan({durationS, levelDb, seed = 1}) {
  const random = createRandom(seed);
  const lowPass = createLowPass(400 + 1200 * random());
  const bladeHz = 90 + 200 * random();
  return renderSignal(
    durationS,
    levelDb,
    timeS =>
      lowPass(random() - 0.5) +
      0.03 * Math.sin(TWO_PI * bladeHz * timeS) +
      0.015 * Math.sin(2 * TWO_PI * bladeHz * timeS),
  );
}

/** Low-frequency turbulence with gusts of up to 9 dB either way. */
export function generateWind({durationS, levelDb, seed = 1}) {
  const random = createRandom(seed);
  const getGust = createContour(random, 0.5 + 2 * random(), durationS);
  const getBuffeting = createContour(random, 10 + 30 * random(), durationS);
  const rumble = createLowPass(80 + 200 * random());
  const hiss = createLowPass(500 + 1500 * random());
  return renderSignal(durationS, levelDb, timeS => {
    const gust = Math.exp(getGust(timeS) + 0.5 * getBuffeting(timeS));
    const noise = hiss(random() - 0.5);
    return gust * (rumble(noise) + 0.03 * gust * noise);
  });
}

/** Firing pulses whose rate revs over more than an octave. */
function generateEngine({durationS, levelDb, seed = 1}) {
  const random = createRandom(seed);
  const getThrottle = createContour(random, 0.3 + random(), durationS);
  const meanFiringHz = 40 + 120 * random();
  const exhaust = createLowPass(300 + 900 * random());
  let phase = 0;
  return renderSignal(durationS, levelDb, timeS => {
    const speed = Math.exp(0.45 * getThrottle(timeS));
    phase = (phase + (meanFiringHz * speed) / SAMPLE_RATE) % 1;
    const pulse = Math.exp(-12 * phase);
    return speed * exhaust(pulse * (0.5 + random()) - 1 / 12);
  });
}

/** Gusting wind over a revving engine. */
export function generateRide({durationS, levelDb, seed = 1}) {
  const engineDb = -12 + 12 * createRandom(seed + 2)();
  return scaleToLevel(
    mixSignals(
      generateWind({durationS, levelDb: 0, seed}),
      generateEngine({durationS, levelDb: engineDb, seed: seed + 1}),
    ),
    levelDb,
  );
}
