#pragma once

#include "net/Socket.h"

/** The client side of RFC 1928 and RFC 1929. */
namespace leeward::socks5 {

void authenticate(const BlockingStream& stream, const std::string& username,
                  const std::string& password);

void requestConnect(const BlockingStream& stream, const Endpoint& target);

/** Returns the relay's endpoint as the proxy reports it. */
Endpoint requestUdpAssociate(const BlockingStream& stream);

/** The prefix of every datagram that the relay is to forward to `target`. */
Bytes createDatagramHeader(const Endpoint& target);

/** Returns the payload of a relayed datagram, or nothing if it is malformed or a fragment. */
std::optional<ByteView> getDatagramPayload(ByteView datagram);

}  // namespace leeward::socks5
