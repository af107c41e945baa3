import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Banner from '../../components/Banner';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

// A denser code is too fine for one phone to read from another.
const MAX_LINK_LENGTH = 1200;
export const MAX_QR_SIZE = 480;
const RESERVED_HEIGHT = 104;
const QUIET_ZONE_RATIO = 0.1;

const LinkQrCode = ({link: currentLink, label}) => {
  // Encoding cannot be sliced, so it gets a task of its own.
  const link = useDeferredValue(currentLink);
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const size = Math.min(
    MAX_QR_SIZE,
    width - 2 * spacing.lg,
    height - RESERVED_HEIGHT,
  );

  if (link.length > MAX_LINK_LENGTH) {
    return (
      <View style={[styles.frame, {width: size}]}>
        <Banner icon="qrcode-remove" message={t('sharing.share.tooLong')} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={link}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        // A screen is never scuffed, so larger modules help more than redundancy.
        ecl="L"
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: 'auto',
    marginBottom: 'auto',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});

export default LinkQrCode;
