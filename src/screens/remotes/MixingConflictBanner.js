import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useApplication} from '../../context/ApplicationContext';
import useAudioSetting from '../../hooks/useAudioSetting';

/** Render it beside a media button: it appears where sharing sound with other apps disables that button. */
const MixingConflictBanner = () => {
  const {t} = useTranslation();
  const {audioSession} = useApplication().services;
  const [mixWithOthers, setMixWithOthers] = useAudioSetting('mixWithOthers');
  if (!audioSession.mixingDisablesMediaButtons || !mixWithOthers) {
    return null;
  }
  return (
    <Banner
      icon="music"
      title={t('device.mixing.conflictTitle')}
      message={t('device.mixing.conflictMessage')}
      action={{
        label: t('device.mixing.conflictAction'),
        onPress: () => setMixWithOthers(false),
      }}
    />
  );
};

export default MixingConflictBanner;
