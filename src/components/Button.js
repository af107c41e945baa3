import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import SpringTouchable from './SpringTouchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'text', background: 'raised', border: 'border'},
  danger: {foreground: 'danger', background: 'raised', border: 'border'},
  warning: {foreground: 'onWarningFill', background: 'warningFill'},
  plain: {foreground: 'accent'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'button',
  isLoading = false,
  disabled = false,
  maxScale,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {foreground, background, border = background} = VARIANTS[variant];
  const variantStyle = {
    minHeight: sizes[size],
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <SpringTouchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyle, style]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxScale={maxScale}
        style={styles.label}>
        {label}
      </AppText>
    </SpringTouchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});

export default Button;
