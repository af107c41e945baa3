import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import RemotesSection from '../device/RemotesSection';
import RoutePicker from '../device/RoutePicker';
import RoutePill from '../device/RoutePill';
import AudioSwitches from './AudioSwitches';
import AudioTools from './AudioTools';
import DegradedStagesBanner from './DegradedStagesBanner';
import ProfileSection from './ProfileSection';
import SoundCheck from './SoundCheck';
import TransmitSection from './TransmitSection';
import useAudioHold from './useAudioHold';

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
