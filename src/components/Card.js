import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme';

/** `outline` is a colour token that marks a state. `isList` suits a stack of ListRow and SwitchRow. */
const Card = ({outline, isList = false, style, ...viewProps}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        outline && styles.outlined,
        {
          backgroundColor: colors.surface,
          borderColor: colors[outline ?? 'border'],
        },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  list: {gap: 0, paddingVertical: spacing.xs},
  outlined: {borderWidth: 2},
});

export default Card;
