import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import useAction from '../hooks/useAction';
import {useServer} from '../hooks/useServers';
import {useSession, useSessions} from '../hooks/useSessions';
import useStore from '../hooks/useStore';
import describeError from '../utils/describeError';
import getServerName from '../utils/getServerName';
import AudioDeviceBanner from './AudioDeviceBanner';
import Banner from './Banner';

const SessionBanner = ({serverId, isOneOfSeveral}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const server = useServer(serverId);
  const {state, error, notice} =
    useSession(serverId, session => ({
      state: session.state,
      error: session.error,
      notice: session.notice,
    })) ?? {};
  const name = server && getServerName(server);

  if (state === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="connection"
        title={t('talk.dropped', {name})}
        message={describeError(error, t)}
        onDismiss={() => sessions.disconnect(serverId)}
      />
    );
  }
  if (state === 'reconnecting' && isOneOfSeveral) {
    return <Banner icon="sync" title={t('talk.otherReconnecting', {name})} />;
  }
  return (
    notice && (
      <Banner
        title={isOneOfSeveral ? name : undefined}
        message={
          notice.code === 'permissionDenied'
            ? describeError(notice, t)
            : t(`talk.notice.${notice.code}`)
        }
        onDismiss={() => sessions.dismissNotice(serverId)}
      />
    )
  );
};

/** Everything that currently keeps the call from working as the rider expects. */
const CallBanners = () => {
  const {t} = useTranslation();
  const {client} = useApplication();
  const runAction = useAction();
  const serverIds = useSessions(state =>
    state.items.map(item => item.serverId),
  );
  const microphone = useStore(client.call.store, state => state.microphone);
  return (
    <>
      {microphone === 'denied' && (
        <Banner
          icon="microphone-off"
          title={t('talk.microphoneDenied.title')}
          message={t('talk.microphoneDenied.message')}
          action={{
            label: t('talk.microphoneDenied.action'),
            onPress: () => runAction(() => client.call.requestMicrophone()),
          }}
        />
      )}
      <AudioDeviceBanner />
      {serverIds.map(serverId => (
        <SessionBanner
          key={serverId}
          serverId={serverId}
          isOneOfSeveral={serverIds.length > 1}
        />
      ))}
    </>
  );
};

export default CallBanners;
