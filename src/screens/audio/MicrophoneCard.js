import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import LevelMeter from '../../components/LevelMeter';
import Pill from '../../components/Pill';
import SliderRow from '../../components/SliderRow';
import {useApplication} from '../../context/ApplicationContext';
import useDisplayInterval from '../../hooks/useDisplayInterval';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';
import PermissionBanner from '../device/PermissionBanner';
import usePermission from '../device/usePermission';
import CardHeader from './CardHeader';
import useAudioSetting from './useAudioSetting';

const MIN_MARGIN_DB = 3;
const MAX_MARGIN_DB = 24;
const REFRESH_INTERVAL_MS = 200;

const VoicePill = () => {
  const {t} = useTranslation();
  const {engine} = useApplication().client;
  const [isVoice, setIsVoice] = useState(false);
  useDisplayInterval(
    () => setIsVoice(engine.getLevels().isVoice),
    REFRESH_INTERVAL_MS,
  );
  return (
    <Pill
      tone={isVoice ? 'success' : 'neutral'}
      label={t(isVoice ? 'audio.microphone.voice' : 'audio.microphone.noVoice')}
    />
  );
};

const LiveLevel = () => {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const {isAllowed} = usePermission('microphone');
  const isInterrupted = useStore(
    ride.routes.store,
    state => state.isInterrupted,
  );
  const deviceError = useStore(client.engine.store, state => state.deviceError);

  if (!isAllowed) {
    return (
      <PermissionBanner
        name="microphone"
        title={t('audio.microphone.permissionTitle')}
        message={t('audio.microphone.permissionMessage')}
      />
    );
  }
  if (isInterrupted) {
    return <Banner icon="phone-in-talk" message={t('talk.interrupted')} />;
  }
  if (deviceError) {
    return (
      <Banner
        tone="danger"
        title={t('talk.deviceError.title')}
        message={t('talk.deviceError.message')}
      />
    );
  }
  return (
    <>
      <CardHeader title={t('audio.microphone.title')}>
        <VoicePill />
      </CardHeader>
      <LevelMeter hasLabels />
    </>
  );
};

const MicrophoneCard = () => {
  const {t} = useTranslation();
  const [mode] = useAudioSetting('mode');
  const [marginDb, setMarginDb] = useAudioSetting('vadMarginDb');

  return (
    <Card>
      <LiveLevel />
      <SliderRow
        label={t('audio.margin.label')}
        value={marginDb}
        min={MIN_MARGIN_DB}
        max={MAX_MARGIN_DB}
        step={1}
        formatValue={value => t('audio.decibels', {value})}
        onChange={setMarginDb}
      />
      <AppText variant="secondary" color="secondaryText" style={styles.hint}>
        {t(mode === 'vad' ? 'audio.margin.hint' : 'audio.margin.unusedHint')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({hint: {marginTop: -spacing.md}});

export default MicrophoneCard;
