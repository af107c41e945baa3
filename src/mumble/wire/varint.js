// The big-endian integer encoding of voice packets, unrelated to protobuf's.

const UINT32_PREFIX = 0xf0;
const UINT64_PREFIX = 0xf4;
const NEGATIVE_PREFIX = 0xf8;

/** Returns the bytes of `value`, an unsigned 32-bit integer. */
export function encodeVarint(value) {
  const low = value & 0xff;
  if (value < 0x80) {
    return [low];
  }
  if (value < 0x4000) {
    return [0x80 | (value >> 8), low];
  }
  const middle = (value >> 8) & 0xff;
  if (value < 0x200000) {
    return [0xc0 | (value >> 16), middle, low];
  }
  const high = (value >> 16) & 0xff;
  if (value < 0x10000000) {
    return [0xe0 | (value >> 24), high, middle, low];
  }
  return [UINT32_PREFIX, value >>> 24, high, middle, low];
}

/**
 * Reads an unsigned value at `cursor.offset` and advances the cursor.
 * Returns NaN for a truncated value, and for a negative one, which no field of a packet holds.
 */
export function readVarint(bytes, cursor) {
  const first = bytes[cursor.offset++];
  if (first < 0x80) {
    return first;
  }
  if (first < 0xc0) {
    return readRemainder(bytes, cursor, first & 0x3f, 1);
  }
  if (first < 0xe0) {
    return readRemainder(bytes, cursor, first & 0x1f, 2);
  }
  if (first < UINT32_PREFIX) {
    return readRemainder(bytes, cursor, first & 0x0f, 3);
  }
  if (first < NEGATIVE_PREFIX) {
    return readRemainder(bytes, cursor, 0, first < UINT64_PREFIX ? 4 : 8);
  }
  return NaN;
}

function readRemainder(bytes, cursor, highBits, byteCount) {
  let value = highBits;
  for (let index = 0; index < byteCount; index++) {
    value = value * 256 + bytes[cursor.offset++];
  }
  return value;
}
