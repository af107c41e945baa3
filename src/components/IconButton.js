import {StyleSheet} from 'react-native';
import {sizes} from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'secondaryText',
  iconSize = 24,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}>
    <Icon name={icon} color={color} size={iconSize} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
