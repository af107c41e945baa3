import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';
import {useSession} from '../../hooks/useSessions';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import {getChannelRights, getServerRights} from '../../utils/adminRights';
import AdminScreen from './AdminScreen';
import ChannelAdminActions from './ChannelAdminActions';
import SearchableList from './SearchableList';
import useChannelRows from './useChannelRows';

const isAllowed = session => getServerRights(session).canManageChannels;

const AdminChannelsScreen = ({navigation, route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const allRows = useChannelRows(serverId);
  const rows = useSession(serverId, session =>
    allRows.filter(({channel}) => {
      const rights = getChannelRights(session, channel.id);
      return rights.canEditAccess || rights.canCreate;
    }),
  );
  const canCreateAtRoot = useSession(
    serverId,
    session => getChannelRights(session, ROOT_CHANNEL_ID).canCreate,
  );

  const renderRow = ({channel, location}) => {
    const isRoot = channel.id === ROOT_CHANNEL_ID;
    return (
      <ListRow
        icon={isRoot ? 'home' : 'pound'}
        title={channel.name}
        subtitle={isRoot ? t('admin.channel.root') : location}
        right={
          channel.isTemporary ? (
            <Pill icon="timer-sand" label={t('admin.channel.temporary')} />
          ) : undefined
        }
        onPress={() =>
          showSheet(
            <>
              <SheetHeader title={channel.name} />
              <ChannelAdminActions serverId={serverId} channel={channel} />
            </>,
          )
        }
      />
    );
  };

  return (
    <AdminScreen
      serverId={serverId}
      isAllowed={isAllowed}
      title={t('admin.hub.AdminChannels.title')}
      isScrollable={false}
      footer={
        canCreateAtRoot && (
          <Button
            icon="plus"
            label={t('admin.channel.new')}
            onPress={() =>
              navigation.navigate('ChannelForm', {
                serverId,
                parentId: ROOT_CHANNEL_ID,
              })
            }
          />
        )
      }>
      <SearchableList
        items={rows}
        getKey={row => row.channel.id}
        getText={row => row.channel.name}
        renderRow={renderRow}
      />
    </AdminScreen>
  );
};

export default AdminChannelsScreen;
