import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useApplication} from '../context/ApplicationContext';

/**
 * Runs `effect` while the screen is focused and the app is in the foreground, and its
 * cleanup otherwise, without a render. Wrap `effect` in `useCallback`.
 */
export default function useVisibleEffect(effect) {
  const {appState} = useApplication().services;
  useFocusEffect(
    useCallback(() => {
      let isRunning = false;
      let cleanUp;
      const setRunning = shouldRun => {
        if (shouldRun && !isRunning) {
          cleanUp = effect();
        } else if (!shouldRun && isRunning) {
          cleanUp?.();
        }
        isRunning = shouldRun;
      };
      setRunning(appState.isForeground());
      const unsubscribe = appState.subscribe(setRunning);
      return () => {
        unsubscribe();
        setRunning(false);
      };
    }, [appState, effect]),
  );
}
