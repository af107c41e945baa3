import {useTranslation} from 'react-i18next';
import {useApplication} from '../../context/ApplicationContext';
import useSecondsToRetry from '../../hooks/useSecondsToRetry';
import useStore from '../../hooks/useStore';
import {getTalkStatus} from '../../sessions/talkStatus';
import {getTalkPresentation} from '../../utils/talkPresentation';

/** Returns the talk status with its colour, icon and words. */
export default function useTalk() {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const engine = useStore(client.engine.store);
  const audioSettings = useStore(client.storage.audioSettings.store);
  const talkStatus = getTalkStatus({
    sessions: useStore(client.sessions.store),
    speaking: useStore(client.sessions.speakingStore),
    call: useStore(client.call.store),
    engine,
  });
  const secondsToRetry = useSecondsToRetry(talkStatus.session?.nextRetryAtMs);
  const isInterrupted = useStore(
    ride.routes.store,
    state => state.isInterrupted,
  );
  return {
    ...talkStatus,
    ...getTalkPresentation(
      {talkStatus, audioSettings, engine, isInterrupted, secondsToRetry},
      t,
    ),

    secondsToRetry,
  };
}
