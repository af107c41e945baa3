#include "core/EventQueue.h"

#include <utility>

namespace leeward {

void EventQueue::setListener(std::function<void()> listener) {
  std::lock_guard lock(mutex_);
  listener_ = std::move(listener);
  if (listener_ && !events_.empty()) {
    listener_();
  }
}

void EventQueue::push(Event event) {
  std::lock_guard lock(mutex_);
  byteCount_ += sizeof event + event.bytes.size();
  events_.push_back(std::move(event));
  if (listener_ && events_.size() == 1) {
    listener_();
  }
}

std::vector<Event> EventQueue::takeAll() {
  std::lock_guard lock(mutex_);
  byteCount_ = 0;
  return std::exchange(events_, {});
}

bool EventQueue::isFull() const {
  std::lock_guard lock(mutex_);
  return byteCount_ >= kCapacityBytes;
}

}  // namespace leeward
