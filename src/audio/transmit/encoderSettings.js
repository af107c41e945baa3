import {BLOCKS_PER_SECOND} from '../constants';

// The server charges each packet its headers as well as its Opus data.
const PACKET_OVERHEAD_BITS = 40 * 8;
const UDP_BANDWIDTH_SHARE = 0.8;
// The backlog of a 3 s stall then fits the server's averaging window of 360 packets.
const TUNNEL_BANDWIDTH_SHARE = 0.57;
const BASE_BITRATE = 36000;
const FEC_BITRATE_PER_LOSS_PERCENT = 600;
const MAX_BITRATE = 48000;
const MIN_SHORT_PACKET_BITRATE = 16000;
const MIN_PREFERRED_BITRATE = 12000;
const MIN_OPUS_BITRATE = 6000;
// The first loss comes before its measurement, and up to 5 % Opus omits FEC at these bitrates.
const MIN_EXPECTED_LOSS_PERCENT = 8;
const MAX_EXPECTED_LOSS_PERCENT = 30;

const getOverhead = blocksPerPacket =>
  (PACKET_OVERHEAD_BITS * BLOCKS_PER_SECOND) / blocksPerPacket;

/** Chooses the packet length, bitrate and FEC for a link. `maxBandwidth` is in bit/s, or null if unknown. */
export function getEncoderSettings({maxBandwidth, lossPercent, isTunneled}) {
  const limit = maxBandwidth || Infinity;
  const budget =
    limit * (isTunneled ? TUNNEL_BANDWIDTH_SHARE : UDP_BANDWIDTH_SHARE);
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
  // FEC makes the bitrate variable, which needs headroom below the limit. TCP loses nothing.
  const usesFec = !isTunneled && bitrate <= budget - overhead;
  return {
    blocksPerPacket,
    bitrate: Math.max(MIN_OPUS_BITRATE, Math.floor(bitrate)),
    expectedLossPercent: usesFec
      ? Math.max(MIN_EXPECTED_LOSS_PERCENT, measuredLossPercent)
      : 0,
  };
}
