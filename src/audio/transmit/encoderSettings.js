import {BLOCKS_PER_SECOND} from '../constants';

// The server charges each packet its headers as well as its Opus data.
const PACKET_OVERHEAD_BITS = 40 * 8;
// The rest of the limit lets a backlog drain after a stall.
const BANDWIDTH_SHARE = 0.6;
const BASE_BITRATE = 32000;
const FEC_BITRATE_PER_LOSS_PERCENT = 800;
const MAX_BITRATE = 48000;
const MIN_SHORT_PACKET_BITRATE = 16000;
const MIN_PREFERRED_BITRATE = 12000;
const MIN_OPUS_BITRATE = 6000;
// Opus adds no FEC at 0 %, and the first loss comes before its measurement.
const MIN_EXPECTED_LOSS_PERCENT = 5;
const MAX_EXPECTED_LOSS_PERCENT = 30;

const getOverhead = blocksPerPacket =>
  (PACKET_OVERHEAD_BITS * BLOCKS_PER_SECOND) / blocksPerPacket;

/** Chooses the packet length, bitrate and FEC for a link. `maxBandwidth` is in bit/s, or null if unknown. */
export function getEncoderSettings({maxBandwidth, lossPercent}) {
  const limit = maxBandwidth || Infinity;
  const budget = BANDWIDTH_SHARE * limit;
  const blocksPerPacket =
    budget - getOverhead(2) >= MIN_SHORT_PACKET_BITRATE ? 2 : 4;
  const overhead = getOverhead(blocksPerPacket);
  const measuredLossPercent = Math.min(
    MAX_EXPECTED_LOSS_PERCENT,
    Math.ceil(lossPercent ?? 0),
  );
  const bitrate = Math.min(
    BASE_BITRATE + FEC_BITRATE_PER_LOSS_PERCENT * measuredLossPercent,
    MAX_BITRATE,
    Math.max(MIN_PREFERRED_BITRATE, budget - overhead),
    limit - overhead,
  );
  return {
    blocksPerPacket,
    bitrate: Math.max(MIN_OPUS_BITRATE, Math.floor(bitrate)),
    expectedLossPercent: Math.max(
      MIN_EXPECTED_LOSS_PERCENT,
      measuredLossPercent,
    ),
  };
}
