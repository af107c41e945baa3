import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing, tones} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import SpringTouchable from './SpringTouchable';

/** An icon above a label. Selected, it takes the colours of `selectedTone`. */
const Tile = ({
  icon,
  label,
  color = 'text',
  isSelected = false,
  selectedTone = 'accent',
  maxScale,
  style,
  ...touchableProps
}) => {
  const {colors, isNarrowForText} = useTheme();
  const isTwoPerRow = isNarrowForText && !maxScale;
  const tone = tones[selectedTone];
  const foreground = isSelected ? tone.foreground : color;
  const colorStyle = {
    backgroundColor: colors[isSelected ? tone.background : 'raised'],
    borderColor: colors[isSelected ? tone.foreground : 'border'],
  };
  return (
    <SpringTouchable
      style={[
        styles.tile,
        !icon && styles.labelOnly,
        isSelected && styles.selected,
        isTwoPerRow && styles.twoPerRow,
        icon && isTwoPerRow && styles.topAligned,
        colorStyle,
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={26} color={foreground} />}
      <AppText
        variant="secondaryStrong"
        color={foreground}
        align="center"
        maxScale={maxScale}
        numberOfLines={2}
        style={[!icon && styles.soleLabel, isTwoPerRow && styles.insetLabel]}>
        {label}
      </AppText>
    </SpringTouchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: sizes.rideControl + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 1,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  labelOnly: {minHeight: sizes.control, borderRadius: radii.button},
  // The padding gives up the extra border width, so selection moves nothing.
  selected: {borderWidth: 2, paddingHorizontal: 0, paddingVertical: spacing.sm},
  twoPerRow: {flexBasis: '40%'},
  // Keeps a row's icons level when only one label wraps.
  topAligned: {justifyContent: 'flex-start'},
  soleLabel: {marginHorizontal: spacing.xs},
  insetLabel: {marginHorizontal: spacing.sm},
});

export default Tile;
