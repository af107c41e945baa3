import EventEmitter from 'eventemitter3';
import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import NativeAudioSession from '../../specs/NativeLeewardAudioSession';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import CodedError from '../utils/CodedError';
import {createRecordingMonitor} from './recordingMonitor';
import {rethrowAsCodedError} from './rethrowAsCodedError';

/** Voice-communication mode, routes and interruptions. */
export function createAudioSession({scheduler}) {
  const emitter = new EventEmitter();
  const isIos = Platform.OS === 'ios';
  let reportedRoutesJson = null;

  const reportInterruption = isInterrupted =>
    emitter.emit('interruption', {isInterrupted});

  const deactivateNativeSession = () =>
    NativeAudioSession.deactivate().catch(rethrowAsCodedError);

  /** A calling app takes over the audio mode and the route by itself; the assistant hears nothing until they are released. */
  function handleRecordingBegin(cause) {
    reportInterruption(true);
    if (cause === 'assistant') {
      deactivateNativeSession();
    }
  }

  // iOS reports every interruption by itself, and the Android module only telephone calls.
  const recordingMonitor = isIos
    ? null
    : createRecordingMonitor({
        scheduler,
        getRecordingCounts: () => NativeSystem.getRecordingCounts(),
        onBegin: handleRecordingBegin,
        onEnd: () => reportInterruption(false),
      });

  async function activate({mixWithOthers, needsMicrophone}) {
    await recordingMonitor?.start({needsMicrophone});
    if (recordingMonitor?.isInterrupted()) {
      throw new CodedError(
        'audioSessionFailed',
        'Another app holds the microphone',
      );
    }
    await NativeAudioSession.activate(mixWithOthers, needsMicrophone).catch(
      rethrowAsCodedError,
    );
  }

  function deactivate() {
    recordingMonitor?.stop();
    return deactivateNativeSession();
  }

  function reportRoutes(routes) {
    const routesJson = JSON.stringify(routes);
    if (routesJson !== reportedRoutesJson) {
      reportedRoutesJson = routesJson;
      emitter.emit('routes', routes);
    }
  }

  /** The caller may act on this result, so the next event is reported even if it equals the last. */
  function getRoutes() {
    reportedRoutesJson = null;
    return NativeAudioSession.getRoutes();
  }

  NativeAudioSession.onRoutesChanged(reportRoutes);
  NativeAudioSession.onInterruption(reportInterruption);
  if (isIos) {
    // Otherwise the library sets its own category, and restarts its engine after an interruption with no call running.
    AudioManager.disableSessionManagement();
    AudioManager.observeAudioInterruptions(true);
  }

  return Object.assign(emitter, {
    mixingDisablesMediaButtons: isIos,
    activate,
    deactivate,
    getRoutes,
    selectRoute: routeId =>
      NativeAudioSession.selectRoute(routeId).catch(rethrowAsCodedError),
  });
}
