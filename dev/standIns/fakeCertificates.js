import CodedError from '../../src/utils/CodedError';

const VALIDITY_MS = 20 * 365 * 24 * 60 * 60 * 1000;

const createRandomHex = length =>
  Array.from({length}, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );

const encodePem = (label, value) =>
  `-----BEGIN ${label}-----\n${JSON.stringify(value)}\n-----END ${label}-----\n`;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The certificates service without cryptography: its PEM and PKCS#12 contents are JSON. */
export function createFakeCertificates() {
  return {
    async generate(commonName) {
      return {
        certificatePem: encodePem('CERTIFICATE', {
          commonName,
          sha1: createRandomHex(40),
          sha256: createRandomHex(64),
          notBefore: new Date().toISOString(),
          notAfter: new Date(Date.now() + VALIDITY_MS).toISOString(),
        }),
        privateKeyPem: encodePem('PRIVATE KEY', createRandomHex(32)),
      };
    },

    async describe(certificatePem) {
      const description = parseJson(certificatePem.split('\n')[1]);
      if (!description?.sha256) {
        throw new CodedError('invalidFile', 'certificatePem is malformed');
      }
      return description;
    },

    async exportPkcs12(identity, password) {
      return new TextEncoder().encode(JSON.stringify({identity, password}));
    },

    async importPkcs12(bytes, password) {
      const archive = parseJson(new TextDecoder().decode(bytes));
      if (!archive?.identity) {
        throw new CodedError('invalidFile', 'bytes are not a PKCS#12 archive');
      }
      if (archive.password !== password) {
        throw new CodedError('wrongPassword', 'PKCS#12 password mismatch');
      }
      return archive.identity;
    },
  };
}
