#pragma once

#include <sys/socket.h>

#include <optional>

#include "core/Bytes.h"
#include "core/CodedError.h"
#include "core/Waiter.h"

namespace leeward {

/** `host` is a name or an IP literal without brackets. */
struct Endpoint {
  std::string host;
  uint16_t port;
};

/** A resolved IPv4 or IPv6 address and port. */
struct Address {
  sockaddr_storage storage;
  socklen_t length;

  int getFamily() const { return storage.ss_family; }
  const sockaddr* get() const { return reinterpret_cast<const sockaddr*>(&storage); }
  std::string formatHost() const;
};

/** Returns the 4 or 16 bytes of an IP literal, and nothing for a name. */
std::optional<Bytes> parseIpLiteral(const std::string& host);

/** Formats the 4 or 16 bytes of an IP address. */
std::string formatIpLiteral(ByteView bytes);

/** Throws hostNotFound for a host that cannot be written into a request unchanged. */
void validateHost(const std::string& host);

/** Orders `addresses` so that the families alternate, starting with the first (RFC 8305). */
std::vector<Address> interleaveFamilies(const std::vector<Address>& addresses);

/** Returns at least one address, in the order to try them, or throws hostNotFound or timeout. */
std::vector<Address> resolveEndpoint(const Endpoint& endpoint, const Waiter& waiter,
                                     double deadlineMs);

}  // namespace leeward
