#include "TestSupport.h"
#include "core/Core.h"

namespace leeward {
namespace {

Event waitForCoreEvent(Core& core, const std::string& type) {
  return waitForEvent([&] { return core.takeEvents(); }, type);
}

TEST(CoreTest, FiresTheTimerNoEarlierThanItsDeadline) {
  Core core;
  const double deadlineMs = core.getTimeMs() + 20;

  core.setTimer(deadlineMs);

  waitForCoreEvent(core, "timer");
  EXPECT_GE(core.getTimeMs(), deadlineMs);
}

TEST(CoreTest, ReplacesALaterDeadline) {
  Core core;
  core.setTimer(kNoDeadline);

  core.setTimer(0);

  EXPECT_EQ(waitForCoreEvent(core, "timer").operationId, 0);
}

TEST(CoreTest, IsActiveUntilItsOperationIsClosed) {
  const LoopbackSocket server(SOCK_DGRAM);
  Core core;

  const int id = core.openUdp("127.0.0.1", server.port, {});
  EXPECT_TRUE(core.isActive());
  core.close(id);

  EXPECT_FALSE(core.isActive());
}

TEST(CoreTest, ReportsAnUnknownProxyTypeAndSendsNothingDirectly) {
  const LoopbackSocket server(SOCK_DGRAM);
  Core core;

  core.send(core.openUdp("127.0.0.1", server.port, {{"type", "socks4"}}), Bytes{1});

  EXPECT_EQ(waitForCoreEvent(core, "error").fields.at("code"), "proxyProtocol");
  EXPECT_FALSE(server.waitUntilReadable(readClockMs() + 10));
}

TEST(CoreTest, ClosesOpenSocketsWhenItIsDestroyed) {
  const LoopbackSocket tcpServer(SOCK_STREAM);
  const LoopbackSocket udpServer(SOCK_DGRAM);
  tcpServer.listen();
  std::optional<Core> core(std::in_place);
  core->setTimer(kNoDeadline);
  core->resolveSrv("_mumble._tcp.voice.test", "127.0.0.1", udpServer.port);
  core->openUdp("127.0.0.1", udpServer.port, {});
  core->connectTls("127.0.0.1", tcpServer.port, {}, {}, "");
  ASSERT_TRUE(tcpServer.waitUntilReadable());
  const Socket accepted(accept(tcpServer.socket.getDescriptor(), nullptr, nullptr));

  core.reset();

  const Waiter waiter;
  const BlockingStream stream{accepted, waiter, getDistantDeadlineMs()};
  EXPECT_EQ(getThrownCode([&] { stream.readExactly(1 << 16); }), "connectionLost");
}

TEST(CoreTest, DecodesCorruptPacketsWithinTheOutput) {
  Core core;
  const int decoderId = core.createDecoder();
  const Bytes packet = core.encode(core.createEncoder(), std::vector<float>(960, 0.1f));
  std::vector<float> output(5760);
  std::mt19937 random(1);

  for (int run = 0; run < 500; run++) {
    const int sampleCount = core.decode(decoderId, corruptBytes(packet, random), output);
    EXPECT_TRUE(sampleCount >= 0 && sampleCount <= 5760) << sampleCount;
  }
}

TEST(EventQueueTest, NotifiesOncePerBatch) {
  EventQueue events;
  int notificationCount = 0;
  events.setListener([&] { notificationCount++; });

  events.push({});
  events.push({});
  events.takeAll();
  events.push({});

  EXPECT_EQ(notificationCount, 2);
}

TEST(EventQueueTest, NotifiesALateListener) {
  EventQueue events;
  bool isNotified = false;
  events.push({});

  events.setListener([&] { isNotified = true; });

  EXPECT_TRUE(isNotified);
}

}  // namespace
}  // namespace leeward
