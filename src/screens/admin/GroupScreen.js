import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import {getGroupMembers} from '../../utils/aclRules';
import AdminScreen from './AdminScreen';
import RiderPickerSheet from './RiderPickerSheet';
import useAcl from './useAcl';
import useAdmin from './useAdmin';
import useOwnRegisteredId from './useOwnRegisteredId';

const GroupScreen = ({navigation, route}) => {
  const {serverId, channelId, name} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const runAction = useAction();
  const confirm = useConfirm();
  const getAdmin = useAdmin(serverId);
  const {acl, query, screenProps} = useAcl(route.params);
  const ownId = useOwnRegisteredId(serverId);
  const group = acl?.groups.find(item => item.name === name);

  if (!group) {
    return (
      <AdminScreen {...screenProps} title={name}>
        <EmptyState
          icon="account-group"
          tone="warning"
          title={t('admin.group.gone')}
          message={t('admin.group.goneMessage')}>
          <Button
            variant="secondary"
            label={t('admin.goBack')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </AdminScreen>
    );
  }

  const members = getGroupMembers(group);

  const showMemberSheet = () =>
    showSheet(
      <RiderPickerSheet
        serverId={serverId}
        title={t('admin.group.addTitle', {name})}
        excludedNames={members.map(member => member.name)}
        onPick={({id}) =>
          query.write(admin => admin.addGroupMember(channelId, name, id))
        }
      />,
    );

  const removeMember = async member => {
    const isConfirmed = await confirm({
      icon: 'account-minus',
      title: t('admin.group.removeTitle', {member: member.name, name}),
      message: t('admin.group.removeMessage', {
        context: member.id === ownId ? 'self' : undefined,
      }),
      confirmLabel: t('admin.group.removeAction'),
    });
    if (isConfirmed) {
      query.tryWrite(admin =>
        admin.removeGroupMember(channelId, name, member.id),
      );
    }
  };

  const deleteGroup = async () => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('admin.group.deleteTitle', {name}),
      message: t('admin.group.deleteMessage', {
        context: members.some(({id}) => id === ownId) ? 'self' : undefined,
      }),
      confirmLabel: t('common.delete'),
    });
    if (
      isConfirmed &&
      (await runAction(() => getAdmin().removeGroup(channelId, name)))
    ) {
      navigation.goBack();
    }
  };

  const renderSwitch = (field, icon) => (
    <SwitchRow
      icon={icon}
      title={t(`admin.group.${field}`)}
      disabled={query.isWriting}
      value={group[field]}
      onChange={isOn =>
        query.tryWrite(admin =>
          admin.updateGroup(channelId, name, {[field]: isOn}),
        )
      }
    />
  );

  return (
    <AdminScreen
      {...screenProps}
      title={name}
      footer={
        <Button
          icon="account-plus"
          label={t('admin.group.add')}
          onPress={showMemberSheet}
        />
      }>
      <Section title={t('admin.groups.memberCount', {count: members.length})}>
        <Card isList>
          {members.length === 0 && (
            <ListRow
              icon="account-outline"
              title={t('admin.group.empty')}
              subtitle={t('admin.riderPicker.message')}
            />
          )}
          {members.map(member => (
            <ListRow
              key={member.id}
              left={<Avatar name={member.name} />}
              title={member.name}
              subtitle={member.isInherited && t('admin.inherited')}
              isRightCompact
              right={
                <IconButton
                  icon="close"
                  label={t('admin.group.remove', {member: member.name})}
                  onPress={() => removeMember(member)}
                />
              }
            />
          ))}
        </Card>
      </Section>
      <Card isList>
        {group.isInherited &&
          renderSwitch('inheritsMembers', 'account-arrow-down')}
        {renderSwitch('isInheritable', 'file-tree')}
        {!group.isInherited && (
          <ListRow
            icon="delete"
            color="danger"
            title={t('admin.group.delete')}
            right={null}
            onPress={deleteGroup}
          />
        )}
      </Card>
    </AdminScreen>
  );
};

export default GroupScreen;
