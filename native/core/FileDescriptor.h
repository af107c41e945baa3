#pragma once

#include <fcntl.h>
#include <unistd.h>

#include <utility>

namespace leeward {

/** Owns a descriptor, which it makes non-blocking and close-on-exec. */
class FileDescriptor {
 public:
  explicit FileDescriptor(int value = -1) : value_(value) {
    if (value_ >= 0) {
      fcntl(value_, F_SETFD, FD_CLOEXEC);
      fcntl(value_, F_SETFL, fcntl(value_, F_GETFL) | O_NONBLOCK);
    }
  }

  FileDescriptor(FileDescriptor&& other) noexcept : value_(std::exchange(other.value_, -1)) {}

  FileDescriptor& operator=(FileDescriptor&& other) noexcept {
    std::swap(value_, other.value_);
    return *this;
  }

  ~FileDescriptor() {
    if (value_ >= 0) {
      ::close(value_);
    }
  }

  int get() const { return value_; }

 private:
  int value_;
};

}  // namespace leeward
