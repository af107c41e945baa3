#pragma once

#include <condition_variable>
#include <functional>
#include <mutex>
#include <optional>
#include <thread>

namespace leeward {

/** Calls `onExpiry` on its own thread, once per deadline, when readClockMs() reaches it. */
class DeadlineTimer {
 public:
  explicit DeadlineTimer(std::function<void()> onExpiry);
  ~DeadlineTimer();

  /** Replaces the previous deadline. */
  void setDeadline(std::optional<double> deadlineMs);

 private:
  void run();

  const std::function<void()> onExpiry_;
  std::mutex mutex_;
  std::condition_variable changed_;
  std::optional<double> deadlineMs_;
  bool isStopping_ = false;
  std::thread thread_;
};

}  // namespace leeward
