import {createTestRide} from '../support/createTestRide';
import {ALPINE_HOST} from '../../dev/fakeMumble';

const getLabels = ({actions}) => actions.map(({label}) => label);

async function joinAndLock(options) {
  const phone = await createTestRide(options);
  await phone.joinRide();
  phone.appState.setForeground(false);
  return phone;
}

test('the notification shows the channel, state, mode and link', async () => {
  const {getNotification, advance} = await joinAndLock();

  await advance(6000);

  expect(getNotification()).toMatchObject({
    title: 'Sunday ride · Ready',
    text: expect.stringMatching(/^Push to talk · UDP · \d+ ms$/),
    needsMicrophone: true,
  });
});

test('the notification names the speaker', async () => {
  const {getNotification, controls, advance} = await joinAndLock();

  controls.speak(ALPINE_HOST, 'Ana');
  await advance(500);

  expect(getNotification().title).toBe('Sunday ride · Ana is talking');
});

test('the notification counts down to the next attempt', async () => {
  const {getNotification, setOnline, advance} = await joinAndLock();

  setOnline(false);
  await advance(3500);

  expect(getNotification().title).toBe('Sunday ride · Retry in 7 s');
});

test('the talk action toggles transmission', async () => {
  const {backgroundService, getNotification, getEngineState, advance} =
    await joinAndLock();

  backgroundService.pressAction('talk');
  await advance(100);
  expect(getEngineState().isTransmitting).toBe(true);
  expect(getLabels(getNotification())).toContain('Stop talking');

  backgroundService.pressAction('talk');
  await advance(500);
  expect(getEngineState().isTransmitting).toBe(false);
});

test('the mute action mutes', async () => {
  const {backgroundService, getNotification, advance} = await joinAndLock();

  backgroundService.pressAction('mute');
  await advance(0);

  expect(getNotification().title).toMatch('Muted');
  expect(getLabels(getNotification())).toContain('Unmute');
});

test('the unmute action also ends deafening', async () => {
  const {backgroundService, call} = await joinAndLock();
  call.setDeafened(true);

  backgroundService.pressAction('mute');

  expect(call.store.getState()).toMatchObject({
    isMuted: false,
    isDeafened: false,
  });
});

test('the disconnect action ends the call and stops the service', async () => {
  const {backgroundService, sessions, getNotification, advance} =
    await joinAndLock();

  backgroundService.pressAction('disconnect');
  await advance(100);

  expect(sessions.store.getState().items).toEqual([]);
  expect(getNotification()).toBeNull();
});

test('a listen-only call runs the service without the microphone', async () => {
  const {permissions, joinRide, getNotification} = await createTestRide();
  permissions.setAnswer('microphone', 'denied');

  await joinRide();

  expect(getNotification().needsMicrophone).toBe(false);
  expect(getLabels(getNotification())).toEqual(['Disconnect']);
});

test('a service refused in the background starts on the return to the foreground', async () => {
  const {appState, joinRide, getNotification, advance} = await createTestRide();
  appState.setForeground(false);
  await joinRide();
  expect(getNotification()).toBeNull();

  appState.setForeground(true);
  await advance(0);

  expect(getNotification().title).toMatch('Sunday ride');
});

test('the notification is posted again once it is permitted', async () => {
  const {ride, backgroundService, joinRide, advance} = await createTestRide();
  await joinRide();
  const start = jest.spyOn(backgroundService, 'start');

  await ride.permissions.request('notifications');
  await advance(0);

  expect(start).toHaveBeenCalledTimes(1);
});

test('a recording without a call runs the service until it is stopped', async () => {
  const {recorder, backgroundService, getNotification, advance} =
    await createTestRide();
  await recorder.start();
  await advance(100);
  expect(getNotification()).toMatchObject({
    title: 'Recording',
    needsMicrophone: true,
  });

  backgroundService.pressAction('stopRecording');
  await advance(100);

  expect(getNotification()).toBeNull();
});
