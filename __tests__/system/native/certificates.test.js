import {execFileSync} from 'node:child_process';
import {X509Certificate} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {loadAddon} from '../../../dev/addon/loadAddon';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';

const {certificates} = createNativeServices(loadAddon());
const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'leeward-pkcs12-'));
let identity;

const runOpenssl = (commandLine, input) =>
  execFileSync('openssl', commandLine.split(' '), {
    cwd: directory,
    input,
    stdio: 'pipe',
  });

const exportWithOpenssl = (options, password) =>
  runOpenssl(
    `pkcs12 -export -in identity.pem ${options} -passout pass:${password}`,
  );

beforeAll(async () => {
  identity = await certificates.generate('Zoë');
  fs.writeFileSync(
    path.join(directory, 'identity.pem'),
    identity.certificatePem + identity.privateKeyPem,
  );
});

afterAll(() => fs.rmSync(directory, {recursive: true}));

test('generates a self-signed RSA certificate', () => {
  const certificate = new X509Certificate(identity.certificatePem);

  expect(certificate.publicKey.asymmetricKeyType).toBe('rsa');
  expect(certificate.verify(certificate.publicKey)).toBe(true);
});

test('describes a certificate as Node does', async () => {
  const expected = new X509Certificate(identity.certificatePem);
  const removeColons = digest => digest.replaceAll(':', '').toLowerCase();

  expect(await certificates.describe(identity.certificatePem)).toEqual({
    commonName: 'Zoë',
    sha1: removeColons(expected.fingerprint),
    sha256: removeColons(expected.fingerprint256),
    notBefore: new Date(expected.validFrom).toISOString(),
    notAfter: new Date(expected.validTo).toISOString(),
  });
});

test('rejects text that is no certificate', async () => {
  await expect(certificates.describe('text')).rejects.toMatchObject({
    code: 'invalidFile',
  });
});

test.each(['sécret', ''])(
  'exports an archive that openssl reads with the password "%s"',
  async password => {
    const bytes = await certificates.exportPkcs12(identity, password);

    const text = runOpenssl(`pkcs12 -nodes -passin pass:${password}`, bytes);

    expect(String(text)).toContain(identity.certificatePem);
    expect(String(text)).toContain(identity.privateKeyPem);
  },
);

test.each([
  [
    'no encryption, as desktop Mumble writes it',
    '-keypbe NONE -certpbe NONE -macalg sha1',
    '',
  ],
  ['AES', '-keypbe AES-256-CBC', 'sécret'],
  ['3DES', '-legacy -descert', 'sécret'],
  ['RC2 and 3DES', '-legacy', 'sécret'],
  ['RC2 and an empty password', '-legacy', ''],
])('imports an archive with %s', async (_, options, password) => {
  const bytes = exportWithOpenssl(options, password);

  expect(await certificates.importPkcs12(bytes, password)).toEqual(identity);
});

test('keeps the issuer chain through import and export', async () => {
  const issuer = await certificates.generate('Club');
  const chained = {
    ...identity,
    certificatePem: identity.certificatePem + issuer.certificatePem,
  };

  const bytes = await certificates.exportPkcs12(chained, 'secret');

  expect(await certificates.importPkcs12(bytes, 'secret')).toEqual(chained);
});

test.each(['wrong', ''])('rejects the password "%s"', async password => {
  const bytes = await certificates.exportPkcs12(identity, 'secret');

  await expect(
    certificates.importPkcs12(bytes, password),
  ).rejects.toMatchObject({code: 'wrongPassword'});
});

test.each([
  ['no bytes', () => new Uint8Array(0)],
  ['a PEM file', () => Buffer.from(identity.certificatePem)],
  ['a truncated archive', () => exportWithOpenssl('-legacy', '').slice(0, 900)],
  ['an archive without a key', () => exportWithOpenssl('-nokeys', '')],
  [
    'a key too weak for TLS',
    () => {
      runOpenssl(
        'req -x509 -newkey rsa:1024 -nodes -subj /CN=weak -keyout weak.key -out weak.pem',
      );
      return runOpenssl(
        'pkcs12 -export -in weak.pem -inkey weak.key -passout pass:',
      );
    },
  ],
])('rejects %s as invalidFile', async (_, createBytes) => {
  await expect(
    certificates.importPkcs12(createBytes(), ''),
  ).rejects.toMatchObject({code: 'invalidFile'});
});
