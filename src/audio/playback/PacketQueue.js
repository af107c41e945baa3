import {BLOCK_MS, BLOCK_SIZE} from '../constants';
import {getPacketSampleCount} from '../opusPacket';

// A packet further behind than this belongs to a restarted frame counter.
const MAX_REORDER_FRAMES = 50;

/**
 * One speaker's packets in playing order. Each has a `position`: its frame
 * number on a scale that keeps rising when the sender's counter restarts.
 */
export default class PacketQueue {
  constructor(maxDurationMs) {
    this.maxDurationMs = maxDurationMs;
    this.packets = [];
    this.durationMs = 0;
    this.positionOffset = 0;
    this.newestPacket = null;
    this.isSequenceEnded = false;
    /** The position that plays next; packets before it are late. */
    this.playPosition = -Infinity;
  }

  /** Makes the next packet start a new sequence, whatever its frame number. */
  endSequence() {
    this.isSequenceEnded = true;
  }

  /**
   * Inserts a packet, and returns by how many frames it is ahead of `playPosition`:
   * negative if it is late, Infinity if it is invalid. Both of these are dropped.
   */
  insert({opusData, frameNumber, isTerminator}) {
    const frameCount = Math.ceil(getPacketSampleCount(opusData) / BLOCK_SIZE);
    if (frameCount === 0 && !isTerminator) {
      return Infinity;
    }
    const position = this.getPosition(frameNumber);
    const leadFrames = position - this.playPosition;
    if (leadFrames < 0) {
      return leadFrames;
    }
    let index = this.packets.length;
    while (index > 0 && this.packets[index - 1].position > position) {
      index--;
    }
    const previous = this.packets[index - 1];
    if (previous?.position === position && previous.frameCount > 0) {
      previous.isTerminator ||= isTerminator;
      return leadFrames;
    }
    const packet = {opusData, position, frameCount, isTerminator};
    if (index === this.packets.length) {
      this.newestPacket = packet;
    }
    this.packets.splice(index, 0, packet);
    this.durationMs += getWeightMs(packet);
    while (this.durationMs > this.maxDurationMs) {
      this.shift();
    }
    return leadFrames;
  }

  getPosition(frameNumber) {
    const newest = this.newestPacket;
    if (newest) {
      const position = frameNumber + this.positionOffset;
      const end = Math.max(
        newest.position + newest.frameCount,
        this.playPosition,
      );
      const isRestart =
        position < end &&
        (this.isSequenceEnded ||
          position < end - MAX_REORDER_FRAMES ||
          (newest.isTerminator && frameNumber === 0));
      if (isRestart) {
        // The distance leaves room for earlier packets of the new sequence.
        this.positionOffset = end + MAX_REORDER_FRAMES - frameNumber;
      }
    }
    this.isSequenceEnded = false;
    return frameNumber + this.positionOffset;
  }

  peek() {
    return this.packets[0];
  }

  shift() {
    const packet = this.packets.shift();
    this.durationMs -= getWeightMs(packet);
    this.playPosition = packet.position + packet.frameCount;
    return packet;
  }
}

/** An empty terminator counts as one frame, so that maxDurationMs bounds the packet count too. */
function getWeightMs(packet) {
  return Math.max(1, packet.frameCount) * BLOCK_MS;
}
