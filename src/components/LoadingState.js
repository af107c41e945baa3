import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme';
import AppText from './AppText';

const LoadingState = ({message, children}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
});

export default LoadingState;
