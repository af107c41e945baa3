import {screen} from '@testing-library/react-native';
import {renderApplication} from '../../support/renderApplication';

const PASSWORD = 'long password';

async function renderIdentity(options) {
  const app = await renderApplication(options);
  await app.navigate('Identity');
  return app;
}

const getIdentity = app => app.client.storage.identity.getIdentity();

async function pickIdentityFile(app, password) {
  const {certificates, files} = app.services;
  const identity = await certificates.generate('Desktop');
  const bytes = await certificates.exportPkcs12(identity, password);
  files.setPickedFile({name: 'mumble.p12', bytes});
  await app.press('Import');
  return identity;
}

async function exportIdentity(app, repeatedPassword) {
  await app.press('Export');
  await app.fill('File password', PASSWORD);
  await app.fill('Repeat password', repeatedPassword);
  await app.press('Export file');
}

test('exports a file that the password opens', async () => {
  const app = await renderIdentity();
  const {certificates, files} = app.services;

  await exportIdentity(app, PASSWORD);

  const bytes = await files.readBytes(app.controls.share.sharedItems[0].path);
  expect(await certificates.importPkcs12(bytes, PASSWORD)).toEqual(
    await getIdentity(app),
  );
});

test('exports nothing when the passwords differ', async () => {
  const app = await renderIdentity();

  await exportIdentity(app, 'other password');

  expect(screen.getByText('The passwords differ')).toBeOnTheScreen();
  expect(app.controls.share.sharedItems).toEqual([]);
});

test('imports a file without a password after a confirmation', async () => {
  const app = await renderIdentity();
  const identity = await pickIdentityFile(app, '');

  await app.press('Replace identity');

  expect(await getIdentity(app)).toEqual(identity);
});

test('names the fingerprint of the identity that it would import', async () => {
  const app = await renderIdentity();

  const {certificatePem} = await pickIdentityFile(app, '');

  const {sha1} = await app.services.certificates.describe(certificatePem);
  const expectedText = `starts with ${sha1.slice(0, 4).toUpperCase()}`;
  expect(screen.getByText(expectedText, {exact: false})).toBeOnTheScreen();
});

test('keeps the identity when the replacement is cancelled', async () => {
  const app = await renderIdentity();
  const identity = await getIdentity(app);
  await pickIdentityFile(app, PASSWORD);
  await app.fill('File password', PASSWORD);
  await app.press('Open file');

  await app.press('Cancel');

  expect(await getIdentity(app)).toEqual(identity);
});

test('shows a wrong password beside its field', async () => {
  const app = await renderIdentity();
  await pickIdentityFile(app, PASSWORD);
  await app.fill('File password', 'guess');

  await app.press('Open file');

  expect(screen.getByText(/doesn't open this file/)).toBeOnTheScreen();
});

test('explains a file that is not an identity', async () => {
  const app = await renderIdentity();
  app.services.files.setPickedFile({name: 'a.jpg', bytes: Uint8Array.of(1)});

  await app.press('Import');

  expect(screen.getByText(/isn't an identity/)).toBeOnTheScreen();
});

test('replaces an unreadable identity on request', async () => {
  const app = await renderIdentity({
    prepare: ({services}) =>
      services.keychain.setSecret('leeward.identity', 'damaged'),
  });

  await app.press('Start over with a new identity');
  await app.press('Replace identity');

  expect(screen.getByText(/^Valid until \w+ \d+, \d{4}$/)).toBeOnTheScreen();
});
