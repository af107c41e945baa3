#include <openssl/ssl.h>

#include <csignal>

#include "TestSupport.h"
#include "net/TlsConnection.h"

namespace leeward {
namespace {

/** Runs the client as an operation, and OpenSSL's server on the test's thread. */
class TlsConnectionTest : public testing::Test {
 protected:
  void SetUp() override {
    // The server writes through OpenSSL's socket BIO, which does not suppress the signal.
    std::signal(SIGPIPE, SIG_IGN);

    static const Identity identity = createSelfSignedIdentity("test");
    options.identity = identity;
    options.expectedFingerprint = readCertificateFields(identity.certificatePem).at("sha256");

    const OpenSslPointer<SSL_CTX, SSL_CTX_free> context(SSL_CTX_new(TLS_server_method()));
    const ParsedIdentity parsed = decodeIdentityPem(identity);
    SSL_CTX_use_certificate(context.get(), parsed.certificates[0].get());
    SSL_CTX_use_PrivateKey(context.get(), parsed.key.get());
    SSL_CTX_set_verify(context.get(), SSL_VERIFY_PEER, [](int, X509_STORE_CTX*) { return 1; });
    server.reset(SSL_new(context.get()));
    SSL_set_fd(server.get(), dialer.peer->getDescriptor());
  }

  void TearDown() override { std::signal(SIGPIPE, SIG_DFL); }

  void startClient() {
    client.emplace(1, events, [this](Operation& operation) {
      runTlsConnection(operation, dialer, options);
      return Operation::Result{};
    });
  }

  /** Repeats `call` until it no longer needs the socket, and returns its result. */
  int callServer(const std::function<int()>& call) {
    int result = 0;
    waitUntil([&] {
      ERR_clear_error();
      result = call();
      const int error = SSL_get_error(server.get(), result);
      return error != SSL_ERROR_WANT_READ && error != SSL_ERROR_WANT_WRITE;
    });
    return result;
  }

  bool connect() {
    startClient();
    return callServer([&] { return SSL_accept(server.get()); }) == 1;
  }

  std::string readAtServer() {
    char buffer[64];
    const int length = callServer([&] { return SSL_read(server.get(), buffer, sizeof buffer); });
    return {buffer, static_cast<size_t>(std::max(length, 0))};
  }

  void writeAtServer(const std::string& text) {
    callServer([&] { return SSL_write(server.get(), text.data(), static_cast<int>(text.size())); });
  }

  Event waitFor(const std::string& type) {
    return waitForEvent([&] { return events.takeAll(); }, type);
  }

  FakeDialer dialer;
  TlsOptions options{{"voice.test", 64738}, std::nullopt, ""};
  OpenSslPointer<SSL, SSL_free> server;
  EventQueue events;
  std::optional<Operation> client;
};

TEST_F(TlsConnectionTest, SendsToTheServer) {
  ASSERT_TRUE(connect());

  client->send(viewBytes("ping"));

  EXPECT_EQ(readAtServer(), "ping");
}

TEST_F(TlsConnectionTest, ReceivesFromTheServer) {
  ASSERT_TRUE(connect());

  writeAtServer("pong");

  EXPECT_EQ(waitFor("data").bytes, copyBytes(viewBytes("pong")));
}

TEST_F(TlsConnectionTest, WithholdsTheClientCertificateFromAnotherServer) {
  options.expectedFingerprint = std::string(64, '0');

  EXPECT_FALSE(connect());

  EXPECT_EQ(SSL_get0_peer_certificate(server.get()), nullptr);
  EXPECT_EQ(waitFor("error").fields.at("code"), "certificateChanged");
}

TEST_F(TlsConnectionTest, ReportsASilentServerAsReachedAndTimedOut) {
  options.handshakeTimeoutMs = 10;

  startClient();

  const Fields fields = waitFor("error").fields;
  EXPECT_EQ(fields.at("code"), "timeout");
  EXPECT_EQ(fields.at("reachedServer"), "true");
}

TEST_F(TlsConnectionTest, ReportsACorruptRecord) {
  ASSERT_TRUE(connect());

  dialer.queueReply("\x17\x03\x03\x00\x20"s + std::string(32, 'x'));

  EXPECT_EQ(waitFor("error").fields.at("code"), "tlsFailed");
}

TEST_F(TlsConnectionTest, PausesReadingWhileTheEventQueueIsFull) {
  ASSERT_TRUE(connect());
  events.push({2, "filler", {}, Bytes(EventQueue::kCapacityBytes)});
  // A round trip ends the wait that the client began before the queue was full.
  client->send(viewBytes("first"));
  ASSERT_EQ(readAtServer(), "first");

  writeAtServer("held");
  client->send(viewBytes("second"));
  ASSERT_EQ(readAtServer(), "second");

  for (const Event& event : events.takeAll()) {
    EXPECT_NE(event.type, "data");
  }
  EXPECT_EQ(waitFor("data").bytes, copyBytes(viewBytes("held")));
}

TEST_F(TlsConnectionTest, ClosesAlthoughTheServerReadsNothing) {
  ASSERT_TRUE(connect());
  waitFor("open");
  client->send(Bytes(4 << 20));

  client->cancel();

  waitUntil([&] { return client->isFinished(); });
  EXPECT_TRUE(events.takeAll().empty());
}

}  // namespace
}  // namespace leeward
