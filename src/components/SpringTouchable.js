import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {cubicBezier, useReducedMotion} from 'react-native-reanimated';
import {opacities} from '../theme';

// A transition costs less to mount than a shared value.
const SPRING = {
  transitionProperty: 'transform',
  transitionDuration: 160,
  transitionTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The pressable of buttons and tiles: it dims slightly and, unless motion is reduced, springs. */
const SpringTouchable = ({
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...props
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={event => {
        onPressIn?.(event);
        setIsPressed(true);
      }}
      onPressOut={event => {
        onPressOut?.(event);
        setIsPressed(false);
      }}
      style={[
        SPRING,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced ? styles.shrunk : styles.fullSize,
        style,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.85},
  shrunk: {transform: [{scale: 0.97}]},
  fullSize: {transform: [{scale: 1}]},
  disabled: {opacity: opacities.disabled},
});

export default SpringTouchable;
