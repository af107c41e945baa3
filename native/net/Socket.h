#pragma once

#include "net/Address.h"

namespace leeward {

/** A non-blocking socket that never raises SIGPIPE. */
class Socket {
 public:
  explicit Socket(int descriptor);

  /** Starts to connect a SOCK_STREAM or SOCK_DGRAM socket. Throws if that fails at once. */
  static Socket startConnect(const Address& address, int type);

  /** Call when the socket has become writable. Throws if the connection was not established. */
  void finishConnect() const;

  int getDescriptor() const { return descriptor_.get(); }

  // Streams. Both throw connectionLost on an error or at the end of the stream, and return 0 where
  // they would block.
  size_t sendSome(ByteView bytes) const;
  size_t receiveSome(std::span<uint8_t> buffer) const;

  /** The size of the kernel's send queue. */
  size_t getUnacknowledgedByteCount() const;

  /** Makes closing reset the connection, instead of delivering the send queue later. */
  void discardOnClose() const;

  /** A datagram that cannot be sent now is dropped, as the network might drop it. */
  void sendDatagram(ByteView datagram) const;

  /** Returns nothing when no datagram waits or an ICMP error does; throws if the socket is dead. */
  std::optional<ByteView> receiveDatagram(std::span<uint8_t> buffer) const;

 private:
  FileDescriptor descriptor_;
};

/** Sequential reads and writes for a handshake. They throw timeout when `deadlineMs` expires. */
struct BlockingStream {
  const Socket& socket;
  const Waiter& waiter;
  double deadlineMs;

  void writeAll(ByteView bytes) const;
  size_t readSome(std::span<uint8_t> buffer) const;
  Bytes readExactly(size_t byteCount) const;
};

}  // namespace leeward
