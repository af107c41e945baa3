import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import useIsForeground from '../../hooks/useIsForeground';
import usePermission from '../device/usePermission';

/** Holds the microphone, if permitted, only while the screen is focused and the app is in the foreground. */
export default function useAudioHold({playback = false} = {}) {
  const {engine} = useApplication().client;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const capture = usePermission('microphone').isAllowed;

  useEffect(() => {
    if (isFocused && isForeground && (capture || playback)) {
      return engine.acquire({capture, playback});
    }
  }, [engine, isFocused, isForeground, capture, playback]);
}
