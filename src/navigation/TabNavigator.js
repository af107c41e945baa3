import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import AudioScreen from '../screens/audio/AudioScreen';
import ChannelsScreen from '../screens/channels/ChannelsScreen';
import ServersScreen from '../screens/servers/ServersScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TalkBar from '../screens/talk/TalkBar';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

/** Positions the bars itself: `tabBarPosition` moves the screens' view on rotation, which resets their scroll offsets. */
const TabLayout = ({state, navigation, children}) => {
  const {isWide} = useTheme();
  const tabBar = <TabBar state={state} navigation={navigation} />;
  return (
    <>
      <View style={styles.row}>
        {isWide && tabBar}
        {children}
      </View>
      <TalkBar />
      {!isWide && tabBar}
    </>
  );
};

const renderLayout = props => <TabLayout {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator
    layout={renderLayout}
    tabBar={() => null}
    screenOptions={{headerShown: false}}>
    <Tabs.Screen name="Servers" component={ServersScreen} />
    <Tabs.Screen name="Channels" component={ChannelsScreen} />
    <Tabs.Screen name="Audio" component={AudioScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

const styles = StyleSheet.create({row: {flex: 1, flexDirection: 'row'}});

export default TabNavigator;
