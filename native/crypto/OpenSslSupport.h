#pragma once

#include <openssl/err.h>
#include <openssl/evp.h>
#include <openssl/x509.h>

#include <memory>

#include "core/Bytes.h"
#include "core/CodedError.h"

namespace leeward {

template <auto freeObject>
struct OpenSslDeleter {
  template <typename Object>
  void operator()(Object* object) const {
    freeObject(object);
  }
};

template <typename Object, auto freeObject>
using OpenSslPointer = std::unique_ptr<Object, OpenSslDeleter<freeObject>>;

using BioPointer = OpenSslPointer<BIO, BIO_free>;
using CertificatePointer = OpenSslPointer<X509, X509_free>;
using KeyPointer = OpenSslPointer<EVP_PKEY, EVP_PKEY_free>;

/** Builds an error from this thread's OpenSSL error queue, and clears the queue. */
inline CodedError takeOpenSslError(const char* code, const std::string& action) {
  const char* reason = ERR_reason_error_string(ERR_peek_error());
  ERR_clear_error();
  return {code, action + " failed" + (reason ? std::string(": ") + reason : "")};
}

/** Removes and returns the contents of a memory BIO. */
inline Bytes drainBio(BIO* bio) {
  Bytes bytes(BIO_ctrl_pending(bio));
  if (!bytes.empty()) {
    BIO_read(bio, bytes.data(), static_cast<int>(bytes.size()));
  }
  return bytes;
}

/** An identity in OpenSSL's types. `certificates` starts with the one that matches `key`. */
struct ParsedIdentity {
  std::vector<CertificatePointer> certificates;
  KeyPointer key;
};

}  // namespace leeward
