// The limit of X.509, in characters.
const MAX_COMMON_NAME_LENGTH = 64;

export function createCertificates(binding, operations) {
  async function waitForFields(operationId) {
    const {fields} = await operations.waitForResult(operationId);
    return {...fields};
  }

  return {
    async generate(commonName) {
      const characters = [...commonName].slice(0, MAX_COMMON_NAME_LENGTH);
      return waitForFields(binding.generateIdentity(characters.join('')));
    },

    async describe(certificatePem) {
      return waitForFields(binding.describeCertificate(certificatePem));
    },

    async exportPkcs12({certificatePem, privateKeyPem}, password) {
      const {buffer} = await operations.waitForResult(
        binding.exportPkcs12({certificatePem, privateKeyPem}, password),
      );
      return new Uint8Array(buffer);
    },

    async importPkcs12(bytes, password) {
      return waitForFields(binding.importPkcs12(bytes, password));
    },
  };
}
