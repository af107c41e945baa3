import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useAudioSetting from '../../hooks/useAudioSetting';

const SettingSwitch = ({name, icon}) => {
  const {t} = useTranslation();
  const [value, setValue] = useAudioSetting(name);
  return (
    <SwitchRow
      icon={icon}
      title={t(`audio.switches.${name}.title`)}
      subtitle={t(`audio.switches.${name}.hint`)}
      value={value}
      onChange={setValue}
    />
  );
};

const AudioSwitches = () => {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('audio.switches.listening')}>
        <Card isList>
          <SettingSwitch name="volumeFollowsNoise" icon="weather-windy" />
          <SettingSwitch name="evenOutRiders" icon="tune-vertical" />
        </Card>
      </Section>
      <Section
        title={t('audio.switches.cues')}
        note={t('audio.switches.cuesNote')}>
        <Card isList>
          <SettingSwitch name="cuesOn" icon="radio-handheld" />
          <SettingSwitch name="riderCuesOn" icon="motorbike" />
          <SettingSwitch name="openKeyReminderOn" icon="timer-alert-outline" />
        </Card>
      </Section>
    </>
  );
};

export default AudioSwitches;
