#include "net/DnsMessage.h"

#include <algorithm>

namespace leeward {
namespace {

constexpr size_t kMaxLabelLength = 63;
constexpr size_t kMaxNameLength = 253;
constexpr int kMaxPointerCount = 32;
constexpr uint8_t kPointerMask = 0xc0;
constexpr uint16_t kRecursionDesired = 0x0100;

struct MalformedMessage {};

/** Reads RFC 1035 fields, and throws MalformedMessage instead of leaving the message. */
struct DnsReader {
  ByteView message;
  size_t offset = 0;

  ByteView readBytes(size_t byteCount) {
    if (offset + byteCount > message.size()) {
      throw MalformedMessage{};
    }
    offset += byteCount;
    return message.subspan(offset - byteCount, byteCount);
  }

  uint8_t readUint8() { return readBytes(1)[0]; }

  uint16_t readUint16() {
    const ByteView bytes = readBytes(2);
    return static_cast<uint16_t>(bytes[0] << 8 | bytes[1]);
  }

  std::string readName(int pointerCount = 0) {
    std::string name;
    while (const uint8_t length = readUint8()) {
      if (!name.empty()) {
        name += '.';
      }
      if ((length & kPointerMask) == kPointerMask && pointerCount < kMaxPointerCount) {
        const auto target = static_cast<size_t>((length & ~kPointerMask) << 8 | readUint8());
        return name + DnsReader{message, target}.readName(pointerCount + 1);
      }
      if (length > kMaxLabelLength) {
        throw MalformedMessage{};
      }
      const ByteView label = readBytes(length);
      name.append(label.begin(), label.end());
    }
    return name;
  }
};

std::optional<SrvRecord> readSrvRecord(DnsReader reader) {
  SrvRecord record;
  record.priority = reader.readUint16();
  record.weight = reader.readUint16();
  record.port = reader.readUint16();
  record.host = reader.readName();

  // The root as target means that the service is not offered (RFC 2782).
  const auto isPrintable = [](unsigned char byte) { return byte > ' ' && byte < 0x7f; };
  const bool isUsable = record.port != 0 && !record.host.empty() &&
                        record.host.size() <= kMaxNameLength &&
                        std::all_of(record.host.begin(), record.host.end(), isPrintable);
  return isUsable ? std::optional(record) : std::nullopt;
}

}  // namespace

std::optional<Bytes> createSrvQuery(uint16_t queryId, const std::string& name) {
  if (name.size() > kMaxNameLength) {
    return std::nullopt;
  }
  Bytes query;
  appendUint16(query, queryId);
  appendUint16(query, kRecursionDesired);
  appendUint16(query, /*questionCount=*/1);
  query.resize(query.size() + 6);  // No answer, authority or additional records.
  for (size_t start = 0; start < name.size();) {
    const std::string label = name.substr(start, name.find('.', start) - start);
    if (label.empty() || label.size() > kMaxLabelLength) {
      return std::nullopt;
    }
    appendShortString(query, label);
    start += label.size() + 1;
  }
  query.push_back(0);
  appendUint16(query, kDnsTypeSrv);
  appendUint16(query, kDnsClassInternet);
  return query;
}

std::vector<SrvRecord> parseSrvResponse(ByteView message) {
  std::vector<SrvRecord> records;
  try {
    DnsReader reader{message};
    reader.readBytes(4);  // Identifier and flags.
    const int questionCount = reader.readUint16();
    const int answerCount = reader.readUint16();
    reader.readBytes(4);  // Authority and additional counts.
    for (int index = 0; index < questionCount; index++) {
      reader.readName();
      reader.readBytes(4);  // Type and class.
    }
    for (int index = 0; index < answerCount; index++) {
      reader.readName();
      const uint16_t type = reader.readUint16();
      reader.readBytes(6);  // Class and time to live.
      const size_t dataLength = reader.readUint16();
      const size_t dataOffset = reader.offset;
      reader.readBytes(dataLength);
      if (type != kDnsTypeSrv) {
        continue;
      }
      if (const auto record = readSrvRecord({message.first(reader.offset), dataOffset})) {
        records.push_back(*record);
      }
    }
  } catch (const MalformedMessage&) {
    // The complete records of a truncated response remain valid.
  }
  return records;
}

std::optional<SrvRecord> parseSrvRecordData(ByteView recordData) {
  try {
    return readSrvRecord({recordData});
  } catch (const MalformedMessage&) {
    return std::nullopt;
  }
}

}  // namespace leeward
