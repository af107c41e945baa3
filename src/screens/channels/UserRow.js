import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import {useIsSpeaking} from '../../hooks/useSessions';
import useSessionSheet from '../../hooks/useSessionSheet';
import useUserPref from '../../hooks/useUserPref';
import {sizes, spacing, tones} from '../../theme';
import getUserCondition from '../../utils/getUserCondition';
import UserSheet from '../sheets/UserSheet';
import TreeRow from './TreeRow';

const PrefPill = ({muted, volumePct}) => {
  const {t} = useTranslation();
  if (muted) {
    return (
      <Pill tone="danger" icon="volume-off" label={t('channels.user.muted')} />
    );
  }
  return (
    volumePct !== 100 && (
      <Pill
        icon={volumePct > 100 ? 'volume-plus' : 'volume-minus'}
        label={t('channels.user.volumePct', {volumePct})}
      />
    )
  );
};

const UserRow = ({serverId, user, isSelf, ...frameProps}) => {
  const {t} = useTranslation();
  const showSheet = useSessionSheet(serverId);
  const isSpeaking = useIsSpeaking(serverId, user.session);
  const pref = useUserPref(serverId, user.name);
  const condition = getUserCondition(user);
  const showDetails = () =>
    showSheet(<UserSheet serverId={serverId} user={user} />);

  return (
    <TreeRow {...frameProps}>
      <Touchable
        onPress={showDetails}
        onLongPress={showDetails}
        style={[styles.body, !frameProps.isOwn && styles.indented]}>
        <Avatar name={user.name} isSpeaking={isSpeaking} />
        <AppText
          variant="bodyStrong"
          color={frameProps.isStale ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={styles.name}>
          {user.name}
          {isSelf && (
            <AppText variant="secondary" color="secondaryText">
              {` ${t('channels.user.you')}`}
            </AppText>
          )}
        </AppText>
        <PrefPill {...pref} />
        {condition && (
          <Icon
            name={condition.icon}
            size={20}
            color={tones[condition.tone].foreground}
            label={t(condition.key)}
          />
        )}
        {isSpeaking && (
          <Icon
            name="volume-high"
            color="success"
            label={t('channels.user.speaking')}
          />
        )}
        {isSelf && user.registeredId !== null && (
          <Icon
            name="shield-check"
            color="secondaryText"
            label={t('channels.user.registered')}
          />
        )}
      </Touchable>
    </TreeRow>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  indented: {paddingLeft: sizes.control},
  name: {flex: 1, marginLeft: spacing.xs},
});

export default memo(UserRow);
