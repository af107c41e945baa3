import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import useIsForeground from './useIsForeground';

/** Calls `callback` at once and then every `intervalMs`, only while the screen is visible. */
export default function useDisplayInterval(callback, intervalMs) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const onTick = useEffectEvent(callback);

  useEffect(() => {
    if (isFocused && isForeground) {
      onTick();
      const timer = setInterval(() => onTick(), intervalMs);
      return () => clearInterval(timer);
    }
  }, [isFocused, isForeground, intervalMs]);
}
