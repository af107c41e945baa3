import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme';

/** A pulsing ring around its round parent. */
const SpeakingRing = () => {
  const {colors} = useTheme();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = withRepeat(withTiming(1.06, {duration: 450}), -1, true);
  }, [scale]);

  return (
    <Animated.View
      style={[styles.ring, {borderColor: colors.success}, pulseStyle]}
    />
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -5,
    borderRadius: radii.round,
    borderWidth: 3,
  },
});

export default SpeakingRing;
