#include "crypto/TlsClient.h"

namespace leeward {
namespace {

// 112 bits of security. OpenSSL's default differs between builds.
constexpr int kSecurityLevel = 2;

void useIdentity(SSL_CTX* context, const Identity& identity) {
  ParsedIdentity parsed;
  try {
    parsed = decodeIdentityPem(identity);
  } catch (const CodedError& error) {
    throw CodedError("tlsFailed", error.what());
  }
  if (!SSL_CTX_use_certificate(context, parsed.certificates[0].get()) ||
      !SSL_CTX_use_PrivateKey(context, parsed.key.get())) {
    throw takeOpenSslError("tlsFailed", "loading the client certificate");
  }
  for (size_t index = 1; index < parsed.certificates.size(); index++) {
    if (!SSL_CTX_add1_chain_cert(context, parsed.certificates[index].get())) {
      throw takeOpenSslError("tlsFailed", "loading an issuer certificate");
    }
  }
}

}  // namespace

TlsClient::TlsClient(const std::string& serverName, const std::optional<Identity>& identity,
                     std::string expectedFingerprint)
    : expectedFingerprint_(std::move(expectedFingerprint)) {
  const OpenSslPointer<SSL_CTX, SSL_CTX_free> context(SSL_CTX_new(TLS_client_method()));
  if (!context) {
    throw takeOpenSslError("tlsFailed", "SSL_CTX_new");
  }
  SSL_CTX_set_min_proto_version(context.get(), TLS1_2_VERSION);
  SSL_CTX_set_security_level(context.get(), kSecurityLevel);
  // An anonymous cipher suite has no certificate and would skip the fingerprint check.
  SSL_CTX_set_cipher_list(context.get(), "HIGH:!aNULL:!PSK:!SRP");
  SSL_CTX_set_options(context.get(), SSL_OP_NO_RENEGOTIATION);
  SSL_CTX_set_verify(context.get(), SSL_VERIFY_PEER, nullptr);
  SSL_CTX_set_cert_verify_callback(context.get(), verifyCertificate, this);
  if (identity) {
    useIdentity(context.get(), *identity);
  }

  ssl_.reset(SSL_new(context.get()));
  if (!ssl_) {
    throw takeOpenSslError("tlsFailed", "SSL_new");
  }
  SSL_set_bio(ssl_.get(), BIO_new(BIO_s_mem()), BIO_new(BIO_s_mem()));
  SSL_set_connect_state(ssl_.get());
  if (!serverName.empty()) {
    SSL_set_tlsext_host_name(ssl_.get(), serverName.c_str());
  }
}

bool TlsClient::continueHandshake() {
  ERR_clear_error();
  const int result = SSL_do_handshake(ssl_.get());
  if (result == 1) {
    return true;
  }
  if (rejectedFingerprint_) {
    throw CodedError(expectedFingerprint_.empty() ? "certificateUntrusted" : "certificateChanged",
                     "the server's fingerprint differs from expectedFingerprint",
                     {{"fingerprint", *rejectedFingerprint_}});
  }
  if (SSL_get_error(ssl_.get(), result) != SSL_ERROR_WANT_READ) {
    throw takeOpenSslError("tlsFailed", "TLS handshake");
  }
  return false;
}

void TlsClient::addCiphertext(ByteView ciphertext) {
  BIO_write(SSL_get_rbio(ssl_.get()), ciphertext.data(), static_cast<int>(ciphertext.size()));
}

Bytes TlsClient::takeCiphertext() {
  return drainBio(SSL_get_wbio(ssl_.get()));
}

void TlsClient::addPlaintext(ByteView plaintext) {
  if (!plaintext.empty() &&
      SSL_write(ssl_.get(), plaintext.data(), static_cast<int>(plaintext.size())) <= 0) {
    throw takeOpenSslError("tlsFailed", "SSL_write");
  }
}

Bytes TlsClient::takePlaintext() {
  ERR_clear_error();
  Bytes plaintext;
  uint8_t record[SSL3_RT_MAX_PLAIN_LENGTH];
  int result;
  while ((result = SSL_read(ssl_.get(), record, sizeof record)) > 0) {
    appendBytes(plaintext, {record, static_cast<size_t>(result)});
  }
  const int error = SSL_get_error(ssl_.get(), result);
  if (error != SSL_ERROR_WANT_READ && error != SSL_ERROR_ZERO_RETURN) {
    throw takeOpenSslError("tlsFailed", "SSL_read");
  }
  return plaintext;
}

void TlsClient::shutDown() {
  SSL_shutdown(ssl_.get());
}

bool TlsClient::isClosedByPeer() const {
  return (SSL_get_shutdown(ssl_.get()) & SSL_RECEIVED_SHUTDOWN) != 0;
}

// Replaces chain validation: Mumble servers are mostly self-signed, so the pin is the only trust.
int TlsClient::verifyCertificate(X509_STORE_CTX* store, void* self) {
  auto& client = *static_cast<TlsClient*>(self);
  const std::string fingerprint = getFingerprint(X509_STORE_CTX_get0_cert(store), EVP_sha256());
  if (!fingerprint.empty() && fingerprint == client.expectedFingerprint_) {
    return 1;
  }
  client.rejectedFingerprint_ = fingerprint;
  X509_STORE_CTX_set_error(store, X509_V_ERR_CERT_REJECTED);
  return 0;
}

}  // namespace leeward
