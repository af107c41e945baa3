#include "net/Socks5.h"

namespace leeward::socks5 {
namespace {

constexpr uint8_t kVersion = 5;
constexpr uint8_t kPasswordVersion = 1;
constexpr uint8_t kReserved = 0;
constexpr size_t kMaxCredentialBytes = 255;
constexpr size_t kIpv4Bytes = 4;
constexpr size_t kIpv6Bytes = 16;
constexpr size_t kPortBytes = 2;

enum Method : uint8_t { kNoAuthentication = 0, kPassword = 2 };
enum Command : uint8_t { kConnect = 1, kUdpAssociate = 3 };
enum AddressType : uint8_t { kIpv4 = 1, kName = 3, kIpv6 = 4 };
enum Status : uint8_t {
  kSucceeded = 0,
  kNotAllowed = 2,
  kCommandUnsupported = 7,
  kAddressTypeUnsupported = 8,
};

void appendEndpoint(Bytes& output, const Endpoint& endpoint) {
  if (const auto address = parseIpLiteral(endpoint.host)) {
    output.push_back(address->size() == kIpv4Bytes ? kIpv4 : kIpv6);
    appendBytes(output, *address);
  } else {
    validateHost(endpoint.host);
    output.push_back(kName);
    appendShortString(output, endpoint.host);
  }
  appendUint16(output, endpoint.port);
}

std::string readHost(const BlockingStream& stream) {
  switch (stream.readExactly(1)[0]) {
    case kIpv4:
      return formatIpLiteral(stream.readExactly(kIpv4Bytes));
    case kIpv6:
      return formatIpLiteral(stream.readExactly(kIpv6Bytes));
    case kName: {
      const Bytes name = stream.readExactly(stream.readExactly(1)[0]);
      return {name.begin(), name.end()};
    }
    default:
      throw CodedError("proxyProtocol", "the SOCKS5 reply has an unknown address type");
  }
}

/** Reads the version and the byte after it: the method or the status. */
uint8_t readReplyCode(const BlockingStream& stream) {
  const Bytes reply = stream.readExactly(2);
  if (reply[0] != kVersion) {
    throw CodedError("proxyProtocol", "the reply has SOCKS version " + std::to_string(reply[0]));
  }
  return reply[1];
}

const char* getErrorCode(Command command, uint8_t status) {
  if (command == kUdpAssociate) {
    return "proxyUdpUnsupported";
  }
  const bool isRefusal =
      status == kNotAllowed || status == kCommandUnsupported || status == kAddressTypeUnsupported;
  return isRefusal ? "proxyRefused" : "proxyTargetUnreachable";
}

/** Returns the bound endpoint from the reply. */
Endpoint sendRequest(const BlockingStream& stream, Command command, const Endpoint& endpoint) {
  Bytes request{kVersion, command, kReserved};
  appendEndpoint(request, endpoint);
  stream.writeAll(request);

  if (const uint8_t status = readReplyCode(stream); status != kSucceeded) {
    throw CodedError(getErrorCode(command, status),
                     "the SOCKS5 request returned status " + std::to_string(status));
  }
  stream.readExactly(sizeof kReserved);
  const std::string host = readHost(stream);
  const Bytes port = stream.readExactly(kPortBytes);
  return {host, static_cast<uint16_t>(port[0] << 8 | port[1])};
}

void sendPassword(const BlockingStream& stream, const std::string& username,
                  const std::string& password) {
  if (username.size() > kMaxCredentialBytes || password.size() > kMaxCredentialBytes) {
    throw CodedError("proxyAuthFailed", "a SOCKS5 username or password exceeds 255 bytes");
  }
  Bytes request{kPasswordVersion};
  appendShortString(request, username);
  appendShortString(request, password);
  stream.writeAll(request);
  if (stream.readExactly(2)[1] != kSucceeded) {
    throw CodedError("proxyAuthFailed", "the SOCKS5 proxy rejected the username or password");
  }
}

}  // namespace

void authenticate(const BlockingStream& stream, const std::string& username,
                  const std::string& password) {
  stream.writeAll(username.empty() ? Bytes{kVersion, 1, kNoAuthentication}
                                   : Bytes{kVersion, 2, kNoAuthentication, kPassword});
  const uint8_t method = readReplyCode(stream);
  if (method == kPassword && !username.empty()) {
    sendPassword(stream, username, password);
  } else if (method != kNoAuthentication) {
    throw CodedError("proxyAuthFailed", "the SOCKS5 proxy accepts no offered method");
  }
}

void requestConnect(const BlockingStream& stream, const Endpoint& target) {
  sendRequest(stream, kConnect, target);
}

Endpoint requestUdpAssociate(const BlockingStream& stream) {
  // Behind NAT the client cannot know the source of its datagrams, which zeros express.
  return sendRequest(stream, kUdpAssociate, {"0.0.0.0", 0});
}

Bytes createDatagramHeader(const Endpoint& target) {
  Bytes header{kReserved, kReserved, /*fragment=*/0};
  appendEndpoint(header, target);
  return header;
}

std::optional<ByteView> getDatagramPayload(ByteView datagram) {
  constexpr size_t kFragmentOffset = 2;
  constexpr size_t kAddressTypeOffset = 3;
  constexpr size_t kAddressOffset = 4;
  if (datagram.size() <= kAddressOffset || datagram[kFragmentOffset] != 0) {
    return std::nullopt;
  }
  size_t headerLength = kAddressOffset + kPortBytes;
  switch (datagram[kAddressTypeOffset]) {
    case kIpv4:
      headerLength += kIpv4Bytes;
      break;
    case kIpv6:
      headerLength += kIpv6Bytes;
      break;
    case kName:
      headerLength += 1u + datagram[kAddressOffset];
      break;
    default:
      return std::nullopt;
  }
  if (datagram.size() < headerLength) {
    return std::nullopt;
  }
  return datagram.subspan(headerLength);
}

}  // namespace leeward::socks5
