import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';
import useConfirm from '../../hooks/useConfirm';
import {useSession} from '../../hooks/useSessions';
import {getServerRights} from '../../utils/adminRights';
import AdminScreen from './AdminScreen';
import SearchableList from './SearchableList';
import TextPromptSheet from './TextPromptSheet';
import useAdminQuery from './useAdminQuery';
import useOwnRegisteredId from './useOwnRegisteredId';

const isAllowed = session => getServerRights(session).canManageRegistrations;

const RegistrationSheet = ({serverId, user: {id, name}, query}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const confirm = useConfirm();
  const isSelf = useOwnRegisteredId(serverId) === id;

  const showRenameSheet = () =>
    showSheet(
      <TextPromptSheet
        icon="pencil"
        title={t('admin.registrations.renameTitle', {name})}
        label={t('admin.riderPicker.name')}
        initialText={name}
        onSubmit={newName =>
          query.write(admin => admin.renameRegisteredUser(id, newName))
        }
      />,
    );

  const removeRegistration = async () => {
    const isConfirmed = await confirm({
      icon: 'account-remove',
      title: t('admin.registrations.removeTitle', {name}),
      message: t('admin.registrations.removeMessage', {
        context: isSelf ? 'self' : undefined,
      }),
      confirmLabel: t('admin.registrations.removeAction'),
    });
    if (isConfirmed) {
      query.tryWrite(admin => admin.removeRegisteredUser(id));
    }
  };

  return (
    <>
      <SheetHeader title={name} />
      <View>
        <ListRow
          icon="pencil"
          title={t('admin.registrations.rename')}
          onPress={showRenameSheet}
        />
        <ListRow
          icon="account-remove"
          color="danger"
          title={t('admin.registrations.remove')}
          right={null}
          onPress={removeRegistration}
        />
      </View>
    </>
  );
};

const RegistrationRow = ({serverId, user, onPress}) => {
  const {t} = useTranslation();
  const isOnline = useSession(serverId, ({users}) =>
    [...users.values()].some(({registeredId}) => registeredId === user.id),
  );
  return (
    <ListRow
      left={<Avatar name={user.name} />}
      title={user.name}
      subtitle={
        isOnline ? (
          <AppText variant="secondaryStrong" color="success">
            {t('admin.registrations.online')}
          </AppText>
        ) : (
          user.lastSeenAt &&
          t('admin.registrations.lastSeen', {date: new Date(user.lastSeenAt)})
        )
      }
      onPress={onPress}
    />
  );
};

const RegistrationsScreen = ({route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const query = useAdminQuery(serverId, isAllowed, admin =>
    admin.getRegisteredUsers(),
  );

  return (
    <AdminScreen
      serverId={serverId}
      isAllowed={isAllowed}
      query={query}
      title={t('admin.hub.Registrations.title')}
      isScrollable={false}>
      <SearchableList
        items={query.data}
        getKey={user => user.id}
        getText={user => user.name}
        renderRow={user => (
          <RegistrationRow
            serverId={serverId}
            user={user}
            onPress={() =>
              showSheet(
                <RegistrationSheet
                  serverId={serverId}
                  user={user}
                  query={query}
                />,
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="account-check"
            title={t('admin.registrations.emptyTitle')}
            message={t('admin.registrations.emptyMessage')}
          />
        }
      />
    </AdminScreen>
  );
};

export default RegistrationsScreen;
