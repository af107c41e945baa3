import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import {useApplication} from '../../context/ApplicationContext';
import useConnect from '../../hooks/useConnect';
import {useSession} from '../../hooks/useSessions';
import describeError from '../../utils/describeError';
import getServerName from '../../utils/getServerName';

/** Stands in for the channels of a server that has not let the rider in, or has ended the session. */
const ConnectionProblem = ({server}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const connect = useConnect();
  const {state, error} =
    useSession(server.id, session => ({
      state: session.state,
      error: session.error,
    })) ?? {};
  const name = getServerName(server);
  const isFailed = state === 'failed';
  const cancelButton = (
    <Button
      variant="secondary"
      label={t(isFailed ? 'common.dismiss' : 'common.cancel')}
      onPress={() => sessions.disconnect(server.id)}
    />
  );

  if (!error) {
    return (
      <LoadingState message={t('channels.connectingTo', {name})}>
        {cancelButton}
      </LoadingState>
    );
  }
  return (
    <EmptyState
      icon={isFailed ? 'connection' : 'sync'}
      tone={isFailed ? 'danger' : 'warning'}
      title={t(isFailed ? 'channels.disconnected' : 'channels.unreachable', {
        name,
      })}
      message={describeError(error, t)}>
      <Button
        label={t(isFailed ? 'common.retry' : 'talk.retryNow')}
        onPress={() =>
          isFailed ? connect(server.id) : sessions.retryNow(server.id)
        }
      />
      {cancelButton}
    </EmptyState>
  );
};

export default ConnectionProblem;
