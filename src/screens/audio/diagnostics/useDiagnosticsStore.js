import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {createStore} from 'zustand/vanilla';
import {useApplication} from '../../../context/ApplicationContext';
import useDisplayInterval from '../../../hooks/useDisplayInterval';
import useIsForeground from '../../../hooks/useIsForeground';

const REFRESH_INTERVAL_MS = 125;

/** Polls the capture chain into a store, so that each card re-renders only for the values that it selects. */
export default function useDiagnosticsStore() {
  const {client, services} = useApplication();
  const {engine} = client;
  const isForeground = useIsForeground();
  const readDiagnostics = () => ({
    ...engine.getDiagnostics(),
    nowMs: services.scheduler.getTimeMs(),
  });
  const [store] = useState(() => createStore(readDiagnostics));

  useFocusEffect(
    useCallback(() => {
      engine.setDiagnosticsEnabled(isForeground);
      return () => engine.setDiagnosticsEnabled(false);
    }, [engine, isForeground]),
  );
  useDisplayInterval(
    () => store.setState(readDiagnostics()),
    REFRESH_INTERVAL_MS,
  );

  return store;
}
