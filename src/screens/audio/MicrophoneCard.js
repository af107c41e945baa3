import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import AudioDeviceBanner from '../../components/AudioDeviceBanner';
import Card from '../../components/Card';
import LevelMeter from '../../components/LevelMeter';
import PermissionBanner from '../../components/PermissionBanner';
import Pill from '../../components/Pill';
import SliderRow from '../../components/SliderRow';
import {useApplication} from '../../context/ApplicationContext';
import useAudioSetting from '../../hooks/useAudioSetting';
import useDisplayInterval from '../../hooks/useDisplayInterval';
import usePermission from '../../hooks/usePermission';
import {spacing} from '../../theme';
import CardHeader from './CardHeader';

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
  const {isAllowed} = usePermission('microphone');

  if (!isAllowed) {
    return (
      <PermissionBanner
        name="microphone"
        title={t('audio.microphone.permissionTitle')}
        message={t('audio.microphone.permissionMessage')}
      />
    );
  }
  return (
    <AudioDeviceBanner>
      <CardHeader title={t('audio.microphone.title')}>
        <VoicePill />
      </CardHeader>
      <LevelMeter hasLabels />
    </AudioDeviceBanner>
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
