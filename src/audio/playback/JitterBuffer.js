import {
  BLOCK_MS,
  BLOCK_SIZE,
  MAX_PACKET_SAMPLES,
  SAMPLES_PER_MS,
} from '../constants';
import {TimeStretchQueue} from '../timeStretch';
import DelayController from './DelayController';
import PacketQueue from './PacketQueue';

// The transport gives up on a silent link within this time, so no stall is longer.
const MAX_QUEUED_MS = 15000;
const CONCEALMENT_FRAMES = 2;
const MAX_CONCEALED_FRAMES = 12;
const SEQUENCE_TIMEOUT_MS = 500;
// Two blocks of input for a block at double speed, and the splice search beyond it.
const COMPRESSION_SAMPLES = 5 * BLOCK_SIZE;

const decoded = new Float32Array(MAX_PACKET_SAMPLES);

/**
 * Turns one speaker's packets into evenly timed blocks. Its clock is the
 * calls to `read`, one per block. It holds a decoder only while it plays.
 */
export default class JitterBuffer {
  /** With `isLive` false it holds any number of packets and plays them at normal speed. */
  constructor(codec, {isLive = true} = {}) {
    this.codec = codec;
    this.isLive = isLive;
    this.packets = new PacketQueue(isLive ? MAX_QUEUED_MS : Infinity);
    this.delay = new DelayController();
    this.pcm = new TimeStretchQueue(MAX_PACKET_SAMPLES + COMPRESSION_SAMPLES);
    this.decoder = null;
    this.waitedMs = 0;
    /** The time since the last packet arrived. */
    this.silentMs = 0;
    /** Frames concealed with the queue empty, not yet known to be lost or delayed. */
    this.underrunFrames = 0;
    this.shouldExtendDelay = false;
  }

  get isEmpty() {
    return !this.decoder && !this.packets.peek() && this.pcm.length === 0;
  }

  get decodedMs() {
    return this.pcm.length / SAMPLES_PER_MS;
  }

  get backlogMs() {
    return this.packets.durationMs + this.decodedMs;
  }

  push(packet) {
    if (this.silentMs > SEQUENCE_TIMEOUT_MS) {
      this.packets.endSequence();
    }
    this.silentMs = 0;
    const leadFrames = this.packets.insert(packet);
    this.delay.recordLead(leadFrames * BLOCK_MS + this.decodedMs);
    if (leadFrames < 0 && !this.shouldExtendDelay) {
      this.shouldExtendDelay = this.delay.recordLatePacket();
    }
  }

  /** Fills `block` and returns true, or returns false if there is nothing to play. */
  read(block) {
    this.silentMs += BLOCK_MS;
    if (!this.decoder && this.packets.peek()) {
      this.waitForTarget();
    }
    if (!this.decoder && this.pcm.length === 0) {
      return false;
    }
    const speed = this.isLive ? this.delay.updateSpeed(this.backlogMs) : 1;
    while (this.decoder && this.needsSamples(speed)) {
      this.decodeNext();
    }
    this.pcm.read(block, speed);
    return true;
  }

  close() {
    this.decoder?.close();
    this.decoder = null;
  }

  waitForTarget() {
    this.waitedMs += BLOCK_MS;
    const {position, frameCount} = this.packets.peek();
    if (
      !this.delay.isReady(this.waitedMs, this.backlogMs, frameCount * BLOCK_MS)
    ) {
      return;
    }
    this.waitedMs = 0;
    this.underrunFrames = 0;
    this.shouldExtendDelay = false;
    this.packets.playPosition = position;
    this.delay.startTransmission();
    this.decoder = this.codec.createDecoder();
  }

  needsSamples(speed) {
    const canDecodeAhead = speed > 1 && this.packets.peek();
    return (
      this.pcm.length < (canDecodeAhead ? COMPRESSION_SAMPLES : BLOCK_SIZE)
    );
  }

  decodeNext() {
    const packet = this.packets.peek();
    if (!packet) {
      this.concealUnderrun();
      return;
    }
    this.settleUnderrun(packet);
    const gapFrames = packet.position - this.packets.playPosition;
    if (gapFrames <= 0 || gapFrames > MAX_CONCEALED_FRAMES) {
      this.decodePacket(this.packets.shift());
    } else if (this.shouldExtendDelay) {
      // Waiting at a gap adds delay where concealment is needed anyway.
      this.shouldExtendDelay = false;
      this.conceal(CONCEALMENT_FRAMES);
    } else {
      this.fillGap(gapFrames, packet);
    }
  }

  concealUnderrun() {
    if (this.underrunFrames >= MAX_CONCEALED_FRAMES) {
      this.close();
      return;
    }
    this.underrunFrames += CONCEALMENT_FRAMES;
    this.conceal(CONCEALMENT_FRAMES);
  }

  /** Counts the underrun against the gap before `packet`; the remainder was delay. */
  settleUnderrun(packet) {
    const gapFrames = Math.max(0, packet.position - this.packets.playPosition);
    if (this.underrunFrames > gapFrames) {
      this.delay.recordLatePacket();
    }
    this.packets.playPosition += Math.min(gapFrames, this.underrunFrames);
    this.underrunFrames = 0;
  }

  /** The packet after a gap carries FEC data for the end of the gap only. */
  fillGap(gapFrames, packet) {
    const uncoveredFrames = gapFrames - packet.frameCount;
    if (uncoveredFrames > 0) {
      const frameCount = Math.min(uncoveredFrames, CONCEALMENT_FRAMES);
      this.conceal(frameCount);
      this.packets.playPosition += frameCount;
      return;
    }
    const sampleCount = gapFrames * BLOCK_SIZE;
    decoded.fill(0, 0, sampleCount);
    this.decoder.decodeFec(packet.opusData, decoded, sampleCount);
    this.pcm.write(decoded, sampleCount);
    this.packets.playPosition += gapFrames;
  }

  decodePacket({opusData, frameCount, isTerminator}) {
    if (frameCount > 0) {
      const sampleCount = this.decoder.decode(opusData, decoded);
      if (sampleCount > 0) {
        this.pcm.write(decoded, sampleCount);
      } else {
        this.conceal(frameCount);
      }
    }
    if (isTerminator) {
      this.close();
    }
  }

  conceal(frameCount) {
    this.decoder.conceal(decoded, frameCount * BLOCK_SIZE);
    this.pcm.write(decoded, frameCount * BLOCK_SIZE);
  }
}
