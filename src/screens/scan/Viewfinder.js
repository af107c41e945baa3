import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Banner from '../../components/Banner';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

const Viewfinder = ({error, ...scannerProps}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {QrScanner} = useApplication().services.camera;
  return (
    <View style={[styles.frame, {backgroundColor: colors.scrim}]}>
      <QrScanner style={StyleSheet.absoluteFill} {...scannerProps} />
      <View style={styles.target}>
        <Svg viewBox="0 0 100 100" style={styles.corners}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Banner
        tone={error ? 'danger' : 'neutral'}
        icon={error ? 'alert-circle' : 'qrcode-scan'}
        message={error ?? t('sharing.scan.hint')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 240,
    padding: spacing.md,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  target: {flex: 1, alignItems: 'center', margin: spacing.xl},
  corners: {position: 'absolute', width: '100%', maxWidth: 360, height: '100%'},
});

export default Viewfinder;
