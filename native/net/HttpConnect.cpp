#include "net/HttpConnect.h"

#include <openssl/evp.h>

#include <cstdio>

namespace leeward {
namespace {

constexpr size_t kMaxHeaderBytes = 16384;

std::string encodeBase64(const std::string& text) {
  Bytes encoded((text.size() + 2) / 3 * 4 + 1);
  const int length =
      EVP_EncodeBlock(encoded.data(), viewBytes(text).data(), static_cast<int>(text.size()));
  return {encoded.begin(), encoded.begin() + length};
}

std::string formatAuthority(const Endpoint& target) {
  const bool isIpv6 = target.host.find(':') != std::string::npos;
  return (isIpv6 ? "[" + target.host + "]" : target.host) + ":" + std::to_string(target.port);
}

// Reads byte by byte, because whatever follows the header belongs to TLS.
int readResponseStatus(const BlockingStream& stream) {
  constexpr std::string_view kPrefix = "HTTP/";
  std::string header;
  while (!header.ends_with("\r\n\r\n") && !header.ends_with("\n\n")) {
    header.push_back(static_cast<char>(stream.readExactly(1)[0]));
    if (!kPrefix.starts_with(std::string_view(header).substr(0, kPrefix.size()))) {
      throw CodedError("proxyProtocol", "the response to CONNECT is not HTTP");
    }
    if (header.size() > kMaxHeaderBytes) {
      throw CodedError("proxyProtocol", "the response header exceeds 16384 bytes");
    }
  }
  int status = 0;
  if (std::sscanf(header.c_str(), "HTTP/%*s %3d", &status) != 1) {
    throw CodedError("proxyProtocol", "the response to CONNECT has no status code");
  }
  return status;
}

const char* getHttpErrorCode(int status) {
  switch (status) {
    case 401:
    case 407:
      return "proxyAuthFailed";
    case 403:
    case 451:
      return "proxyRefused";
    case 500:
    case 502:
    case 503:
    case 504:
      return "proxyTargetUnreachable";
    default:
      return "proxyProtocol";
  }
}

}  // namespace

void requestHttpTunnel(const BlockingStream& stream, const Endpoint& target,
                       const std::string& username, const std::string& password) {
  const std::string authority = formatAuthority(target);
  std::string request = "CONNECT " + authority + " HTTP/1.1\r\nHost: " + authority + "\r\n";
  if (!username.empty()) {
    request += "Proxy-Authorization: Basic " + encodeBase64(username + ":" + password) + "\r\n";
  }
  stream.writeAll(viewBytes(request + "\r\n"));

  const int status = readResponseStatus(stream);
  if (status / 100 != 2) {
    throw CodedError(getHttpErrorCode(status), "CONNECT returned status " + std::to_string(status));
  }
}

}  // namespace leeward
