import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useIsSpeaking, useSession} from '../../hooks/useSessions';
import useSessionSheet from '../../hooks/useSessionSheet';
import useUserPref from '../../hooks/useUserPref';
import {sizes, spacing} from '../../theme';
import {getChannelUsers} from '../../utils/buildChannelRows';
import UserSheet from '../sheets/UserSheet';

const RIDER_WIDTH = 80;

const Rider = memo(({serverId, user}) => {
  const {isCompact} = useTheme();
  const showSheet = useSessionSheet(serverId);
  const isSpeaking = useIsSpeaking(serverId, user.session);
  const {muted} = useUserPref(serverId, user.name);
  const idleColor = muted ? 'danger' : 'text';
  return (
    <Touchable
      onPress={() => showSheet(<UserSheet serverId={serverId} user={user} />)}
      style={styles.rider}>
      <Avatar
        name={user.name}
        size={isCompact ? 40 : 58}
        isSpeaking={isSpeaking}
      />
      <AppText
        variant="secondaryStrong"
        color={isSpeaking ? 'success' : idleColor}
        maxScale={1.2}
        numberOfLines={1}
        style={muted && styles.mutedName}>
        {user.name}
      </AppText>
    </Touchable>
  );
});

/** The other riders in the channel. */
const Roster = ({serverId}) => {
  const {t} = useTranslation();
  const {users, channelId, ownSession, isStale} =
    useSession(serverId, session => ({
      users: session.users,
      channelId: session.channelId,
      ownSession: session.ownSession,
      isStale: session.state !== 'connected',
    })) ?? {};
  const riders = useMemo(
    () =>
      (users ? getChannelUsers(users, channelId) : []).filter(
        user => user.session !== ownSession,
      ),
    [channelId, ownSession, users],
  );

  return (
    <View style={isStale && styles.stale}>
      {riders.length > 0 && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={riders}
          keyExtractor={user => String(user.session)}
          windowSize={3}
          contentContainerStyle={styles.list}
          renderItem={({item}) => <Rider serverId={serverId} user={item} />}
        />
      )}
      {riders.length === 0 && !isStale && (
        <AppText
          color="secondaryText"
          align="center"
          maxScale={1.3}
          style={styles.alone}>
          {t('talk.alone')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, justifyContent: 'space-evenly'},
  rider: {
    width: RIDER_WIDTH,
    minHeight: sizes.rideControl,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingTop: spacing.sm,
  },
  mutedName: {textDecorationLine: 'line-through'},
  stale: {opacity: 0.6},
  alone: {paddingVertical: spacing.md},
});

export default Roster;
