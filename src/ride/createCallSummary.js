import {createStore} from 'zustand/vanilla';
import {getTalkStatus} from '../sessions/talkStatus';
import getServerName from '../utils/getServerName';
import {
  formatLink,
  getSecondsToRetry,
  getTalkPresentation,
} from '../utils/talkPresentation';
import {watchStores} from './subscriptions';

const COUNTDOWN_INTERVAL_MS = 1000;

/** The Talk screen's state in words, for the notification and the floating window. `summary` is null without a call. */
export function createCallSummary({client, routes, scheduler, translate}) {
  const {sessions, call, engine, storage} = client;
  const store = createStore(() => ({summary: null}));
  let cancelCountdown = null;

  function getRouteNotice() {
    const {isInterrupted, isHeadsetLost} = routes.store.getState();
    if (isInterrupted) {
      return translate('device.routes.interrupted');
    }
    return isHeadsetLost ? translate('device.routes.headsetLost') : null;
  }

  function getSummary() {
    const audioSettings = storage.audioSettings.store.getState();
    const engineState = engine.store.getState();
    const {isInterrupted} = routes.store.getState();
    const talkStatus = getTalkStatus({
      sessions: sessions.store.getState(),
      speaking: sessions.speakingStore.getState(),
      call: call.store.getState(),
      engine: engineState,
    });
    const {session, channelName} = talkStatus;
    if (!call.store.getState().isActive || !session) {
      return null;
    }
    const secondsToRetry = getSecondsToRetry(
      session.nextRetryAtMs,
      scheduler.getTimeMs(),
    );
    const server = storage.servers.getById(session.serverId);
    const details = [
      translate(`talk.mode.${audioSettings.mode}`),
      session.state === 'connected' && formatLink(session, translate),
    ];
    return {
      ...getTalkPresentation(
        {
          talkStatus,
          audioSettings,
          engine: engineState,
          isInterrupted,
          secondsToRetry,
        },
        translate,
      ),
      isKeyed: engineState.isKeyed,
      isCountingDown: secondsToRetry !== null,
      title: channelName || (server ? getServerName(server) : ''),
      detail: getRouteNotice() ?? details.filter(Boolean).join(' · '),
    };
  }

  function stopCountdown() {
    cancelCountdown?.();
    cancelCountdown = null;
  }

  function updateSummary() {
    const summary = getSummary();
    if (summary?.isCountingDown) {
      cancelCountdown ??= scheduler.setInterval(
        updateSummary,
        COUNTDOWN_INTERVAL_MS,
      );
    } else {
      stopCountdown();
    }
    if (JSON.stringify(summary) !== JSON.stringify(store.getState().summary)) {
      store.setState({summary});
    }
  }

  function watch() {
    const stores = [
      sessions.store,
      sessions.speakingStore,
      call.store,
      engine.store,
      storage.audioSettings.store,
      routes.store,
    ];
    return [watchStores(stores, updateSummary), stopCountdown];
  }

  return {store, watch};
}
