#include "net/Socket.h"

#include <netinet/in.h>
#include <netinet/tcp.h>
#include <sys/ioctl.h>

#include <cerrno>
#include <system_error>

namespace leeward {
namespace {

#ifdef __APPLE__
constexpr int kSendFlags = 0;
#else
constexpr int kSendFlags = MSG_NOSIGNAL;
#endif

template <typename Value>
void setOption(int descriptor, int level, int name, Value value) {
  setsockopt(descriptor, level, name, &value, sizeof value);
}

std::string describeErrno(const char* functionName, int errorNumber) {
  return std::string(functionName) + " failed: " + std::generic_category().message(errorNumber);
}

CodedError createConnectError(int errorNumber) {
  const std::string message = describeErrno("connect", errorNumber);
  switch (errorNumber) {
    case ECONNREFUSED:
      return {"refused", message};
    case ETIMEDOUT:
      return {"timeout", message};
    case ECONNRESET:
    case EPIPE:
      // The peer accepted and reset the connection before this thread saw it established.
      return {"handshakeReset", message, {{"reachedServer", "true"}}};
    default:
      return {"unreachable", message};
  }
}

bool isRetryable(int errorNumber) {
  return errorNumber == EAGAIN || errorNumber == EINTR || errorNumber == ENOBUFS;
}

bool isIcmpError(int errorNumber) {
  switch (errorNumber) {
    case ECONNREFUSED:
    case ECONNRESET:
    case EHOSTUNREACH:
    case EHOSTDOWN:
    case ENETUNREACH:
    case ENETDOWN:
    case EMSGSIZE:
    case EACCES:
    case ENOPROTOOPT:
    case EPROTO:
      return true;
    default:
      return false;
  }
}

void waitOrThrow(const BlockingStream& stream, short events) {
  if (!stream.waiter.waitFor(stream.socket.getDescriptor(), events, stream.deadlineMs)) {
    throw CodedError("timeout", "the peer did not answer before the deadline");
  }
}

}  // namespace

Socket::Socket(int descriptor) : descriptor_(descriptor) {
#ifdef __APPLE__
  setOption(descriptor, SOL_SOCKET, SO_NOSIGPIPE, 1);
#endif
}

Socket Socket::startConnect(const Address& address, int type) {
  const int descriptor = ::socket(address.getFamily(), type, 0);
  if (descriptor < 0) {
    throw CodedError("unreachable", describeErrno("socket", errno));
  }
  Socket socket(descriptor);
  if (type == SOCK_STREAM) {
    setOption(descriptor, IPPROTO_TCP, TCP_NODELAY, 1);
  }
  if (connect(descriptor, address.get(), address.length) != 0 && errno != EINPROGRESS) {
    throw createConnectError(errno);
  }
  return socket;
}

void Socket::finishConnect() const {
  int errorNumber = 0;
  socklen_t length = sizeof errorNumber;
  if (getsockopt(getDescriptor(), SOL_SOCKET, SO_ERROR, &errorNumber, &length) != 0) {
    errorNumber = errno;
  }
  if (errorNumber != 0) {
    throw createConnectError(errorNumber);
  }
}

size_t Socket::sendSome(ByteView bytes) const {
  const ssize_t sentCount = send(getDescriptor(), bytes.data(), bytes.size(), kSendFlags);
  if (sentCount < 0 && !isRetryable(errno)) {
    throw CodedError("connectionLost", describeErrno("send", errno));
  }
  return sentCount < 0 ? 0 : static_cast<size_t>(sentCount);
}

size_t Socket::receiveSome(std::span<uint8_t> buffer) const {
  const ssize_t receivedCount = recv(getDescriptor(), buffer.data(), buffer.size(), 0);
  if (receivedCount == 0) {
    throw CodedError("connectionLost", "the peer closed the connection");
  }
  if (receivedCount < 0 && !isRetryable(errno)) {
    throw CodedError("connectionLost", describeErrno("recv", errno));
  }
  return receivedCount < 0 ? 0 : static_cast<size_t>(receivedCount);
}

size_t Socket::getUnacknowledgedByteCount() const {
  int byteCount = 0;
#ifdef __APPLE__
  socklen_t length = sizeof byteCount;
  getsockopt(getDescriptor(), SOL_SOCKET, SO_NWRITE, &byteCount, &length);
#else
  ioctl(getDescriptor(), TIOCOUTQ, &byteCount);
#endif
  return static_cast<size_t>(byteCount);
}

void Socket::discardOnClose() const {
  setOption(getDescriptor(), SOL_SOCKET, SO_LINGER, linger{.l_onoff = 1, .l_linger = 0});
}

void Socket::sendDatagram(ByteView datagram) const {
  const auto sendOnce = [&] {
    return send(getDescriptor(), datagram.data(), datagram.size(), kSendFlags);
  };
  // The ICMP error of an earlier datagram fails one send and is thereby cleared.
  if (sendOnce() < 0 && isIcmpError(errno)) {
    sendOnce();
  }
}

std::optional<ByteView> Socket::receiveDatagram(std::span<uint8_t> buffer) const {
  const ssize_t receivedCount = recv(getDescriptor(), buffer.data(), buffer.size(), 0);
  if (receivedCount >= 0) {
    return buffer.first(static_cast<size_t>(receivedCount));
  }
  if (isRetryable(errno) || isIcmpError(errno)) {
    return std::nullopt;
  }
  throw CodedError("connectionLost", describeErrno("recv", errno));
}

void BlockingStream::writeAll(ByteView bytes) const {
  while (!bytes.empty()) {
    waitOrThrow(*this, POLLOUT);
    bytes = bytes.subspan(socket.sendSome(bytes));
  }
}

size_t BlockingStream::readSome(std::span<uint8_t> buffer) const {
  waitOrThrow(*this, POLLIN);
  return socket.receiveSome(buffer);
}

Bytes BlockingStream::readExactly(size_t byteCount) const {
  Bytes bytes(byteCount);
  for (size_t offset = 0; offset < byteCount;) {
    offset += readSome(std::span(bytes).subspan(offset));
  }
  return bytes;
}

}  // namespace leeward
