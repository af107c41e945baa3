#include "core/Core.h"

#include <openssl/crypto.h>

#include "core/Clock.h"
#include "crypto/Certificates.h"
#include "crypto/Pkcs12.h"
#include "net/ProxyDialer.h"
#include "net/SrvLookup.h"
#include "net/TlsConnection.h"
#include "net/UdpChannel.h"

namespace leeward {
namespace {

constexpr int kTimerOperationId = 0;

Endpoint parseEndpoint(std::string host, int port) {
  if (port < 1 || port > UINT16_MAX) {
    throw CodedError("unreachable", "port " + std::to_string(port) + " is outside 1 to 65535");
  }
  return {std::move(host), static_cast<uint16_t>(port)};
}

std::optional<Proxy> parseProxy(const Fields& fields) {
  if (fields.empty()) {
    return std::nullopt;
  }
  const std::string& type = fields.at("type");
  if (type != "http" && type != "socks5") {
    throw CodedError("proxyProtocol", "proxy type must be http or socks5, not " + type);
  }
  return Proxy{type == "http" ? Proxy::Type::kHttp : Proxy::Type::kSocks5,
               parseEndpoint(fields.at("host"), std::stoi(fields.at("port"))),
               fields.at("username"), fields.at("password")};
}

Identity parseIdentity(const Fields& fields) {
  return {fields.at("certificatePem"), fields.at("privateKeyPem")};
}

Fields formatIdentity(const Identity& identity) {
  return {{"certificatePem", identity.certificatePem}, {"privateKeyPem", identity.privateKeyPem}};
}

template <typename Codec>
Codec& findCodec(std::map<int, Codec>& codecs, int id) {
  const auto entry = codecs.find(id);
  if (entry == codecs.end()) {
    throw std::invalid_argument("codec " + std::to_string(id) + " is closed");
  }
  return entry->second;
}

}  // namespace

Core::Core() : timer_([this] { events_.push({kTimerOperationId, "timer", {}, {}}); }) {
  // iOS ends an app with exit(), where OpenSSL would free state that worker threads still use.
  OPENSSL_init_crypto(OPENSSL_INIT_NO_ATEXIT, nullptr);
}

Core::~Core() {
  events_.setListener(nullptr);
  // Cancel all before the first join, so that the threads unwind in parallel.
  for (const auto& entry : operations_) {
    entry.second->cancel();
  }
}

void Core::setEventListener(std::function<void()> listener) {
  events_.setListener(std::move(listener));
}

std::vector<Event> Core::takeEvents() {
  std::erase_if(closedOperations_, [](const auto& operation) { return operation->isFinished(); });
  return events_.takeAll();
}

double Core::getTimeMs() {
  return readClockMs();
}

void Core::setTimer(double deadlineMs) {
  isTimerSet_ = true;
  timer_.setDeadline(deadlineMs);
}

void Core::clearTimer() {
  isTimerSet_ = false;
  timer_.setDeadline(std::nullopt);
}

int Core::connectTls(std::string host, int port, Fields proxy, Fields identity,
                     std::string expectedFingerprint) {
  return startOperation([=](Operation& operation) {
    TlsOptions options{parseEndpoint(host, port), std::nullopt, expectedFingerprint};
    if (!identity.empty()) {
      options.identity = parseIdentity(identity);
    }
    const DirectDialer directDialer;
    if (const auto parsedProxy = parseProxy(proxy)) {
      runTlsConnection(operation, ProxyDialer(*parsedProxy, directDialer), options);
    } else {
      runTlsConnection(operation, directDialer, options);
    }
    return Operation::Result{};
  });
}

int Core::openUdp(std::string host, int port, Fields proxy) {
  return startOperation([=](Operation& operation) -> Operation::Result {
    const Endpoint target = parseEndpoint(host, port);
    if (const auto parsedProxy = parseProxy(proxy)) {
      const DirectDialer directDialer;
      runProxiedUdpChannel(operation, ProxyDialer(*parsedProxy, directDialer), target);
    }
    runDirectUdpChannel(operation, target);
  });
}

int Core::resolveSrv(std::string name, std::string dnsHost, int dnsPort) {
  return startOperation([=](Operation& operation) {
    const auto dnsServer =
        dnsHost.empty() ? std::nullopt : std::optional(parseEndpoint(dnsHost, dnsPort));
    for (const SrvRecord& record : lookUpSrv(name, dnsServer, operation.getWaiter())) {
      operation.emit("record", {{"host", record.host},
                                {"port", std::to_string(record.port)},
                                {"priority", std::to_string(record.priority)},
                                {"weight", std::to_string(record.weight)}});
    }
    return Operation::Result{};
  });
}

void Core::send(int operationId, ByteView bytes) {
  if (const auto entry = operations_.find(operationId); entry != operations_.end()) {
    entry->second->send(bytes);
  }
}

double Core::getPendingByteCount(int operationId) {
  const auto entry = operations_.find(operationId);
  return entry == operations_.end() ? 0 : static_cast<double>(entry->second->getPendingByteCount());
}

int Core::generateIdentity(std::string commonName) {
  return startOperation([=](Operation&) {
    return Operation::Result{formatIdentity(createSelfSignedIdentity(commonName))};
  });
}

int Core::describeCertificate(std::string certificatePem) {
  return startOperation(
      [=](Operation&) { return Operation::Result{readCertificateFields(certificatePem)}; });
}

int Core::exportPkcs12(Fields identity, std::string password) {
  return startOperation([=](Operation&) {
    return Operation::Result{{}, encodePkcs12(parseIdentity(identity), password)};
  });
}

int Core::importPkcs12(ByteView bytes, std::string password) {
  return startOperation([archive = copyBytes(bytes), password](Operation&) {
    return Operation::Result{formatIdentity(decodePkcs12(archive, password))};
  });
}

int Core::createEncoder() {
  return encoders_.try_emplace(++lastId_).first->first;
}

void Core::configureEncoder(int encoderId, int bitrate, int expectedLossPercent) {
  findCodec(encoders_, encoderId).configure(bitrate, expectedLossPercent);
}

Bytes Core::encode(int encoderId, std::span<const float> pcm) {
  return findCodec(encoders_, encoderId).encode(pcm);
}

int Core::createDecoder() {
  return decoders_.try_emplace(++lastId_).first->first;
}

int Core::decode(int decoderId, ByteView packet, std::span<float> output) {
  return findCodec(decoders_, decoderId).decode(packet, output);
}

int Core::recover(int decoderId, ByteView nextPacket, std::span<float> output, int sampleCount) {
  return findCodec(decoders_, decoderId).recover(nextPacket, output, sampleCount);
}

void Core::close(int id) {
  encoders_.erase(id);
  decoders_.erase(id);
  if (auto entry = operations_.extract(id)) {
    // Joining here could block the JavaScript thread; takeEvents() joins once it has finished.
    entry.mapped()->cancel();
    closedOperations_.push_back(std::move(entry.mapped()));
  }
}

int Core::startOperation(Operation::Task task) {
  const int id = ++lastId_;
  operations_.emplace(id, std::make_unique<Operation>(id, events_, std::move(task)));
  return id;
}

}  // namespace leeward
