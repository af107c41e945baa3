const HEADER_LENGTH = 6;
const MAX_PAYLOAD_LENGTH = 0x7fffff;

/** A frame is a 16-bit type and a 32-bit length, both big-endian, then the payload. */
export function encodeFrame(type, payload) {
  const {length} = payload;
  const frame = new Uint8Array(HEADER_LENGTH + length);
  frame[0] = type >> 8;
  frame[1] = type;
  frame[2] = length >> 24;
  frame[3] = length >> 16;
  frame[4] = length >> 8;
  frame[5] = length;
  frame.set(payload, HEADER_LENGTH);
  return frame;
}

/** Reassembles frames from TLS reads, copying only those that span several reads. */
export class FrameReader {
  constructor() {
    this.chunks = [];
    this.chunkOffset = 0;
    this.bufferedByteCount = 0;
    this.header = null;
  }

  append(chunk) {
    if (chunk.length > 0) {
      this.chunks.push(chunk);
      this.bufferedByteCount += chunk.length;
    }
  }

  /** Returns the next complete `{type, payload}` or null. Throws on an oversized frame. */
  readFrame() {
    if (!this.header && this.bufferedByteCount >= HEADER_LENGTH) {
      this.header = this.readHeader();
    }
    if (!this.header || this.bufferedByteCount < this.header.length) {
      return null;
    }
    const {type, length} = this.header;
    this.header = null;
    return {type, payload: this.readBytes(length)};
  }

  readHeader() {
    const bytes = this.readBytes(HEADER_LENGTH);
    const length =
      ((bytes[2] << 24) | (bytes[3] << 16) | (bytes[4] << 8) | bytes[5]) >>> 0;
    if (length > MAX_PAYLOAD_LENGTH) {
      throw new RangeError(
        `payload length ${length} exceeds MAX_PAYLOAD_LENGTH ${MAX_PAYLOAD_LENGTH}`,
      );
    }
    return {type: (bytes[0] << 8) | bytes[1], length};
  }

  readBytes(length) {
    if (length > 0 && this.chunkOffset + length <= this.chunks[0].length) {
      return this.readFromChunk(length);
    }
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length;) {
      const part = this.readFromChunk(length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  readFromChunk(maxLength) {
    const chunk = this.chunks[0];
    const part = chunk.subarray(this.chunkOffset, this.chunkOffset + maxLength);
    this.chunkOffset += part.length;
    this.bufferedByteCount -= part.length;
    if (this.chunkOffset === chunk.length) {
      this.chunks.shift();
      this.chunkOffset = 0;
    }
    return part;
  }
}
