import {useCallback} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import useVisibleEffect from '../../hooks/useVisibleEffect';
import usePermission from '../device/usePermission';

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
