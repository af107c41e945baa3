#pragma once

#include <cstdint>
#include <span>
#include <string_view>
#include <vector>

namespace leeward {

using Bytes = std::vector<uint8_t>;
using ByteView = std::span<const uint8_t>;

inline ByteView viewBytes(std::string_view text) {
  return {reinterpret_cast<const uint8_t*>(text.data()), text.size()};
}

inline Bytes copyBytes(ByteView bytes) {
  return {bytes.begin(), bytes.end()};
}

inline void appendBytes(Bytes& output, ByteView bytes) {
  output.insert(output.end(), bytes.begin(), bytes.end());
}

/** Appends `value` in network byte order. */
inline void appendUint16(Bytes& output, uint16_t value) {
  output.push_back(static_cast<uint8_t>(value >> 8));
  output.push_back(static_cast<uint8_t>(value));
}

/** Appends a one-byte length and `text`, which the caller has limited to 255 bytes. */
inline void appendShortString(Bytes& output, std::string_view text) {
  output.push_back(static_cast<uint8_t>(text.size()));
  appendBytes(output, viewBytes(text));
}

}  // namespace leeward
