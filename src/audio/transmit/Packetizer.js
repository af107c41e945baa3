import {BLOCKS_PER_SECOND, BLOCK_SIZE} from '../constants';
import {getEncoderSettings} from './encoderSettings';

// Desktop Mumble restarts its frame numbers after the same silence.
const FRAME_RESTART_BLOCKS = 5 * BLOCKS_PER_SECOND;

/** Encodes blocks into numbered Opus packets. It holds an encoder only during a transmission. */
export default class Packetizer {
  constructor(codec, onPacket) {
    this.codec = codec;
    this.onPacket = onPacket;
    this.encoder = null;
    this.pcm = new Float32Array(0);
    this.blockCount = 0;
    this.frameNumber = 0;
    this.silentBlockCount = 0;
    this.setLinkQuality({maxBandwidth: null, lossPercent: 0});
  }

  get isTransmitting() {
    return this.encoder !== null;
  }

  setLinkQuality(linkQuality) {
    this.settings = getEncoderSettings(linkQuality);
    this.configureEncoder();
  }

  pushBlock(block) {
    if (!this.encoder) {
      this.startTransmission();
    }
    const packetSize = this.settings.blocksPerPacket * BLOCK_SIZE;
    if (this.blockCount === 0 && this.pcm.length !== packetSize) {
      this.pcm = new Float32Array(packetSize);
    }
    this.pcm.set(block, this.blockCount++ * BLOCK_SIZE);
    if (this.blockCount * BLOCK_SIZE === this.pcm.length) {
      this.onPacket(this.encodePacket(false));
    }
  }

  /** Accounts for a block that is not transmitted. */
  skipBlock() {
    this.endTransmission();
    this.silentBlockCount++;
  }

  /** Sends the terminator, padded with silence, if a transmission is running. */
  endTransmission() {
    if (!this.encoder) {
      return;
    }
    this.pcm.fill(0, this.blockCount * BLOCK_SIZE);
    this.silentBlockCount = this.blockCount - this.pcm.length / BLOCK_SIZE;
    const packet = this.encodePacket(true);
    this.encoder.close();
    this.encoder = null;
    this.onPacket(packet);
  }

  startTransmission() {
    this.frameNumber =
      this.silentBlockCount >= FRAME_RESTART_BLOCKS
        ? 0
        : this.frameNumber + Math.max(0, this.silentBlockCount);
    this.encoder = this.codec.createEncoder();
    this.configureEncoder();
  }

  configureEncoder() {
    const {bitrate, expectedLossPercent} = this.settings;
    this.encoder?.configure({bitrate, expectedLossPercent});
  }

  encodePacket(isTerminator) {
    const {frameNumber} = this;
    this.frameNumber += this.pcm.length / BLOCK_SIZE;
    this.blockCount = 0;
    return {opusData: this.encoder.encode(this.pcm), frameNumber, isTerminator};
  }
}
