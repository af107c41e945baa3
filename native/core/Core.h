#pragma once

#include "codec/OpusCodec.h"
#include "core/DeadlineTimer.h"
#include "core/Operation.h"

namespace leeward {

/**
 * The methods that both bindings expose, documented in specs/NativeLeewardCore.js. All are called
 * from the JavaScript thread. Destruction closes everything and joins the worker threads.
 */
class Core {
 public:
  Core();
  ~Core();

  void setEventListener(std::function<void()> listener);
  std::vector<Event> takeEvents();

  double getTimeMs();
  void setTimer(double deadlineMs);
  void clearTimer();

  int connectTls(std::string host, int port, Fields proxy, Fields identity,
                 std::string expectedFingerprint);
  int openUdp(std::string host, int port, Fields proxy);
  int resolveSrv(std::string name, std::string dnsHost, int dnsPort);
  void send(int operationId, ByteView bytes);
  double getPendingByteCount(int operationId);

  int generateIdentity(std::string commonName);
  int describeCertificate(std::string certificatePem);
  int exportPkcs12(Fields identity, std::string password);
  int importPkcs12(ByteView bytes, std::string password);

  int createEncoder();
  void configureEncoder(int encoderId, int bitrate, int expectedLossPercent);
  Bytes encode(int encoderId, std::span<const float> pcm);
  int createDecoder();
  int decode(int decoderId, ByteView packet, std::span<float> output);
  int recover(int decoderId, ByteView nextPacket, std::span<float> output, int sampleCount);

  void close(int id);

  /** True while an event can still arrive; the Node binding keeps its process alive meanwhile. */
  bool isActive() const { return isTimerSet_ || !operations_.empty(); }

 private:
  int startOperation(Operation::Task task);

  int lastId_ = 0;
  bool isTimerSet_ = false;
  EventQueue events_;
  DeadlineTimer timer_;
  std::map<int, std::unique_ptr<Operation>> operations_;
  std::vector<std::unique_ptr<Operation>> closedOperations_;
  std::map<int, VoiceEncoder> encoders_;
  std::map<int, VoiceDecoder> decoders_;
};

}  // namespace leeward
