import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import {useSession} from '../../hooks/useSessions';
import {getChannelRights, getGatherableUsers} from '../../utils/adminRights';
import ActionGroup from './ActionGroup';
import useAdmin from './useAdmin';

const ChannelAdminActions = ({serverId, channel}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sessions} = useApplication().client;
  const {hideSheet} = useSheet();
  const showToast = useToast();
  const runAction = useAction();
  const confirm = useConfirm();
  const getAdmin = useAdmin(serverId);
  const {id: channelId, name} = channel;
  const rights =
    useSession(serverId, session => getChannelRights(session, channelId)) ?? {};
  const {riderCount, isSelfElsewhere} =
    useSession(serverId, session => ({
      riderCount: getGatherableUsers(session, channelId).filter(
        user => user.session !== session.ownSession,
      ).length,
      isSelfElsewhere: session.channelId !== channelId,
    })) ?? {};

  const openScreen = (routeName, params) => {
    hideSheet();
    navigation.navigate(routeName, {serverId, ...params});
  };

  const gatherUsers = async () => {
    const isConfirmed = await confirm({
      icon: 'account-multiple-check',
      title: t('admin.channel.gatherTitle', {name}),
      message: t('admin.channel.gatherMessage', {
        count: riderCount,
        context: isSelfElsewhere ? 'withSelf' : undefined,
      }),
      confirmLabel: t('admin.channel.gatherAction'),
      isDestructive: false,
    });
    if (isConfirmed) {
      runAction(() => {
        const admin = getAdmin();
        const session = sessions.store
          .getState()
          .items.find(item => item.serverId === serverId);
        return Promise.all(
          getGatherableUsers(session, channelId).map(user =>
            admin.moveUser(user.session, channelId),
          ),
        );
      });
    }
  };

  const deleteChannel = async () => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('admin.channel.deleteTitle', {name}),
      message: t('admin.channel.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (
      isConfirmed &&
      (await runAction(() => getAdmin().removeChannel(channelId)))
    ) {
      showToast(t('admin.channel.deleted', {name}));
    }
  };

  return (
    <ActionGroup>
      {riderCount > 0 && (
        <ListRow
          icon="account-multiple-check"
          title={t('admin.channel.gather')}
          right={null}
          onPress={gatherUsers}
        />
      )}
      {rights.canCreate && (
        <ListRow
          icon="plus"
          title={t('admin.channel.addInside')}
          onPress={() => openScreen('ChannelForm', {parentId: channelId})}
        />
      )}
      {rights.canEdit && (
        <ListRow
          icon="pencil"
          title={t('admin.channel.edit')}
          onPress={() => openScreen('ChannelForm', {channelId})}
        />
      )}
      {rights.canEditAccess && (
        <ListRow
          icon="shield-key"
          title={t('admin.channel.access')}
          onPress={() => openScreen('AccessRules', {channelId})}
        />
      )}
      {rights.canDelete && (
        <ListRow
          icon="delete"
          color="danger"
          title={t('admin.channel.delete')}
          right={null}
          onPress={deleteChannel}
        />
      )}
    </ActionGroup>
  );
};

export default ChannelAdminActions;
