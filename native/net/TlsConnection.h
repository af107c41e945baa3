#pragma once

#include "core/Operation.h"
#include "crypto/Certificates.h"
#include "net/Dialer.h"

namespace leeward {

struct TlsOptions {
  Endpoint target;
  std::optional<Identity> identity;
  /** Lowercase hexadecimal SHA-256 of the server's certificate; empty if none is trusted yet. */
  std::string expectedFingerprint;
  double handshakeTimeoutMs = 10000;
};

/**
 * Emits `open` after the handshake, then sends what the operation queues and emits `data`. Returns
 * when the server ends TLS in order. An error has the detail `reachedServer` once dialling is over.
 */
void runTlsConnection(Operation& operation, const Dialer& dialer, const TlsOptions& options);

}  // namespace leeward
