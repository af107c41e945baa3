#pragma once

#include "core/Operation.h"
#include "net/ProxyDialer.h"

namespace leeward {

// Both send what the operation queues and emit `data` per datagram, until cancellation or an error.
// The local port never changes, because a Mumble server binds a session to the first that it sees.

[[noreturn]] void runDirectUdpChannel(Operation& operation, const Endpoint& target);

[[noreturn]] void runProxiedUdpChannel(Operation& operation, const ProxyDialer& dialer,
                                       const Endpoint& target);

}  // namespace leeward
