import EventEmitter from 'eventemitter3';
import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import NativeAudioSession from '../../specs/NativeLeewardAudioSession';
import {rethrowAsCodedError} from './rethrowAsCodedError';

/** Voice-communication mode, routes and interruptions. */
export function createAudioSession() {
  const emitter = new EventEmitter();
  const isIos = Platform.OS === 'ios';
  let reportedRoutesJson = null;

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
  NativeAudioSession.onInterruption(isInterrupted =>
    emitter.emit('interruption', {isInterrupted}),
  );
  if (isIos) {
    // Otherwise the library sets its own category, and restarts its engine after an interruption with no call running.
    AudioManager.disableSessionManagement();
    AudioManager.observeAudioInterruptions(true);
  }

  return Object.assign(emitter, {
    mixingDisablesMediaButtons: isIos,
    activate: ({mixWithOthers, needsMicrophone}) =>
      NativeAudioSession.activate(mixWithOthers, needsMicrophone).catch(
        rethrowAsCodedError,
      ),
    deactivate: () =>
      NativeAudioSession.deactivate().catch(rethrowAsCodedError),
    getRoutes,
    selectRoute: routeId =>
      NativeAudioSession.selectRoute(routeId).catch(rethrowAsCodedError),
  });
}
