import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChoiceTiles from '../../components/ChoiceTiles';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useStore from '../../hooks/useStore';
import {PROXY_ICON} from '../../utils/proxyText';
import DeviceSettings from './DeviceSettings';

const THEME_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {client, services} = useApplication();
  const {appSettings} = client.storage;
  const runAction = useAction();
  const theme = useStore(appSettings.store, state => state.theme);
  const openRoute = name => () => navigation.navigate(name);

  return (
    <Screen title={t('common.tabs.Settings')}>
      <DeviceSettings />
      <Section title={t('settings.theme.title')}>
        <ChoiceTiles
          label={t('settings.theme.title')}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={value =>
            runAction(() => appSettings.update({theme: value}))
          }
        />
      </Section>
      <Section title={t('settings.connections')}>
        <Card isList>
          <ListRow
            icon={PROXY_ICON}
            title={t('settings.proxies')}
            subtitle={t('settings.proxiesHint')}
            onPress={openRoute('Proxies')}
          />
          <ListRow
            icon="card-account-details"
            title={t('settings.identity')}
            subtitle={t('settings.identityHint')}
            onPress={openRoute('Identity')}
          />
        </Card>
      </Section>
      <Section title={t('settings.about.section')}>
        <Card isList>
          <ListRow
            icon="information"
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', {
              version: services.deviceInfo.appVersion,
            })}
            onPress={openRoute('About')}
          />
          <ListRow
            icon="incognito"
            title={t('settings.privacy.title')}
            onPress={openRoute('Privacy')}
          />
          <ListRow
            icon="license"
            title={t('settings.licences.title')}
            onPress={openRoute('Licences')}
          />
        </Card>
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
