#pragma once

#include "crypto/Certificates.h"

namespace leeward {

/** Encrypts with AES-256 and PBKDF2, which every desktop Mumble on OpenSSL 1.0 or later reads. */
Bytes encodePkcs12(const Identity& identity, const std::string& password);

/**
 * Also reads desktop Mumble's unencrypted files, whose password is empty, and the 3DES and RC2
 * files of older tools. Throws wrongPassword or invalidFile.
 */
Identity decodePkcs12(ByteView bytes, const std::string& password);

}  // namespace leeward
