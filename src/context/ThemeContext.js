import {createContext, useContext, useDeferredValue, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import useStore from '../hooks/useStore';
import {darkColors, lightColors, MAX_FONT_SCALE} from '../theme';
import {useApplication} from './ApplicationContext';

const LARGE_TEXT_SCALE = 1.3;
const WIDE_WINDOW_WIDTH = 600;
const SHORT_WINDOW_HEIGHT = 480;
const COMPACT_WINDOW_HEIGHT = 700;

const ThemeContext = createContext(null);

export const ThemeProvider = ({children}) => {
  const {appSettings} = useApplication().client.storage;
  const preference = useStore(appSettings.store, state => state.theme);
  const systemScheme = useColorScheme();
  const {width, height, fontScale} = useWindowDimensions();

  const isDark =
    (preference === 'system' ? systemScheme : preference) !== 'light';
  const isWide = width >= WIDE_WINDOW_WIDTH;
  const isShort = isWide && height < SHORT_WINDOW_HEIGHT;
  const isLandscape = isWide && width > height;
  const isCompact = height < COMPACT_WINDOW_HEIGHT;

  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isWide,
      isShort,
      isLandscape,
      isCompact,
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      isLargeText: fontScale > LARGE_TEXT_SCALE,
      // Rows then stack their parts and drop decorative icons.
      isNarrowForText: !isWide && fontScale > LARGE_TEXT_SCALE,
    }),
    [isDark, isWide, isShort, isLandscape, isCompact, fontScale],
  );

  // Every mounted screen reads the theme, so a change renders in slices, between which audio runs.
  return (
    <ThemeContext value={useDeferredValue(theme)}>{children}</ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
