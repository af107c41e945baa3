import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import {useTheme} from '../../context/ThemeContext';
import useSecondsToRetry from '../../hooks/useSecondsToRetry';
import {useSession} from '../../hooks/useSessions';
import {sizes, spacing} from '../../theme';
import {formatAddress} from '../../utils/address';
import describeError from '../../utils/describeError';
import getServerName from '../../utils/getServerName';
import ServerFacts from './ServerFacts';

const STATE_BADGES = {
  idle: {tone: 'accent'},
  connecting: {tone: 'warning', icon: 'sync'},
  reconnecting: {tone: 'warning', icon: 'sync'},
  connected: {tone: 'success', icon: 'check-circle'},
  untrusted: {tone: 'warning', icon: 'shield-key'},
  failed: {tone: 'danger', icon: 'alert-circle'},
};

/** A saved server and the state of its session. */
const ServerCard = ({server}) => {
  const {t} = useTranslation();
  const {isNarrowForText} = useTheme();
  const {
    state = 'idle',
    error,
    nextRetryAtMs,
  } = useSession(server.id, session => ({
    state: session.state,
    error: session.error,
    nextRetryAtMs: session.nextRetryAtMs,
  })) ?? {};
  const seconds = useSecondsToRetry(nextRetryAtMs);
  const name = getServerName(server);
  const badgeKey = error?.code === 'certificateUntrusted' ? 'untrusted' : state;
  const badge = STATE_BADGES[badgeKey];

  return (
    <Card outline={state === 'idle' ? undefined : badge.tone}>
      <View style={[styles.heading, isNarrowForText && styles.stacked]}>
        <View style={styles.names}>
          <AppText variant="cardTitle" maxScale={1.5} numberOfLines={2}>
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            maxScale={1.5}
            numberOfLines={1}>
            {name === formatAddress(server)
              ? t('servers.asUser', {username: server.username})
              : formatAddress(server)}
          </AppText>
        </View>
        <Pill
          {...badge}
          label={
            seconds === null
              ? t(`servers.state.${badgeKey}`)
              : t('talk.retryIn', {seconds})
          }
        />
      </View>
      <View style={styles.facts}>
        {error && state !== 'connected' && (
          <AppText variant="secondary" color={badge.tone} style={styles.error}>
            {describeError(error, t)}
          </AppText>
        )}
        <ServerFacts server={server} state={state} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stacked: {flexDirection: 'column', alignItems: 'flex-start'},
  names: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: 28,
    marginRight: sizes.control - spacing.sm,
  },
  error: {width: '100%'},
});

export default ServerCard;
