import {act, screen} from '@testing-library/react-native';
import {SOUND_CHECK_MS} from '../../../src/audio/createSoundCheck';
import {renderApplication} from '../../support/renderApplication';

async function openAudioTab({microphone = 'granted'} = {}) {
  const app = await renderApplication({
    prepare: ({services}) =>
      services.permissions.setStatus('microphone', microphone),
  });
  await app.navigate('Tabs', {screen: 'Audio'});
  await app.advance(100);
  return {
    ...app,
    getSettings: app.client.storage.audioSettings.store.getState,
    isCapturing: () => app.client.engine.store.getState().isCapturing,
  };
}

test.each([
  ['Voice', {mode: 'vad'}],
  ['Tap on, tap off', {pttStyle: 'toggle'}],
  ['Helmet', {profile: 'helmet'}],
  ['Voice margin: more', {vadMarginDb: 10}],
  ['Walkie-talkie sounds', {cuesOn: false}],
  ['Rider lost and back', {riderCuesOn: false}],
  ['Volume follows noise', {volumeFollowsNoise: false}],
  ['Even out riders', {evenOutRiders: false}],
  ['Still-on-air reminder', {openKeyReminderOn: false}],
])('pressing "%s" saves %j', async (label, expectedSettings) => {
  const {press, getSettings} = await openAudioTab();

  await press(label);

  expect(getSettings()).toMatchObject(expectedSettings);
});

test('a failed save is shown and keeps the old choice', async () => {
  const {press, services} = await openAudioTab();
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await press('Voice');

  expect(screen.getByText(/disk full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Push to talk'})).toBeChecked();
});

test('Auto shows the profile that it chose', async () => {
  const {advance} = await openAudioTab();

  await advance(2000);

  expect(screen.getByText('Auto chose: Light')).toBeOnTheScreen();
});

test('the microphone is released when another tab opens', async () => {
  const {navigate, advance, isCapturing} = await openAudioTab();
  expect(isCapturing()).toBe(true);

  await navigate('Tabs', {screen: 'Servers'});
  await advance(100);

  expect(isCapturing()).toBe(false);
});

test('the microphone is released when the app goes to the background', async () => {
  const {services, advance, isCapturing} = await openAudioTab();

  await act(async () => services.appState.setForeground(false));
  await advance(100);

  expect(isCapturing()).toBe(false);
});

test('the microphone is requested only after the rider reads why', async () => {
  const {services, press, advance, isCapturing} = await openAudioTab({
    microphone: 'undetermined',
  });
  expect(services.permissions.requestedNames).toEqual([]);

  await press('Allow');
  await advance(100);

  expect(isCapturing()).toBe(true);
});

test('the sound check records and then plays back', async () => {
  const {press, advance} = await openAudioTab();

  await press('Hear how you sound');
  expect(screen.getByText('Say something')).toBeOnTheScreen();

  await advance(SOUND_CHECK_MS + 500);
  expect(screen.getByText('This is you')).toBeOnTheScreen();
});

test('a sound check without voice says that nothing would be sent', async () => {
  const {press, advance} = await openAudioTab();
  await press('Voice');

  await press('Hear how you sound');
  await advance(SOUND_CHECK_MS + 500);

  expect(screen.getByText('Nothing would have been sent')).toBeOnTheScreen();
});

test('leaving the tab ends the sound check', async () => {
  const {press, navigate, client} = await openAudioTab();
  await press('Hear how you sound');

  await navigate('Tabs', {screen: 'Servers'});

  expect(client.engine.store.getState().soundCheck).toBe('idle');
});

test('a headset that connects is shown as the route in use', async () => {
  const {services} = await openAudioTab();

  await act(async () => services.audioSession.connectHeadset());

  expect(screen.getByRole('radio', {name: /Helmet intercom/})).toBeChecked();
});

test('pressing a route selects it', async () => {
  const {services, press} = await openAudioTab();

  await press('Phone earpiece');

  expect(services.audioSession.getActiveRoute().type).toBe('earpiece');
});
