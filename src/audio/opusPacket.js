import {MAX_PACKET_SAMPLES, SAMPLES_PER_MS} from './constants';

const SILK_FRAME_MS = [10, 20, 40, 60];
const HYBRID_FRAME_MS = [10, 20];
const CELT_FRAME_MS = [2.5, 5, 10, 20];

function getFrameMs(configuration) {
  if (configuration < 12) {
    return SILK_FRAME_MS[configuration % 4];
  }
  return configuration < 16
    ? HYBRID_FRAME_MS[configuration % 2]
    : CELT_FRAME_MS[configuration % 4];
}

/** Reads the duration from the TOC byte (RFC 6716, 3.1). Returns 0 for an empty or invalid packet. */
export function getPacketSampleCount(opusData) {
  if (opusData.length === 0) {
    return 0;
  }
  const code = opusData[0] & 3;
  const frameCount = code === 3 ? opusData[1] & 0x3f : Math.min(code + 1, 2);
  const sampleCount =
    frameCount * getFrameMs(opusData[0] >> 3) * SAMPLES_PER_MS;
  return sampleCount <= MAX_PACKET_SAMPLES ? sampleCount : 0;
}
