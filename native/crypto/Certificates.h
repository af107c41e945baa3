#pragma once

#include "crypto/OpenSslSupport.h"

namespace leeward {

/** `certificatePem` holds the client certificate, followed by its issuers if it has any. */
struct Identity {
  std::string certificatePem;
  std::string privateKeyPem;
};

Identity createSelfSignedIdentity(const std::string& commonName);

/** Returns commonName, sha1, sha256, notBefore and notAfter. Throws invalidFile. */
Fields readCertificateFields(const std::string& certificatePem);

/** Returns the lowercase hexadecimal digest of the DER form. */
std::string getFingerprint(const X509* certificate, const EVP_MD* algorithm);

/** Throws invalidFile. */
ParsedIdentity decodeIdentityPem(const Identity& identity);

Identity encodeIdentityPem(const ParsedIdentity& identity);

}  // namespace leeward
