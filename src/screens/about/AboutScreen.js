import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {displayName} from '../../../app.json';
import appIcon from '../../../assets/images/icon.png';
import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import {spacing} from '../../theme';
import Statements from './Statements';

const STATEMENT_ICONS = {
  free: 'code-tags',
  servers: 'server-network',
  independent: 'scale-balance',
  safety: 'racing-helmet',
};

const AboutScreen = () => {
  const {t} = useTranslation();
  const {appVersion} = useApplication().services.deviceInfo;
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.introduction}>
        <Image source={appIcon} style={styles.icon} aria-hidden />
        <AppText variant="title">{displayName}</AppText>
        <AppText color="secondaryText" align="center">
          {t('settings.about.tagline')}
        </AppText>
        <Pill label={t('settings.about.version', {version: appVersion})} />
      </View>
      <Statements keyPrefix="settings.about" icons={STATEMENT_ICONS} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  icon: {width: 96, height: 96},
});

export default AboutScreen;
