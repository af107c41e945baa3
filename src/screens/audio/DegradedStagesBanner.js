import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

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
          message={t('audio.degraded.failedMessage')}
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
          message={t('audio.degraded.message', {stages})}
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
