import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {useServer} from '../../hooks/useServers';
import useStore from '../../hooks/useStore';
import {radii, sizes, spacing, tones} from '../../theme';
import getServerName from '../../utils/getServerName';
import TalkButton from './TalkButton';
import useTalk from './useTalk';

const MAX_TEXT_SCALE = 1.3;

/** The line under the channel's name. It never repeats the button's label. */
function getSubtitle(
  {status, summary, buttonLabel, mode, speakerNames, tone},
  t,
) {
  if (summary === buttonLabel) {
    const isAudible = status === 'transmitting' || status === 'ready';
    return {
      text: t(isAudible ? `talk.mode.${mode}` : 'talk.unheard'),
      color: 'secondaryText',
    };
  }

  if (tone === 'warning' || tone === 'danger') {
    return {text: summary, color: tone};
  }
  return {
    text: summary,
    color: speakerNames.length > 0 ? 'success' : 'secondaryText',
  };
}

const ActiveTalkBar = () => {
  const {t} = useTranslation();
  const {colors, isWide, isNarrowForText} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const talk = useTalk();
  const subtitle = getSubtitle(talk, t);
  const server = useServer(talk.serverId);
  // The button stays blue while others talk: the summary beside it turns green.
  const isReceiving = talk.status === 'receiving';
  const {foreground, background} = tones[isReceiving ? 'primary' : talk.tone];
  const insetStyle = isWide && {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <View style={{backgroundColor: colors.background}}>
      <View
        style={[
          styles.bar,
          !isWide && styles.rounded,
          {backgroundColor: colors.surface, borderColor: colors.border},
          insetStyle,
        ]}>
        <Touchable
          accessibilityHint={t('talk.openTalkScreen')}
          testID="talk-bar-summary"
          onPress={() => navigation.navigate('Talk')}
          style={styles.summary}>
          <Icon name="chevron-up" color="secondaryText" />
          <View style={styles.text}>
            <AppText
              variant="bodyStrong"
              maxScale={MAX_TEXT_SCALE}
              numberOfLines={1}>
              {talk.channelName ?? (server && getServerName(server))}
            </AppText>
            <AppText
              variant="secondary"
              color={subtitle.color}
              maxScale={MAX_TEXT_SCALE}
              numberOfLines={1}>
              {subtitle.text}
            </AppText>
          </View>
        </Touchable>
        <TalkButton
          testID="talk-bar-button"
          style={[styles.button, {backgroundColor: colors[background]}]}>
          {!isNarrowForText && (
            <Icon
              name={isReceiving ? 'microphone' : talk.icon}
              size={22}
              color={foreground}
            />
          )}
          <AppText
            variant="bodyStrong"
            color={foreground}
            align="center"
            maxScale={MAX_TEXT_SCALE}
            numberOfLines={2}
            style={styles.buttonLabel}>
            {talk.buttonLabel}
          </AppText>
        </TalkButton>
      </View>
    </View>
  );
};

const TalkBar = () => {
  const {call} = useApplication().client;
  return useStore(call.store, state => state.isActive) && <ActiveTalkBar />;
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  rounded: {
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
  button: {
    width: '48%',
    maxWidth: 320,
    minHeight: sizes.rideControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  buttonLabel: {flexShrink: 1},
});

export default TalkBar;
