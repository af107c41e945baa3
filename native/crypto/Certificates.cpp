#include "crypto/Certificates.h"

#include <openssl/bn.h>
#include <openssl/pem.h>
#include <openssl/rsa.h>
#include <openssl/x509v3.h>

#include <ctime>

namespace leeward {
namespace {

// Desktop Mumble imports RSA keys only.
constexpr unsigned kRsaKeyBits = 2048;
constexpr int kSerialNumberBits = 127;
constexpr int kValidityDays = 20 * 365;
// Tolerates a server whose clock is behind the phone's.
constexpr int kBackdatedDays = 1;

void checkCreation(bool isSuccess, const char* action) {
  if (!isSuccess) {
    throw takeOpenSslError("internalError", action);
  }
}

void addExtension(X509* certificate, int nid, const char* value) {
  X509V3_CTX context{};
  X509V3_set_ctx(&context, certificate, certificate, nullptr, nullptr, 0);
  const OpenSslPointer<X509_EXTENSION, X509_EXTENSION_free> extension(
      X509V3_EXT_conf_nid(nullptr, &context, nid, value));
  checkCreation(extension && X509_add_ext(certificate, extension.get(), -1), "X509_add_ext");
}

void setRandomSerialNumber(X509* certificate) {
  const OpenSslPointer<BIGNUM, BN_free> number(BN_new());
  checkCreation(number &&
                    BN_rand(number.get(), kSerialNumberBits, BN_RAND_TOP_ONE, BN_RAND_BOTTOM_ANY) &&
                    BN_to_ASN1_INTEGER(number.get(), X509_get_serialNumber(certificate)),
                "creating the serial number");
}

void setSubjectAndIssuer(X509* certificate, const std::string& commonName) {
  const OpenSslPointer<X509_NAME, X509_NAME_free> name(X509_NAME_new());
  checkCreation(name &&
                    X509_NAME_add_entry_by_NID(name.get(), NID_commonName, MBSTRING_UTF8,
                                               viewBytes(commonName).data(),
                                               static_cast<int>(commonName.size()), -1, 0) &&
                    X509_set_subject_name(certificate, name.get()) &&
                    X509_set_issuer_name(certificate, name.get()),
                "setting commonName");
}

BioPointer openText(const std::string& text) {
  return BioPointer(BIO_new_mem_buf(text.data(), static_cast<int>(text.size())));
}

std::string drainText(BIO* bio) {
  const Bytes bytes = drainBio(bio);
  return {bytes.begin(), bytes.end()};
}

// OpenSSL's default would prompt on the terminal for the password of an encrypted PEM block.
int refusePassword(char*, int, int, void*) {
  return -1;
}

std::vector<CertificatePointer> readCertificates(const std::string& certificatePem) {
  const BioPointer input = openText(certificatePem);
  std::vector<CertificatePointer> certificates;
  while (X509* certificate = PEM_read_bio_X509(input.get(), nullptr, refusePassword, nullptr)) {
    certificates.emplace_back(certificate);
  }
  if (certificates.empty()) {
    throw takeOpenSslError("invalidFile", "reading certificatePem");
  }
  ERR_clear_error();
  return certificates;
}

std::string getCommonName(const X509* certificate) {
  const X509_NAME* subject = X509_get_subject_name(certificate);
  const int index = X509_NAME_get_index_by_NID(subject, NID_commonName, -1);
  if (index < 0) {
    return "";
  }
  unsigned char* text = nullptr;
  const int length =
      ASN1_STRING_to_UTF8(&text, X509_NAME_ENTRY_get_data(X509_NAME_get_entry(subject, index)));
  const std::string commonName = length > 0 ? std::string(text, text + length) : "";
  OPENSSL_free(text);
  return commonName;
}

std::string formatIsoDate(const ASN1_TIME* time) {
  std::tm parts{};
  if (!ASN1_TIME_to_tm(time, &parts)) {
    throw takeOpenSslError("invalidFile", "reading the validity period");
  }
  char text[32];
  return {text, std::strftime(text, sizeof text, "%Y-%m-%dT%H:%M:%S.000Z", &parts)};
}

}  // namespace

Identity createSelfSignedIdentity(const std::string& commonName) {
  ParsedIdentity identity;
  identity.key.reset(EVP_RSA_gen(kRsaKeyBits));
  X509* certificate = identity.certificates.emplace_back(X509_new()).get();
  checkCreation(identity.key && certificate, "generating the RSA key");

  setRandomSerialNumber(certificate);
  setSubjectAndIssuer(certificate, commonName);
  checkCreation(
      X509_set_version(certificate, X509_VERSION_3) &&
          X509_time_adj_ex(X509_getm_notBefore(certificate), -kBackdatedDays, 0, nullptr) &&
          X509_time_adj_ex(X509_getm_notAfter(certificate), kValidityDays, 0, nullptr) &&
          X509_set_pubkey(certificate, identity.key.get()),
      "filling the certificate");
  addExtension(certificate, NID_basic_constraints, "critical,CA:FALSE");
  addExtension(certificate, NID_ext_key_usage, "clientAuth");
  addExtension(certificate, NID_subject_key_identifier, "hash");
  checkCreation(X509_sign(certificate, identity.key.get(), EVP_sha256()) > 0, "X509_sign");
  return encodeIdentityPem(identity);
}

Fields readCertificateFields(const std::string& certificatePem) {
  const auto certificates = readCertificates(certificatePem);
  const X509* certificate = certificates[0].get();
  return {{"commonName", getCommonName(certificate)},
          {"sha1", getFingerprint(certificate, EVP_sha1())},
          {"sha256", getFingerprint(certificate, EVP_sha256())},
          {"notBefore", formatIsoDate(X509_get0_notBefore(certificate))},
          {"notAfter", formatIsoDate(X509_get0_notAfter(certificate))}};
}

std::string getFingerprint(const X509* certificate, const EVP_MD* algorithm) {
  constexpr char kHexDigits[] = "0123456789abcdef";
  uint8_t digest[EVP_MAX_MD_SIZE];
  unsigned length = 0;
  X509_digest(certificate, algorithm, digest, &length);
  std::string fingerprint;
  for (const uint8_t byte : ByteView(digest, length)) {
    fingerprint += {kHexDigits[byte >> 4], kHexDigits[byte & 0xf]};
  }
  return fingerprint;
}

ParsedIdentity decodeIdentityPem(const Identity& identity) {
  ParsedIdentity parsed;
  parsed.certificates = readCertificates(identity.certificatePem);
  parsed.key.reset(PEM_read_bio_PrivateKey(openText(identity.privateKeyPem).get(), nullptr,
                                           refusePassword, nullptr));
  if (!parsed.key || !X509_check_private_key(parsed.certificates[0].get(), parsed.key.get())) {
    throw takeOpenSslError("invalidFile", "reading privateKeyPem");
  }
  return parsed;
}

Identity encodeIdentityPem(const ParsedIdentity& identity) {
  const BioPointer output(BIO_new(BIO_s_mem()));
  for (const CertificatePointer& certificate : identity.certificates) {
    checkCreation(PEM_write_bio_X509(output.get(), certificate.get()), "writing certificatePem");
  }
  const std::string certificatePem = drainText(output.get());
  checkCreation(PEM_write_bio_PrivateKey(output.get(), identity.key.get(), nullptr, nullptr, 0,
                                         nullptr, nullptr),
                "writing privateKeyPem");
  return {certificatePem, drainText(output.get())};
}

}  // namespace leeward
