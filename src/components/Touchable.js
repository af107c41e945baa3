import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING = {duration: 150, dampingRatio: 0.8};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A pressable that dims and springs. Reanimated skips the spring under reduced motion. */
const Touchable = ({style, disabled, onPressIn, onPressOut, ...props}) => {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  const showPress = isDown => {
    setIsPressed(isDown);
    scale.value = withSpring(isDown ? PRESSED_SCALE : 1, SPRING);
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={event => {
        onPressIn?.(event);
        showPress(true);
      }}
      onPressOut={event => {
        onPressOut?.(event);
        showPress(false);
      }}
      style={[
        isPressed && styles.pressed,
        style,
        disabled && styles.disabled,
        scaleStyle,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.85},
  disabled: {opacity: 0.45},
});

export default Touchable;
