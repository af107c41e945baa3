import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ListRow from '../../components/ListRow';
import RadioRow from '../../components/RadioRow';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';
import {BUILT_IN_GROUPS} from '../../utils/aclRules';
import describeSubject from './describeSubject';
import RiderPickerSheet from './RiderPickerSheet';
import TextPromptSheet from './TextPromptSheet';

const createGroupSubject = group => ({userId: null, userName: null, group});

/** Calls `onPick({userId, userName, group})`. */
const SubjectPickerSheet = ({serverId, groupNames, selectedGroup, onPick}) => {
  const {t} = useTranslation();
  const {showSheet, hideSheet} = useSheet();
  const groups = [...new Set([...BUILT_IN_GROUPS, ...groupNames])];

  return (
    <>
      <SheetHeader title={t('admin.rule.whoTitle')} />
      <View>
        <View role="radiogroup" aria-label={t('admin.rule.who')}>
          {groups.map(createGroupSubject).map(subject => (
            <RadioRow
              key={subject.group}
              {...describeSubject(subject, t)}
              isSelected={subject.group === selectedGroup}
              onPress={() => {
                onPick(subject);
                hideSheet();
              }}
            />
          ))}
        </View>
        <ListRow
          icon="account"
          title={t('admin.rule.oneRider')}
          onPress={() =>
            showSheet(
              <RiderPickerSheet
                serverId={serverId}
                title={t('admin.rule.oneRider')}
                onPick={({id, name}) =>
                  onPick({userId: id, userName: name, group: null})
                }
              />,
            )
          }
        />
        <ListRow
          icon="code-braces"
          title={t('admin.rule.expression')}
          onPress={() =>
            showSheet(
              <TextPromptSheet
                title={t('admin.rule.expression')}
                message={t('admin.rule.expressionMessage')}
                label={t('admin.rule.expressionLabel')}
                submitLabel={t('common.done')}
                onSubmit={group => onPick(createGroupSubject(group))}
              />,
            )
          }
        />
      </View>
    </>
  );
};

export default SubjectPickerSheet;
