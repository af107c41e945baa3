#include "core/Operation.h"

#include "core/Clock.h"
#include "net/Socket.h"

namespace leeward {

Operation::Operation(int id, EventQueue& events, Task task)
    : id_(id), events_(events), thread_([this, task = std::move(task)] { run(task); }) {}

Operation::~Operation() {
  cancel();
  thread_.join();
}

void Operation::send(ByteView bytes) {
  std::lock_guard lock(mutex_);
  outgoing_.push_back(copyBytes(bytes));
  outgoingByteCount_ += bytes.size();
  waiter_.wake();
}

size_t Operation::getPendingByteCount() const {
  std::lock_guard lock(mutex_);
  const auto socket = socket_.lock();
  return outgoingByteCount_ + bufferedByteCount_ +
         (socket ? socket->getUnacknowledgedByteCount() : 0);
}

void Operation::emit(std::string type, Fields fields, Bytes bytes) {
  events_.push({id_, std::move(type), std::move(fields), std::move(bytes)});
}

std::vector<Bytes> Operation::takeOutgoing() {
  std::lock_guard lock(mutex_);
  bufferedByteCount_ += std::exchange(outgoingByteCount_, 0);
  return std::exchange(outgoing_, {});
}

void Operation::setBufferedByteCount(size_t byteCount) {
  std::lock_guard lock(mutex_);
  bufferedByteCount_ = byteCount;
}

void Operation::trackSocket(std::weak_ptr<const Socket> socket) {
  std::lock_guard lock(mutex_);
  socket_ = std::move(socket);
}

void Operation::waitForIo(std::vector<pollfd>& descriptors) const {
  constexpr double kFullQueueRetryMs = 5;
  if (!events_.isFull()) {
    waiter_.waitForAny(descriptors, kNoDeadline);
    return;
  }
  std::vector<pollfd> noDescriptors;
  waiter_.waitForAny(noDescriptors, readClockMs() + kFullQueueRetryMs);
}

void Operation::run(const Task& task) {
  try {
    Result result = task(*this);
    emit("done", std::move(result.fields), std::move(result.bytes));
  } catch (const Cancelled&) {
    // JavaScript closed the operation and expects no further event.
  } catch (const CodedError& error) {
    Fields fields = error.details;
    fields["code"] = error.code;
    fields["message"] = error.what();
    emit("error", std::move(fields));
  } catch (const std::exception& error) {
    emit("error", {{"code", "internalError"}, {"message", error.what()}});
  }
  isFinished_ = true;
}

}  // namespace leeward
