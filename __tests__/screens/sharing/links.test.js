import {act, screen} from '@testing-library/react-native';
import {
  ALPINE_HOST,
  CLUB_HOST,
  CLUB_PASSWORD,
  MARSHALS_CHANNEL_PASSWORD,
  VAN_HOST,
  VAN_PORT,
} from '../../../dev/fakeMumble';
import {createSharingStandIns} from '../../../dev/standIns/createSharingStandIns';
import {formatServerLink} from '../../../src/utils/links';
import {renderApplication} from '../../support/renderApplication';

const OTHER_FINGERPRINT = 'ab'.repeat(32);

const getServers = app => app.client.storage.servers.store.getState().items;
const getProxies = app => app.client.storage.proxies.store.getState().items;
const getSessions = app => app.client.sessions.store.getState().items;

function getChannelName(app) {
  const [{channels, channelId}] = getSessions(app);
  return channels.get(channelId).name;
}

const receiveUrl = (app, url) =>
  act(async () => app.controls.links.receiveUrl(url));

function receiveInvitation(app, {host = ALPINE_HOST, ...fields} = {}) {
  const fingerprint = app.controls.fakeMumble.getFingerprint(host);
  return receiveUrl(
    app,
    formatServerLink({host, port: 64738, fingerprint, ...fields}),
  );
}

async function saveAndConnect(app) {
  await app.fill('Username', 'Sam');
  await app.press('Save & connect');
  await app.advance();
}

describe('a link to a new server', () => {
  test('is offered when it launched the app', async () => {
    const initialUrl = `mumble://${ALPINE_HOST}/Sunday%20ride`;
    const {links} = createSharingStandIns({initialUrl}).services;

    await renderApplication({services: {links}});

    expect(screen.getByText('Sunday ride')).toBeOnTheScreen();
  });

  test('saves and contacts nothing before it is confirmed', async () => {
    const app = await renderApplication();

    await receiveInvitation(app, {username: 'Sam'});
    await app.advance();

    expect(getServers(app)).toEqual([]);
    expect(app.controls.fakeMumble.getDirectHosts()).toEqual([]);
  });

  test('asks for a missing username', async () => {
    const app = await renderApplication();
    await receiveInvitation(app);

    await app.press('Save');

    expect(screen.getByText('Username 1–64 characters')).toBeOnTheScreen();
    expect(getServers(app)).toEqual([]);
  });

  test('saves nothing on Cancel', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {username: 'Sam'});

    await app.press('Cancel');

    expect(getServers(app)).toEqual([]);
  });

  test('does not connect on Save', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {username: 'Sam', label: 'Tour'});

    await app.press('Save');

    expect(getServers(app)).toMatchObject([{label: 'Tour', username: 'Sam'}]);
    expect(getSessions(app)).toEqual([]);
  });

  test('joins its channel without a certificate prompt', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {channelPath: ['café STOP']});

    await saveAndConnect(app);

    expect(getChannelName(app)).toBe('Café stop');
  });

  test('enters a locked channel with its channel password', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {
      channelPath: ['Marshals'],
      tokens: [MARSHALS_CHANNEL_PASSWORD],
    });

    await saveAndConnect(app);

    expect(getChannelName(app)).toBe('Marshals');
  });

  test('logs in with its server password', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {host: CLUB_HOST, password: CLUB_PASSWORD});

    await saveAndConnect(app);

    expect(getSessions(app)).toMatchObject([{state: 'connected'}]);
  });

  test('refuses a server whose certificate is not the one in the link', async () => {
    const app = await renderApplication();
    await receiveInvitation(app, {fingerprint: OTHER_FINGERPRINT});

    await saveAndConnect(app);

    expect(getSessions(app)[0].error.code).toBe('certificateChanged');
  });

  test('asks to disconnect one of two connected servers', async () => {
    const app = await renderApplication();
    await app.connect({host: VAN_HOST, port: VAN_PORT});
    await app.connect({host: CLUB_HOST, password: CLUB_PASSWORD});
    await receiveInvitation(app);

    await saveAndConnect(app);

    expect(screen.getByText(/two servers/i)).toBeOnTheScreen();
  });
});

describe('a link to a saved server', () => {
  async function renderWithSavedServer(fields) {
    const app = await renderApplication();
    const serverId = await app.connect(fields);
    await act(async () => app.client.sessions.disconnect(serverId));
    return {app, serverId};
  }

  test('only changes channel while connected', async () => {
    const app = await renderApplication();
    await app.connect();
    await receiveInvitation(app, {username: 'Kim', channelPath: ['Café stop']});

    await app.press('Join channel');
    await app.advance();

    expect(getChannelName(app)).toBe('Café stop');
    expect(app.controls.fakeMumble.getConnectionAttempts()).toHaveLength(1);
  });

  test('adds no second record', async () => {
    const {app} = await renderWithSavedServer();
    await receiveInvitation(app, {username: 'Kim', label: 'Other'});

    await app.press('Save');

    expect(getServers(app)).toMatchObject([
      {label: 'Alpine Riders', username: 'Sam'},
    ]);
  });

  test('keeps the saved pin by default', async () => {
    const {app} = await renderWithSavedServer();
    const [{certFingerprint}] = getServers(app);
    await receiveInvitation(app, {fingerprint: OTHER_FINGERPRINT});

    await app.press('Save');

    expect(getServers(app)).toMatchObject([{certFingerprint}]);
  });

  test('replaces the pin on request', async () => {
    const {app} = await renderWithSavedServer();
    await receiveInvitation(app, {fingerprint: OTHER_FINGERPRINT});

    await app.press("Trust the link's certificate instead");
    await app.press('Save');

    expect(getServers(app)[0].certFingerprint).toBe(OTHER_FINGERPRINT);
  });

  test('keeps the saved password by default', async () => {
    const {app, serverId} = await renderWithSavedServer({password: 'mine'});
    await receiveInvitation(app, {password: 'theirs'});

    await app.press('Save');

    expect(await app.client.storage.servers.getPassword(serverId)).toBe('mine');
  });
});

describe('a proxy link', () => {
  const PROXY_URL =
    'leeward://proxy?type=http&host=proxy.example.org&port=8080';

  test('does not apply to all servers by default', async () => {
    const app = await renderApplication();
    await receiveUrl(app, PROXY_URL);

    await app.press('Save proxy');

    expect(getProxies(app)).toMatchObject([{port: 8080, isGlobal: false}]);
  });

  test('updates the saved proxy with the same address', async () => {
    const app = await renderApplication();
    await receiveUrl(app, PROXY_URL);
    await app.press('Save proxy');
    await receiveUrl(app, `${PROXY_URL}&voice=proxy`);

    await app.press('Update proxy');

    expect(getProxies(app)).toMatchObject([{voiceViaProxy: true}]);
  });
});

test.each([
  ['mumble://example.org:70000', /port must be a number/],
  ['mumble://999.1.1.1', /isn't a valid host name/],
  ['leeward://proxy?type=http&host=a&port=1&password=x', /incomplete/],
])('names the fault of %s', async (url, expectedMessage) => {
  const app = await renderApplication();

  await receiveUrl(app, url);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('names the next step for a link with an invalid field', async () => {
  const app = await renderApplication();

  await receiveUrl(app, 'mumble://example.org:70000');

  expect(screen.getByText(/Ask the sender for a new link/)).toBeOnTheScreen();
});
