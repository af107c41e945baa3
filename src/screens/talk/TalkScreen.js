import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MaxTextScaleContext} from '../../components/AppText';
import CallBanners from '../../components/CallBanners';
import DeferredMount from '../../components/DeferredMount';
import DegradedStagesBanner from '../../components/DegradedStagesBanner';
import Screen from '../../components/Screen';
import SessionPill from '../../components/SessionPill';
import {useTheme} from '../../context/ThemeContext';
import {useSessions} from '../../hooks/useSessions';
import {getTalkSession} from '../../sessions/talkStatus';
import {spacing} from '../../theme';
import CallControls from './CallControls';
import MicrophoneStatus from './MicrophoneStatus';
import ReconnectPanel from './ReconnectPanel';
import RiderEvent from './RiderEvent';
import Roster from './Roster';
import TalkPanel from './TalkPanel';
import TalkTargets from './TalkTargets';

/** Keeps the roster in view under a banner or the choice of servers. */
const COMPACT_MAX_TEXT_SCALE = 1.2;

const TalkScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {isCompact, isLandscape} = useTheme();
  const {serverId, channelName, isLinkUp} = useSessions(state => {
    const session = getTalkSession(state);
    return {
      serverId: session?.serverId,
      channelName: session?.channels.get(session.channelId)?.name,
      isLinkUp: session?.state === 'connected',
    };
  });
  const isEnded = !serverId;

  useEffect(() => {
    if (isEnded) {
      navigation.popTo('Tabs');
    }
  }, [isEnded, navigation]);

  const panel = isLinkUp ? <TalkPanel /> : <ReconnectPanel />;
  const context = (
    <DeferredMount>
      <MaxTextScaleContext
        value={isCompact ? COMPACT_MAX_TEXT_SCALE : Infinity}>
        <RiderEvent />
        <TalkTargets />
        <CallBanners />
        <DegradedStagesBanner />
        <Roster serverId={serverId} />
      </MaxTextScaleContext>
    </DeferredMount>
  );
  const microphoneStatus = isLinkUp && (
    <DeferredMount>
      <MicrophoneStatus />
    </DeferredMount>
  );
  const controls = (
    <DeferredMount>
      <CallControls />
    </DeferredMount>
  );

  return (
    <Screen
      title={channelName ?? t('talk.title')}
      backIcon="chevron-down"
      headerRight={<SessionPill serverId={serverId} />}
      isScrollable={false}
      isFullWidth>
      {isLandscape ? (
        <View style={[styles.layout, styles.landscape]}>
          <View style={styles.side}>
            <ScrollView
              contentContainerStyle={[styles.context, styles.centered]}>
              {context}
            </ScrollView>
            {controls}
          </View>
          <View style={styles.side}>
            {panel}
            {microphoneStatus}
          </View>
        </View>
      ) : (
        <View style={styles.layout}>
          <ScrollView style={styles.top} contentContainerStyle={styles.context}>
            {context}
          </ScrollView>
          <View
            style={[
              styles.panel,
              isCompact && isLinkUp && styles.compactPanel,
            ]}>
            {panel}
          </View>
          {microphoneStatus}
          {controls}
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  landscape: {flexDirection: 'row', gap: spacing.lg},
  side: {flex: 1, gap: spacing.sm},
  // The panel never scrolls, so a slipping glove cannot cancel the key.
  top: {flexGrow: 0, flexShrink: 1},
  context: {gap: spacing.sm},
  centered: {flexGrow: 1, justifyContent: 'center'},
  panel: {flex: 1, minHeight: 220},
  compactPanel: {minHeight: 160},
});

export default TalkScreen;
