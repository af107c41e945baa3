import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import {useApplication} from '../../../context/ApplicationContext';
import {useTheme} from '../../../context/ThemeContext';
import useStore from '../../../hooks/useStore';
import {spacing} from '../../../theme';
import CardHeader from '../CardHeader';

const CHART_HEIGHT = 140;
const GRID_FRACTIONS = [0.25, 0.5, 0.75, 1];
const MIN_LEVEL_DB = -100;
const MAX_LEVEL_DB = -10;
const MIN_FREQUENCY_HZ = 50;
const MAX_FREQUENCY_HZ = 16000;
const TICK_FREQUENCIES_HZ = [100, 500, 2000, 8000];
const TICK_WIDTH = 60;

const getFrequencyFraction = frequencyHz =>
  Math.log(frequencyHz / MIN_FREQUENCY_HZ) /
  Math.log(MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ);

function createLinePath(frequenciesHz, levelsDb, width) {
  const points = levelsDb.map((levelDb, index) => {
    const depth = (MAX_LEVEL_DB - levelDb) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
    const y = 1 + (CHART_HEIGHT - 2) * Math.min(1, Math.max(0, depth));
    return `${(width * getFrequencyFraction(frequenciesHz[index])).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const Curve = ({path, color, strokeWidth}) => (
  <>
    <Path d={`${path}V${CHART_HEIGHT}H0Z`} fill={color} fillOpacity={0.22} />
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  </>
);

const Chart = ({diagnostics, width}) => {
  const {colors} = useTheme();
  const spectrum = useStore(diagnostics, state => state.spectrum);
  const gridPath = GRID_FRACTIONS.map(
    fraction => `M0 ${fraction * (CHART_HEIGHT - 1)}H${width}`,
  ).join('');
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={gridPath} stroke={colors.border} strokeWidth={1} />
      {spectrum && (
        <>
          <Curve
            path={createLinePath(
              spectrum.frequenciesHz,
              spectrum.beforeDb,
              width,
            )}
            color={colors.secondaryText}
            strokeWidth={1}
          />
          <Curve
            path={createLinePath(
              spectrum.frequenciesHz,
              spectrum.afterDb,
              width,
            )}
            color={colors.accent}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
};

const SpectrumCard = ({diagnostics}) => {
  const {t} = useTranslation();
  const {engine} = useApplication().client;
  const [width, setWidth] = useState(0);
  const isShed = useStore(engine.store, state =>
    state.disabledStages.includes('spectrum'),
  );

  if (isShed) {
    return (
      <Card>
        <CardHeader title={t('audio.diagnostics.spectrum')}>
          <Pill tone="warning" label={t('audio.diagnostics.off')} />
        </CardHeader>
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={t('audio.diagnostics.spectrum')}>
        <Pill label={t('audio.diagnostics.before')} />
        <Pill tone="accent" label={t('audio.diagnostics.after')} />
      </CardHeader>
      <View
        role="img"
        aria-label={t('audio.diagnostics.spectrumLabel')}
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Chart diagnostics={diagnostics} width={width} />
        {TICK_FREQUENCIES_HZ.map(frequencyHz => (
          <AppText
            key={frequencyHz}
            variant="caption"
            color="secondaryText"
            align="center"
            maxScale={1.2}
            style={[
              styles.tick,
              {
                left:
                  width * getFrequencyFraction(frequencyHz) - TICK_WIDTH / 2,
              },
            ]}>
            {frequencyHz < 1000
              ? t('audio.hertz', {value: frequencyHz})
              : t('audio.kilohertz', {value: frequencyHz / 1000})}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: {paddingBottom: spacing.xl, marginBottom: -spacing.xs},
  tick: {
    position: 'absolute',
    top: CHART_HEIGHT + spacing.xs,
    width: TICK_WIDTH,
  },
});

export default SpectrumCard;
