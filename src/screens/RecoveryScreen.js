import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {useApplication} from '../context/ApplicationContext';
import {useTheme} from '../context/ThemeContext';
import useStore from '../hooks/useStore';
import {spacing} from '../theme';

/** Replaces the screens after a render error. The call lives outside React and keeps running. */
const RecoveryScreen = ({error, onReset}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {call, sessions} = useApplication().client;
  const isInCall = useStore(call.store, state => state.isActive);
  const [showsDetails, setShowsDetails] = useState(false);
  return (
    <SafeAreaView style={[styles.fill, {backgroundColor: colors.background}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="wrench"
          tone="warning"
          title={t('common.recovery.title')}
          message={t(
            isInCall ? 'common.recovery.inCall' : 'common.recovery.idle',
          )}>
          <Button
            size="rideControl"
            icon="refresh"
            label={t('common.recovery.reload')}
            onPress={onReset}
          />
          {isInCall && (
            <Button
              variant="danger"
              size="rideControl"
              icon="phone-hangup"
              label={t('talk.disconnect')}
              onPress={() => sessions.disconnectAll()}
            />
          )}
          {showsDetails ? (
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              selectable>
              {error.message}
            </AppText>
          ) : (
            <Button
              variant="plain"
              label={t('settings.showErrorDetails')}
              onPress={() => setShowsDetails(true)}
            />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, padding: spacing.lg},
});

export default RecoveryScreen;
