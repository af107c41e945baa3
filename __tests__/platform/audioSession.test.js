import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import {createDeviceStandIns} from '../../dev/standIns/createDeviceStandIns';
import NativeAudioSession from '../../specs/NativeLeewardAudioSession';
import {createAudioSession} from '../../src/platform/audioSession';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    disableSessionManagement: jest.fn(),
    observeAudioInterruptions: jest.fn(),
  },
}));
jest.mock('../../specs/NativeLeewardAudioSession', () => ({
  selectRoute: jest.fn(),
  onRoutesChanged: jest.fn(),
  onInterruption: jest.fn(),
}));

function createSession(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  const {appState} = createDeviceStandIns({platform});
  const session = createAudioSession({appState});
  const events = [];
  session.on('routes', event => events.push(event));
  session.on('interruption', event => events.push(event));
  const [emitRoutes] = NativeAudioSession.onRoutesChanged.mock.lastCall;
  const [emitInterruption] = NativeAudioSession.onInterruption.mock.lastCall;
  return {session, appState, events, emitRoutes, emitInterruption};
}

test('reports unchanged routes once', () => {
  const {events, emitRoutes} = createSession('android');

  emitRoutes({routes: [], activeRouteId: '1'});
  emitRoutes({routes: [], activeRouteId: '1'});
  emitRoutes({routes: [], activeRouteId: '2'});

  expect(events.map(event => event.activeRouteId)).toEqual(['1', '2']);
});

test('ends an iOS interruption that has no end notification when the app returns', () => {
  const {appState, events, emitInterruption} = createSession('ios');
  appState.setForeground(false);
  emitInterruption(true);

  appState.setForeground(true);

  expect(events).toEqual([{isInterrupted: true}, {isInterrupted: false}]);
});

test('keeps an Android interruption when the app returns during the phone call', () => {
  const {appState, events, emitInterruption} = createSession('android');
  appState.setForeground(false);
  emitInterruption(true);

  appState.setForeground(true);

  expect(events).toEqual([{isInterrupted: true}]);
});

test.each([
  ['ios', 1],
  ['android', 0],
])(
  'on %s, calls observeAudioInterruptions %i times, since on Android it takes the audio focus',
  (platform, expectedCount) => {
    createSession(platform);

    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

test('rejects with the native error code', async () => {
  const {session} = createSession('android');
  NativeAudioSession.selectRoute.mockRejectedValue({code: 'routeUnavailable'});

  await expect(session.selectRoute('9')).rejects.toMatchObject({
    name: 'CodedError',
    code: 'routeUnavailable',
  });
});
