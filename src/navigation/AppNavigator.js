import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator, TransitionPresets} from '@react-navigation/stack';
import {use, useMemo} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {screensEnabled} from 'react-native-screens';
import {useApplication} from '../context/ApplicationContext';
import {SheetProvider} from '../context/SheetContext';
import {useTheme} from '../context/ThemeContext';
import {ToastProvider} from '../context/ToastContext';
import IncomingLinkHost from '../screens/links/IncomingLinkHost';
import SessionPromptHost from '../screens/prompts/SessionPromptHost';
import TalkScreen from '../screens/talk/TalkScreen';
import routes from './routes';
import TabNavigator from './TabNavigator';

// A dismiss gesture would cancel a held talk button when the glove slips.
const TALK_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};

const Stack = createStackNavigator();

const AppNavigator = ({navigationRef}) => {
  use(useApplication().started);
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <SheetProvider>
          <Stack.Navigator
            // Without native screens, detaching would reset the scroll offset of a covered list.
            detachInactiveScreens={screensEnabled()}
            screenOptions={{headerShown: false, cardStyle: styles.card}}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(routes).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
            <Stack.Screen
              name="Talk"
              component={TalkScreen}
              options={TALK_OPTIONS}
            />
          </Stack.Navigator>
          <SessionPromptHost />
          <IncomingLinkHost />
        </SheetProvider>
      </ToastProvider>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({card: {flex: 1}});

export default AppNavigator;
