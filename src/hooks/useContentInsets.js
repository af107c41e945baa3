import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useApplication} from '../context/ApplicationContext';
import {useTheme} from '../context/ThemeContext';
import useStore from './useStore';

/** Returns the safe area insets that the tab bar and the talk bar do not already cover, and `isInTabs`. */
export default function useContentInsets() {
  const insets = useSafeAreaInsets();
  const {isWide} = useTheme();
  const {call} = useApplication().client;
  const hasTalkBar = useStore(call.store, state => state.isActive);
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...insets,
    isInTabs,
    left: isInTabs && isWide ? 0 : insets.left,
    bottom: isInTabs && (!isWide || hasTalkBar) ? 0 : insets.bottom,
  };
}
