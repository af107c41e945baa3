import {SAMPLES_PER_MS} from './constants';

// The lag range spans an octave, so it contains a multiple of every pitch period up to MAX_LAG.
const MIN_LAG = 7.5 * SAMPLES_PER_MS;
const MAX_LAG = 15 * SAMPLES_PER_MS;
const WINDOW_SIZE = 10 * SAMPLES_PER_MS;
const DECIMATION = 12;
const REFINEMENT_STRIDE = 8;

const decimated = new Float32Array((MAX_LAG + WINDOW_SIZE) / DECIMATION);

/** Returns the lag in [minLag, maxLag] with the highest normalised correlation. */
function findBestLag(samples, start, windowSize, stride, minLag, maxLag) {
  const end = start + windowSize;
  let bestLag = maxLag;
  let bestScore = -Infinity;
  for (let lag = maxLag; lag >= minLag; lag--) {
    let correlation = 0;
    let energy = 1e-12;
    for (let index = start; index < end; index += stride) {
      const shifted = samples[index + lag];
      correlation += samples[index] * shifted;
      energy += shifted * shifted;
    }
    const score = correlation / Math.sqrt(energy);
    if (score > bestScore) {
      bestScore = score;
      bestLag = lag;
    }
  }
  return bestLag;
}

/** Searches at 4 kHz, then refines the result at the full sample rate. */
function findSpliceLag(samples, start, maxLag) {
  for (let index = 0; index < decimated.length; index++) {
    const offset = start + index * DECIMATION;
    decimated[index] =
      samples[offset] +
      samples[offset + 3] +
      samples[offset + 6] +
      samples[offset + 9];
  }
  const coarseLag =
    DECIMATION *
    findBestLag(
      decimated,
      0,
      WINDOW_SIZE / DECIMATION,
      1,
      MIN_LAG / DECIMATION,
      Math.floor(maxLag / DECIMATION),
    );
  return findBestLag(
    samples,
    start,
    WINDOW_SIZE,
    REFINEMENT_STRIDE,
    Math.max(MIN_LAG, coarseLag - DECIMATION / 2),
    Math.min(maxLag, coarseLag + DECIMATION / 2),
  );
}

/**
 * A FIFO of samples that can be read faster than real time with its pitch
 * preserved: it cross-fades two similar adjacent segments into one.
 */
export class TimeStretchQueue {
  /** @param {number} capacity The maximum number of queued samples. */
  constructor(capacity) {
    this.capacity = capacity;
    // Twice the capacity, so that the content rarely has to move to the front.
    this.samples = new Float32Array(2 * capacity);
    this.clear();
  }

  /** The number of queued samples. */
  get length() {
    return this.end - this.start;
  }

  clear() {
    this.start = 0;
    this.end = 0;
    this.samplesUntilSplice = 0;
  }

  /** Drops the oldest `sampleCount` samples. */
  discard(sampleCount) {
    this.start = Math.min(this.end, this.start + sampleCount);
  }

  /** Appends the first `sampleCount` samples of `input`. */
  write(input, sampleCount = input.length) {
    if (this.length + sampleCount > this.capacity) {
      throw new RangeError(
        `sampleCount ${sampleCount} plus length ${this.length} exceeds capacity ${this.capacity}`,
      );
    }
    if (this.end + input.length > this.samples.length) {
      this.samples.copyWithin(0, this.start, this.end);
      this.end -= this.start;
      this.start = 0;
    }
    // Copying all of `input` avoids a subarray; the excess lies beyond `end`.
    this.samples.set(input, this.end);
    this.end += sampleCount;
  }

  /**
   * Fills `output`, padding with zeros if the queue runs out.
   *
   * @param {number} speed From 1 to 2. Compression needs 30 ms in the queue.
   * @param {number} minRemaining Compression leaves at least this many samples queued.
   * @returns {number} The number of samples written, without the padding.
   */
  read(output, speed = 1, minRemaining = 0) {
    let offset = 0;
    while (offset < output.length && this.start < this.end) {
      const missingCount = output.length - offset;
      if (speed > 1 && this.samplesUntilSplice === 0) {
        this.splice(speed, this.length - missingCount - minRemaining);
      }
      const count = Math.min(
        missingCount,
        this.length,
        this.samplesUntilSplice || missingCount,
      );
      const {samples} = this;
      const shift = this.start - offset;
      for (let index = offset, end = offset + count; index < end; index++) {
        output[index] = samples[index + shift];
      }
      this.start += count;
      this.samplesUntilSplice = Math.max(0, this.samplesUntilSplice - count);
      offset += count;
    }
    output.fill(0, offset);
    return offset;
  }

  /** Removes up to `maxRemovedCount` samples at the head of the queue. */
  splice(speed, maxRemovedCount) {
    const maxLag = Math.min(MAX_LAG, maxRemovedCount);
    if (maxLag < MIN_LAG || this.length < 2 * MAX_LAG) {
      return;
    }
    const {samples, start} = this;
    const lag = findSpliceLag(samples, start, maxLag);
    for (let index = 0; index < lag; index++) {
      const early = samples[start + index];
      const late = samples[start + index + lag];
      samples[start + index + lag] = early + ((late - early) * index) / lag;
    }
    this.start += lag;
    this.samplesUntilSplice = Math.round(lag / (Math.min(speed, 2) - 1));
  }
}
