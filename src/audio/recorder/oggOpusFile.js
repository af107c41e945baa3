import {concatBytes} from '../../utils/bytes';
import {SAMPLE_RATE} from '../constants';
import {getPacketSampleCount} from '../opusPacket';
import {
  FIRST_PAGE_FLAG,
  LAST_PAGE_FLAG,
  MAX_SEGMENTS,
  encodePage,
  findPage,
  getSegmentCount,
} from './oggPage';
import {encodeAscii} from './wavFile';

// The libopus encoder's delay, which players skip.
const PRE_SKIP_SAMPLES = 312;
const VENDOR = 'Leeward';
// A 10 ms CELT frame with its silence flag set.
const SILENT_PACKET = Uint8Array.of(0xf0, 0xff, 0xfe);
const MAX_PAGE_BYTES = 4096;
// More than two pages, so that a read at any position contains a whole one.
const READ_BYTES = 4 * MAX_PAGE_BYTES;

function createIdentificationHeader() {
  const header = new Uint8Array(19);
  const view = new DataView(header.buffer);
  header.set(encodeAscii('OpusHead'));
  header[8] = 1; // Version.
  header[9] = 1; // Channel count.
  view.setUint16(10, PRE_SKIP_SAMPLES, true);
  view.setUint32(12, SAMPLE_RATE, true);
  return header;
}

function createCommentHeader() {
  const header = new Uint8Array(16 + VENDOR.length);
  header.set(encodeAscii('OpusTags'));
  header[8] = VENDOR.length;
  header.set(encodeAscii(VENDOR), 12);
  return header;
}

/** Wraps Opus packets in an Ogg Opus stream (RFC 7845). */
export class OggOpusWriter {
  constructor() {
    this.sampleCount = 0;
    this.sequenceNumber = 0;
    this.pages = [];
    this.packets = [createIdentificationHeader()];
    this.finishPage(FIRST_PAGE_FLAG);
    this.packets = [createCommentHeader()];
    this.finishPage(0);
  }

  addPacket(opusData) {
    const segmentCount = getSegmentCount(opusData);
    if (
      this.segmentCount + segmentCount > MAX_SEGMENTS ||
      this.byteCount + opusData.length > MAX_PAGE_BYTES
    ) {
      this.finishPage(0);
    }
    this.packets.push(opusData);
    this.segmentCount += segmentCount;
    this.byteCount += opusData.length;
    this.sampleCount += getPacketSampleCount(opusData);
  }

  /** Adds silence until the stream holds at least `sampleCount` samples. */
  padTo(sampleCount) {
    while (this.sampleCount < sampleCount) {
      this.addPacket(SILENT_PACKET);
    }
  }

  /** Returns the bytes of everything added since the last call. */
  takeBytes({isLast}) {
    if (isLast) {
      this.addPacket(SILENT_PACKET);
    }
    if (this.packets.length > 0) {
      this.finishPage(isLast ? LAST_PAGE_FLAG : 0);
    }
    return concatBytes(this.pages.splice(0));
  }

  finishPage(flags) {
    const {packets, sampleCount: granule} = this;
    const sequenceNumber = this.sequenceNumber++;
    this.pages.push(encodePage({packets, granule, sequenceNumber, flags}));
    this.packets = [];
    this.segmentCount = 0;
    this.byteCount = 0;
  }
}

/** Returns a StreamClip reader, whose frames are Opus packets, for a file from OggOpusWriter. */
export async function openOggOpusReader({
  files,
  codec,
  path,
  size,
  startSample,
}) {
  const readAt = offset =>
    files.readBytes(path, offset, Math.min(READ_BYTES, size - offset));

  // Bisect for the end of the last page that ends by startSample; header pages have granule 0.
  let position = 0;
  let pageStartSample = 0;
  let upperBound = size;
  while (position < upperBound) {
    const middle = Math.floor((position + upperBound) / 2);
    const page = findPage(await readAt(middle));
    if (page && page.granule <= startSample) {
      position = middle + page.end;
      pageStartSample = page.granule;
    } else {
      upperBound = middle;
    }
  }

  const decoder = codec.createDecoder();
  return {
    startSample: pageStartSample,

    async readFrames() {
      const page = position < size && findPage(await readAt(position));
      if (!page) {
        return [];
      }
      position += page.end;
      return page.packets;
    },

    decodeFrame: (opusData, output) => decoder.decode(opusData, output),
    close: () => decoder.close(),
  };
}
