import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import {useSession} from '../../hooks/useSessions';
import {getUserRights} from '../../utils/adminRights';
import ActionGroup from './ActionGroup';
import ChannelPickerSheet from './ChannelPickerSheet';
import TextPromptSheet from './TextPromptSheet';
import useUserAdmin from './useUserAdmin';

const REMOVALS = {
  kick: {icon: 'account-arrow-right', operation: 'kickUser'},
  ban: {icon: 'cancel', operation: 'banUser'},
};

const UserAdminActions = ({serverId, user}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const showToast = useToast();
  const runAction = useAction();
  const confirm = useConfirm();
  const getAdmin = useUserAdmin(serverId, user);
  const rights =
    useSession(serverId, session => getUserRights(session, user)) ?? {};
  const textOptions = {
    name: user.name,
    context: rights.isSelf ? 'self' : undefined,
  };
  const getText = key => t(`admin.user.${key}`, textOptions);

  const registerUser = async () => {
    const isConfirmed = await confirm({
      icon: 'account-check',
      title: getText('registerTitle'),
      message: getText('registerMessage'),
      confirmLabel: getText('registerAction'),
      isDestructive: false,
    });
    if (
      isConfirmed &&
      (await runAction(() => getAdmin().registerUser(user.session)))
    ) {
      showToast(getText('registered'));
    }
  };

  const showMoveSheet = () =>
    showSheet(
      <ChannelPickerSheet
        serverId={serverId}
        title={getText('moveTitle')}
        isOffered={channel => channel.id !== user.channelId}
        onPick={channel =>
          runAction(async () => {
            await getAdmin().moveUser(user.session, channel.id);
            showToast(
              t('admin.user.moved', {
                name: user.name,
                channelName: channel.name,
              }),
            );
          })
        }
      />,
    );

  const renderRemovalRow = type => {
    const {icon, operation} = REMOVALS[type];
    const sheet = (
      <TextPromptSheet
        icon={icon}
        title={getText(`${type}.title`)}
        message={getText(`${type}.message`)}
        label={t('admin.reason')}
        submitLabel={getText(`${type}.action`)}
        isOptional
        isDestructive
        onSubmit={async reason => {
          await getAdmin()[operation](user.session, reason);
          showToast(getText(`${type}.done`));
        }}
      />
    );
    return (
      <ListRow
        icon={icon}
        color="danger"
        title={getText(`${type}.row`)}
        right={null}
        onPress={() => showSheet(sheet)}
      />
    );
  };

  return (
    <ActionGroup>
      {rights.canMute && (
        <SwitchRow
          icon="microphone-off"
          title={getText('serverMute')}
          value={user.serverMute}
          onChange={isMuted =>
            runAction(() => getAdmin().setServerMute(user.session, isMuted))
          }
        />
      )}
      {rights.canMove && (
        <ListRow
          icon="swap-horizontal"
          title={getText('move')}
          onPress={showMoveSheet}
        />
      )}
      {rights.canRegister && (
        <ListRow
          icon="account-check"
          title={getText('register')}
          right={null}
          onPress={registerUser}
        />
      )}
      {rights.canKick && renderRemovalRow('kick')}
      {rights.canBan && renderRemovalRow('ban')}
    </ActionGroup>
  );
};

export default UserAdminActions;
