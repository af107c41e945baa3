#include "crypto/LegacyPkcs12.h"

#include <openssl/rc2.h>

#include "crypto/OpenSslSupport.h"

// The low-level RC2 functions are deprecated, but they alone work without the legacy provider.
#pragma GCC diagnostic push
#pragma GCC diagnostic ignored "-Wdeprecated-declarations"

namespace leeward {
namespace {

constexpr int kRc2KeyBytes = 5;

void freeSafeStack(STACK_OF(PKCS7) * stack) {
  sk_PKCS7_pop_free(stack, PKCS7_free);
}

bool isRc2Encrypted(const PKCS7* safe) {
  return PKCS7_type_is_encrypted(safe) && safe->d.encrypted != nullptr &&
         OBJ_obj2nid(safe->d.encrypted->enc_data->algorithm->algorithm) ==
             NID_pbe_WithSHA1And40BitRC2_CBC;
}

Bytes deriveBytes(const char* password, const PBEPARAM& parameters, int purpose, int byteCount) {
  Bytes salt = copyBytes({ASN1_STRING_get0_data(parameters.salt),
                          static_cast<size_t>(ASN1_STRING_length(parameters.salt))});
  Bytes derived(static_cast<size_t>(byteCount));
  if (!PKCS12_key_gen_utf8(password, -1, salt.data(), static_cast<int>(salt.size()), purpose,
                           static_cast<int>(ASN1_INTEGER_get(parameters.iter)), byteCount,
                           derived.data(), EVP_sha1())) {
    throw takeOpenSslError("invalidFile", "deriving the RC2 key");
  }
  return derived;
}

Bytes decryptRc2(const PKCS7_ENC_CONTENT& content, const char* password) {
  const OpenSslPointer<PBEPARAM, PBEPARAM_free> parameters(static_cast<PBEPARAM*>(
      ASN1_TYPE_unpack_sequence(ASN1_ITEM_rptr(PBEPARAM), content.algorithm->parameter)));
  const int length = content.enc_data ? ASN1_STRING_length(content.enc_data) : 0;
  if (!parameters || length == 0 || length % RC2_BLOCK != 0) {
    throw CodedError("invalidFile", "the RC2 parameters or ciphertext are malformed");
  }

  RC2_KEY key;
  RC2_set_key(&key, kRc2KeyBytes,
              deriveBytes(password, *parameters, PKCS12_KEY_ID, kRc2KeyBytes).data(),
              kRc2KeyBytes * 8);
  Bytes iv = deriveBytes(password, *parameters, PKCS12_IV_ID, RC2_BLOCK);
  Bytes plaintext(static_cast<size_t>(length));
  RC2_cbc_encrypt(ASN1_STRING_get0_data(content.enc_data), plaintext.data(), length, &key,
                  iv.data(), RC2_DECRYPT);

  const size_t paddingLength = plaintext.back();
  if (paddingLength == 0 || paddingLength > RC2_BLOCK) {
    throw CodedError("invalidFile", "the RC2 padding is malformed");
  }
  plaintext.resize(plaintext.size() - paddingLength);
  return plaintext;
}

OpenSslPointer<PKCS7, PKCS7_free> createPlainSafe(ByteView contents) {
  OpenSslPointer<PKCS7, PKCS7_free> safe(PKCS7_new());
  if (!safe || !PKCS7_set_type(safe.get(), NID_pkcs7_data) ||
      !ASN1_OCTET_STRING_set(safe->d.data, contents.data(), static_cast<int>(contents.size()))) {
    throw takeOpenSslError("internalError", "creating a PKCS#7 container");
  }
  return safe;
}

}  // namespace

void removeRc2Encryption(PKCS12* archive, const char* password) {
  const OpenSslPointer<STACK_OF(PKCS7), freeSafeStack> safes(PKCS12_unpack_authsafes(archive));
  bool isModified = false;
  for (int index = 0; index < sk_PKCS7_num(safes.get()); index++) {
    PKCS7* safe = sk_PKCS7_value(safes.get(), index);
    if (isRc2Encrypted(safe)) {
      auto plainSafe = createPlainSafe(decryptRc2(*safe->d.encrypted->enc_data, password));
      (void)sk_PKCS7_set(safes.get(), index, plainSafe.release());
      PKCS7_free(safe);
      isModified = true;
    }
  }
  // PKCS12_parse verifies the MAC, which covers the modified contents.
  if (isModified && (!PKCS12_pack_authsafes(archive, safes.get()) ||
                     !PKCS12_set_mac(archive, password, -1, nullptr, 0, 1, nullptr))) {
    throw takeOpenSslError("invalidFile", "repacking the PKCS#12 archive");
  }
}

}  // namespace leeward

#pragma GCC diagnostic pop
