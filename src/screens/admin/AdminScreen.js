import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import {useSession} from '../../hooks/useSessions';
import describeError from '../../utils/describeError';

const OBSTACLE_ICONS = {offline: 'wifi-off', denied: 'lock', deleted: 'delete'};

/**
 * The frame of an admin screen. Its children show only while connected, `isAllowed(session)` holds and
 * the optional `query` has data, so a screen keeps the state of its form above this component.
 * `channelId` is the channel that the screen depends on, if any.
 */
const AdminScreen = ({
  serverId,
  channelId,
  isAllowed,
  query,
  title,
  ...screenProps
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const access =
    useSession(serverId, session => {
      if (session.state !== 'connected') {
        return 'offline';
      }
      if (channelId !== undefined && !session.channels.has(channelId)) {
        return 'deleted';
      }
      return isAllowed(session) ? 'allowed' : 'denied';
    }) ?? 'offline';

  if (access !== 'allowed') {
    return (
      <Screen title={title}>
        <EmptyState
          icon={OBSTACLE_ICONS[access]}
          tone="warning"
          title={t(`admin.${access}.title`)}
          message={t(`admin.${access}.message`)}>
          <Button
            variant="secondary"
            label={t('admin.goBack')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (query?.error) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('admin.loadFailed')}
          message={describeError(query.error, t)}>
          <Button label={t('common.retry')} onPress={query.retry} />
        </EmptyState>
      </Screen>
    );
  }
  if (query && !query.data) {
    return (
      <Screen title={title}>
        <LoadingState message={t('admin.loading')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      headerRight={
        (query?.isWriting || query?.isReading) && (
          <Pill
            icon="sync"
            tone="warning"
            label={t(query.isWriting ? 'admin.saving' : 'admin.updating')}
          />
        )
      }
      {...screenProps}
    />
  );
};

export default AdminScreen;
