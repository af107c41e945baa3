#pragma once

#include "net/Address.h"
#include "net/DnsMessage.h"

namespace leeward {

/**
 * Returns the SRV records of `name`, or none if the lookup fails or times out. It asks `dnsServer`
 * if there is one, which serves Android 7 to 9, whose resolver offers apps only address queries.
 */
std::vector<SrvRecord> lookUpSrv(const std::string& name, const std::optional<Endpoint>& dnsServer,
                                 const Waiter& waiter);

/** Implemented per platform in SystemResolver.cpp. */
std::vector<SrvRecord> querySystemResolver(const std::string& name, const Waiter& waiter,
                                           double deadlineMs);

}  // namespace leeward
