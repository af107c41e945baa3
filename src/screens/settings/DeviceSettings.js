import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import PermissionBanner from '../../components/PermissionBanner';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useAudioSetting from '../../hooks/useAudioSetting';
import useStore from '../../hooks/useStore';
import {PERMISSION_NAMES} from '../../ride/createPermissions';
import PermissionRow from './PermissionRow';

const DeviceSettings = () => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {client, ride, services} = useApplication();
  const {kind} = services.floatingWindow;
  const isFloatingOn = useStore(
    client.storage.appSettings.store,
    settings => settings.floatingControlsOn,
  );
  const hasFloatingFailed = useStore(
    ride.floating.store,
    state => state.hasFailed,
  );
  const [mixWithOthers, setMixWithOthers] = useAudioSetting('mixWithOthers');

  return (
    <>
      <Section title={t('device.settings.ride')}>
        <Card isList>
          <SwitchRow
            icon="picture-in-picture-bottom-right"
            title={t(`device.floating.title.${kind}`)}
            subtitle={t(`device.floating.description.${kind}`)}
            value={isFloatingOn}
            onChange={isOn => runAction(() => ride.floating.setEnabled(isOn))}
          />
          <SwitchRow
            icon="music"
            title={t('device.mixing.title')}
            subtitle={t(
              services.audioSession.mixingDisablesMediaButtons
                ? 'device.mixing.descriptionExclusive'
                : 'device.mixing.description',
            )}
            value={mixWithOthers}
            onChange={setMixWithOthers}
          />
        </Card>
        {isFloatingOn && (
          <PermissionBanner
            name="overlay"
            title={t('device.floating.fallbackTitle')}
            message={t('device.floating.fallbackMessage')}
          />
        )}
        {hasFloatingFailed && (
          <Banner
            title={t('device.floating.failedTitle')}
            message={t('device.floating.failedMessage')}
          />
        )}
      </Section>
      <Section title={t('device.settings.permissions')}>
        <Card isList>
          {PERMISSION_NAMES.map(name => (
            <PermissionRow key={name} name={name} />
          ))}
        </Card>
      </Section>
    </>
  );
};

export default DeviceSettings;
