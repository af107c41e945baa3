import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme';

const MAX_WIDTH = 560;
/** Keeps a strip of backdrop to tap above a long sheet. A short window has one at each side. */
const TOP_MARGIN = 72;

/** Open while it has children. It is not a native modal, so one sheet can follow another on iOS. */
const Sheet = ({children, onDismiss}) => {
  const {t} = useTranslation();
  const {colors, isShort} = useTheme();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - TOP_MARGIN;
  const sheetRef = useRef(null);
  const isOpen = Boolean(children);
  const isOpenRef = useRef(isOpen);
  // The last content stays on screen while the sheet slides out.
  const [lastContent, setLastContent] = useState(null);
  if (isOpen && children !== lastContent) {
    setLastContent(children);
  }
  const [closeCount, setCloseCount] = useState(0);

  // `closeCount` reopens the sheet for content that arrived during the slide.
  useEffect(() => {
    isOpenRef.current = isOpen;
    if (isOpen) {
      sheetRef.current.show();
    } else if (sheetRef.current.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen, closeCount]);

  // The library adds a back listener on every layout and removes only the last,
  // so its listeners must never consume the event.
  useEffect(() => {
    if (isOpen) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onDismiss();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isOpen, onDismiss]);

  // The library repositions the sheet only when the sheet's own height changes. One
  // point of height forces that after a rotation, or Android's resize for the keyboard.
  const [extraHeight, setExtraHeight] = useState(0);

  return (
    <>
      <View
        style={styles.windowProbe}
        onLayout={() => setExtraHeight(previous => 1 - previous)}
      />
      <ActionSheet
        closeOnPressBack={false}
        ref={sheetRef}
        isModal={false}
        gestureEnabled
        keyboardHandlerEnabled={Platform.OS === 'ios'}
        overdrawEnabled={false}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={0.7}
        backdropProps={{role: 'button', 'aria-label': t('common.close')}}
        containerStyle={{...styles.container, backgroundColor: colors.surface}}
        indicatorStyle={[styles.indicator, {backgroundColor: colors.border}]}
        onBeforeClose={() => isOpenRef.current && onDismiss()}
        onClose={() => setCloseCount(count => count + 1)}>
        {/* The key starts replacing content at its top. */}
        <ScrollView
          key={lastContent?.key}
          keyboardShouldPersistTaps="handled"
          style={!isShort && {maxHeight: maxHeight + extraHeight}}>
          <View
            role="dialog"
            onAccessibilityEscape={onDismiss}
            style={[
              styles.content,
              {paddingBottom: spacing.lg + extraHeight},
              !isOpen && styles.closing,
            ]}>
            {lastContent}
          </View>
        </ScrollView>
      </ActionSheet>
    </>
  );
};

const styles = StyleSheet.create({
  windowProbe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  container: {
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  indicator: {width: 40, height: 5, marginTop: spacing.sm},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  closing: {pointerEvents: 'none'},
});

export default Sheet;
