#pragma once

#include <time.h>

#include <algorithm>
#include <cmath>

namespace leeward {

/** Monotonic time that, unlike std::chrono::steady_clock, advances while the phone sleeps. */
inline double readClockMs() {
  timespec time{};
#ifdef __APPLE__
  clock_gettime(CLOCK_MONOTONIC, &time);
#else
  clock_gettime(CLOCK_BOOTTIME, &time);
#endif
  return static_cast<double>(time.tv_sec) * 1e3 + static_cast<double>(time.tv_nsec) / 1e6;
}

/**
 * The timeout for one kernel wait towards `deadlineMs`. Kernel timeouts pause during sleep, so the
 * cap bounds how late a deadline that expired meanwhile is detected.
 */
inline int getWaitTimeoutMs(double deadlineMs) {
  constexpr double kMaxWaitMs = 1000;
  return static_cast<int>(std::ceil(std::clamp(deadlineMs - readClockMs(), 0.0, kMaxWaitMs)));
}

}  // namespace leeward
