import {useCallback, useSyncExternalStore} from 'react';
import {useApplication} from '../context/ApplicationContext';

/**
 * Subscribes to a zustand store, but renders nothing while the app is in the background.
 * Hours of unseen renders would load the thread that audio runs on, and Android would
 * queue them all for the next unlock. The return to the foreground catches up.
 */
export default function useStore(store, selector = state => state) {
  const {appState} = useApplication().services;
  const subscribe = useCallback(
    onChange => {
      const notifyIfVisible = () => appState.isForeground() && onChange();
      const unsubscribers = [store, appState].map(source =>
        source.subscribe(notifyIfVisible),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [appState, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
