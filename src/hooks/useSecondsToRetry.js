import {useEffect, useReducer} from 'react';
import {useApplication} from '../context/ApplicationContext';
import {getSecondsToRetry} from '../utils/talkPresentation';
import useIsForeground from './useIsForeground';

/** Counts down to `nextRetryAtMs`, a scheduler time; null while no retry is scheduled. */
export default function useSecondsToRetry(nextRetryAtMs = null) {
  const {scheduler} = useApplication().services;
  const isForeground = useIsForeground();
  const [, rerender] = useReducer(count => count + 1, 0);
  const seconds = getSecondsToRetry({nextRetryAtMs}, scheduler.getTimeMs());

  useEffect(() => {
    if (isForeground && seconds > 1) {
      const changeAtMs = nextRetryAtMs - (seconds - 1) * 1000;
      // The extra millisecond keeps an early timer from reading the same second.
      return scheduler.setTimeout(
        rerender,
        changeAtMs - scheduler.getTimeMs() + 1,
      );
    }
  }, [isForeground, nextRetryAtMs, scheduler, seconds]);

  return seconds;
}
