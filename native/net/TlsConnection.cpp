#include "net/TlsConnection.h"

#include <array>

#include "core/Clock.h"
#include "crypto/TlsClient.h"

namespace leeward {
namespace {

constexpr double kCloseTimeoutMs = 500;
constexpr auto kClosePollInterval = std::chrono::milliseconds(10);

using ReadBuffer = std::array<uint8_t, 32768>;

void performHandshake(TlsClient& tls, const BlockingStream& stream) {
  ReadBuffer buffer;
  try {
    while (!tls.continueHandshake()) {
      stream.writeAll(tls.takeCiphertext());
      tls.addCiphertext(std::span(buffer).first(stream.readSome(buffer)));
    }
    stream.writeAll(tls.takeCiphertext());
  } catch (const CodedError& error) {
    if (error.code == "connectionLost") {
      throw CodedError("handshakeReset", std::string("TLS handshake failed: ") + error.what());
    }
    throw;
  }
}

/** Moves bytes between an operation and an established connection. */
class TlsPump {
 public:
  TlsPump(Operation& operation, TlsClient& tls, const Socket& socket)
      : operation_(operation), tls_(tls), socket_(socket) {}

  void run() {
    // Application data may have arrived together with the last handshake message.
    emitPlaintext();
    while (!tls_.isClosedByPeer()) {
      encryptOutgoing();
      sendOrDrain();
      const short events = unsent_.empty() ? POLLIN : POLLIN | POLLOUT;
      std::vector<pollfd> descriptors{{socket_.getDescriptor(), events, 0}};
      operation_.waitForIo(descriptors);
      if ((descriptors[0].revents & ~POLLOUT) != 0) {
        receive();
      }
    }
  }

  /** Delivers the last bytes if the link is alive; otherwise they would arrive late, so resets. */
  void close() {
    encryptOutgoing();
    tls_.shutDown();
    appendBytes(unsent_, tls_.takeCiphertext());
    const double deadlineMs = readClockMs() + kCloseTimeoutMs;
    send();
    while (!unsent_.empty() || socket_.getUnacknowledgedByteCount() > 0) {
      if (readClockMs() >= deadlineMs) {
        socket_.discardOnClose();
        return;
      }
      std::this_thread::sleep_for(kClosePollInterval);
      send();
    }
  }

 private:
  void encryptOutgoing() {
    for (const Bytes& plaintext : operation_.takeOutgoing()) {
      tls_.addPlaintext(plaintext);
    }
    appendBytes(unsent_, tls_.takeCiphertext());
  }

  void send() {
    if (!unsent_.empty()) {
      const auto sentCount = static_cast<ptrdiff_t>(socket_.sendSome(unsent_));
      unsent_.erase(unsent_.begin(), unsent_.begin() + sentCount);
    }
    operation_.setBufferedByteCount(unsent_.size());
  }

  // A server states why it closes, as in a kick, so that is read before a failed send is reported.
  void sendOrDrain() {
    try {
      send();
    } catch (const CodedError&) {
      while (receive()) {
      }
      throw;
    }
  }

  bool receive() {
    const size_t receivedCount = socket_.receiveSome(buffer_);
    tls_.addCiphertext(std::span(buffer_).first(receivedCount));
    emitPlaintext();
    return receivedCount > 0;
  }

  void emitPlaintext() {
    if (Bytes plaintext = tls_.takePlaintext(); !plaintext.empty()) {
      operation_.emit("data", {}, std::move(plaintext));
    }
  }

  Operation& operation_;
  TlsClient& tls_;
  const Socket& socket_;
  Bytes unsent_;
  ReadBuffer buffer_;
};

}  // namespace

void runTlsConnection(Operation& operation, const Dialer& dialer, const TlsOptions& options) {
  const std::string& host = options.target.host;
  validateHost(host);
  TlsClient tls(parseIpLiteral(host) ? "" : host, options.identity, options.expectedFingerprint);

  const Waiter& waiter = operation.getWaiter();
  DialResult dialed = dialer.dial(options.target, waiter, readClockMs() + kDialTimeoutMs);
  const auto socket = std::make_shared<const Socket>(std::move(dialed.socket));
  operation.trackSocket(socket);

  try {
    performHandshake(tls, {*socket, waiter, readClockMs() + options.handshakeTimeoutMs});
    Fields fields{{"fingerprint", options.expectedFingerprint}};
    if (dialed.remoteAddress) {
      fields["remoteAddress"] = dialed.remoteAddress->formatHost();
    }
    operation.emit("open", std::move(fields));

    TlsPump pump(operation, tls, *socket);
    try {
      pump.run();
    } catch (const Cancelled&) {
      pump.close();
      throw;
    }
  } catch (CodedError& error) {
    error.details["reachedServer"] = "true";
    throw;
  }
}

}  // namespace leeward
