#pragma once

#include <memory>
#include <thread>

#include "core/EventQueue.h"
#include "core/Waiter.h"

namespace leeward {

class Socket;

/**
 * One connection or request, run as sequential code on its own thread. Unless it is cancelled,
 * its last event is `done` or `error`.
 */
class Operation {
 public:
  struct Result {
    Fields fields = {};
    Bytes bytes = {};
  };
  using Task = std::function<Result(Operation&)>;

  Operation(int id, EventQueue& events, Task task);
  ~Operation();

  // For the JavaScript thread. None of these blocks.
  void send(ByteView bytes);
  size_t getPendingByteCount() const;
  void cancel() { waiter_.cancel(); }
  bool isFinished() const { return isFinished_; }

  // For the task.
  const Waiter& getWaiter() const { return waiter_; }
  void emit(std::string type, Fields fields, Bytes bytes = {});

  /** Returns what send() has queued. It counts as pending until setBufferedByteCount(). */
  std::vector<Bytes> takeOutgoing();
  void setBufferedByteCount(size_t byteCount);

  /** Includes the kernel's send queue of `socket` in getPendingByteCount(). */
  void trackSocket(std::weak_ptr<const Socket> socket);

  /** Waits for `descriptors` or for send(). No descriptor is ready while the event queue is full.
   */
  void waitForIo(std::vector<pollfd>& descriptors) const;

 private:
  void run(const Task& task);

  const int id_;
  EventQueue& events_;
  Waiter waiter_;
  std::atomic<bool> isFinished_ = false;

  mutable std::mutex mutex_;
  std::vector<Bytes> outgoing_;
  size_t outgoingByteCount_ = 0;
  size_t bufferedByteCount_ = 0;
  std::weak_ptr<const Socket> socket_;

  // Declared last, so that the thread starts after the other members exist.
  std::thread thread_;
};

}  // namespace leeward
