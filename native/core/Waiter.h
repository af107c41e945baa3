#pragma once

#include <poll.h>

#include <atomic>
#include <limits>
#include <vector>

#include "core/FileDescriptor.h"

namespace leeward {

inline constexpr double kNoDeadline = std::numeric_limits<double>::infinity();

/** Unwinds a worker thread whose operation was closed. */
struct Cancelled {};

/** Lets one thread make a descriptor readable that another thread polls. */
class WakePipe {
 public:
  WakePipe();

  int getDescriptor() const { return readEnd_.get(); }
  void notify() const;
  void drain() const;

 private:
  FileDescriptor readEnd_;
  FileDescriptor writeEnd_;
};

/** The only place where a worker thread blocks, so that any thread can interrupt it. */
class Waiter {
 public:
  void wake() const { pipe_.notify(); }
  void cancel();

  /**
   * Blocks until one of `descriptors` is ready, wake() is called or `deadlineMs` expires, and
   * returns false in the last case. Throws Cancelled after cancel().
   */
  bool waitForAny(std::vector<pollfd>& descriptors, double deadlineMs) const;

  /** As waitForAny(), for one descriptor and ignoring wake(). */
  bool waitFor(int descriptor, short events, double deadlineMs) const;

 private:
  WakePipe pipe_;
  std::atomic<bool> isCancelled_ = false;
};

}  // namespace leeward
