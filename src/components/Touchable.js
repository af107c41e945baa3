import {Pressable, StyleSheet} from 'react-native';
import {opacities} from '../theme';

/** A pressable that dims. It has no animation, because a list mounts dozens at once. */
const Touchable = ({style, disabled, ...props}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});

export default Touchable;
