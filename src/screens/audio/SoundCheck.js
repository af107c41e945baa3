import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {SOUND_CHECK_MS} from '../../audio/createSoundCheck';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useStore from '../../hooks/useStore';
import useVisibleEffect from '../../hooks/useVisibleEffect';
import {isAllowed} from '../../ride/createPermissions';

const PHASE_APPEARANCES = {
  recording: {tone: 'danger', icon: 'record-circle-outline'},
  playing: {tone: 'success', icon: 'volume-high'},
};

const SoundCheck = () => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {client, ride} = useApplication();
  const {engine} = client;
  const phase = useStore(engine.store, state => state.soundCheck);
  const wasSilent = useStore(engine.store, state => state.wasSoundCheckSilent);

  useVisibleEffect(useCallback(() => engine.stopSoundCheck, [engine]));

  const startSoundCheck = async () => {
    if (isAllowed(await ride.permissions.request('microphone'))) {
      engine.startSoundCheck();
    }
  };

  if (phase !== 'idle') {
    return (
      <Banner
        {...PHASE_APPEARANCES[phase]}
        title={t(`audio.soundCheck.${phase}Title`)}
        message={t(`audio.soundCheck.${phase}Message`, {
          seconds: SOUND_CHECK_MS / 1000,
        })}
        action={{
          label: t('audio.stop'),
          onPress: () => engine.stopSoundCheck(),
        }}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="ear-hearing"
        label={t('audio.soundCheck.start')}
        onPress={() => runAction(startSoundCheck)}
      />
      {wasSilent && (
        <Banner
          icon="microphone-question"
          title={t('audio.soundCheck.silentTitle')}
          message={t('audio.soundCheck.silentMessage')}
        />
      )}
    </>
  );
};

export default SoundCheck;
