import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Pill from '../../components/Pill';
import SliderRow from '../../components/SliderRow';
import SwitchRow from '../../components/SwitchRow';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import {useIsSpeaking, useSession} from '../../hooks/useSessions';
import useUserPref from '../../hooks/useUserPref';
import {spacing} from '../../theme';
import getUserCondition from '../../utils/getUserCondition';
import UserAdminActions from '../admin/UserAdminActions';

const MAX_VOLUME_PCT = 200;
const VOLUME_STEP_PCT = 10;

const UserPrefControls = ({serverId, name}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const runAction = useAction();
  const pref = useUserPref(serverId, name);
  const changePref = changes =>
    runAction(() => sessions.setUserPref(serverId, name, changes));
  return (
    <View>
      <SliderRow
        label={t('channels.user.volume')}
        value={pref.volumePct}
        min={0}
        max={MAX_VOLUME_PCT}
        step={VOLUME_STEP_PCT}
        formatValue={volumePct => t('channels.user.volumePct', {volumePct})}
        onChange={volumePct => changePref({volumePct})}
      />
      <SwitchRow
        icon="volume-off"
        title={t('channels.user.mute')}
        subtitle={t('channels.user.muteHint', {name})}
        value={pref.muted}
        onChange={muted => changePref({muted})}
      />
    </View>
  );
};

const UserSheet = ({serverId, user: openedUser}) => {
  const {t} = useTranslation();
  const {name} = openedUser;
  // Session numbers are reused, so the name confirms that it is still the same user.
  const {user, isSelf} =
    useSession(serverId, ({users, ownSession}) => {
      const current = users.get(openedUser.session);
      return {
        user: current?.name === name ? current : null,
        isSelf: ownSession === openedUser.session,
      };
    }) ?? {};
  const isSpeaking = useIsSpeaking(serverId, openedUser.session);
  const condition = user && getUserCondition(user);
  const isRegistered = user?.registeredId !== null;

  return (
    <>
      <View style={styles.header}>
        <Avatar name={name} size={56} isSpeaking={isSpeaking} />
        <View style={styles.identity}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {user && (
            <View style={styles.pills}>
              <Pill
                icon={isRegistered ? 'shield-check' : 'account'}
                label={t(
                  isRegistered
                    ? 'channels.user.registered'
                    : 'channels.user.guest',
                )}
              />
              {condition && (
                <Pill
                  icon={condition.icon}
                  tone={condition.tone}
                  label={t(condition.key)}
                />
              )}
            </View>
          )}
        </View>
      </View>
      {!user && (
        <AppText color="secondaryText">
          {t('channels.user.left', {name})}
        </AppText>
      )}
      {!isSelf && <UserPrefControls serverId={serverId} name={name} />}
      {user && <UserAdminActions serverId={serverId} user={user} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  identity: {flex: 1, gap: spacing.xs},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default UserSheet;
