#include <openssl/pkcs12.h>
#include <openssl/provider.h>

#include "TestSupport.h"
#include "crypto/Pkcs12.h"

namespace leeward {
namespace {

constexpr int kNoEncryption = -1;

const Identity& getRiderIdentity() {
  static const Identity identity = createSelfSignedIdentity("rider");
  return identity;
}

/** Writes an archive as other tools do. Only this function has the legacy provider. */
Bytes createArchive(const char* password, int keyCipher, int certificateCipher,
                    int macIterationCount = 1) {
  const OpenSslPointer<OSSL_LIB_CTX, OSSL_LIB_CTX_free> library(OSSL_LIB_CTX_new());
  using ProviderPointer = OpenSslPointer<OSSL_PROVIDER, OSSL_PROVIDER_unload>;
  const ProviderPointer defaultProvider(OSSL_PROVIDER_load(library.get(), "default"));
  const ProviderPointer legacyProvider(OSSL_PROVIDER_load(library.get(), "legacy"));

  const ParsedIdentity parsed = decodeIdentityPem(getRiderIdentity());
  const OpenSslPointer<PKCS12, PKCS12_free> archive(PKCS12_create_ex(
      password, "Mumble Identity", parsed.key.get(), parsed.certificates[0].get(), nullptr,
      keyCipher, certificateCipher, 1, macIterationCount, 0, library.get(), nullptr));
  const BioPointer output(BIO_new(BIO_s_mem()));
  EXPECT_TRUE(archive && i2d_PKCS12_bio(output.get(), archive.get()));
  return drainBio(output.get());
}

TEST(Pkcs12Test, RoundTripsAnIdentity) {
  const Identity identity = decodePkcs12(encodePkcs12(getRiderIdentity(), "secret"), "secret");

  EXPECT_EQ(identity.certificatePem, getRiderIdentity().certificatePem);
  EXPECT_EQ(identity.privateKeyPem, getRiderIdentity().privateKeyPem);
}

TEST(Pkcs12Test, ReadsTheUnencryptedArchiveOfDesktopMumble) {
  const Bytes archive = createArchive("", kNoEncryption, kNoEncryption);

  EXPECT_EQ(decodePkcs12(archive, "").certificatePem, getRiderIdentity().certificatePem);
}

TEST(Pkcs12Test, ReadsRc2WithEachKindOfPassword) {
  for (const char* password : {"secret", "", static_cast<const char*>(nullptr)}) {
    const Bytes archive = createArchive(password, NID_pbe_WithSHA1And3_Key_TripleDES_CBC,
                                        NID_pbe_WithSHA1And40BitRC2_CBC);

    EXPECT_EQ(decodePkcs12(archive, password ? password : "").certificatePem,
              getRiderIdentity().certificatePem);
  }
}

TEST(Pkcs12Test, ThrowsOnlyInvalidFileForCorruptArchives) {
  // Without a MAC, the corruption reaches the parsers behind it.
  const Bytes archive = createArchive("", kNoEncryption, NID_pbe_WithSHA1And40BitRC2_CBC, -1);
  std::mt19937 random(1);

  for (int run = 0; run < 300; run++) {
    const std::string code =
        getThrownCode([&] { decodePkcs12(corruptBytes(archive, random), ""); });
    EXPECT_TRUE(code == "invalidFile" || code.empty()) << code;
  }
}

}  // namespace
}  // namespace leeward
