import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import useAudioSetting from '../hooks/useAudioSetting';
import useStore from '../hooks/useStore';
import Banner from './Banner';

/** Names each stage of the capture chain that is off. Renders nothing while all of them run. */
const DegradedStagesBanner = () => {
  const {t} = useTranslation();
  const {engine} = useApplication().client;
  const disabledStages = useStore(engine.store, state => state.disabledStages);
  const isDenoiserFailed = useStore(
    engine.store,
    state => state.isDenoiserFailed,
  );
  const isSlowMode = useStore(engine.store, state => state.isSlowMode);
  const [mode] = useAudioSetting('mode');
  const addVoiceWarning = (message, isDenoiserOff) =>
    isDenoiserOff && mode === 'vad'
      ? `${message} ${t('audio.degraded.voiceModeWarning')}`
      : message;
  const stages = disabledStages
    .map(stage => t(`audio.degraded.stages.${stage}`))
    .join(', ');

  const restoreStages = () => {
    engine.setSlowMode(false);
    engine.restoreStages();
  };

  return (
    <>
      {isDenoiserFailed && (
        <Banner
          icon="weather-windy"
          title={t('audio.degraded.failedTitle')}
          message={addVoiceWarning(t('audio.degraded.failedMessage'), true)}
        />
      )}
      {disabledStages.length > 0 && (
        <Banner
          icon="speedometer-slow"
          title={t(
            isSlowMode
              ? 'audio.degraded.slowModeTitle'
              : 'audio.degraded.title',
          )}
          message={addVoiceWarning(
            t('audio.degraded.message', {stages}),
            disabledStages.includes('denoiser'),
          )}
          action={{
            label: t('audio.degraded.restore'),
            onPress: restoreStages,
          }}
        />
      )}
    </>
  );
};

export default DegradedStagesBanner;
