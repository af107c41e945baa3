import {useCallback, useSyncExternalStore} from 'react';
import {useApplication} from '../context/ApplicationContext';
import {getSecondsToRetry} from '../utils/talkPresentation';

const POLL_INTERVAL_MS = 100;

/** Counts down to `nextRetryAtMs`, a scheduler time; null while no retry is scheduled. */
export default function useSecondsToRetry(nextRetryAtMs = null) {
  const {appState, scheduler} = useApplication().services;
  const isCounting = nextRetryAtMs !== null;
  const subscribe = useCallback(
    onChange =>
      isCounting
        ? scheduler.setInterval(
            () => appState.isForeground() && onChange(),
            POLL_INTERVAL_MS,
          )
        : () => {},
    [appState, isCounting, scheduler],
  );
  return useSyncExternalStore(subscribe, () =>
    getSecondsToRetry(nextRetryAtMs, scheduler.getTimeMs()),
  );
}
