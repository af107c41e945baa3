import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import Statements from './Statements';

const STATEMENT_ICONS = {
  collected: 'incognito',
  network: 'access-point',
  encryption: 'lock',
  stored: 'cellphone-lock',
};

const PrivacyScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Statements keyPrefix="settings.privacy" icons={STATEMENT_ICONS} />
    </Screen>
  );
};

export default PrivacyScreen;
