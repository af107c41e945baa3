import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

const MAX_INDENTED_DEPTH = 4;

/** The frame of a list row. The rows of the rider's own channel together draw one outlined card. */
const TreeRow = ({depth, isOwn, isFirst, isLast, isStale, children}) => {
  const {colors} = useTheme();
  return (
    <View
      style={{paddingLeft: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.lg}}>
      <View
        testID="tree-row"
        style={[
          styles.row,
          isOwn && {
            backgroundColor: colors.surface,
            borderColor: isStale ? colors.warning : colors.accent,
          },
          isOwn && !isLast && styles.joined,
          isOwn && isFirst && styles.top,
          isOwn && isLast && styles.bottom,
        ]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: 'transparent',
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
  // The list rounds row positions, which would leave a seam.
  joined: {marginBottom: -1},
  top: {
    borderTopWidth: 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default TreeRow;
