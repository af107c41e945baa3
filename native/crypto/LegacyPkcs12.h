#pragma once

#include <openssl/pkcs12.h>

namespace leeward {

/**
 * Decrypts in place the parts of `archive` that use 40-bit RC2, the default for certificates before
 * OpenSSL 3. PKCS12_parse needs the legacy provider for them, a module that static builds lack.
 */
void removeRc2Encryption(PKCS12* archive, const char* password);

}  // namespace leeward
