#pragma once

#include <memory>

#include "core/Bytes.h"

struct OpusEncoder;
struct OpusDecoder;

namespace leeward {

/** Opus for 48 kHz mono speech, with in-band forward error correction. */
class VoiceEncoder {
 public:
  VoiceEncoder();

  void configure(int bitrate, int expectedLossPercent);
  Bytes encode(std::span<const float> pcm);

 private:
  std::unique_ptr<OpusEncoder, void (*)(OpusEncoder*)> encoder_;
};

/** Both decoding methods return the number of samples written, which is 0 for a corrupt packet. */
class VoiceDecoder {
 public:
  VoiceDecoder();

  int decode(ByteView packet, std::span<float> output);

  /** Replaces lost audio from the redundancy in `nextPacket`, or by concealment if it is empty. */
  int recover(ByteView nextPacket, std::span<float> output, int sampleCount);

 private:
  std::unique_ptr<OpusDecoder, void (*)(OpusDecoder*)> decoder_;
};

}  // namespace leeward
