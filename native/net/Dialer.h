#pragma once

#include "net/Socket.h"

namespace leeward {

inline constexpr double kDialTimeoutMs = 10000;

struct DialResult {
  Socket socket;
  /** The target's address. Absent when a proxy resolved the name. */
  std::optional<Address> remoteAddress;
};

/** Opens a byte stream to a target. */
class Dialer {
 public:
  virtual ~Dialer() = default;
  virtual DialResult dial(const Endpoint& target, const Waiter& waiter,
                          double deadlineMs) const = 0;
};

class DirectDialer : public Dialer {
 public:
  DialResult dial(const Endpoint& target, const Waiter& waiter, double deadlineMs) const override;
};

/** Tries `addresses` in order, overlapping slow attempts, and returns the first that connects. */
DialResult connectToAny(const std::vector<Address>& addresses, const Waiter& waiter,
                        double deadlineMs);

}  // namespace leeward
