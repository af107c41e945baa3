#include "codec/OpusCodec.h"

#include <opus.h>

#include <algorithm>
#include <new>
#include <stdexcept>
#include <string>

namespace leeward {
namespace {

constexpr int kSampleRate = 48000;
constexpr int kChannelCount = 1;
constexpr int kDefaultBitrate = 40000;
constexpr int kComplexity = 8;
constexpr int kMaxPacketBytes = 1275;

int checkOpus(int result, const char* functionName) {
  if (result < 0) {
    throw std::invalid_argument(std::string(functionName) + " failed: " + opus_strerror(result));
  }
  return result;
}

}  // namespace

VoiceEncoder::VoiceEncoder()
    : encoder_(opus_encoder_create(kSampleRate, kChannelCount, OPUS_APPLICATION_VOIP, nullptr),
               opus_encoder_destroy) {
  if (!encoder_) {
    throw std::bad_alloc();
  }
  opus_encoder_ctl(encoder_.get(), OPUS_SET_SIGNAL(OPUS_SIGNAL_VOICE));
  opus_encoder_ctl(encoder_.get(), OPUS_SET_COMPLEXITY(kComplexity));
  opus_encoder_ctl(encoder_.get(), OPUS_SET_INBAND_FEC(1));
  opus_encoder_ctl(encoder_.get(), OPUS_SET_VBR_CONSTRAINT(1));
  configure(kDefaultBitrate, 0);
}

void VoiceEncoder::configure(int bitrate, int expectedLossPercent) {
  checkOpus(opus_encoder_ctl(encoder_.get(), OPUS_SET_BITRATE(bitrate)), "OPUS_SET_BITRATE");
  checkOpus(opus_encoder_ctl(encoder_.get(), OPUS_SET_PACKET_LOSS_PERC(expectedLossPercent)),
            "OPUS_SET_PACKET_LOSS_PERC");
  // In packets of a constant size, FEC data displaces the frame itself and sustained vowels fade.
  opus_encoder_ctl(encoder_.get(), OPUS_SET_VBR(expectedLossPercent > 0 ? 1 : 0));
}

Bytes VoiceEncoder::encode(std::span<const float> pcm) {
  uint8_t packet[kMaxPacketBytes];
  const int result = opus_encode_float(encoder_.get(), pcm.data(), static_cast<int>(pcm.size()),
                                       packet, kMaxPacketBytes);
  return {packet, packet + checkOpus(result, "opus_encode_float")};
}

VoiceDecoder::VoiceDecoder()
    : decoder_(opus_decoder_create(kSampleRate, kChannelCount, nullptr), opus_decoder_destroy) {
  if (!decoder_) {
    throw std::bad_alloc();
  }
}

int VoiceDecoder::decode(ByteView packet, std::span<float> output) {
  // libopus would treat an empty packet as a loss and fill all of `output`.
  if (packet.empty()) {
    return 0;
  }
  return std::max(
      0, opus_decode_float(decoder_.get(), packet.data(), static_cast<int>(packet.size()),
                           output.data(), static_cast<int>(output.size()), /*decode_fec=*/0));
}

int VoiceDecoder::recover(ByteView nextPacket, std::span<float> output, int sampleCount) {
  if (sampleCount < 0 || static_cast<size_t>(sampleCount) > output.size()) {
    throw std::invalid_argument("sampleCount " + std::to_string(sampleCount) +
                                " is outside the output length " + std::to_string(output.size()));
  }
  return std::max(
      0, opus_decode_float(decoder_.get(), nextPacket.data(), static_cast<int>(nextPacket.size()),
                           output.data(), sampleCount, /*decode_fec=*/nextPacket.empty() ? 0 : 1));
}

}  // namespace leeward
