import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useTheme} from '../../context/ThemeContext';
import useIsForeground from '../../hooks/useIsForeground';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';
import describeError from '../../utils/describeError';
import {parseImportableLink} from '../../utils/linkImport';
import LinkSheet from '../links/LinkSheet';
import PasteLinkForm from './PasteLinkForm';
import Viewfinder from './Viewfinder';

// The camera is still aimed at a code when its sheet is dismissed.
const RESCAN_DELAY_MS = 2000;
const SCAN_ERROR_DURATION_MS = 4000;

const ScanQrScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {services, ride} = useApplication();
  const {showSheet, isSheetOpen} = useSheet();
  const {isShort} = useTheme();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const permission = useStore(ride.permissions.store, state => state.camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [scanError, setScanError] = useState(null);
  const rescanTimeMs = useRef(0);

  useEffect(() => {
    if (permission === 'undetermined') {
      ride.permissions.request('camera');
    }
  }, [permission, ride]);

  useEffect(() => {
    if (scanError) {
      return services.scheduler.setTimeout(
        () => setScanError(null),
        SCAN_ERROR_DURATION_MS,
      );
    }
  }, [scanError, services]);

  const confirmLink = link => {
    setIsConfirming(true);
    setScanError(null);
    showSheet(<LinkSheet link={link} onSaved={() => navigation.goBack()} />, {
      onClose() {
        rescanTimeMs.current = services.scheduler.getTimeMs() + RESCAN_DELAY_MS;
        setIsConfirming(false);
      },
    });
  };

  const handleScan = text => {
    if (
      isSheetOpen() ||
      services.scheduler.getTimeMs() < rescanTimeMs.current
    ) {
      return;
    }
    try {
      confirmLink(parseImportableLink(text));
    } catch (error) {
      setScanError(
        error.code === 'notALink'
          ? t('sharing.scan.foreignCode')
          : describeError(error, t),
      );
    }
  };

  const isDenied = permission === 'denied' || permission === 'blocked';

  return (
    <Screen title={t('sharing.scan.title')}>
      {isDenied && (
        <Banner
          icon="camera-off"
          title={t('sharing.scan.deniedTitle')}
          message={t('sharing.scan.deniedMessage')}
          action={
            permission === 'blocked'
              ? {
                  label: t('sharing.scan.openSettings'),
                  onPress: () => services.permissions.openSettings('camera'),
                }
              : {
                  label: t('sharing.scan.allow'),
                  onPress: () => ride.permissions.request('camera'),
                }
          }
        />
      )}
      {hasCameraFailed && (
        <Banner
          icon="camera-off"
          title={t('sharing.scan.failedTitle')}
          message={t('sharing.scan.failedMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => setHasCameraFailed(false),
          }}
        />
      )}
      <View style={[styles.content, isShort && styles.sideBySide]}>
        {permission === 'granted' && !hasCameraFailed && (
          <Viewfinder
            isActive={isFocused && isForeground && !isConfirming}
            error={scanError}
            onScan={handleScan}
            onError={() => setHasCameraFailed(true)}
          />
        )}
        <View style={[styles.form, isShort && styles.fill]}>
          <PasteLinkForm onLink={confirmLink} />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
  sideBySide: {flexDirection: 'row', gap: spacing.xl},
  form: {gap: spacing.md},
  fill: {flex: 1},
});

export default ScanQrScreen;
