#include "TestSupport.h"
#include "net/ProxyDialer.h"
#include "net/Socks5.h"

namespace leeward {
namespace {

class ProxyTest : public testing::Test {
 protected:
  explicit ProxyTest(Proxy::Type type) : proxy{type, {"proxy.test", 1080}, "", ""} {}

  DialResult dial(const std::string& host = "voice.test") {
    return ProxyDialer(proxy, dialer).dial({host, 64738}, waiter, getDistantDeadlineMs());
  }

  /** Returns the error code when the proxy sends `reply` and then closes. */
  std::string getCodeForReply(const std::string& reply) {
    const FakeDialer replyingDialer;
    replyingDialer.queueReply(reply);
    replyingDialer.endReply();
    return getThrownCode([&] {
      ProxyDialer(proxy, replyingDialer).dial({"voice.test", 1}, waiter, getDistantDeadlineMs());
    });
  }

  std::string getCodeAtDeadline() {
    return getThrownCode([&] {
      ProxyDialer(proxy, dialer).dial({"voice.test", 1}, waiter, readClockMs() + 10);
    });
  }

  Proxy proxy;
  FakeDialer dialer;
  Waiter waiter;
};

struct HttpProxyTest : ProxyTest {
  HttpProxyTest() : ProxyTest(Proxy::Type::kHttp) {}
};

struct Socks5ProxyTest : ProxyTest {
  Socks5ProxyTest() : ProxyTest(Proxy::Type::kSocks5) {}
};

const std::string kHttpSuccess = "HTTP/1.0 200 OK\r\nProxy-agent: test\r\n\r\n";
const std::string kSocksNoAuthentication = "\x05\x00"s;
const std::string kSocksSuccess = "\x05\x00\x00\x01\x00\x00\x00\x00\x04\x39"s;

TEST_F(HttpProxyTest, DialsOnlyTheProxyAndLeavesTheNameToIt) {
  dialer.queueReply(kHttpSuccess);

  dial();

  EXPECT_EQ(dialer.dialedHosts, std::vector{"proxy.test"s});
  EXPECT_EQ(dialer.takeRequest(),
            "CONNECT voice.test:64738 HTTP/1.1\r\nHost: voice.test:64738\r\n\r\n");
}

TEST_F(HttpProxyTest, BracketsAnIpv6Literal) {
  dialer.queueReply(kHttpSuccess);

  dial("2001:db8::1");

  EXPECT_TRUE(dialer.takeRequest().starts_with("CONNECT [2001:db8::1]:64738 "));
}

TEST_F(HttpProxyTest, SendsBasicCredentials) {
  proxy.username = "rider";
  proxy.password = "secret";
  dialer.queueReply(kHttpSuccess);

  dial();

  EXPECT_TRUE(
      dialer.takeRequest().ends_with("Proxy-Authorization: Basic cmlkZXI6c2VjcmV0\r\n\r\n"));
}

TEST_F(HttpProxyTest, LeavesBytesAfterTheHeaderUnread) {
  dialer.queueReply(kHttpSuccess + "tls");

  const DialResult result = dial();

  Bytes buffer(16);
  EXPECT_EQ(result.socket.receiveSome(buffer), 3u);
}

TEST_F(HttpProxyTest, MapsStatusToErrorCode) {
  EXPECT_EQ(getCodeForReply("HTTP/1.1 407 No\r\n\r\n"), "proxyAuthFailed");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 403 No\r\n\r\n"), "proxyRefused");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 503 No\r\n\r\n"), "proxyTargetUnreachable");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 400 No\r\n\r\n"), "proxyProtocol");
}

TEST_F(HttpProxyTest, RejectsMalformedResponses) {
  EXPECT_EQ(getCodeForReply("SSH-2.0\r\n\r\n"), "proxyProtocol");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 OK\r\n\r\n"), "proxyProtocol");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 200 OK\r\n"), "proxyProtocol");
}

TEST_F(HttpProxyTest, RejectsAnOversizedHeader) {
  EXPECT_EQ(getCodeForReply("HTTP/1.1 200 " + std::string(20000, 'a') + "\r\n\r\n"),
            "proxyProtocol");
}

TEST_F(HttpProxyTest, RejectsAHostWithALineBreakBeforeDialling) {
  EXPECT_EQ(getThrownCode([&] { dial("voice.test\r\n"); }), "hostNotFound");
  EXPECT_TRUE(dialer.dialedHosts.empty());
}

TEST_F(HttpProxyTest, AttributesATimeoutToTheTarget) {
  EXPECT_EQ(getCodeAtDeadline(), "proxyTargetUnreachable");
}

TEST_F(HttpProxyTest, ReportsAnUnreachableProxyAndDialsNothingElse) {
  dialer.failureCode = "refused";

  EXPECT_EQ(getThrownCode([&] { dial(); }), "proxyUnreachable");
  EXPECT_EQ(dialer.dialedHosts, std::vector{"proxy.test"s});
}

TEST_F(Socks5ProxyTest, LeavesTheNameToTheProxy) {
  dialer.queueReply(kSocksNoAuthentication + kSocksSuccess);

  dial();

  EXPECT_EQ(dialer.takeRequest(), "\x05\x01\x00"s + "\x05\x01\x00\x03\x0avoice.test\xfc\xe2"s);
}

TEST_F(Socks5ProxyTest, SendsTheUsernameAndPassword) {
  proxy.username = "rider";
  proxy.password = "secret";
  dialer.queueReply("\x05\x02\x01\x00"s + kSocksSuccess);

  dial();

  EXPECT_TRUE(dialer.takeRequest().starts_with("\x05\x02\x00\x02\x01\x05rider\x06secret"s));
}

TEST_F(Socks5ProxyTest, RejectsAPasswordThatDoesNotFitItsLengthByte) {
  proxy.username = "rider";
  proxy.password = std::string(256, 'p');

  EXPECT_EQ(getCodeForReply("\x05\x02\x01\x00"s + kSocksSuccess), "proxyAuthFailed");
}

TEST_F(Socks5ProxyTest, MapsRepliesToErrorCode) {
  EXPECT_EQ(getCodeForReply("\x05\xff"), "proxyAuthFailed");
  EXPECT_EQ(getCodeForReply(kSocksNoAuthentication + "\x05\x02"), "proxyRefused");
  EXPECT_EQ(getCodeForReply(kSocksNoAuthentication + "\x05\x05"), "proxyTargetUnreachable");
  EXPECT_EQ(getCodeForReply("HTTP/1.1 400 No\r\n\r\n"), "proxyProtocol");
}

TEST_F(Socks5ProxyTest, RejectsEveryTruncationOfAReply) {
  const std::string reply = kSocksNoAuthentication + "\x05\x00\x00\x03\x04host\x04\x39"s;

  EXPECT_EQ(getCodeForReply(reply), "");
  for (size_t length = 0; length < reply.size(); length++) {
    EXPECT_EQ(getCodeForReply(reply.substr(0, length)), "proxyProtocol") << length;
  }
}

TEST_F(Socks5ProxyTest, AttributesAnUnansweredGreetingToTheProtocol) {
  EXPECT_EQ(getCodeAtDeadline(), "proxyProtocol");
}

TEST_F(Socks5ProxyTest, UsesTheProxyHostForAnUnspecifiedRelayAddress) {
  dialer.queueReply(kSocksNoAuthentication + kSocksSuccess);

  const auto association = ProxyDialer(proxy, dialer).associateUdp(waiter, getDistantDeadlineMs());

  EXPECT_EQ(association.relay.host, "proxy.test");
  EXPECT_EQ(association.relay.port, 1081);
}

TEST(Socks5DatagramTest, RoundTripsEachAddressType) {
  for (const char* host : {"192.0.2.1", "2001:db8::1", "voice.test"}) {
    Bytes datagram = socks5::createDatagramHeader({host, 64738});
    appendBytes(datagram, Bytes{7, 8});

    EXPECT_EQ(copyBytes(socks5::getDatagramPayload(datagram).value()), (Bytes{7, 8})) << host;
  }
}

TEST(Socks5DatagramTest, DropsEveryTruncationOfAHeader) {
  const Bytes header = socks5::createDatagramHeader({"voice.test", 64738});

  for (size_t length = 0; length < header.size(); length++) {
    EXPECT_FALSE(socks5::getDatagramPayload(ByteView(header).first(length))) << length;
  }
}

TEST(Socks5DatagramTest, DropsAFragment) {
  EXPECT_FALSE(socks5::getDatagramPayload(Bytes{0, 0, 1, 1, 192, 0, 2, 1, 0, 80, 7}));
}

}  // namespace
}  // namespace leeward
