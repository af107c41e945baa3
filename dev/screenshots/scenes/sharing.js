import {
  ALPINE_HOST,
  CLUB_HOST,
  CLUB_PASSWORD,
  MARSHALS_CHANNEL_PASSWORD,
} from '../../fakeMumble';

const FINGERPRINT =
  'b72061def8450c9a37b15ea8d4029f6c7a13c8e520bd4f96e15a03c76b88d2f4';
const INVITATION = `mumble://${ALPINE_HOST}/Sunday%20ride?title=Alpine%20Riders`;
const PROXY = {
  label: 'Club proxy',
  type: 'socks5',
  host: 'proxy.example.org',
  port: 1081,
  username: 'rider',
  password: 'secret',
};

const receiveUrl = (preview, url) =>
  preview.evaluate(({controls}, text) => controls.links.receiveUrl(text), url);

const addProxy = (preview, fields) =>
  preview.evaluate(({client}, proxy) => client.storage.proxies.add(proxy), {
    ...PROXY,
    ...fields,
  });

async function openDirectory(preview, mode, expectedText) {
  await preview.evaluate(
    ({controls}, name) => controls.directory.setMode(name),
    mode,
  );
  await preview.navigate('Directory');
  await preview.waitForText(expectedText);
}

async function openScanner(preview) {
  await preview.navigate('ScanQr');
  await preview.waitForText('Point at');
}

async function pickIdentityFile(preview, password) {
  await preview.evaluate(async ({services: {certificates, files}}, text) => {
    const identity = await certificates.generate('Sam at home');
    const bytes = await certificates.exportPkcs12(identity, text);
    files.setPickedFile({name: 'mumble.p12', bytes});
  }, password);
  await preview.navigate('Identity');
  await preview.press('Import');
}

export default {
  'link-server': preview =>
    receiveUrl(preview, `${INVITATION}&fingerprint=${FINGERPRINT}`),
  async 'link-long-names'(preview) {
    await addProxy(preview, {isGlobal: true});
    await receiveUrl(
      preview,
      'mumble://:secret@voice.motorradfreunde-oberbayern-und-tirol.example.org:50100/Summer%20tour/Day%203/Fast%20group%20over%20the%20Stelvio?token=x&title=Motorradfreunde%20Oberbayern%20und%20Tirol',
    );
    await preview.press('Save');
  },
  async 'link-connected'(preview) {
    await preview.connect();
    await receiveUrl(preview, INVITATION);
  },
  async 'link-other-certificate'(preview) {
    await preview.connect();
    await receiveUrl(preview, `${INVITATION}&fingerprint=${FINGERPRINT}`);
  },
  'link-proxy': preview =>
    receiveUrl(
      preview,
      'leeward://proxy?type=socks5&host=proxy.example.org&port=1080&title=Club%20proxy&voice=proxy',
    ),
  'link-broken': preview =>
    receiveUrl(preview, `mumble://${ALPINE_HOST}:70000`),

  scan: openScanner,
  async 'scan-foreign-code'(preview) {
    await openScanner(preview);
    // The message expires unless the code stays in view.
    await preview.evaluate(({controls}) => {
      setInterval(
        () => controls.camera.showCode('https://example.org/menu'),
        100,
      );
    });
  },
  async 'scan-camera-failed'(preview) {
    await openScanner(preview);
    await preview.evaluate(({controls}) => controls.camera.fail());
  },
  async 'scan-denied'(preview) {
    await preview.evaluate(({services}) =>
      services.permissions.setAnswer('camera', 'blocked'),
    );
    await preview.navigate('ScanQr');
    await preview.fill('Link or address', 'see you at nine');
    await preview.press('Open link');
  },

  async 'share-channel'(preview) {
    const serverId = await preview.connect({channelPath: ['Sunday ride']});
    await preview.navigate('Share', {serverId});
  },
  async 'share-passwords'(preview) {
    await addProxy(preview, {isGlobal: true});
    const serverId = await preview.connect({
      label: 'Club Room',
      host: CLUB_HOST,
      password: CLUB_PASSWORD,
    });
    await preview.evaluate(
      ({client}, {id, token}) => client.sessions.setTokens(id, [token]),
      {id: serverId, token: MARSHALS_CHANNEL_PASSWORD},
    );
    await preview.navigate('Share', {serverId});
    await preview.press('Include password');
    await preview.findElement('Share its proxy too').scrollIntoViewIfNeeded();
  },
  async 'share-too-long'(preview) {
    const {id} = await addProxy(preview, {
      username: 'ü'.repeat(120),
      password: 'ü'.repeat(120),
    });
    await preview.navigate('Share', {proxyId: id});
    await preview.press('Include username and password');
    await preview.waitForText('too long for a QR code');
  },
  async 'share-proxy'(preview) {
    const {id} = await addProxy(preview);
    await preview.navigate('Share', {proxyId: id});
  },

  directory: preview => openDirectory(preview, 'large', 'Alpine Riders'),
  'directory-loading': preview => openDirectory(preview, 'slow', 'Loading'),
  'directory-unavailable': preview =>
    openDirectory(preview, 'unavailable', 'Directory unavailable'),
  async 'directory-no-match'(preview) {
    await openDirectory(preview, 'normal', 'Alpine Riders');
    await preview.fill('Search name or country', 'Zeppelin');
  },
  async 'directory-consent'(preview) {
    await addProxy(preview, {isGlobal: true});
    await preview.navigate('Directory');
  },

  identity: preview => preview.navigate('Identity'),
  async 'identity-export'(preview) {
    await preview.navigate('Identity');
    await preview.press('Export');
    await preview.press('Export file');
  },
  'identity-locked-file': preview => pickIdentityFile(preview, 'long password'),
  'identity-replace': preview => pickIdentityFile(preview, ''),
  async 'identity-unreadable'(preview) {
    await preview.evaluate(({services}) =>
      services.keychain.setSecret('leeward.identity', 'damaged'),
    );
    await preview.navigate('Identity');
  },
};
