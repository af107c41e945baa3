#pragma once

#include <optional>
#include <string>

#include "core/Bytes.h"

namespace leeward {

inline constexpr uint16_t kDnsClassInternet = 1;
inline constexpr uint16_t kDnsTypeSrv = 33;
inline constexpr size_t kMaxDnsMessageBytes = 8192;

struct SrvRecord {
  std::string host;
  uint16_t port;
  uint16_t priority;
  uint16_t weight;

  bool operator==(const SrvRecord&) const = default;
};

/** Returns nothing if `name` is not a valid DNS name. */
std::optional<Bytes> createSrvQuery(uint16_t queryId, const std::string& name);

/** Returns the usable SRV records that precede the end of `message` or its first malformed part. */
std::vector<SrvRecord> parseSrvResponse(ByteView message);

/** Parses the uncompressed data of one record. Returns nothing if it is malformed or unusable. */
std::optional<SrvRecord> parseSrvRecordData(ByteView recordData);

}  // namespace leeward
