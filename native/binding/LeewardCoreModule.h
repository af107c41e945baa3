#pragma once

#include <LeewardSpecsJSI.h>

#include "binding/JsiConversions.h"
#include "core/Core.h"

namespace leeward {

/** Exposes Core to React Native. It is destroyed with its runtime, so a reload closes everything.
 */
class LeewardCoreModule : public facebook::react::NativeLeewardCoreCxxSpec<LeewardCoreModule> {
 public:
  using Runtime = facebook::jsi::Runtime;

  /** Adds the module to the global map in which both platforms look up C++ modules. */
  static void registerModule();

  explicit LeewardCoreModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
      : NativeLeewardCoreCxxSpec(std::move(jsInvoker)) {}

  void setEventListener(Runtime&, facebook::react::AsyncCallback<> listener) {
    core_.setEventListener([listener] { listener.call(); });
  }
  facebook::jsi::Array takeEvents(Runtime& runtime);

  double getTimeMs(Runtime&) { return core_.getTimeMs(); }
  void setTimer(Runtime&, double deadlineMs) { core_.setTimer(deadlineMs); }
  void clearTimer(Runtime&) { core_.clearTimer(); }

  int connectTls(Runtime&, std::string host, int port, Fields proxy, Fields identity,
                 std::string expectedFingerprint) {
    return core_.connectTls(host, port, proxy, identity, expectedFingerprint);
  }
  int openUdp(Runtime&, std::string host, int port, Fields proxy) {
    return core_.openUdp(host, port, proxy);
  }
  int resolveSrv(Runtime&, std::string name, std::string dnsHost, int dnsPort) {
    return core_.resolveSrv(name, dnsHost, dnsPort);
  }
  void send(Runtime&, int operationId, ByteView bytes) { core_.send(operationId, bytes); }
  double getPendingByteCount(Runtime&, int operationId) {
    return core_.getPendingByteCount(operationId);
  }

  int generateIdentity(Runtime&, std::string commonName) {
    return core_.generateIdentity(commonName);
  }
  int describeCertificate(Runtime&, std::string certificatePem) {
    return core_.describeCertificate(certificatePem);
  }
  int exportPkcs12(Runtime&, Fields identity, std::string password) {
    return core_.exportPkcs12(identity, password);
  }
  int importPkcs12(Runtime&, ByteView bytes, std::string password) {
    return core_.importPkcs12(bytes, password);
  }

  int createEncoder(Runtime&) { return core_.createEncoder(); }
  void configureEncoder(Runtime&, int encoderId, int bitrate, int expectedLossPercent) {
    core_.configureEncoder(encoderId, bitrate, expectedLossPercent);
  }
  facebook::jsi::Object encode(Runtime& runtime, int encoderId, std::span<const float> pcm) {
    return createArrayBuffer(runtime, core_.encode(encoderId, pcm));
  }

  int createDecoder(Runtime&) { return core_.createDecoder(); }
  int decode(Runtime&, int decoderId, ByteView packet, std::span<float> output) {
    return core_.decode(decoderId, packet, output);
  }
  int recover(Runtime&, int decoderId, ByteView nextPacket, std::span<float> output,
              int sampleCount) {
    return core_.recover(decoderId, nextPacket, output, sampleCount);
  }

  void close(Runtime&, int id) { core_.close(id); }

 private:
  Core core_;
};

}  // namespace leeward
