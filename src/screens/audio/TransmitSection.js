import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import ChoiceTiles from '../../components/ChoiceTiles';
import Section from '../../components/Section';
import useAudioSetting from '../../hooks/useAudioSetting';
import {MODE_ICONS} from '../../utils/talkPresentation';
import MicrophoneCard from './MicrophoneCard';

const KEY_STYLES = ['hold', 'toggle'];

const TransmitSection = () => {
  const {t} = useTranslation();
  const [mode, setMode] = useAudioSetting('mode');
  const [pttStyle, setPttStyle] = useAudioSetting('pttStyle');

  return (
    <Section title={t('audio.transmit')}>
      <ChoiceTiles
        label={t('audio.transmit')}
        options={Object.entries(MODE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`talk.mode.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'ptt' && (
        <ChoiceTiles
          label={t('audio.keyStyle.label')}
          options={KEY_STYLES.map(value => ({
            value,
            label: t(`audio.keyStyle.${value}`),
          }))}
          value={pttStyle}
          onChange={setPttStyle}
        />
      )}
      {mode === 'open' && (
        <Banner
          tone="accent"
          icon="information"
          message={t('audio.openMicrophoneNote')}
        />
      )}
      <MicrophoneCard />
    </Section>
  );
};

export default TransmitSection;
