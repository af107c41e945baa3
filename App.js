import {Suspense} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import {ApplicationProvider} from './src/context/ApplicationContext';
import {ThemeProvider} from './src/context/ThemeContext';
import i18n from './src/locales';
import AppNavigator from './src/navigation/AppNavigator';
import RecoveryScreen from './src/screens/RecoveryScreen';

const App = ({application, navigationRef}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ApplicationProvider application={application}>
          <ThemeProvider>
            <ErrorBoundary Fallback={RecoveryScreen}>
              <Suspense>
                <AppNavigator navigationRef={navigationRef} />
              </Suspense>
            </ErrorBoundary>
          </ThemeProvider>
        </ApplicationProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
