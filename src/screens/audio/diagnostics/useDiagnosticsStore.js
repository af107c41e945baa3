import {useCallback, useDeferredValue, useState} from 'react';
import {createStore} from 'zustand/vanilla';
import {useApplication} from '../../../context/ApplicationContext';
import useDisplayInterval from '../../../hooks/useDisplayInterval';
import useVisibleEffect from '../../../hooks/useVisibleEffect';

const REFRESH_INTERVAL_MS = 125;

/** Polls the capture chain into a store, so that each card re-renders only for the values that it selects. */
export default function useDiagnosticsStore() {
  const {client, services} = useApplication();
  const {engine} = client;
  const readDiagnostics = () => ({
    ...engine.getDiagnostics(),
    nowMs: services.scheduler.getTimeMs(),
  });
  const [store] = useState(() => createStore(readDiagnostics));

  useVisibleEffect(
    useCallback(() => {
      engine.setDiagnosticsEnabled(true);
      return () => engine.setDiagnosticsEnabled(false);
    }, [engine]),
  );
  // Each update would restart the sliced first render of the screen.
  const isScreenMounted = useDeferredValue(true, false);
  useDisplayInterval(
    () => isScreenMounted && store.setState(readDiagnostics()),
    REFRESH_INTERVAL_MS,
  );

  return store;
}
