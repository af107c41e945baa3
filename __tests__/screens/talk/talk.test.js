import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {ALPINE_HOST, VAN_HOST, VAN_PORT} from '../../../dev/fakeMumble';
import {renderApplication} from '../../support/renderApplication';

async function openTalkScreen({prepare, audioSettings = {}} = {}) {
  const app = await renderApplication({prepare});
  await act(() => app.client.storage.audioSettings.update(audioSettings));
  await app.connect({channelPath: ['Sunday ride']});
  await app.navigate('Talk');
  return app;
}

async function firePanelEvents(app, ...eventNames) {
  for (const eventName of eventNames) {
    await act(async () =>
      fireEvent(screen.getByTestId('talk-panel'), eventName),
    );
  }
  await app.advance();
}

const getReceivingHosts = app => [
  ...new Set(
    app.controls.fakeMumble.getReceivedVoice().map(packet => packet.host),
  ),
];

test('nothing is transmitted before the rider acts', async () => {
  const app = await openTalkScreen();

  await app.advance(2000);

  expect(getReceivingHosts(app)).toEqual([]);
});

test('holding the button transmits and shows On air', async () => {
  const app = await openTalkScreen();

  await firePanelEvents(app, 'pressIn');

  expect(screen.getByText('On air')).toBeOnTheScreen();
  expect(getReceivingHosts(app)).toEqual([ALPINE_HOST]);
});

test('releasing the button ends the transmission', async () => {
  const app = await openTalkScreen();
  await firePanelEvents(app, 'pressIn');

  await firePanelEvents(app, 'pressOut');

  expect(app.controls.fakeMumble.getReceivedVoice().at(-1).isTerminator).toBe(
    true,
  );
});

describe('rotating the phone', () => {
  const portrait = Dimensions.get('window');
  const landscape = {
    ...portrait,
    width: portrait.height,
    height: portrait.width,
  };
  const setWindow = window =>
    act(async () => Dimensions.set({window, screen: window}));

  afterEach(() => setWindow(portrait));

  test.each([
    ['talk-panel', 'Talk'],
    ['talk-bar-button', 'Tabs'],
  ])('keeps a held %s transmitting', async (testId, route) => {
    const app = await renderApplication();
    await app.connect({channelPath: ['Sunday ride']});
    await app.navigate(route);
    await act(async () => fireEvent(screen.getByTestId(testId), 'pressIn'));

    await setWindow(landscape);
    await app.advance();

    expect(app.client.engine.store.getState().isKeyed).toBe(true);
  });
});

test('in the toggle style a tap keeps transmitting', async () => {
  const app = await openTalkScreen({audioSettings: {pttStyle: 'toggle'}});

  await firePanelEvents(app, 'pressIn', 'pressOut');

  expect(screen.getByText('Tap to stop')).toBeOnTheScreen();
});

test('with an open microphone a tap mutes', async () => {
  const app = await openTalkScreen({audioSettings: {mode: 'open'}});

  await firePanelEvents(app, 'pressIn', 'pressOut');

  expect(screen.getByText('Muted')).toBeOnTheScreen();
});

test("a screen reader's double tap latches a button that is set to hold", async () => {
  const app = await openTalkScreen();

  await firePanelEvents(app, 'accessibilityTap');

  expect(screen.getByText('Tap to stop')).toBeOnTheScreen();
});

test('during a phone call the button says Paused', async () => {
  const app = await openTalkScreen();

  await act(async () => app.services.audioSession.startPhoneCall());

  expect(screen.getByTestId('talk-panel')).toHaveTextContent(/Paused/);
});

test('a link that drops under a held button releases the key', async () => {
  const app = await openTalkScreen();
  await firePanelEvents(app, 'pressIn');

  await act(async () => app.controls.fakeMumble.dropLink(null));
  await app.advance();

  expect(app.client.engine.store.getState().isKeyed).toBe(false);
});

test('Retry now reconnects before the countdown ends', async () => {
  const app = await openTalkScreen();
  await act(async () => app.controls.fakeMumble.dropLink(null));
  await app.advance();

  await app.press('Retry now');
  await app.advance();

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('a denied microphone shows the listen-only banner', async () => {
  await openTalkScreen({
    prepare: ({services}) =>
      services.permissions.setAnswer('microphone', 'denied'),
  });

  expect(
    screen.getByText('Allow the microphone so that the group can hear you.'),
  ).toBeOnTheScreen();
});

test('the talk bar of a muted rider says that they are not on air', async () => {
  const app = await renderApplication();
  await app.connect();

  await act(async () => app.ride.talkKey.toggleMute());

  expect(screen.getByTestId('talk-bar-summary')).toHaveTextContent(
    /Not on air/,
  );
});

test('names the rider who dropped out', async () => {
  const app = await openTalkScreen();

  app.controls.fakeMumble.removeRider(ALPINE_HOST, 'Rui');
  await app.advance(5000);

  expect(screen.getByText('Rui dropped out')).toBeOnTheScreen();
});

test('Replay plays the last transmission again', async () => {
  const app = await openTalkScreen();
  app.controls.fakeMumble.speak(ALPINE_HOST, 'Ana', 1000);
  await app.advance(2000);

  await app.press('Replay');

  expect(app.client.engine.store.getState().isReplaying).toBe(true);
});

test('choosing Both sends voice to both servers', async () => {
  const app = await openTalkScreen();
  await app.connect({label: 'Support van', host: VAN_HOST, port: VAN_PORT});

  await app.press('Both');
  await firePanelEvents(app, 'pressIn');

  expect(getReceivingHosts(app).sort()).toEqual([VAN_HOST, ALPINE_HOST]);
});

test('a kick from the server that hears the rider asks who hears them now', async () => {
  const app = await openTalkScreen();
  await app.connect({label: 'Support van', host: VAN_HOST, port: VAN_PORT});

  app.controls.fakeMumble.kick(ALPINE_HOST, 'Wrong group');
  await app.advance();

  expect(screen.getByText('Choose who hears you.')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', {name: 'Support van', checked: false}),
  ).toBeOnTheScreen();
});

test('a confirmed Disconnect ends the call and closes the screen', async () => {
  const app = await openTalkScreen();

  await app.press('Disconnect');
  await app.press('Disconnect Alpine Riders');

  expect(app.client.sessions.store.getState().items).toEqual([]);
  expect(app.navigationRef.getCurrentRoute().name).toBe('Channels');
});
