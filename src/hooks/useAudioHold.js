import {useCallback} from 'react';
import {useApplication} from '../context/ApplicationContext';
import usePermission from './usePermission';
import useVisibleEffect from './useVisibleEffect';

/** Holds the microphone, if permitted, only while the screen is visible. */
export default function useAudioHold({playback = false} = {}) {
  const {engine} = useApplication().client;
  const capture = usePermission('microphone').isAllowed;

  useVisibleEffect(
    useCallback(() => {
      if (capture || playback) {
        return engine.acquire({capture, playback});
      }
    }, [engine, capture, playback]),
  );
}
