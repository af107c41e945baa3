import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';
import {getPermissionNames, getScopeName} from '../../utils/aclRules';
import describeSubject from './describeSubject';
import {STATE_STYLES} from './PermissionRow';

const PermissionSummary = ({entry, state}) => {
  const {t} = useTranslation();
  const {icon, color} = STATE_STYLES[state];
  const names = getPermissionNames(entry, state);
  return (
    names.length > 0 && (
      <View style={styles.summary}>
        <Icon name={icon} color={color} label={t(`admin.states.${state}`)} />
        <AppText variant="secondary" color={color} style={styles.fill}>
          {names.map(name => t(`permissions.${name}`)).join(', ')}
        </AppText>
      </View>
    )
  );
};

/** An inherited entry is read-only. `moves` is `{canMoveUp, canMoveDown, onMove}` where order matters. */
const RuleCard = ({entry, moves, onPress}) => {
  const {t} = useTranslation();
  const {isNarrowForText} = useTheme();
  const subject = describeSubject(entry, t);

  return (
    <Card isList style={styles.card}>
      <ListRow
        {...subject}
        subtitle={t(`admin.scopeSummaries.${getScopeName(entry)}`)}
        right={
          entry.isInherited ? <Pill label={t('admin.inherited')} /> : undefined
        }
        onPress={onPress}
      />
      <View style={!isNarrowForText && styles.body}>
        <View style={[styles.summaries, !isNarrowForText && styles.fill]}>
          <PermissionSummary entry={entry} state="allow" />
          <PermissionSummary entry={entry} state="deny" />
          {entry.grant === 0 && entry.deny === 0 && (
            <AppText variant="secondary" color="secondaryText">
              {t('admin.rules.noEffect')}
            </AppText>
          )}
        </View>
        {moves && (
          <View style={styles.moves}>
            <IconButton
              icon="arrow-up"
              label={t('admin.rules.moveUp', subject)}
              disabled={!moves.canMoveUp}
              onPress={() => moves.onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('admin.rules.moveDown', subject)}
              disabled={!moves.canMoveDown}
              onPress={() => moves.onMove(1)}
            />
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.md},
  body: {flexDirection: 'row', alignItems: 'center'},
  summaries: {gap: spacing.xs},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  moves: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
});

export default RuleCard;
