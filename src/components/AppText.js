import {createContext, useContext} from 'react';
import {Text} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {textVariants} from '../theme';

/** Caps the font scale of all text inside it, for an area that has no room to grow. */
export const MaxTextScaleContext = createContext(Infinity);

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
  const scale = Math.min(fontScale, maxScale, useContext(MaxTextScaleContext));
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
