// Ogg pages (RFC 3533) in which no packet continues from another page.
import {createDataView} from '../../utils/bytes';

export const FIRST_PAGE_FLAG = 2;
export const LAST_PAGE_FLAG = 4;
export const MAX_SEGMENTS = 255;

const CAPTURE_PATTERN = 0x4f676753; // "OggS"
const HEADER_BYTES = 27;
const SEGMENT_BYTES = 255;
const CRC_OFFSET = 22;
const SERIAL_NUMBER = 1;

const CRC_TABLE = Int32Array.from({length: 256}, (_, byte) => {
  let crc = byte << 24;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc < 0 ? (crc << 1) ^ 0x04c11db7 : crc << 1;
  }
  return crc;
});

/** The checksum covers the page with its own field read as zero. */
function computeCrc(page) {
  let crc = 0;
  for (let index = 0; index < page.length; index++) {
    const isCrcField = index >= CRC_OFFSET && index < CRC_OFFSET + 4;
    crc = (crc << 8) ^ CRC_TABLE[(crc >>> 24) ^ (isCrcField ? 0 : page[index])];
  }
  return crc;
}

export const getSegmentCount = packet =>
  Math.floor(packet.length / SEGMENT_BYTES) + 1;

/** `granule` must fit in 32 bits, which is 24 hours of samples. */
export function encodePage({packets, granule, sequenceNumber, flags}) {
  const segmentSizes = packets.flatMap(packet => [
    ...Array(getSegmentCount(packet) - 1).fill(SEGMENT_BYTES),
    packet.length % SEGMENT_BYTES,
  ]);
  let offset = HEADER_BYTES + segmentSizes.length;
  const page = new Uint8Array(
    segmentSizes.reduce((sum, size) => sum + size, offset),
  );
  const view = new DataView(page.buffer);
  view.setUint32(0, CAPTURE_PATTERN);
  page[5] = flags;
  view.setUint32(6, granule, true);
  view.setUint32(14, SERIAL_NUMBER, true);
  view.setUint32(18, sequenceNumber, true);
  page[26] = segmentSizes.length;
  page.set(segmentSizes, HEADER_BYTES);
  for (const packet of packets) {
    page.set(packet, offset);
    offset += packet.length;
  }
  view.setInt32(CRC_OFFSET, computeCrc(page), true);
  return page;
}

function decodePage(bytes, view, start) {
  const segmentCount = bytes[start + 26];
  const packets = [];
  let packetStart = start + HEADER_BYTES + segmentCount;
  let end = packetStart;
  for (let index = 0; index < segmentCount; index++) {
    const size = bytes[start + HEADER_BYTES + index];
    end += size;
    if (size < SEGMENT_BYTES) {
      packets.push(bytes.subarray(packetStart, end));
      packetStart = end;
    }
  }
  const isIntact =
    end <= bytes.length &&
    computeCrc(bytes.subarray(start, end)) ===
      view.getInt32(start + CRC_OFFSET, true);
  return isIntact
    ? {packets, granule: view.getUint32(start + 6, true), end}
    : null;
}

/** Returns the first intact page in `bytes` as `{packets, granule, end}`, or null. */
export function findPage(bytes) {
  const view = createDataView(bytes);
  for (let start = 0; start + HEADER_BYTES <= bytes.length; start++) {
    const page =
      view.getUint32(start) === CAPTURE_PATTERN &&
      decodePage(bytes, view, start);
    if (page) {
      return page;
    }
  }
  return null;
}
