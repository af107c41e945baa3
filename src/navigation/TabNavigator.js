import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTheme} from '../context/ThemeContext';
import AudioScreen from '../screens/audio/AudioScreen';
import ChannelsScreen from '../screens/channels/ChannelsScreen';
import ServersScreen from '../screens/servers/ServersScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TalkBar from '../screens/talk/TalkBar';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
  const {isWide} = useTheme();
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}>
        <Tabs.Screen name="Servers" component={ServersScreen} />
        <Tabs.Screen name="Channels" component={ChannelsScreen} />
        <Tabs.Screen name="Audio" component={AudioScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      {isWide && <TalkBar />}
    </>
  );
};

export default TabNavigator;
