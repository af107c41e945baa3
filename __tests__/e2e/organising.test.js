import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {
  buildPreview,
  launchBrowser,
  openPreview,
} from '../../dev/browser/openPreview';
import {startBridge} from '../../dev/live/startBridge';
import {startMumbleServer} from '../../dev/servers/mumbleServer';
import {startMicrosocks} from '../support/proxies';

const TIMEOUT_MS = 240000;
const SERVER_PASSWORD = 'pass word&1';
const FILE_PASSWORD = 'pässwörd 🏍';

let site, browser, bridge, mumbleServer, socksProxy;

beforeAll(async () => {
  site = await buildPreview();
  browser = await launchBrowser();
  bridge = await startBridge({allowedOrigin: site.url});
  mumbleServer = await startMumbleServer({
    ini: {serverpassword: SERVER_PASSWORD},
  });
  socksProxy = await startMicrosocks({username: 'rider', password: 'p@ss:1'});
}, TIMEOUT_MS);

afterEach(() =>
  Promise.all(browser?.contexts().map(context => context.close()) ?? []),
);

afterAll(async () => {
  await browser?.close();
  await Promise.all([
    site?.close(),
    bridge?.close(),
    mumbleServer?.close(),
    socksProxy?.stop(),
  ]);
});

const openPhone = () =>
  openPreview(browser, site.url, {
    width: 360,
    height: 640,
    parameters: {bridge: bridge.port},
  });

/** Decodes the QR code from the pixels of the Share screen, with `switchTitle` turned on. */
async function captureSharedCode(phone, params, switchTitle) {
  await phone.navigate('Share', params);
  await phone.press(switchTitle);
  await phone.page.getByRole('switch', {checked: true}).last().waitFor();
  const image = PNG.sync.read(
    await phone.page.getByLabel(/^QR code for/).screenshot(),
  );
  return jsQR(Uint8ClampedArray.from(image.data), image.width, image.height)
    .data;
}

async function createOrganiserCodes() {
  const phone = await openPhone();
  const {host, port, fingerprint} = mumbleServer;
  const {serverId, proxyId} = await phone.evaluate(
    async ({client: {storage}}, {server, proxy}) => ({
      serverId: (await storage.servers.add(server)).id,
      proxyId: (await storage.proxies.add(proxy)).id,
    }),
    {
      server: {
        host,
        port,
        username: 'Ana',
        password: SERVER_PASSWORD,
        certFingerprint: fingerprint,
      },
      proxy: {...socksProxy.proxy, label: 'Club proxy'},
    },
  );
  const proxyCode = await captureSharedCode(
    phone,
    {proxyId},
    'Include username and password',
  );
  const serverCode = await captureSharedCode(
    phone,
    {serverId},
    'Include password',
  );
  await phone.page.close();
  return {proxyCode, serverCode};
}

function connectPhone(phone, fields) {
  const {host, port, fingerprint} = mumbleServer;
  return phone.evaluate(
    async ({client}, values) => {
      const {id} = await client.storage.servers.add(values);
      client.sessions.connect(id);
      return id;
    },
    {
      label: 'Club',
      host,
      port,
      certFingerprint: fingerprint,
      password: SERVER_PASSWORD,
      ...fields,
    },
  );
}

const connectSuperUser = phone =>
  connectPhone(phone, {
    username: 'SuperUser',
    password: mumbleServer.superUserPassword,
  });

async function pressAll(phone, ...texts) {
  for (const text of texts) {
    await phone.press(text);
  }
}

async function exportIdentity(phone) {
  await phone.navigate('Identity');
  await phone.press('Export');
  await phone.fill('File password', FILE_PASSWORD);
  await phone.fill('Repeat password', FILE_PASSWORD);
  await phone.press('Export file');
  await phone.page.waitForFunction(
    () => window.leeward.controls.share.sharedItems.length > 0,
  );
  return phone.evaluate(async ({services, controls}) => [
    ...(await services.files.readBytes(controls.share.sharedItems[0].path)),
  ]);
}

async function importIdentity(phone, fileBytes) {
  await phone.evaluate(
    ({services}, bytes) =>
      services.files.setPickedFile({
        name: 'identity.p12',
        bytes: Uint8Array.from(bytes),
      }),
    fileBytes,
  );
  await phone.navigate('Identity');
  await phone.press('Import');
  await phone.fill('File password', FILE_PASSWORD);
  await pressAll(phone, 'Open file', 'Replace identity');
  await phone.waitForText('Identity replaced');
  await phone.press('Back');
}

async function scanCode(phone, code) {
  await phone.press('Scan QR');
  await phone.page.waitForFunction(
    text => window.leeward.controls.camera.showCode(text),
    code,
  );
}

test(
  'acceptance check 10: a scanned proxy is saved, and a server connects through it by SOCKS5',
  async () => {
    const {proxyCode, serverCode} = await createOrganiserCodes();
    const phone = await openPhone();

    await scanCode(phone, proxyCode);
    await phone.press('Save proxy');
    await scanCode(phone, serverCode);
    await phone.fill('Username', 'Rui');
    await phone.press('Connect through Club proxy');
    await phone.press('Save & connect');
    await phone.waitForText("You're here");

    const sessions = await phone.evaluate(({client}) =>
      client.sessions.store
        .getState()
        .items.map(({state, transport}) => ({state, transport})),
    );
    expect(sessions).toEqual([{state: 'connected', transport: 'tcp'}]);
    expect(socksProxy.getLog()).toContain(
      `connected to ${mumbleServer.host}:${mumbleServer.port}`,
    );
  },
  TIMEOUT_MS,
);

test(
  'an owner creates a locked channel, and its QR code brings a rider into it',
  async () => {
    const owner = await openPhone();
    const serverId = await connectSuperUser(owner);
    await owner.waitForText("You're here");
    await owner.navigate('AdminChannels', {serverId});
    await owner.press('New channel');
    await owner.fill('Name', 'Café #1');
    await owner.press('Create channel');
    await owner.press('Café #1');
    await owner.press('Password and permissions');
    await owner.press('Channel password');
    await owner.fill('Password', 'espresso');
    await owner.press('Save');
    await owner.waitForText('Needed to enter');
    const channelId = await owner.evaluate(
      ({navigationRef}) => navigationRef.getCurrentRoute().params.channelId,
    );
    const code = await captureSharedCode(
      owner,
      {serverId, channelId},
      'Include channel password',
    );
    const rider = await openPhone();

    await scanCode(rider, code);
    await rider.fill('Username', 'Mara');
    await rider.press('Save & connect');
    await rider.fill('Password', SERVER_PASSWORD);
    await rider.press('Connect');
    await rider.waitForText("You're here");

    const riderChannelId = await rider.evaluate(
      ({client}) => client.sessions.store.getState().items[0].channelId,
    );
    expect(riderChannelId).toBe(channelId);
  },
  TIMEOUT_MS,
);

test(
  'an exported identity takes its name and admin rights to another phone',
  async () => {
    const oldPhone = await openPhone();
    await connectPhone(oldPhone, {username: 'Jonas'});
    await pressAll(
      oldPhone,
      'Jonas (you)',
      'Register on this server',
      'Register',
    );
    await oldPhone.waitForText("You're registered");
    const fileBytes = await exportIdentity(oldPhone);
    await oldPhone.page.close();
    const owner = await openPhone();
    const serverId = await connectSuperUser(owner);
    await owner.waitForText("You're here");
    await owner.navigate('Admin', {serverId});
    await pressAll(owner, 'Groups', 'admin', 'Add member', 'Jonas');
    await owner.waitForText('1 member');
    const newPhone = await openPhone();

    await importIdentity(newPhone, fileBytes);
    await connectPhone(newPhone, {username: 'Guest'});
    await newPhone.waitForText("You're here");
    await pressAll(
      newPhone,
      'More for Club',
      'Manage server',
      'Registered riders',
    );

    await newPhone.waitForText('Online');
    const ownName = await newPhone.evaluate(({client}) => {
      const [{users, ownSession}] = client.sessions.store.getState().items;
      return users.get(ownSession).name;
    });
    expect(ownName).toBe('Jonas');
  },
  TIMEOUT_MS,
);
