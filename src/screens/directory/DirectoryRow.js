import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';
import {formatAddress} from '../../utils/address';

const MAX_GOOD_PING_MS = 100;

/** Its height does not depend on the ping, so a reply moves no other row. */
const DirectoryRow = ({entry, pingStore, onPress}) => {
  const {t} = useTranslation();
  const result = useStore(pingStore, state => state.results.get(entry));
  const {isLargeText} = useTheme();
  const country = (isLargeText && entry.countryCode) || entry.country;
  const address = formatAddress(entry);

  return (
    <Touchable testID="directory-row" onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {entry.name}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {address}
        </AppText>
        <View style={styles.pills}>
          <Pill
            icon="map-marker"
            label={country || t('sharing.directory.unknownCountry')}
            style={styles.country}
          />
          {result && (
            <>
              <Pill
                icon="signal-cellular-3"
                tone={result.pingMs <= MAX_GOOD_PING_MS ? 'success' : 'neutral'}
                label={t('sharing.directory.ping', {
                  pingMs: Math.round(result.pingMs),
                })}
              />
              <Pill
                icon="account-multiple"
                label={`${result.userCount} / ${result.maxUserCount}`}
              />
            </>
          )}
          {result === null && (
            <Pill
              icon="signal-cellular-outline"
              label={t('sharing.directory.noPing')}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {marginBottom: spacing.sm},
  card: {gap: 0, paddingVertical: spacing.md},
  pills: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm},
  country: {flexShrink: 100},
});

export default DirectoryRow;
