#include "crypto/Pkcs12.h"

#include <openssl/pkcs12.h>

#include "crypto/LegacyPkcs12.h"
#include "crypto/TlsClient.h"

namespace leeward {
namespace {

constexpr int kIterationCount = 100000;
constexpr size_t kMaxArchiveBytes = 1 << 20;

void freeCertificateStack(STACK_OF(X509) * stack) {
  sk_X509_pop_free(stack, X509_free);
}

using ArchivePointer = OpenSslPointer<PKCS12, PKCS12_free>;
using CertificateStackPointer = OpenSslPointer<STACK_OF(X509), freeCertificateStack>;

/** PKCS#12 has two encodings of the empty password, which OpenSSL spells "" and nullptr. */
const char* verifyPassword(PKCS12* archive, const std::string& password) {
  if (!PKCS12_mac_present(archive) || PKCS12_verify_mac(archive, password.c_str(), -1)) {
    return password.c_str();
  }
  if (password.empty() && PKCS12_verify_mac(archive, nullptr, 0)) {
    return nullptr;
  }
  throw CodedError("wrongPassword", "password does not match the PKCS#12 MAC");
}

// An import replaces the previous identity, so one that cannot connect is refused beforehand.
void checkUsableForTls(const Identity& identity) {
  try {
    const TlsClient client("", identity, "");
  } catch (const CodedError& error) {
    throw CodedError("invalidFile", error.what());
  }
}

}  // namespace

Bytes encodePkcs12(const Identity& identity, const std::string& password) {
  const ParsedIdentity parsed = decodeIdentityPem(identity);
  const CertificateStackPointer issuers(sk_X509_new_null());
  for (size_t index = 1; index < parsed.certificates.size(); index++) {
    X509_add_cert(issuers.get(), parsed.certificates[index].get(), X509_ADD_FLAG_UP_REF);
  }
  const ArchivePointer archive(PKCS12_create(
      password.c_str(), "Mumble Identity", parsed.key.get(), parsed.certificates[0].get(),
      issuers.get(), NID_aes_256_cbc, NID_aes_256_cbc, kIterationCount, kIterationCount, 0));
  const BioPointer output(BIO_new(BIO_s_mem()));
  if (!archive || !i2d_PKCS12_bio(output.get(), archive.get())) {
    throw takeOpenSslError("internalError", "PKCS12_create");
  }
  return drainBio(output.get());
}

Identity decodePkcs12(ByteView bytes, const std::string& password) {
  if (bytes.empty() || bytes.size() > kMaxArchiveBytes) {
    throw CodedError("invalidFile", "a PKCS#12 archive must have 1 to 1048576 bytes");
  }
  const uint8_t* cursor = bytes.data();
  const ArchivePointer archive(d2i_PKCS12(nullptr, &cursor, static_cast<long>(bytes.size())));
  if (!archive) {
    throw takeOpenSslError("invalidFile", "d2i_PKCS12");
  }
  const char* verifiedPassword = verifyPassword(archive.get(), password);
  removeRc2Encryption(archive.get(), verifiedPassword);

  EVP_PKEY* key = nullptr;
  X509* certificate = nullptr;
  STACK_OF(X509)* issuerStack = nullptr;
  const int isParsed =
      PKCS12_parse(archive.get(), verifiedPassword, &key, &certificate, &issuerStack);
  const CertificateStackPointer issuers(issuerStack);
  ParsedIdentity parsed;
  parsed.key.reset(key);
  parsed.certificates.emplace_back(certificate);
  if (!isParsed || !key || !certificate) {
    throw takeOpenSslError("invalidFile", "finding a certificate and its private key");
  }
  while (sk_X509_num(issuers.get()) > 0) {
    parsed.certificates.emplace_back(sk_X509_shift(issuers.get()));
  }

  const Identity identity = encodeIdentityPem(parsed);
  checkUsableForTls(identity);
  return identity;
}

}  // namespace leeward
