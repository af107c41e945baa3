import {buildAddon} from '../../dev/addon/buildAddon';
import {
  buildPreview,
  launchBrowser,
  openPreview,
} from '../../dev/browser/openPreview';
import {startBridge} from '../../dev/live/startBridge';
import {startMumbleServer} from '../../dev/servers/mumbleServer';

const TIMEOUT_MS = 180000;

jest.setTimeout(TIMEOUT_MS);
buildAddon();

let site, browser, bridge, mumbleServer;

beforeAll(async () => {
  site = await buildPreview();
  browser = await launchBrowser();
  bridge = await startBridge({allowedOrigin: site.url});
});

beforeEach(async () => {
  mumbleServer = await startMumbleServer();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  await mumbleServer.close();
});

afterAll(async () => {
  await browser?.close();
  await Promise.all([site?.close(), bridge?.close()]);
});

const removeWhiteSpace = text => text.replace(/\s/g, '').toLowerCase();
const readDialogText = async phone =>
  removeWhiteSpace(await phone.page.getByRole('dialog').innerText());

async function fillServerForm({username, port = mumbleServer.port}) {
  const phone = await openPreview(browser, site.url, {
    parameters: {bridge: bridge.port},
  });
  await phone.press('Add');
  await phone.fill('Host', mumbleServer.host);
  await phone.fill('Port', String(port));
  await phone.fill('Username', username);
  await phone.fill('Label', 'Garage');
  await phone.press('Save');
  return phone;
}

async function openTrustPrompt(username) {
  const phone = await fillServerForm({username});
  await phone.press('Garage');
  await phone.waitForText('Trust this server?');
  return phone;
}

async function trustServer(phone) {
  await phone.press('Trust');
  await phone.waitForText("You're here");
  return phone;
}

const joinServer = async username =>
  trustServer(await openTrustPrompt(username));

async function reconnect(phone) {
  await phone.press('More for Garage');
  await phone.press('Disconnect');
  await phone.press('Go to servers');
  await phone.press('Garage');
}

async function closeSheet(phone) {
  await phone.page.mouse.click(195, 20);
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
}

test('acceptance check 2: port 70000 blocks the save with "Port 1–65535"', async () => {
  const phone = await fillServerForm({username: 'Sam', port: 70000});

  await phone.waitForText('Port 1–65535');

  expect(
    await phone.evaluate(
      ({client}) => client.storage.servers.store.getState().items,
    ),
  ).toEqual([]);
});

test('acceptance check 3: a trusted server connects, and its changed certificate is refused with both fingerprints', async () => {
  const trustedFingerprint = mumbleServer.fingerprint;
  const phone = await openTrustPrompt('Sam');
  expect(await readDialogText(phone)).toContain(trustedFingerprint);
  await trustServer(phone);

  await mumbleServer.restart({newCertificate: true});
  await phone.waitForText('Someone may be posing as Garage');

  const promptText = await readDialogText(phone);
  expect(promptText).toContain(trustedFingerprint);
  expect(promptText).toContain(mumbleServer.fingerprint);
  await phone.press('Refuse');
  await phone.waitForText("so Leeward didn't connect");
});

test("acceptance check 9: a rider's volume and another's mute persist after a reconnect", async () => {
  await joinServer('Jonas');
  await joinServer('Mara');
  const phone = await joinServer('Sam');
  await phone.press('Jonas');
  for (const volumePct of [110, 120, 130, 140, 150]) {
    await phone.press('Volume: more');
    await phone.waitForText(`${volumePct} %`);
  }
  await closeSheet(phone);
  await phone.press('Mara');
  await phone.press('Mute for me');
  await closeSheet(phone);

  await reconnect(phone);

  const readRowText = name =>
    phone.page.getByRole('button', {name}).innerText();
  expect(await readRowText('Jonas')).toContain('150 %');
  expect(await readRowText('Mara')).toContain('Muted');
});

test('a rider who holds the talk button is heard by another', async () => {
  const listener = await joinServer('Sam');
  const talker = await joinServer('Ana');

  await talker.page.getByTestId('talk-bar-button').hover();
  await talker.page.mouse.down();
  await listener.waitForText('Ana is talking');
  await talker.page.mouse.up();

  await listener.page.waitForFunction(
    () => window.leeward.client.engine.store.getState().canReplay,
  );
  expect([...listener.pageErrors, ...talker.pageErrors]).toEqual([]);
});
