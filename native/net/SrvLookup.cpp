#include "net/SrvLookup.h"

#include <random>

#include "core/Clock.h"
#include "net/Socket.h"

namespace leeward {
namespace {

constexpr double kLookupTimeoutMs = 3000;
constexpr double kRetransmitIntervalMs = 1000;

std::vector<SrvRecord> queryDnsServer(ByteView query, const Endpoint& dnsServer,
                                      const Waiter& waiter, double deadlineMs) {
  const Socket socket =
      Socket::startConnect(resolveEndpoint(dnsServer, waiter, deadlineMs)[0], SOCK_DGRAM);
  Bytes buffer(kMaxDnsMessageBytes);
  while (readClockMs() < deadlineMs) {
    socket.sendDatagram(query);
    const double retransmitMs = std::min(deadlineMs, readClockMs() + kRetransmitIntervalMs);
    while (waiter.waitFor(socket.getDescriptor(), POLLIN, retransmitMs)) {
      const auto response = socket.receiveDatagram(buffer);
      const bool hasQueryId = response && response->size() >= 2 && (*response)[0] == query[0] &&
                              (*response)[1] == query[1];
      if (hasQueryId) {
        return parseSrvResponse(*response);
      }
    }
  }
  return {};
}

}  // namespace

std::vector<SrvRecord> lookUpSrv(const std::string& name, const std::optional<Endpoint>& dnsServer,
                                 const Waiter& waiter) {
  const auto query = createSrvQuery(static_cast<uint16_t>(std::random_device()()), name);
  if (!query) {
    return {};
  }
  const double deadlineMs = readClockMs() + kLookupTimeoutMs;
  try {
    return dnsServer ? queryDnsServer(*query, *dnsServer, waiter, deadlineMs)
                     : querySystemResolver(name, waiter, deadlineMs);
  } catch (const CodedError&) {
    return {};
  }
}

}  // namespace leeward
