import {SAMPLES_PER_MS, SAMPLE_RATE} from '../../src/audio/constants';

// Short-time objective intelligibility (Taal et al., 2011). The paper's 10 kHz
// analysis is evaluated directly at 48 kHz: the same frame length, hop and bins.
const FRAME_SIZE = Math.round(0.0256 * SAMPLE_RATE);
const HOP_SIZE = FRAME_SIZE / 2;
const BIN_HZ = 10000 / 512;
const BAND_COUNT = 15;
const LOWEST_BAND_HZ = 150;
const SEGMENT_FRAMES = 30;
const DYNAMIC_RANGE_DB = 40;
const CLIP_FACTOR = 1 + 10 ** (15 / 20);
const ENVELOPE_MS = 8;

const WINDOW = Float64Array.from(
  {length: FRAME_SIZE},
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / FRAME_SIZE) ** 2,
);
const BAND_EDGE_BINS = Array.from({length: BAND_COUNT + 1}, (_, band) =>
  Math.round((LOWEST_BAND_HZ * 2 ** ((band - 0.5) / 3)) / BIN_HZ),
);

const getSum = values => values.reduce((sum, value) => sum + value, 0);
const getNorm = values => Math.sqrt(getSum(values.map(x => x * x))) + 1e-12;

/** The Goertzel algorithm. */
function measureBinPower(frame, bin) {
  const coefficient = 2 * Math.cos((2 * Math.PI * bin * BIN_HZ) / SAMPLE_RATE);
  let last = 0;
  let beforeLast = 0;
  for (let index = 0; index < frame.length; index++) {
    const next = frame[index] + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return last ** 2 + beforeLast ** 2 - coefficient * last * beforeLast;
}

function measureBands(frame) {
  return BAND_EDGE_BINS.slice(0, -1).map((firstBin, band) => {
    let power = 0;
    for (let bin = firstBin; bin < BAND_EDGE_BINS[band + 1]; bin++) {
      power += measureBinPower(frame, bin);
    }
    return Math.sqrt(Math.max(0, power));
  });
}

function splitFrames(samples) {
  const length = Math.floor((samples.length - FRAME_SIZE) / HOP_SIZE);
  return Array.from({length}, (_, frame) =>
    WINDOW.map(
      (weight, index) => weight * samples[Math.floor(frame * HOP_SIZE) + index],
    ),
  );
}

function correlate(first, second) {
  const [a, b] = [first, second].map(values => {
    const mean = getSum(values) / values.length;
    return values.map(value => value - mean);
  });
  return (
    getSum(a.map((value, index) => value * b[index])) /
    (getNorm(a) * getNorm(b))
  );
}

/** Scores `degraded` against `clean`, from 0 to 1. `degraded` must be aligned with `clean`, and at least as long. */
export function computeStoi(clean, degraded) {
  const norms = splitFrames(clean).map(getNorm);
  const minNorm = Math.max(...norms) / 10 ** (DYNAMIC_RANGE_DB / 20);
  const [cleanBands, degradedBands] = [clean, degraded].map(samples =>
    splitFrames(samples)
      .filter((_, index) => norms[index] > minNorm)
      .map(measureBands),
  );
  const scores = [];
  for (let end = SEGMENT_FRAMES; end <= cleanBands.length; end++) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const [x, y] = [cleanBands, degradedBands].map(frames =>
        frames.slice(end - SEGMENT_FRAMES, end).map(bands => bands[band]),
      );
      const scale = getNorm(x) / getNorm(y);
      const clipped = y.map((value, index) =>
        Math.min(value * scale, x[index] * CLIP_FACTOR),
      );
      scores.push(correlate(x, clipped));
    }
  }
  return getSum(scores) / scores.length;
}

const getEnvelope = samples =>
  Array.from({length: samples.length / SAMPLES_PER_MS}, (_, ms) =>
    getNorm(
      samples.subarray(
        ms * SAMPLES_PER_MS,
        (ms + ENVELOPE_MS) * SAMPLES_PER_MS,
      ),
    ),
  );

/** Returns the delay at which `output`'s envelope best matches `input`'s, in whole milliseconds. */
export function findDelayMs(input, output) {
  const inputEnvelope = getEnvelope(input);
  const outputEnvelope = getEnvelope(output);
  const {length} = inputEnvelope;
  const scores = Array.from(
    {length: outputEnvelope.length - length},
    (_, delayMs) =>
      correlate(inputEnvelope, outputEnvelope.slice(delayMs, delayMs + length)),
  );
  return scores.indexOf(Math.max(...scores));
}
