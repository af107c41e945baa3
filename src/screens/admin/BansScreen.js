import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import useConfirm from '../../hooks/useConfirm';
import {getServerRights} from '../../utils/adminRights';
import AdminScreen from './AdminScreen';
import SearchableList from './SearchableList';
import useAdminQuery from './useAdminQuery';

export const canManageBans = session => getServerRights(session).canManageBans;

const getBanName = ban => ban.name || ban.address || ban.certificateHash;

function describeBan({name, address, reason, startedAt, durationS}, t) {
  const term =
    durationS === 0
      ? t('admin.bans.permanent')
      : startedAt &&
        t('admin.bans.until', {
          date: new Date(Date.parse(startedAt) + durationS * 1000),
        });
  return [reason, name && address, term].filter(Boolean).join('\n');
}

const BansScreen = ({navigation, route}) => {
  const {serverId} = route.params;
  const {t} = useTranslation();
  const confirm = useConfirm();
  const query = useAdminQuery(serverId, canManageBans, admin =>
    admin.getBans(),
  );

  const liftBan = async ban => {
    const isConfirmed = await confirm({
      icon: 'lock-open-variant',
      title: t('admin.bans.liftTitle', {name: getBanName(ban)}),
      message: t('admin.bans.liftMessage'),
      confirmLabel: t('admin.bans.liftAction'),
      isDestructive: false,
    });
    if (isConfirmed) {
      query.tryWrite(admin => admin.removeBan(ban));
    }
  };

  return (
    <AdminScreen
      serverId={serverId}
      isAllowed={canManageBans}
      query={query}
      title={t('admin.hub.Bans.title')}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('admin.bans.add')}
          onPress={() => navigation.navigate('BanForm', {serverId})}
        />
      }>
      <SearchableList
        items={query.data}
        getKey={ban => ban.key}
        getText={ban => `${ban.name} ${ban.address} ${ban.reason}`}
        renderRow={ban => (
          <ListRow
            left={<IconBadge icon="cancel" tone="danger" size={44} />}
            title={getBanName(ban)}
            subtitle={describeBan(ban, t)}
            right={<Pill tone="accent" label={t('admin.bans.lift')} />}
            onPress={() => liftBan(ban)}
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-check"
            tone="success"
            title={t('admin.bans.emptyTitle')}
            message={t('admin.bans.emptyMessage')}
          />
        }
      />
    </AdminScreen>
  );
};

export default BansScreen;
