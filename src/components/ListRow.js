import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {sizes, spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A pressable row ends in a chevron unless `right` is given (`null` for nothing).
 * With large text on a narrow screen, `right` moves below the text unless `isRightCompact`.
 */
const ListRow = ({
  icon,
  left,
  title,
  subtitle,
  right,
  isRightCompact = false,
  color = 'text',
  iconColor = color === 'text' ? 'secondaryText' : color,
  onPress,
  ...containerProps
}) => {
  const {isNarrowForText} = useTheme();
  const Container = onPress ? Touchable : View;
  const isRightBelow = isNarrowForText && !isRightCompact;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {!isNarrowForText &&
        (icon ? <Icon name={icon} color={iconColor} /> : left)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {isRightBelow && right && <View style={styles.below}>{right}</View>}
      </View>
      {!isRightBelow && right}
      {onPress && right === undefined && (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  below: {alignItems: 'flex-start', marginTop: spacing.xs},
});

export default ListRow;
