import {createTestRide} from '../support/createTestRide';

test('starting the app requests no permission', async () => {
  const {permissions} = await createTestRide();

  expect(permissions.requestedNames).toEqual([]);
});

test('a change in the system settings is seen on the return to the app', async () => {
  const {permissions, appState, ride, advance} = await createTestRide();
  appState.setForeground(false);
  permissions.setStatus('backgroundAudio', 'granted');

  appState.setForeground(true);
  await advance(0);

  expect(ride.permissions.store.getState().backgroundAudio).toBe('granted');
});

test('a blocked permission opens the system settings instead of a prompt', async () => {
  const {permissions, ride} = await createTestRide();
  permissions.setStatus('notifications', 'blocked');
  await ride.permissions.refresh();

  await ride.permissions.request('notifications');

  expect(permissions.openedSettingsNames).toEqual(['notifications']);
  expect(permissions.requestedNames).toEqual([]);
});

test('granting the microphone ends a listen-only call', async () => {
  const {permissions, ride, joinRide, advance, getEngineState} =
    await createTestRide();
  permissions.setAnswer('microphone', 'denied');
  await joinRide();
  permissions.setAnswer('microphone', 'granted');

  await ride.permissions.request('microphone');
  await advance(100);

  expect(getEngineState().isCapturing).toBe(true);
});
