#pragma once

#include <openssl/ssl.h>

#include <optional>

#include "crypto/Certificates.h"

namespace leeward {

/** The client side of TLS 1.2 and 1.3 over memory buffers; the caller owns the socket. */
class TlsClient {
 public:
  /** `serverName` is sent as SNI unless it is empty. Throws tlsFailed for an unusable identity. */
  TlsClient(const std::string& serverName, const std::optional<Identity>& identity,
            std::string expectedFingerprint);
  TlsClient(const TlsClient&) = delete;
  TlsClient& operator=(const TlsClient&) = delete;

  /**
   * Returns false while the handshake needs more ciphertext. Throws certificateUntrusted or
   * certificateChanged before the client's certificate has been written, or tlsFailed.
   */
  bool continueHandshake();

  void addCiphertext(ByteView ciphertext);
  Bytes takeCiphertext();
  void addPlaintext(ByteView plaintext);
  Bytes takePlaintext();

  void shutDown();
  bool isClosedByPeer() const;

 private:
  static int verifyCertificate(X509_STORE_CTX* store, void* self);

  const std::string expectedFingerprint_;
  std::optional<std::string> rejectedFingerprint_;
  OpenSslPointer<SSL, SSL_free> ssl_;
};

}  // namespace leeward
