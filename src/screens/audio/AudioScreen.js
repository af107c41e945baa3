import {useTranslation} from 'react-i18next';
import DegradedStagesBanner from '../../components/DegradedStagesBanner';
import RoutePill from '../../components/RoutePill';
import Screen from '../../components/Screen';
import useAudioHold from '../../hooks/useAudioHold';
import AudioSwitches from './AudioSwitches';
import AudioTools from './AudioTools';
import ProfileSection from './ProfileSection';
import RemotesSection from './RemotesSection';
import RoutePicker from './RoutePicker';
import SoundCheck from './SoundCheck';
import TransmitSection from './TransmitSection';

const AudioScreen = () => {
  const {t} = useTranslation();
  useAudioHold();

  return (
    <Screen title={t('audio.title')} headerRight={<RoutePill tone="accent" />}>
      <DegradedStagesBanner />
      <TransmitSection />
      <ProfileSection />
      <SoundCheck />
      <RoutePicker />
      <RemotesSection />
      <AudioSwitches />
      <AudioTools />
    </Screen>
  );
};

export default AudioScreen;
