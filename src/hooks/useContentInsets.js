import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';

/** Returns the safe area insets that the tab bar does not already cover, and `isInTabs`. */
export default function useContentInsets() {
  const insets = useSafeAreaInsets();
  const {isWide} = useTheme();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...insets,
    isInTabs,
    left: isInTabs && isWide ? 0 : insets.left,
    bottom: isInTabs ? 0 : insets.bottom,
  };
}
