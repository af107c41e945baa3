import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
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
import truncateLabel from '../../utils/truncateLabel';

const MAX_GOOD_PING_MS = 100;

/** Its height does not depend on the ping, so a reply moves no other row. */
const DirectoryRow = ({entry, pingStore}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useStore(pingStore, state => state.results.get(entry));
  const {isNarrowForText} = useTheme();
  // The three pills share one line.
  const pillScale = isNarrowForText ? 1.25 : undefined;
  const country = (isNarrowForText && entry.countryCode) || entry.country;
  const address = formatAddress(entry);
  const {host, port, name} = entry;
  const openServerForm = () =>
    navigation.navigate('ServerForm', {
      prefill: {host, port, label: truncateLabel(name)},
    });

  return (
    <Touchable
      testID="directory-row"
      onPress={openServerForm}
      style={styles.row}>
      <Card style={styles.card}>
        <AppText variant="cardTitle" maxScale={1.5} numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryText"
          maxScale={1.5}
          numberOfLines={1}>
          {address}
        </AppText>
        <View style={styles.pills}>
          <Pill
            icon="map-marker"
            maxScale={pillScale}
            label={country || t('sharing.directory.unknownCountry')}
            style={styles.country}
          />
          {result && (
            <>
              <Pill
                icon="signal-cellular-3"
                maxScale={pillScale}
                tone={result.pingMs <= MAX_GOOD_PING_MS ? 'success' : 'neutral'}
                label={t('sharing.directory.ping', {
                  pingMs: Math.round(result.pingMs),
                })}
              />
              <Pill
                icon="account-multiple"
                maxScale={pillScale}
                label={`${result.userCount} / ${result.maxUserCount}`}
              />
            </>
          )}
          {result === null && (
            <Pill
              icon="signal-cellular-outline"
              maxScale={pillScale}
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

export default memo(DirectoryRow);
