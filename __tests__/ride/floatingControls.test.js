import {darkColors} from '../../src/theme';
import {createTestRide} from '../support/createTestRide';

async function joinWithFloatingControls(options) {
  const phone = await createTestRide(options);
  await phone.ride.floating.setEnabled(true);
  await phone.joinRide();
  return phone;
}

test('the window is off by default', async () => {
  const {permissions, ride, joinRide, getWindowContent} =
    await createTestRide();
  permissions.setStatus('overlay', 'granted');
  await ride.permissions.refresh();

  await joinRide();

  expect(getWindowContent()).toBeNull();
});

test('the window shows the state of the call', async () => {
  const {getWindowContent} = await joinWithFloatingControls();

  expect(getWindowContent()).toMatchObject({
    title: 'Sunday ride',
    status: 'Ready',
    detail: expect.stringMatching('Push to talk · '),
    buttonLabel: 'Hold to talk',
  });
});

test('the overlay button transmits while held', async () => {
  const {floatingWindow, getWindowContent, advance} =
    await joinWithFloatingControls();

  floatingWindow.emit('talkDown');
  await advance(100);
  expect(getWindowContent()).toMatchObject({
    isTransmitting: true,
    backgroundColor: darkColors.transmitting,
  });

  floatingWindow.emit('talkUp');
  await advance(500);
  expect(getWindowContent().isTransmitting).toBe(false);
});

test('closing the window while its button is held ends the transmission', async () => {
  const {floatingWindow, getEngineState} = await joinWithFloatingControls();
  floatingWindow.emit('talkDown');

  floatingWindow.closeWindow();

  expect(getEngineState().isKeyed).toBe(false);
});

test('the window goes when the call ends', async () => {
  const {sessions, getWindowContent, advance} =
    await joinWithFloatingControls();

  sessions.disconnectAll();
  await advance(0);

  expect(getWindowContent()).toBeNull();
});

test('Picture in Picture toggles talk with play and pause, and says so', async () => {
  const {floatingWindow, getWindowContent, advance} =
    await joinWithFloatingControls({platform: 'ios'});
  expect(getWindowContent().buttonLabel).toBe('Tap play to talk');

  floatingWindow.emit('talkToggle');
  await advance(100);

  expect(getWindowContent()).toMatchObject({
    isTransmitting: true,
    buttonLabel: 'Tap pause to stop',
  });
});

test('a denied overlay permission leaves the controls to the notification', async () => {
  const {permissions, ride, joinRide, getWindowContent, getNotification} =
    await createTestRide();
  permissions.setAnswer('overlay', 'denied');
  await ride.floating.setEnabled(true);

  await joinRide();

  expect(getWindowContent()).toBeNull();
  expect(permissions.requestedNames).toContain('notifications');
  expect(getNotification().actions.map(({id}) => id)).toEqual([
    'talk',
    'mute',
    'disconnect',
  ]);
});

test('a window that cannot open is reported', async () => {
  const {floatingWindow, ride, joinRide} = await createTestRide({
    platform: 'ios',
  });
  jest
    .spyOn(floatingWindow, 'show')
    .mockRejectedValue(new Error('no Picture in Picture'));
  await ride.floating.setEnabled(true);

  await joinRide();

  expect(ride.floating.store.getState().hasFailed).toBe(true);
});

test('an open microphone is not reported as keyed, so the pause sent on closing cannot latch the key', async () => {
  const {storage, advance, getWindowContent} = await joinWithFloatingControls({
    platform: 'ios',
  });

  await storage.audioSettings.update({mode: 'open'});
  await advance(500);

  expect(getWindowContent()).toMatchObject({
    status: 'On air',
    isTransmitting: false,
  });
});
