import {act, screen} from '@testing-library/react-native';
import {ALPINE_HOST} from '../../../dev/fakeMumble';
import {parseLink} from '../../../src/utils/links';
import {renderApplication} from '../../support/renderApplication';

async function renderServerShare(params) {
  const app = await renderApplication();
  const serverId = await app.connect({
    password: 'secret',
    channelPath: ['Sunday ride'],
  });
  await act(() => app.client.sessions.setTokens(serverId, ['hairpin']));
  await app.navigate('Share', {serverId, ...params});
  return app;
}

async function renderProxyShare() {
  const app = await renderApplication();
  const {id} = await act(() =>
    app.client.storage.proxies.add({
      type: 'socks5',
      host: 'proxy.example.org',
      port: 1081,
      username: 'rider',
      password: 'secret',
    }),
  );
  await app.navigate('Share', {proxyId: id});
  return app;
}

async function copyLink(app) {
  await app.press('Copy link');
  return parseLink(await app.services.clipboard.getText());
}

test('a server link holds the pin and channel, and no username or password', async () => {
  const app = await renderServerShare();

  expect(await copyLink(app)).toMatchObject({
    fingerprint: app.controls.fakeMumble.getFingerprint(ALPINE_HOST),
    channelPath: ['Sunday ride'],
    username: '',
    password: '',
    tokens: [],
  });
});

test.each([
  ['Include password', {password: 'secret', tokens: []}],
  ['Include channel password', {password: '', tokens: ['hairpin']}],
  ['Straight into Sunday ride', {channelPath: []}],
])('the switch "%s" changes the link', async (title, expectedFields) => {
  const app = await renderServerShare();

  await app.press(title);

  expect(await copyLink(app)).toMatchObject(expectedFields);
});

test('shows a channel password only while the link holds it', async () => {
  const app = await renderServerShare();
  expect(screen.queryByText(/hairpin/)).toBeNull();

  await app.press('Include channel password');

  expect(screen.getByText(/hairpin/)).toBeOnTheScreen();
});

test("a channel's link leads to that channel", async () => {
  const app = await renderServerShare({channelId: 2});

  expect((await copyLink(app)).channelPath).toEqual(['Café stop']);
});

test('Send link opens the share sheet with the link', async () => {
  const app = await renderServerShare();

  await app.press('Send link');

  const [{text}] = app.controls.share.sharedItems;
  expect(parseLink(text).host).toBe(ALPINE_HOST);
});

test("does not offer to share SuperUser's password", async () => {
  const app = await renderApplication();
  const {id} = await act(() =>
    app.client.storage.servers.add({
      host: ALPINE_HOST,
      username: 'SuperUser',
      password: 'secret',
    }),
  );

  await app.navigate('Share', {serverId: id});

  expect(screen.getByText('Copy link')).toBeOnTheScreen();
  expect(screen.queryByText('Include password')).toBeNull();
});

test('a link too long for a QR code says so', async () => {
  const app = await renderApplication();
  const serverId = await app.connect({password: 'é'.repeat(255)});
  await app.navigate('Share', {serverId});

  await app.press('Include password');

  expect(screen.getByText(/too long for a QR code/)).toBeOnTheScreen();
});

test('a proxy link omits the login by default', async () => {
  const app = await renderProxyShare();

  expect(await copyLink(app)).toMatchObject({username: '', password: ''});
});

test('a proxy link holds the login on request', async () => {
  const app = await renderProxyShare();

  await app.press('Include username and password');

  expect(await copyLink(app)).toMatchObject({
    username: 'rider',
    password: 'secret',
  });
});
