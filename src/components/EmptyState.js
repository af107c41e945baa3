import {StyleSheet, View} from 'react-native';
import {moderateScale} from 'react-native-size-matters';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme';
import AppText from './AppText';
import IconBadge from './IconBadge';

const BADGE_SIZE = moderateScale(112, 0.3);
const COLUMN_WIDTH = 400;

/** Fills a screen that has nothing to show. The children are the next steps. */
const EmptyState = ({icon, tone, title, message, children}) => {
  const {fontScale, isCompact, isLargeText, isShort} = useTheme();
  // In a small window the badge makes room for the message and the next step.
  const showsBadge = !(isCompact && isLargeText);
  const columnStyle = [styles.column, {maxWidth: COLUMN_WIDTH * fontScale}];
  return (
    <View
      style={[
        styles.container,
        isLargeText ? styles.unpadded : isShort && styles.sideBySide,
      ]}>
      <View style={[columnStyle, styles.explanation]}>
        {showsBadge && (
          <IconBadge
            icon={icon}
            tone={tone}
            size={isCompact ? BADGE_SIZE * 0.6 : BADGE_SIZE}
          />
        )}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={columnStyle}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
  unpadded: {padding: 0},
  sideBySide: {flexDirection: 'row'},
  column: {width: '100%', flexShrink: 1, gap: spacing.md},
  explanation: {alignItems: 'center'},
});

export default EmptyState;
