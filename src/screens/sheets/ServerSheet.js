import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionList from '../../components/ActionList';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import useServerActions from '../../hooks/useServerActions';
import {useServerSnapshot} from '../../hooks/useServers';
import {useSession} from '../../hooks/useSessions';
import {formatAddress} from '../../utils/address';
import getServerName from '../../utils/getServerName';
import hasAdminRights from '../admin/hasAdminRights';

const ServerSheet = ({serverId}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const navigation = useNavigation();
  const server = useServerSnapshot(serverId);
  const state = useSession(serverId, session => session.state);
  const isAdmin = useSession(serverId, hasAdminRights);
  const {editServer, deleteServer} = useServerActions(server);
  const openRoute = name => () => navigation.navigate(name, {serverId});

  const actions = [
    state === 'reconnecting' && {
      icon: 'sync',
      label: t('talk.retryNow'),
      onPress: () => sessions.retryNow(serverId),
    },
    state && {
      icon: state === 'failed' ? 'close' : 'phone-hangup',
      label: t(state === 'failed' ? 'servers.clearError' : 'talk.disconnect'),
      onPress: () => sessions.disconnect(serverId),
    },
    {
      icon: 'qrcode',
      label: t('servers.invite'),
      opensScreen: true,
      onPress: openRoute('Share'),
    },
    isAdmin && {
      icon: 'shield-crown',
      label: t('servers.admin'),
      opensScreen: true,
      onPress: openRoute('Admin'),
    },
    {
      icon: 'key-variant',
      label: t('servers.channelPasswords'),
      opensScreen: true,
      onPress: openRoute('ChannelPasswords'),
    },
    {
      icon: 'pencil',
      label: t('common.edit'),
      opensScreen: true,
      onPress: editServer,
    },
    {
      icon: 'delete',
      label: t('common.delete'),
      color: 'danger',
      onPress: deleteServer,
    },
  ].filter(Boolean);

  return (
    <>
      <SheetHeader
        title={getServerName(server)}
        message={`${server.username} · ${formatAddress(server)}`}
      />
      <ActionList actions={actions} />
    </>
  );
};

export default ServerSheet;
