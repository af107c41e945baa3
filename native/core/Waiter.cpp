#include "core/Waiter.h"

#include <cerrno>
#include <system_error>

#include "core/Clock.h"

namespace leeward {

WakePipe::WakePipe() {
  int ends[2];
  if (pipe(ends) != 0) {
    throw std::system_error(errno, std::generic_category(), "pipe");
  }
  readEnd_ = FileDescriptor(ends[0]);
  writeEnd_ = FileDescriptor(ends[1]);
}

void WakePipe::notify() const {
  const char byte = 0;
  // A full pipe is already readable, so a failed write loses nothing.
  [[maybe_unused]] const ssize_t writtenCount = write(writeEnd_.get(), &byte, 1);
}

void WakePipe::drain() const {
  char buffer[64];
  while (read(readEnd_.get(), buffer, sizeof buffer) == sizeof buffer) {
  }
}

void Waiter::cancel() {
  isCancelled_ = true;
  wake();
}

bool Waiter::waitForAny(std::vector<pollfd>& descriptors, double deadlineMs) const {
  descriptors.push_back({pipe_.getDescriptor(), POLLIN, 0});
  int readyCount = 0;
  while (readyCount <= 0 && !isCancelled_ && readClockMs() < deadlineMs) {
    readyCount = poll(descriptors.data(), static_cast<nfds_t>(descriptors.size()),
                      deadlineMs == kNoDeadline ? -1 : getWaitTimeoutMs(deadlineMs));
    if (readyCount < 0 && errno != EINTR && errno != EAGAIN) {
      throw std::system_error(errno, std::generic_category(), "poll");
    }
  }
  if (descriptors.back().revents != 0) {
    pipe_.drain();
  }
  descriptors.pop_back();
  if (isCancelled_) {
    throw Cancelled{};
  }
  return readyCount > 0;
}

bool Waiter::waitFor(int descriptor, short events, double deadlineMs) const {
  std::vector<pollfd> descriptors{{descriptor, events, 0}};
  while (waitForAny(descriptors, deadlineMs)) {
    if (descriptors[0].revents != 0) {
      return true;
    }
  }
  return false;
}

}  // namespace leeward
