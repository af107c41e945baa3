#pragma once

#include "net/Socket.h"

namespace leeward {

/** Sends CONNECT (RFC 9110) and consumes exactly the response header. */
void requestHttpTunnel(const BlockingStream& stream, const Endpoint& target,
                       const std::string& username, const std::string& password);

}  // namespace leeward
