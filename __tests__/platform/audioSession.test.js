import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import {createManualScheduler} from '../../dev/standIns/manualScheduler';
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
jest.mock('../../specs/NativeLeewardSystemAndroid', () => ({}));

function createSession(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  const session = createAudioSession({scheduler: createManualScheduler()});
  const events = [];
  session.on('routes', event => events.push(event));
  session.on('interruption', event => events.push(event));
  const [emitRoutes] = NativeAudioSession.onRoutesChanged.mock.lastCall;
  const [emitInterruption] = NativeAudioSession.onInterruption.mock.lastCall;
  return {session, events, emitRoutes, emitInterruption};
}

test('reports unchanged routes once', () => {
  const {events, emitRoutes} = createSession('android');

  emitRoutes({routes: [], activeRouteId: '1'});
  emitRoutes({routes: [], activeRouteId: '1'});
  emitRoutes({routes: [], activeRouteId: '2'});

  expect(events.map(event => event.activeRouteId)).toEqual(['1', '2']);
});

test('reports a second interruption after one that had no end notification', () => {
  const {events, emitInterruption} = createSession('ios');

  emitInterruption(true);
  emitInterruption(true);

  expect(events).toEqual([{isInterrupted: true}, {isInterrupted: true}]);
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
