import {Text} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {textVariants} from '../theme';

/** Applies the system font scale itself, so that size, line height and the layouts that read `fontScale` agree. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  maxScale = textVariants[variant].maxScale ?? Infinity,
  style,
  ...textProps
}) => {
  const {colors, fontScale} = useTheme();
  const {fontFamily, size, lineHeight} = textVariants[variant];
  const scale = Math.min(fontScale, maxScale);
  const variantStyle = {
    fontFamily,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    color: colors[color],
    textAlign: align,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
};

export default AppText;
