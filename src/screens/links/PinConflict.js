import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Fingerprint from '../../components/Fingerprint';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';

const PinConflict = ({savedFingerprint, linkFingerprint, value, onChange}) => {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        icon="shield-alert"
        title={t('sharing.link.pinConflictTitle')}
        message={t('sharing.link.pinConflictMessage')}
      />
      <Section title={t('sharing.link.savedPin')}>
        <Fingerprint value={savedFingerprint} />
      </Section>
      <Section title={t('sharing.link.linkPin')}>
        <Fingerprint value={linkFingerprint} color="danger" />
      </Section>
      <SwitchRow
        title={t('sharing.link.replacePin')}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default PinConflict;
