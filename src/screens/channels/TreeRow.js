import {StyleSheet, View} from 'react-native';
import {MaxTextScaleContext} from '../../components/AppText';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

const MAX_INDENTED_DEPTH = 4;
/** A larger scale would break a name like "Announcements" between the row's buttons. */
const NARROW_MAX_TEXT_SCALE = 1.6;

/** The frame of a list row. The rows of the rider's own channel together draw one outlined card. */
const TreeRow = ({depth, isOwn, isFirst, isLast, isStale, children}) => {
  const {colors, isWide} = useTheme();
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
        <MaxTextScaleContext value={isWide ? Infinity : NARROW_MAX_TEXT_SCALE}>
          {children}
        </MaxTextScaleContext>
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
