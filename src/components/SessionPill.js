import {useTranslation} from 'react-i18next';
import useSecondsToRetry from '../hooks/useSecondsToRetry';
import {useSession} from '../hooks/useSessions';
import {formatLink} from '../utils/talkPresentation';
import Pill from './Pill';

const SLOW_PING_MS = 400;

/** One session's link: transport and ping, or why there is none. */
const SessionPill = ({
  serverId,
  connectedTone = 'success',
  maxScale = 1.15,
}) => {
  const {t} = useTranslation();
  const link = useSession(
    serverId,
    ({state, transport, pingMs, isOffline, nextRetryAtMs}) => ({
      state,
      transport,
      pingMs,
      isOffline,
      nextRetryAtMs,
    }),
  );
  const seconds = useSecondsToRetry(link?.nextRetryAtMs);

  if (!link || link.state === 'failed') {
    return null;
  }
  if (link.state === 'connected') {
    return (
      <Pill
        tone={link.pingMs > SLOW_PING_MS ? 'warning' : connectedTone}
        icon={link.transport === 'udp' ? 'lightning-bolt' : 'tunnel'}
        label={formatLink(link, t)}
        maxScale={maxScale}
      />
    );
  }
  const waitingLabel =
    seconds === null
      ? t(`talk.headline.${link.state}`)
      : t('talk.retryIn', {seconds});
  return (
    <Pill
      tone="warning"
      icon={link.isOffline ? 'wifi-off' : 'sync'}
      label={link.isOffline ? t('talk.noSignal') : waitingLabel}
      maxScale={maxScale}
    />
  );
};

export default SessionPill;
