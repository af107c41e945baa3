import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {useSession} from '../../hooks/useSessions';
import {radii, spacing} from '../../theme';
import describeError from '../../utils/describeError';
import CountdownRing from './CountdownRing';
import useTalk from './useTalk';

const MIN_STACKED_HEIGHT = 360;
const MAX_RING_SIZE = 168;
const RING_SHARE_OF_HEIGHT = 0.34;
const INLINE_RING_SIZE = 88;

const ReconnectPanel = () => {
  const talk = useTalk();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {sessions} = useApplication().client;
  const [height, setHeight] = useState(Infinity);
  const session = useSession(talk.serverId);
  if (!session) {
    return null;
  }
  const {serverId, nextRetryAtMs, retryDelayMs, error} = session;
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const ringSize = isStacked
    ? Math.min(MAX_RING_SIZE, height * RING_SHARE_OF_HEIGHT)
    : INLINE_RING_SIZE;
  const align = isStacked ? 'center' : 'left';

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, {backgroundColor: colors.warningTint}]}>
      <View style={[styles.status, !isStacked && styles.inline]}>
        <CountdownRing
          size={ringSize}
          seconds={talk.secondsToRetry}
          endTimeMs={nextRetryAtMs}
          durationMs={retryDelayMs}
        />
        <View style={styles.words}>
          <AppText variant="title" color="warning" align={align} maxScale={1}>
            {talk.headline}
          </AppText>
          <AppText align={align} maxScale={1.2}>
            {talk.hint}
          </AppText>
          {error && (
            <AppText
              variant="caption"
              color="warning"
              align={align}
              maxScale={1.2}
              numberOfLines={3}>
              {describeError(error, t)}
            </AppText>
          )}
        </View>
      </View>
      <Button
        variant="warning"
        size="rideControl"
        maxScale={1.3}
        label={t('talk.retryNow')}
        disabled={nextRetryAtMs === null}
        onPress={() => sessions.retryNow(serverId)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  status: {alignItems: 'center', gap: spacing.lg},
  inline: {flexDirection: 'row'},
  words: {flexShrink: 1, gap: spacing.xs},
  button: {minWidth: 220},
});

export default ReconnectPanel;
