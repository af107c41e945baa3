import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ListRow from '../../components/ListRow';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useServerSnapshot} from '../../hooks/useServers';
import {useSession} from '../../hooks/useSessions';
import {formatAddress} from '../../utils/address';
import getServerName from '../../utils/getServerName';
import hasAdminRights from '../admin/hasAdminRights';
import useServerActions from './useServerActions';

const ServerSheet = ({serverId}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const navigation = useNavigation();
  const {hideSheet} = useSheet();
  const server = useServerSnapshot(serverId);
  const state = useSession(serverId, session => session.state);
  const isAdmin = useSession(serverId, hasAdminRights);
  const {editServer, deleteServer} = useServerActions(server);
  const openRoute = name => () => navigation.navigate(name, {serverId});

  const actions = [
    state === 'reconnecting' && {
      icon: 'sync',
      title: t('talk.retryNow'),
      right: null,
      onPress: () => sessions.retryNow(serverId),
    },
    state && {
      icon: state === 'failed' ? 'close' : 'phone-hangup',
      title: t(state === 'failed' ? 'servers.clearError' : 'talk.disconnect'),
      right: null,
      onPress: () => sessions.disconnect(serverId),
    },
    {icon: 'qrcode', title: t('servers.invite'), onPress: openRoute('Share')},
    isAdmin && {
      icon: 'shield-crown',
      title: t('servers.admin'),
      onPress: openRoute('Admin'),
    },
    {
      icon: 'key-variant',
      title: t('servers.channelPasswords'),
      onPress: openRoute('ChannelPasswords'),
    },
    {icon: 'pencil', title: t('common.edit'), onPress: editServer},
    {
      icon: 'delete',
      title: t('common.delete'),
      color: 'danger',
      right: null,
      onPress: deleteServer,
    },
  ].filter(Boolean);

  return (
    <>
      <SheetHeader
        title={getServerName(server)}
        message={`${server.username} · ${formatAddress(server)}`}
      />
      <View>
        {actions.map(({onPress, ...rowProps}) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => {
              hideSheet();
              onPress();
            }}
          />
        ))}
      </View>
    </>
  );
};

export default ServerSheet;
