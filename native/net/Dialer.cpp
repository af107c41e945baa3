#include "net/Dialer.h"

#include "core/Clock.h"

namespace leeward {
namespace {

// Longer than RFC 8305 suggests: on a slow mobile link two attempts would otherwise complete, and a
// server counts each toward its automatic ban.
constexpr double kAttemptDelayMs = 1000;

}  // namespace

DialResult DirectDialer::dial(const Endpoint& target, const Waiter& waiter,
                              double deadlineMs) const {
  return connectToAny(resolveEndpoint(target, waiter, deadlineMs), waiter, deadlineMs);
}

DialResult connectToAny(const std::vector<Address>& addresses, const Waiter& waiter,
                        double deadlineMs) {
  std::vector<DialResult> attempts;
  auto nextAddress = addresses.begin();
  double nextAttemptMs = 0;
  CodedError failure("unreachable", "no address to connect to");

  const auto recordFailure = [&](const CodedError& error) {
    if (error.code == "handshakeReset") {
      throw error;
    }
    // A refusal says more than the missing route of the other address family.
    if (failure.code == "unreachable") {
      failure = error;
    }
    nextAttemptMs = 0;
  };

  while (nextAddress != addresses.end() || !attempts.empty()) {
    if (readClockMs() >= deadlineMs) {
      throw CodedError("timeout", "no address accepted the connection before the deadline");
    }
    if (nextAddress != addresses.end() && readClockMs() >= nextAttemptMs) {
      const Address& address = *nextAddress++;
      nextAttemptMs = readClockMs() + kAttemptDelayMs;
      try {
        attempts.push_back({Socket::startConnect(address, SOCK_STREAM), address});
      } catch (const CodedError& error) {
        recordFailure(error);
        continue;
      }
    }

    std::vector<pollfd> descriptors;
    for (const DialResult& attempt : attempts) {
      descriptors.push_back({attempt.socket.getDescriptor(), POLLOUT, 0});
    }
    waiter.waitForAny(descriptors, nextAddress == addresses.end()
                                       ? deadlineMs
                                       : std::min(deadlineMs, nextAttemptMs));

    const auto ready = std::find_if(descriptors.begin(), descriptors.end(),
                                    [](const pollfd& entry) { return entry.revents != 0; });
    if (ready != descriptors.end()) {
      const auto attempt = attempts.begin() + (ready - descriptors.begin());
      try {
        attempt->socket.finishConnect();
        return std::move(*attempt);
      } catch (const CodedError& error) {
        recordFailure(error);
        attempts.erase(attempt);
      }
    }
  }
  throw failure;
}

}  // namespace leeward
