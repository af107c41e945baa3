#include "TestSupport.h"
#include "core/BlockingCall.h"

namespace leeward {
namespace {

/** A listener whose accept queue is full, so that Linux leaves further attempts unanswered. */
struct StalledListener : LoopbackSocket {
  StalledListener() : LoopbackSocket(SOCK_STREAM) {
    listen(/*backlog=*/0);
    queuedClient.emplace(Socket::startConnect(address, SOCK_STREAM));
    waitUntilReadable();
  }

  std::optional<Socket> queuedClient;
};

TEST(DialerTest, MovesOnFromAnAddressThatRefuses) {
  const LoopbackSocket refusing(SOCK_STREAM);
  const LoopbackSocket accepting(SOCK_STREAM);
  accepting.listen();

  connectToAny({refusing.address, accepting.address}, Waiter(), getDistantDeadlineMs());

  EXPECT_TRUE(accepting.waitUntilReadable());
}

TEST(DialerTest, MovesOnFromAnAddressThatDoesNotAnswer) {
  const StalledListener stalled;
  const LoopbackSocket accepting(SOCK_STREAM);
  accepting.listen();

  connectToAny({stalled.address, accepting.address}, Waiter(), getDistantDeadlineMs());

  EXPECT_TRUE(accepting.waitUntilReadable());
}

TEST(DialerTest, ReportsTimeoutAtTheDeadline) {
  const StalledListener stalled;

  EXPECT_EQ(getThrownCode([&] { connectToAny({stalled.address}, Waiter(), readClockMs() + 20); }),
            "timeout");
}

TEST(DialerTest, AlternatesAddressFamilies) {
  std::vector<Address> addresses;
  for (const int family : {AF_INET6, AF_INET6, AF_INET6, AF_INET}) {
    addresses.emplace_back().storage.ss_family = static_cast<sa_family_t>(family);
  }

  std::vector<int> families;
  for (const Address& address : interleaveFamilies(addresses)) {
    families.push_back(address.getFamily());
  }

  EXPECT_EQ(families, (std::vector<int>{AF_INET6, AF_INET, AF_INET6, AF_INET6}));
}

TEST(SocketTest, ReportsAClosedPeerWithoutSigpipe) {
  FakeDialer dialer;
  const DialResult result = dialer.dial({}, Waiter(), 0);

  dialer.peer.reset();

  EXPECT_EQ(getThrownCode([&] { result.socket.sendSome(Bytes{1}); }), "connectionLost");
}

TEST(SocketTest, IgnoresAnIcmpErrorOnReceive) {
  const Address closedAddress = LoopbackSocket(SOCK_DGRAM).address;
  const Socket socket = Socket::startConnect(closedAddress, SOCK_DGRAM);
  socket.sendDatagram(Bytes{1});
  ASSERT_TRUE(Waiter().waitFor(socket.getDescriptor(), POLLIN, getDistantDeadlineMs()));

  Bytes buffer(16);
  EXPECT_FALSE(socket.receiveDatagram(buffer));
}

TEST(BlockingCallTest, AbandonsTheCallOnCancellation) {
  const auto release = std::make_shared<WakePipe>();
  const auto blockUntilReleased = [release] {
    return Waiter().waitFor(release->getDescriptor(), POLLIN, kNoDeadline);
  };
  Waiter waiter;

  waiter.cancel();

  EXPECT_THROW(runBlockingCall(waiter, kNoDeadline, blockUntilReleased), Cancelled);
  release->notify();
}

}  // namespace
}  // namespace leeward
