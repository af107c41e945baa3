import {BLOCK_SIZE, SAMPLES_PER_MS, SAMPLE_RATE} from '../constants';
import {getPacketSampleCount} from '../opusPacket';
import {OggOpusWriter} from './oggOpusFile';
import {BYTES_PER_SAMPLE, convertToInt16, createWavHeader} from './wavFile';

const CHUNK_SAMPLES = 50 * BLOCK_SIZE;
// A packet is emitted at most this long after its audio was captured.
const MAX_PACKET_DELAY_SAMPLES = 500 * SAMPLES_PER_MS;
const MAX_PENDING_CHUNKS = 120;

/**
 * Writes the two files of one recording in chunks of 500 ms, in the background.
 * Both are valid after every chunk. `onError` is called once, if a write fails
 * or storage falls a minute behind.
 */
export default class RecordingWriter {
  constructor({files, rawPath, processedPath, onError}) {
    Object.assign(this, {files, rawPath, processedPath, onError});
    this.ogg = new OggOpusWriter();
    this.chunk = new Int16Array(CHUNK_SAMPLES);
    this.chunkSampleCount = 0;
    this.sampleCount = 0;
    this.writtenSampleCount = 0;
    this.isInTransmission = false;
    this.pendingCount = 0;
    this.hasFailed = false;
    this.writes = Promise.resolve();
  }

  async open() {
    await this.files.writeBytes(this.rawPath, createWavHeader(0));
    await this.files.writeBytes(
      this.processedPath,
      this.ogg.takeBytes({isLast: false}),
    );
  }

  addBlock(block) {
    convertToInt16(block, this.chunk, this.chunkSampleCount);
    this.chunkSampleCount += BLOCK_SIZE;
    this.sampleCount += BLOCK_SIZE;
    if (this.chunkSampleCount === CHUNK_SAMPLES) {
      if (!this.isInTransmission) {
        this.ogg.padTo(this.sampleCount - MAX_PACKET_DELAY_SAMPLES);
      }
      this.flush({isLast: false});
    }
  }

  /** Starts each transmission at its audio in the raw file, which was captured `delayMs` ago. */
  addPacket({opusData, isTerminator}, delayMs) {
    const startSample =
      this.sampleCount -
      delayMs * SAMPLES_PER_MS -
      getPacketSampleCount(opusData);
    if (startSample < 0) {
      return;
    }
    if (!this.isInTransmission) {
      this.ogg.padTo(startSample);
    }
    this.ogg.addPacket(opusData);
    this.isInTransmission = !isTerminator;
  }

  /** Resolves with the duration on disk, in seconds. */
  async close() {
    this.ogg.padTo(this.sampleCount);
    this.flush({isLast: true});
    await this.writes;
    return this.writtenSampleCount / SAMPLE_RATE;
  }

  flush({isLast}) {
    const {files, rawPath, processedPath, sampleCount} = this;
    const rawBytes = new Uint8Array(
      this.chunk.buffer.slice(0, this.chunkSampleCount * BYTES_PER_SAMPLE),
    );
    const processedBytes = this.ogg.takeBytes({isLast});
    this.chunkSampleCount = 0;
    this.enqueueWrite(async () => {
      await files.appendBytes(rawPath, rawBytes);
      await files.writeBytes(rawPath, createWavHeader(sampleCount), 0);
      this.writtenSampleCount = sampleCount;
      await files.appendBytes(processedPath, processedBytes);
    });
  }

  enqueueWrite(write) {
    this.writes = this.writes
      .then(() => !this.hasFailed && write())
      .catch(() => this.reportFailure())
      .then(() => this.pendingCount--);
    if (++this.pendingCount > MAX_PENDING_CHUNKS) {
      this.reportFailure();
    }
  }

  reportFailure() {
    if (!this.hasFailed) {
      this.hasFailed = true;
      this.onError();
    }
  }
}
