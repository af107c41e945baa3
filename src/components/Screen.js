import {useNavigation} from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import useContentInsets from '../hooks/useContentInsets';
import {sizes, spacing} from '../theme';
import DeferredMount from './DeferredMount';
import Header from './Header';
import RecordingPill from './RecordingPill';

// On Android the activity shrinks the root view by the keyboard's height.
const KEYBOARD_BEHAVIOR = Platform.select({ios: 'padding'});

/**
 * The frame of every screen: header, safe areas, keyboard avoidance and a centred column.
 * With `isScrollable={false}` the column has no padding, for a list that scrolls itself.
 */
const Screen = ({
  title,
  headerRight,
  backIcon,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}) => {
  const navigation = useNavigation();
  const {colors, isShort} = useTheme();
  const {isInTabs, left, right, bottom} = useContentInsets();
  const columnStyle = [styles.column, !isFullWidth && styles.limited];
  // A pinned footer would leave no room above the keyboard in a short window.
  const isFooterInline = isScrollable && isShort;

  return (
    <KeyboardAvoidingView
      behavior={KEYBOARD_BEHAVIOR}
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <Header
        title={title}
        right={
          <>
            {isInTabs && <RecordingPill />}
            {headerRight}
          </>
        }
        backIcon={backIcon}
        onBack={isInTabs ? undefined : () => navigation.goBack()}
      />
      <View
        style={[
          styles.fill,
          {paddingLeft: left, paddingRight: right, paddingBottom: bottom},
        ]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent]}>
            <DeferredMount>{children}</DeferredMount>
            {isFooterInline && footer}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>
            <DeferredMount>{children}</DeferredMount>
          </View>
        )}
        {footer && !isFooterInline && (
          <View style={[styles.footerFrame, {borderColor: colors.border}]}>
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', alignSelf: 'center'},
  limited: {maxWidth: sizes.content},
  scrollContent: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footerFrame: {borderTopWidth: StyleSheet.hairlineWidth},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default Screen;
