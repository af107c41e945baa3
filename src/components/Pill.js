import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing, tones} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const Pill = ({label, icon, tone = 'neutral', maxScale = 1.5, style}) => {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        maxScale={maxScale}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});

export default memo(Pill);
