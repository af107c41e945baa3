import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  ALPINE_HOST,
  LARGE_HOST,
  MARSHALS_CHANNEL_PASSWORD,
  VAN_HOST,
  VAN_PORT,
} from '../../../dev/fakeMumble';
import Avatar from '../../../src/components/Avatar';
import {renderApplication} from '../../support/renderApplication';

jest.mock('../../../src/components/Avatar', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

async function renderConnected(fields = {channelPath: ['Sunday ride']}) {
  const app = await renderApplication();
  const serverId = await app.connect(fields);
  return {app, serverId};
}

function getOwnChannelName(app) {
  const [{channels, channelId}] = app.client.sessions.store.getState().items;
  return channels.get(channelId).name;
}

async function enterMarshals(app, password) {
  await app.press('Marshals');
  await app.advance();
  await app.fill('Channel password', password);
  await app.press('Join');
  await app.advance(3000);
}

test('a tap on a channel joins it', async () => {
  const {app} = await renderConnected();

  await app.press('Café stop');
  await app.advance();

  expect(getOwnChannelName(app)).toBe('Café stop');
});

test('expanding a channel lists its riders', async () => {
  const {app} = await renderConnected();
  expect(screen.queryByText('Ingrid')).toBeNull();

  await app.press('Show who is in Café stop');

  expect(screen.getByText('Ingrid')).toBeOnTheScreen();
});

test('marks the channel in which the rider may not speak', async () => {
  await renderConnected();

  expect(screen.getByHintText('Join Announcements')).toHaveTextContent(
    /Listen only/,
  );
});

test("a speaker's change re-renders only that speaker's row", async () => {
  const {app} = await renderConnected();
  Avatar.mockClear();

  app.controls.fakeMumble.speak(ALPINE_HOST, 'Ana', 2000);
  await app.advance();

  expect(Avatar.mock.calls.map(([props]) => props)).toEqual([
    {name: 'Ana', isSpeaking: true},
  ]);
});

test('renders nothing while the screen is locked, and catches up at the unlock', async () => {
  const {app} = await renderConnected();
  await act(async () => app.services.appState.setForeground(false));
  Avatar.mockClear();

  app.controls.fakeMumble.speak(ALPINE_HOST, 'Ana', 5000);
  await app.advance();
  expect(Avatar).not.toHaveBeenCalled();
  await act(async () => app.services.appState.setForeground(true));

  expect(screen.getByText('Ana is talking')).toBeOnTheScreen();
});

test("keeps the rider's channel expanded while a new login passes through the root channel", async () => {
  const {app, serverId} = await renderConnected();
  app.controls.fakeMumble.setSlow(ALPINE_HOST, true, 500);
  await act(async () => app.controls.fakeMumble.dropLink());
  await app.advance();

  await act(async () => app.client.sessions.retryNow(serverId));
  while (getOwnChannelName(app) === 'Sunday ride') {
    await app.advance(100);
  }

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
});

test('renders only the visible rows of a server with 1,000 channels', async () => {
  await renderConnected({host: LARGE_HOST});

  expect(screen.getAllByLabelText(/^More for/).length).toBeLessThan(40);
});

test("the user sheet stores a rider's volume", async () => {
  const {app, serverId} = await renderConnected();
  await app.press('Jonas');

  await app.press('Volume: more');

  expect(
    app.client.storage.userPrefs.getPref(serverId, 'Jonas').volumePct,
  ).toBe(110);
});

test('a link in a channel description opens', async () => {
  const {app} = await renderConnected();
  await app.press('More for Sunday ride');
  await app.advance();

  await app.press('Open the route');

  expect(app.controls.links.openedUrls).toEqual([
    expect.stringMatching(/^https:\/\//),
  ]);
});

test('the right password enters a locked channel', async () => {
  const {app} = await renderConnected();

  await enterMarshals(app, MARSHALS_CHANNEL_PASSWORD);

  expect(getOwnChannelName(app)).toBe('Marshals');
});

test('a wrong channel password is reported and not kept', async () => {
  const {app, serverId} = await renderConnected();

  await enterMarshals(app, 'wrong');

  expect(
    screen.getByText("That password doesn't open this channel."),
  ).toBeOnTheScreen();
  expect(await app.client.storage.servers.getTokens(serverId)).toEqual([]);
});

test("a refused join shows the server's reason", async () => {
  const {app} = await renderConnected();
  app.controls.fakeMumble.setRequestDenial(null, 'Ask the ride leader');

  await app.press('Café stop');
  await app.advance();

  expect(screen.getByText(/Ask the ride leader/)).toBeOnTheScreen();
});

test.each([
  ['kick', /kicked you.*Wrong group/],
  ['ban', /banned you.*Wrong group/],
])('a %s shows its cause', async (action, expectedText) => {
  const {app} = await renderConnected();

  app.controls.fakeMumble[action](null, 'Wrong group');
  await app.advance();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a kick closes an open user sheet', async () => {
  const {app} = await renderConnected();
  await app.press('Jonas');

  app.controls.fakeMumble.kick(null, 'Wrong group');
  await app.advance();

  expect(screen.getByText(/kicked you/)).toBeOnTheScreen();
});

test("the switcher shows the other server's channels", async () => {
  const {app} = await renderConnected({label: 'Alps'});
  await app.connect({label: 'Van', host: VAN_HOST, port: VAN_PORT});
  expect(screen.queryByText('Café stop')).toBeNull();

  await act(async () =>
    fireEvent.press(screen.getByRole('radio', {name: 'Alps'})),
  );

  expect(screen.getByText('Café stop')).toBeOnTheScreen();
});
