import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useApplication} from '../context/ApplicationContext';
import {useTheme} from '../context/ThemeContext';
import useDisplayInterval from '../hooks/useDisplayInterval';
import {radii} from '../theme';
import AppText from './AppText';

const MIN_LEVEL_DB = -80;
const REFRESH_INTERVAL_MS = 50;
const LABEL_WIDTH = 120;

const toPercent = levelDb =>
  100 * Math.min(1, Math.max(0, 1 - levelDb / MIN_LEVEL_DB));

const Marker = ({percent, color, label, labelStyle}) => {
  const {colors} = useTheme();
  const positionStyle = useAnimatedStyle(() => ({left: `${percent.value}%`}));
  return (
    <Animated.View
      style={[
        styles.marker,
        {backgroundColor: colors[color], borderColor: colors.surface},
        positionStyle,
      ]}>
      {label && (
        <AppText
          variant="caption"
          color={color}
          maxScale={1.2}
          style={[styles.label, labelStyle]}>
          {label}
        </AppText>
      )}
    </Animated.View>
  );
};

/** The live microphone level with the noise floor and the voice threshold. It never re-renders. */
const LevelMeter = ({color = 'success', hasLabels = false}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {engine} = useApplication().client;
  const levelPercent = useSharedValue(0);
  const floorPercent = useSharedValue(0);
  const thresholdPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({width: `${levelPercent.value}%`}));

  useDisplayInterval(() => {
    const {levelDb, floorDb, thresholdDb} = engine.getLevels();
    levelPercent.value = toPercent(levelDb);
    floorPercent.value = toPercent(floorDb);
    thresholdPercent.value = toPercent(thresholdDb);
  }, REFRESH_INTERVAL_MS);

  return (
    <View
      role="img"
      aria-label={t('common.microphoneLevel')}
      style={[
        styles.track,
        hasLabels && styles.labelled,
        {backgroundColor: colors.border},
      ]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
      <Marker
        percent={floorPercent}
        color="secondaryText"
        label={hasLabels && t('common.noiseFloor')}
        labelStyle={styles.floorLabel}
      />
      <Marker
        percent={thresholdPercent}
        color="warning"
        label={hasLabels && t('common.voiceThreshold')}
        labelStyle={styles.thresholdLabel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 12, marginVertical: 4, borderRadius: radii.round},
  labelled: {marginBottom: 24},
  fill: {height: '100%', borderRadius: radii.round},
  // The border separates a marker from a fill of the same lightness.
  marker: {
    position: 'absolute',
    top: -5,
    width: 6,
    height: 22,
    borderWidth: 1.5,
    borderRadius: 3,
  },
  label: {position: 'absolute', top: 22, width: LABEL_WIDTH},
  floorLabel: {right: -4, textAlign: 'right'},
  thresholdLabel: {left: 0},
});

export default LevelMeter;
