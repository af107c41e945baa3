import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../context/ThemeContext';

/** Decorative unless it has a `label`. */
const Icon = ({name, size = 24, color = 'text', label, style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden={!label}
      aria-label={label}
      role={label ? 'img' : undefined}
    />
  );
};

export default memo(Icon);
