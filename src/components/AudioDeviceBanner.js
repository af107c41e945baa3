import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import useAction from '../hooks/useAction';
import useStore from '../hooks/useStore';
import Banner from './Banner';

/** Says why the microphone and speaker have stopped. Renders `children` while they work. */
const AudioDeviceBanner = ({children}) => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {client, ride} = useApplication();
  const {engine} = client;
  const deviceError = useStore(engine.store, state => state.deviceError);
  const isInterrupted = useStore(
    ride.routes.store,
    state => state.isInterrupted,
  );

  if (isInterrupted) {
    return <Banner icon="phone-paused" message={t('talk.interrupted')} />;
  }
  if (deviceError) {
    return (
      <Banner
        tone="danger"
        title={t('talk.deviceError.title')}
        message={t('talk.deviceError.message')}
        action={{
          label: t('common.retry'),
          onPress: () => runAction(() => engine.restartDevices()),
        }}
      />
    );
  }
  return children;
};

export default AudioDeviceBanner;
