#include "net/Address.h"

#include <arpa/inet.h>
#include <netdb.h>
#include <netinet/in.h>

#include <algorithm>
#include <cstring>

#include "core/BlockingCall.h"

namespace leeward {
namespace {

constexpr size_t kMaxHostLength = 255;

// IP literals take this path too, because iOS maps them to NAT64 addresses on IPv6-only networks.
std::vector<Address> getAddresses(const Endpoint& endpoint) {
  addrinfo hints{};
  hints.ai_family = AF_UNSPEC;
  hints.ai_socktype = SOCK_STREAM;
  addrinfo* list = nullptr;
  if (getaddrinfo(endpoint.host.c_str(), std::to_string(endpoint.port).c_str(), &hints, &list)) {
    return {};
  }
  std::vector<Address> addresses;
  for (const addrinfo* entry = list; entry != nullptr; entry = entry->ai_next) {
    Address address{{}, entry->ai_addrlen};
    std::memcpy(&address.storage, entry->ai_addr, entry->ai_addrlen);
    addresses.push_back(address);
  }
  freeaddrinfo(list);
  return addresses;
}

}  // namespace

std::string Address::formatHost() const {
  char host[NI_MAXHOST] = "";
  getnameinfo(get(), length, host, sizeof host, nullptr, 0, NI_NUMERICHOST);
  return host;
}

std::optional<Bytes> parseIpLiteral(const std::string& host) {
  uint8_t bytes[sizeof(in6_addr)];
  if (inet_pton(AF_INET, host.c_str(), bytes) == 1) {
    return Bytes(bytes, bytes + sizeof(in_addr));
  }
  if (inet_pton(AF_INET6, host.c_str(), bytes) == 1) {
    return Bytes(bytes, bytes + sizeof(in6_addr));
  }
  return std::nullopt;
}

std::string formatIpLiteral(ByteView bytes) {
  char text[INET6_ADDRSTRLEN] = "";
  inet_ntop(bytes.size() == sizeof(in_addr) ? AF_INET : AF_INET6, bytes.data(), text, sizeof text);
  return text;
}

void validateHost(const std::string& host) {
  const auto isSpaceOrControl = [](unsigned char byte) { return byte <= ' ' || byte == 0x7f; };
  if (host.empty() || host.size() > kMaxHostLength ||
      std::any_of(host.begin(), host.end(), isSpaceOrControl)) {
    throw CodedError("hostNotFound", "host must be 1 to 255 bytes without spaces or control codes");
  }
}

std::vector<Address> interleaveFamilies(const std::vector<Address>& addresses) {
  std::vector<Address> preferred;
  std::vector<Address> others;
  for (const Address& address : addresses) {
    (address.getFamily() == addresses[0].getFamily() ? preferred : others).push_back(address);
  }
  std::vector<Address> ordered;
  for (size_t index = 0; ordered.size() < addresses.size(); index++) {
    if (index < preferred.size()) {
      ordered.push_back(preferred[index]);
    }
    if (index < others.size()) {
      ordered.push_back(others[index]);
    }
  }
  return ordered;
}

std::vector<Address> resolveEndpoint(const Endpoint& endpoint, const Waiter& waiter,
                                     double deadlineMs) {
  validateHost(endpoint.host);
  const auto addresses =
      runBlockingCall(waiter, deadlineMs, [endpoint] { return getAddresses(endpoint); });
  if (!addresses) {
    throw CodedError("timeout", "resolving " + endpoint.host + " timed out");
  }
  if (addresses->empty()) {
    throw CodedError("hostNotFound", "getaddrinfo found no address for " + endpoint.host);
  }
  return interleaveFamilies(*addresses);
}

}  // namespace leeward
