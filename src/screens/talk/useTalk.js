import {useTranslation} from 'react-i18next';
import {useApplication} from '../../context/ApplicationContext';
import useSecondsToRetry from '../../hooks/useSecondsToRetry';
import {useSessions} from '../../hooks/useSessions';
import useStore from '../../hooks/useStore';
import {getTalkStatus} from '../../sessions/talkStatus';
import {getTalkPresentation} from '../../utils/talkPresentation';

/** Returns the talk status with its colour, icon and words. */
export default function useTalk() {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const engine = useStore(client.engine.store);
  const audioSettings = useStore(client.storage.audioSettings.store);
  const speaking = useStore(client.sessions.speakingStore);
  const call = useStore(client.call.store);
  const selectStatus = sessions =>
    getTalkStatus({sessions, speaking, call, engine});
  // Selected as flat values, so that a ping or another channel's change renders nothing.
  const speakerNames = useSessions(state => selectStatus(state).speakerNames);
  const {nextRetryAtMs, ...statusFields} = useSessions(state => {
    const {status, channelName, session} = selectStatus(state);
    return {
      status,
      channelName,
      serverId: session?.serverId,
      nextRetryAtMs: session?.nextRetryAtMs,
    };
  });
  const talkStatus = {...statusFields, speakerNames};
  const secondsToRetry = useSecondsToRetry(nextRetryAtMs);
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
