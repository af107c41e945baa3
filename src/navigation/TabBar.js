import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing} from '../theme';

const TAB_ICONS = {
  Servers: 'server-network',
  Channels: 'account-group',
  Audio: 'waveform',
  Settings: 'cog',
};
const SIDE_TAB_WIDTH = 84;

const Tab = ({name, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {colors, isWide} = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isWide ? styles.sideTab : styles.bottomTab,
        isSelected && {backgroundColor: colors.accentTint},
      ]}>
      <Icon name={TAB_ICONS[name]} color={color} />
      <AppText variant="label" color={color} maxScale={1.3} numberOfLines={1}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
};

/** Below the talk bar in a narrow window, and a side rail in a wide one. */
const TabBar = ({state, navigation}) => {
  const {colors, isWide} = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = isWide
    ? {
        paddingTop: insets.top + spacing.sm,
        paddingLeft: insets.left + spacing.sm,
      }
    : {paddingBottom: insets.bottom + spacing.sm};
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        isWide ? styles.sideBar : styles.bottomBar,
        {backgroundColor: colors.surface, borderColor: colors.border},
        insetStyle,
      ]}>
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          name={name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: spacing.xs, padding: spacing.sm},
  bottomBar: {flexDirection: 'row', borderTopWidth: 1},
  sideBar: {borderRightWidth: 1},
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  bottomTab: {flex: 1, minHeight: sizes.button},
  sideTab: {width: SIDE_TAB_WIDTH, height: sizes.rideControl, flexShrink: 1},
});

export default TabBar;
