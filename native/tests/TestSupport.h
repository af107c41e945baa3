#pragma once

#include <gtest/gtest.h>
#include <netinet/in.h>

#include <optional>
#include <random>

#include "core/Clock.h"
#include "core/Operation.h"
#include "net/Dialer.h"

namespace leeward {

using namespace std::string_literals;

/** A deadline that only a failing test reaches. */
inline double getDistantDeadlineMs() {
  return readClockMs() + 30000;
}

/** Returns the code of the CodedError that `function` throws, or "" if it throws none. */
inline std::string getThrownCode(const std::function<void()>& function) {
  try {
    function();
  } catch (const CodedError& error) {
    return error.code;
  }
  return "";
}

inline void waitUntil(const std::function<bool()>& isTrue) {
  const double deadlineMs = getDistantDeadlineMs();
  while (!isTrue()) {
    if (readClockMs() > deadlineMs) {
      throw std::runtime_error("waitUntil timed out");
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
  }
}

/** Returns the first event of `type` that `takeEvents` yields, and discards the others. */
inline Event waitForEvent(const std::function<std::vector<Event>()>& takeEvents,
                          const std::string& type) {
  std::optional<Event> match;
  waitUntil([&] {
    for (Event& event : takeEvents()) {
      if (!match && event.type == type) {
        match = std::move(event);
      }
    }
    return match.has_value();
  });
  return *match;
}

/** Truncates `bytes` at random and overwrites a few of them. */
inline Bytes corruptBytes(Bytes bytes, std::mt19937& random) {
  for (int count = 0; count < 3; count++) {
    bytes[random() % bytes.size()] = static_cast<uint8_t>(random());
  }
  const size_t length = random() % 2 == 0 ? bytes.size() : random() % bytes.size();
  // An exact allocation lets AddressSanitizer detect a read past the end.
  return copyBytes(ByteView(bytes).first(length));
}

/** Connects to no network: dial() returns one end of a socket pair, and the test has the other. */
class FakeDialer : public Dialer {
 public:
  FakeDialer() {
    int ends[2];
    EXPECT_EQ(socketpair(AF_UNIX, SOCK_STREAM, 0, ends), 0);
    client_.emplace(ends[0]);
    peer.emplace(ends[1]);
  }

  DialResult dial(const Endpoint& target, const Waiter&, double) const override {
    dialedHosts.push_back(target.host);
    if (failureCode) {
      throw CodedError(*failureCode, "FakeDialer failed on request");
    }
    return {std::move(*client_), std::nullopt};
  }

  void queueReply(const std::string& reply) const {
    EXPECT_EQ(peer->sendSome(viewBytes(reply)), reply.size());
  }

  void endReply() const { shutdown(peer->getDescriptor(), SHUT_WR); }

  std::string takeRequest() const {
    Bytes buffer(4096);
    buffer.resize(peer->receiveSome(buffer));
    return {buffer.begin(), buffer.end()};
  }

  std::optional<Socket> peer;
  std::optional<std::string> failureCode;
  mutable std::vector<std::string> dialedHosts;

 private:
  mutable std::optional<Socket> client_;
};

/** A socket bound to a free loopback port. A stream socket refuses connections until listen(). */
class LoopbackSocket {
 public:
  explicit LoopbackSocket(int type) : socket(::socket(AF_INET, type, 0)) {
    auto& ipv4 = reinterpret_cast<sockaddr_in&>(address.storage);
    ipv4.sin_family = AF_INET;
    ipv4.sin_addr.s_addr = htonl(INADDR_LOOPBACK);
    address.length = sizeof ipv4;
    EXPECT_EQ(bind(socket.getDescriptor(), address.get(), address.length), 0);
    getsockname(socket.getDescriptor(), reinterpret_cast<sockaddr*>(&ipv4), &address.length);
    port = ntohs(ipv4.sin_port);
  }

  void listen(int backlog = 16) const { EXPECT_EQ(::listen(socket.getDescriptor(), backlog), 0); }

  bool waitUntilReadable(double deadlineMs = getDistantDeadlineMs()) const {
    return Waiter().waitFor(socket.getDescriptor(), POLLIN, deadlineMs);
  }

  Socket socket;
  Address address{};
  uint16_t port = 0;
};

}  // namespace leeward
