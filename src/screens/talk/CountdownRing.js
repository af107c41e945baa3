import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import AppText from '../../components/AppText';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 7};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Empties until `endTimeMs`. While that is null an attempt is running, and it spins. */
const CountdownRing = ({size, seconds, endTimeMs, durationMs}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {scheduler} = useApplication().services;
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.value),
  }));

  useEffect(() => {
    const remainingMs = Math.max(0, (endTimeMs ?? 0) - scheduler.getTimeMs());
    fraction.value = Math.min(1, remainingMs / durationMs);
    // The motion is the information, so reduced motion keeps it.
    fraction.value = withTiming(0, {
      duration: remainingMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }, [durationMs, endTimeMs, fraction, scheduler]);

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.warning} strokeOpacity={0.25} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.warning}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {seconds === null ? (
        <ActivityIndicator size="large" color={colors.warning} />
      ) : (
        <AppText
          variant="display"
          color="warning"
          aria-label={t('talk.retryIn', {seconds})}
          style={{fontSize: size * 0.44, lineHeight: size * 0.54}}>
          {seconds}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  arcs: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default CountdownRing;
