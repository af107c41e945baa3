import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceTiles from '../../components/ChoiceTiles';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import {
  getEntryChanges,
  getPermissionState,
  getScopeName,
  PERMISSION_SECTIONS,
  SCOPES,
  setPermissionState,
} from '../../utils/aclRules';
import {getChannelRights} from '../../utils/adminRights';
import AdminScreen from './AdminScreen';
import describeSubject from './describeSubject';
import PermissionRow from './PermissionRow';
import SectionIntro from './SectionIntro';
import SubjectPickerSheet from './SubjectPickerSheet';
import useAdmin from './useAdmin';

const NEW_ENTRY = {
  userId: null,
  group: 'all',
  ...SCOPES.both,
  grant: 0,
  deny: 0,
};

const AccessRuleScreen = ({route}) => {
  const {serverId, channelId, channelName, entry, groupNames} = route.params;
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const runAction = useAction();
  const confirm = useConfirm();
  const getAdmin = useAdmin(serverId);
  const [draft, setDraft] = useState(entry ?? NEW_ENTRY);
  const [isSaving, setIsSaving] = useState(false);
  const changes = getEntryChanges(entry ?? NEW_ENTRY, draft);
  const leaveScreen = useDiscardPrompt(Object.keys(changes).length > 0);
  const sections = Object.entries(PERMISSION_SECTIONS).filter(
    ([name]) => name !== 'server' || channelId === ROOT_CHANNEL_ID,
  );

  const updateDraft = fields => setDraft(current => ({...current, ...fields}));

  const writeAndLeave = async operation => {
    setIsSaving(true);
    const isSaved = await runAction(() => operation(getAdmin()));
    setIsSaving(false);
    if (isSaved) {
      leaveScreen();
    }
  };

  const saveRule = () =>
    writeAndLeave(admin =>
      entry
        ? admin.updateAclEntry(channelId, entry, changes)
        : admin.addAclEntry(channelId, draft),
    );

  const deleteRule = async () => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('admin.rule.deleteTitle'),
      message: t('admin.rule.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      writeAndLeave(admin => admin.removeAclEntry(channelId, entry));
    }
  };

  return (
    <AdminScreen
      serverId={serverId}
      channelId={channelId}
      isAllowed={session => getChannelRights(session, channelId).canEditAccess}
      title={t(entry ? 'admin.rule.editTitle' : 'admin.rule.newTitle')}
      footer={
        <Button
          label={t('admin.rule.save')}
          isLoading={isSaving}
          onPress={saveRule}
        />
      }>
      <Section title={t('admin.rule.who')}>
        <Card isList>
          <ListRow
            {...describeSubject(draft, t)}
            onPress={() =>
              showSheet(
                <SubjectPickerSheet
                  serverId={serverId}
                  groupNames={groupNames}
                  selectedGroup={draft.group}
                  onPick={updateDraft}
                />,
              )
            }
          />
        </Card>
      </Section>
      <Section title={t('admin.rule.whereNamed', {name: channelName})}>
        <ChoiceTiles
          label={t('admin.rule.where')}
          options={Object.keys(SCOPES).map(value => ({
            value,
            label: t(`admin.scopes.${value}`),
          }))}
          value={getScopeName(draft)}
          onChange={scopeName => updateDraft(SCOPES[scopeName])}
        />
      </Section>
      {sections.map(([sectionName, permissionNames], index) => (
        <Section
          key={sectionName}
          title={t(`admin.permissionSections.${sectionName}`)}>
          {index === 0 && (
            <SectionIntro text={t('admin.rule.inheritExplanation')} />
          )}
          <Card isList>
            {permissionNames.map(name => (
              <PermissionRow
                key={name}
                name={name}
                state={getPermissionState(draft, name)}
                onChange={state =>
                  setDraft(current => setPermissionState(current, name, state))
                }
              />
            ))}
          </Card>
        </Section>
      ))}
      {entry && (
        <Button
          variant="danger"
          icon="delete"
          label={t('admin.rule.delete')}
          onPress={deleteRule}
        />
      )}
    </AdminScreen>
  );
};

export default AccessRuleScreen;
