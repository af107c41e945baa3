import {useSyncExternalStore} from 'react';
import {useApplication} from '../context/ApplicationContext';

export default function useIsForeground() {
  const {appState} = useApplication().services;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
