import {useCallback, useEffect, useRef} from 'react';
import useVisibleEffect from './useVisibleEffect';

/** Calls `callback` at once and then every `intervalMs`, only while the screen is visible. */
export default function useDisplayInterval(callback, intervalMs) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });

  useVisibleEffect(
    useCallback(() => {
      callbackRef.current();
      const timer = setInterval(() => callbackRef.current(), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
}
