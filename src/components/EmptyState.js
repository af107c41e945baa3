import {StyleSheet, View} from 'react-native';
import {moderateScale} from 'react-native-size-matters';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme';
import AppText from './AppText';
import IconBadge from './IconBadge';

const BADGE_SIZE = moderateScale(112, 0.3);

/** Fills a screen that has nothing to show. The children are the next steps. */
const EmptyState = ({icon, tone, title, message, children}) => {
  const {isShort} = useTheme();
  return (
    <View style={[styles.container, isShort && styles.sideBySide]}>
      <View style={[styles.column, styles.explanation]}>
        <IconBadge
          icon={icon}
          tone={tone}
          size={isShort ? BADGE_SIZE * 0.6 : BADGE_SIZE}
        />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.column}>{children}</View>}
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
  sideBySide: {flexDirection: 'row'},
  column: {width: '100%', maxWidth: 400, flexShrink: 1, gap: spacing.md},
  explanation: {alignItems: 'center'},
});

export default EmptyState;
