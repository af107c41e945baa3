#include "core/DeadlineTimer.h"

#include "core/Clock.h"

namespace leeward {

DeadlineTimer::DeadlineTimer(std::function<void()> onExpiry)
    : onExpiry_(std::move(onExpiry)), thread_([this] { run(); }) {}

DeadlineTimer::~DeadlineTimer() {
  {
    std::lock_guard lock(mutex_);
    isStopping_ = true;
  }
  changed_.notify_one();
  thread_.join();
}

void DeadlineTimer::setDeadline(std::optional<double> deadlineMs) {
  std::lock_guard lock(mutex_);
  deadlineMs_ = deadlineMs;
  changed_.notify_one();
}

void DeadlineTimer::run() {
  std::unique_lock lock(mutex_);
  while (!isStopping_) {
    if (!deadlineMs_) {
      changed_.wait(lock);
    } else if (readClockMs() < *deadlineMs_) {
      changed_.wait_for(lock, std::chrono::milliseconds(getWaitTimeoutMs(*deadlineMs_)));
    } else {
      deadlineMs_.reset();
      onExpiry_();
    }
  }
}

}  // namespace leeward
