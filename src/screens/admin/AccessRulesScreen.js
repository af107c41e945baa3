import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import AdminScreen from './AdminScreen';
import ChannelPasswordRow from './ChannelPasswordRow';
import RuleCard from './RuleCard';
import SectionIntro from './SectionIntro';
import useAcl from './useAcl';

const AccessRulesScreen = ({navigation, route}) => {
  const {serverId, channelId} = route.params;
  const {t} = useTranslation();
  const {acl, query, channelName, screenProps} = useAcl(route.params);
  const isRoot = channelId === ROOT_CHANNEL_ID;
  const ownEntries = acl?.entries.filter(entry => !entry.isInherited);
  const inheritedEntries = acl?.entries.filter(entry => entry.isInherited);

  const openRule = entry =>
    navigation.navigate('AccessRule', {
      serverId,
      channelId,
      channelName,
      entry,
      groupNames: acl.groups.map(group => group.name),
    });

  const getMoves = (entry, index) => ({
    canMoveUp: !query.isWriting && index > 0,
    canMoveDown: !query.isWriting && index < ownEntries.length - 1,
    onMove: offset =>
      query.tryWrite(admin => admin.moveAclEntry(channelId, entry, offset)),
  });

  return (
    <AdminScreen
      {...screenProps}
      title={t('admin.hub.AccessRules.title')}
      footer={
        <Button
          icon="plus"
          label={t('admin.rules.add')}
          onPress={() => openRule()}
        />
      }>
      {acl && (
        <>
          <Section title={isRoot ? t('admin.wholeServer') : channelName}>
            <Card isList>
              {!isRoot && (
                <ChannelPasswordRow {...route.params} query={query} />
              )}
              <ListRow
                icon="account-group"
                title={t('admin.hub.Groups.title')}
                subtitle={acl.groups.map(group => group.name).join(', ')}
                onPress={() =>
                  navigation.navigate('Groups', {serverId, channelId})
                }
              />
              {!isRoot && (
                <SwitchRow
                  icon="file-tree"
                  title={t('admin.rules.inherit')}
                  disabled={query.isWriting}
                  value={acl.inheritsEntries}
                  onChange={isOn =>
                    query.tryWrite(admin =>
                      admin.setAclInheritance(channelId, isOn),
                    )
                  }
                />
              )}
            </Card>
          </Section>
          <Section title={t('admin.rules.title')}>
            <SectionIntro text={t('admin.rules.explanation')} />
            {acl.inheritsEntries &&
              inheritedEntries.map(entry => (
                <RuleCard key={entry.key} entry={entry} />
              ))}
            {ownEntries.map((entry, index) => (
              <RuleCard
                key={entry.key}
                entry={entry}
                moves={ownEntries.length > 1 && getMoves(entry, index)}
                onPress={() => openRule(entry)}
              />
            ))}
          </Section>
        </>
      )}
    </AdminScreen>
  );
};

export default AccessRulesScreen;
