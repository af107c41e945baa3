import {BLOCK_SIZE, MAX_PACKET_SAMPLES} from '../constants';
import {TimeStretchQueue} from '../timeStretch';

const MIN_BUFFERED_FRAMES = 50;

/**
 * A mixer source that plays a file while reading it. `reader` has
 * `startSample`, `await readFrames()` (empty at the end of the file),
 * `decodeFrame(frame, output)` (returns the sample count) and `close()`.
 */
export default class StreamClip {
  constructor(reader, onProgress) {
    this.reader = reader;
    this.onProgress = onProgress;
    this.frames = [];
    this.decoded = new Float32Array(MAX_PACKET_SAMPLES);
    this.block = new Float32Array(BLOCK_SIZE);
    this.pcm = new TimeStretchQueue(MAX_PACKET_SAMPLES + BLOCK_SIZE);
    this.positionSamples = reader.startSample;
    this.isReading = false;
    this.isAtEnd = false;
    this.error = null;
  }

  get isFinished() {
    return this.isAtEnd && this.frames.length === 0 && this.pcm.length === 0;
  }

  addTo(mix) {
    const {frames, decoded, block, pcm} = this;
    if (frames.length < MIN_BUFFERED_FRAMES) {
      this.readAhead();
    }
    while (pcm.length < BLOCK_SIZE && frames.length > 0) {
      pcm.write(decoded, this.reader.decodeFrame(frames.shift(), decoded));
    }
    this.positionSamples += pcm.read(block);
    for (let index = 0; index < BLOCK_SIZE; index++) {
      mix[index] += block[index];
    }
    this.onProgress(this.positionSamples);
  }

  async readAhead() {
    if (this.isReading || this.isAtEnd) {
      return;
    }
    this.isReading = true;
    try {
      const frames = await this.reader.readFrames();
      this.frames.push(...frames);
      this.isAtEnd = frames.length === 0;
    } catch (error) {
      this.error = error;
      this.isAtEnd = true;
    }
    this.isReading = false;
  }

  close() {
    this.reader.close();
  }
}
