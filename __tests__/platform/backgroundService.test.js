import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import {createDeviceStandIns} from '../../dev/standIns/createDeviceStandIns';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import {
  createAndroidBackgroundService,
  POST_INTERVAL_MS,
} from '../../src/platform/backgroundService';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
  ...jest.requireActual(
    'react-native-notify-kit/dist/types/NotificationAndroid',
  ),
  default: {
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
    registerForegroundService: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));
jest.mock('react-native-notify-kit/dist/utils', () => ({
  ...jest.requireActual('react-native-notify-kit/dist/utils'),
  isAndroid: true,
  isIOS: false,
}));
jest.mock('../../specs/NativeLeewardSystemAndroid', () => ({
  setWakeLockHeld: jest.fn(),
}));

const MICROPHONE_TYPE =
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
const CONTENT = {
  title: 'Sunday ride',
  text: 'UDP · 42 ms',
  color: '#2563eb',
  needsMicrophone: true,
  actions: [{id: 'talk', label: 'Talk'}],
};

const getNotification = () => notifee.displayNotification.mock.lastCall[0];

function createService() {
  jest.resetAllMocks();
  const scheduler = createManualScheduler();
  const {appState} = createDeviceStandIns({platform: 'android'});
  const service = createAndroidBackgroundService({scheduler, appState});
  return {service, scheduler, appState};
}

async function startService(changes) {
  const context = createService();
  await context.service.start({...CONTENT, ...changes});
  context.scheduler.advance(POST_INTERVAL_MS);
  return context;
}

test("posts a microphone service notification that passes the library's validation", async () => {
  await startService();

  expect(validateNotification(getNotification()).android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: expect.arrayContaining([MICROPHONE_TYPE]),
  });
});

test('omits the microphone type when listening only', async () => {
  await startService({needsMicrophone: false});

  expect(getNotification().android.foregroundServiceTypes).not.toContain(
    MICROPHONE_TYPE,
  );
});

test('shows markup in a channel name as text', async () => {
  await startService({title: '<b>R&R'});

  expect(getNotification().title).toBe('&lt;b>R&amp;R');
});

test('holds the wake lock from start to stop', async () => {
  const {service} = await startService();

  await service.stop();

  expect(NativeSystem.setWakeLockHeld.mock.calls).toEqual([[true], [false]]);
});

test('holds no wake lock when the service fails to start', async () => {
  const {service} = createService();
  notifee.displayNotification.mockRejectedValue(new Error('not allowed'));

  await expect(service.start(CONTENT)).rejects.toThrow('not allowed');
  expect(NativeSystem.setWakeLockHeld).not.toHaveBeenCalled();
});

test('refuses to add the microphone type in the background', async () => {
  const {service, appState} = await startService({needsMicrophone: false});
  appState.setForeground(false);

  await expect(service.start(CONTENT)).rejects.toMatchObject({
    code: 'appNotVisible',
  });
});

test('updates the notification in the background', async () => {
  const {service, appState} = await startService();
  appState.setForeground(false);

  await service.update({...CONTENT, text: 'Retry in 7 s'});

  expect(getNotification().body).toBe('Retry in 7 s');
});

test('delays an update until POST_INTERVAL_MS after the previous one', async () => {
  const {service, scheduler} = await startService();
  await service.update({...CONTENT, text: 'On air'});
  const update = service.update({...CONTENT, text: 'Ready'});

  await scheduler.advanceAsync(POST_INTERVAL_MS - 1);
  expect(getNotification().body).toBe('On air');
  await scheduler.advanceAsync(1);
  await update;
  expect(getNotification().body).toBe('Ready');
});

test('finishes the headless task at stop', async () => {
  const {service} = await startService();
  const task = notifee.registerForegroundService.mock.lastCall[0]();

  await service.stop();

  await expect(task).resolves.toBeUndefined();
});

test('reports an action pressed on the lock screen', async () => {
  const {service} = await startService();
  const onAction = jest.fn();
  service.on('action', onAction);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.ACTION_PRESS,
    detail: {pressAction: {id: 'talk'}},
  });

  expect(onAction).toHaveBeenCalledWith('talk');
});
