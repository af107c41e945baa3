#pragma once

#include <functional>
#include <mutex>

#include "core/Bytes.h"
#include "core/CodedError.h"

namespace leeward {

/** specs/NativeLeewardCore.js lists the types and their fields. */
struct Event {
  int operationId;
  std::string type;
  Fields fields;
  Bytes bytes;
};

/** Carries events from worker threads to the JavaScript thread, in order. */
class EventQueue {
 public:
  static constexpr size_t kCapacityBytes = 1 << 20;

  /** `listener` is called on any thread when the queue stops being empty; it must not block. */
  void setListener(std::function<void()> listener);

  void push(Event event);
  std::vector<Event> takeAll();

  /** While this is true, sockets stop reading, so a peer that outpaces JavaScript is throttled. */
  bool isFull() const;

 private:
  mutable std::mutex mutex_;
  std::function<void()> listener_;
  std::vector<Event> events_;
  size_t byteCount_ = 0;
};

}  // namespace leeward
