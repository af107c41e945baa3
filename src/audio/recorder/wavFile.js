import {BLOCK_SIZE, SAMPLE_RATE} from '../constants';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;
const READ_BYTES = 50 * BLOCK_SIZE * BYTES_PER_SAMPLE;

export const encodeAscii = text =>
  Uint8Array.from(text, character => character.charCodeAt(0));

/** Returns the header of a 48 kHz mono 16-bit WAV file. */
export function createWavHeader(sampleCount) {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  header.set(encodeAscii('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encodeAscii('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the fmt chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  header.set(encodeAscii('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Converts `block` into the Int16Array `output`, starting at `offset`. */
export function convertToInt16(block, output, offset) {
  for (let index = 0; index < BLOCK_SIZE; index++) {
    const sample = block[index];
    output[offset + index] =
      FULL_SCALE * (sample > 1 ? 1 : sample < -1 ? -1 : sample);
  }
}

/** Returns a StreamClip reader whose frames are blocks of 16-bit samples. */
export async function openWavReader({files, path, size, startSample}) {
  let position = WAV_HEADER_BYTES + startSample * BYTES_PER_SAMPLE;
  const blockBytes = BLOCK_SIZE * BYTES_PER_SAMPLE;
  return {
    startSample,

    async readFrames() {
      const length = Math.min(READ_BYTES, size - position);
      if (length < blockBytes) {
        return [];
      }
      const bytes = await files.readBytes(path, position, length);
      position += length;
      return Array.from(
        {length: Math.floor(bytes.length / blockBytes)},
        (_, index) =>
          new DataView(
            bytes.buffer,
            bytes.byteOffset + index * blockBytes,
            blockBytes,
          ),
      );
    },

    decodeFrame(view, output) {
      for (let index = 0; index < BLOCK_SIZE; index++) {
        output[index] =
          view.getInt16(index * BYTES_PER_SAMPLE, true) / FULL_SCALE;
      }
      return BLOCK_SIZE;
    },

    close() {},
  };
}
