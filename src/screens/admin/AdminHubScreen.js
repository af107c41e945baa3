import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import {useTheme} from '../../context/ThemeContext';
import {useServer} from '../../hooks/useServers';
import {useSession} from '../../hooks/useSessions';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import {getServerRights} from '../../utils/adminRights';
import AdminScreen from './AdminScreen';
import hasAdminRights from './hasAdminRights';

const TOOLS = [
  {name: 'AdminChannels', icon: 'file-tree', right: 'canManageChannels'},
  {name: 'AccessRules', icon: 'shield-key', right: 'canEditAccess'},
  {name: 'Groups', icon: 'account-group', right: 'canEditAccess'},
  {
    name: 'Registrations',
    icon: 'account-check',
    right: 'canManageRegistrations',
  },
  {name: 'Bans', icon: 'cancel', right: 'canManageBans'},
];

const AdminHubScreen = ({navigation, route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const {isNarrowForText} = useTheme();
  const server = useServer(serverId);
  const rights = useSession(serverId, getServerRights);
  const counts = useSession(serverId, ({users, channels}) => [
    t('admin.hub.riderCount', {count: users.size}),
    t('admin.hub.channelCount', {count: channels.size}),
  ]);

  return (
    <AdminScreen
      serverId={serverId}
      isAllowed={hasAdminRights}
      title={t('admin.hub.title')}>
      <Card isList outline="success">
        <ListRow
          left={<IconBadge icon="shield-crown" tone="success" size={44} />}
          title={server?.label}
          subtitle={counts?.join(isNarrowForText ? '\n' : ' · ')}
        />
      </Card>
      <Card isList>
        {TOOLS.filter(tool => rights?.[tool.right]).map(({name, icon}) => (
          <ListRow
            key={name}
            left={<IconBadge icon={icon} size={44} />}
            title={t(`admin.hub.${name}.title`)}
            subtitle={t(`admin.hub.${name}.hint`)}
            onPress={() =>
              navigation.navigate(name, {serverId, channelId: ROOT_CHANNEL_ID})
            }
          />
        ))}
      </Card>
    </AdminScreen>
  );
};

export default AdminHubScreen;
