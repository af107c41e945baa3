import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Section from '../../components/Section';
import {useSheet} from '../../context/SheetContext';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import {getGroupMembers, requireGroupName} from '../../utils/aclRules';
import AdminScreen from './AdminScreen';
import TextPromptSheet from './TextPromptSheet';
import useAcl from './useAcl';

const GroupsScreen = ({navigation, route}) => {
  const {serverId, channelId} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const {acl, query, channelName, screenProps} = useAcl(route.params);
  const groups = acl?.groups ?? [];

  const showNameSheet = () =>
    showSheet(
      <TextPromptSheet
        icon="account-group"
        title={t('admin.groups.new')}
        label={t('admin.groups.name')}
        submitLabel={t('admin.groups.create')}
        onSubmit={name =>
          query.write(admin =>
            admin.addGroup(channelId, requireGroupName(name)),
          )
        }
      />,
    );

  return (
    <AdminScreen
      {...screenProps}
      title={t('admin.hub.Groups.title')}
      footer={
        <Button
          icon="plus"
          label={t('admin.groups.new')}
          onPress={showNameSheet}
        />
      }>
      {groups.length === 0 ? (
        <EmptyState
          icon="account-group"
          title={t('admin.groups.empty')}
          message={t('admin.groups.explanation')}
        />
      ) : (
        <Section
          title={
            channelId === ROOT_CHANNEL_ID ? t('admin.wholeServer') : channelName
          }
          note={t('admin.groups.explanation')}>
          <Card isList>
            {groups.map(group => (
              <ListRow
                key={group.name}
                left={<IconBadge icon="account-group" size={44} />}
                title={group.name}
                subtitle={t('admin.groups.memberCount', {
                  count: getGroupMembers(group).length,
                })}
                right={
                  group.isInherited ? (
                    <Pill label={t('admin.inherited')} />
                  ) : undefined
                }
                onPress={() =>
                  navigation.navigate('Group', {
                    serverId,
                    channelId,
                    name: group.name,
                  })
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </AdminScreen>
  );
};

export default GroupsScreen;
