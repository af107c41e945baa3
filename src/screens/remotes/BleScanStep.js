import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import usePermission from '../../hooks/usePermission';
import useStore from '../../hooks/useStore';
import describeError from '../../utils/describeError';

const ScanResults = () => {
  const {t} = useTranslation();
  const {learning} = useApplication().ride;
  const {bleDevices, bleError} = useStore(learning.store);

  useEffect(() => {
    learning.scanBleDevices();
  }, [learning]);

  if (bleError) {
    return (
      <EmptyState
        icon="bluetooth-off"
        tone="warning"
        title={t('device.learning.scanFailedTitle')}
        message={describeError(bleError, t)}>
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={learning.scanBleDevices}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {bleDevices.length > 0 && (
        <Section title={t('device.learning.nearby')}>
          <Card isList>
            {bleDevices.map(device => (
              <ListRow
                key={device.id}
                icon="bluetooth"
                title={device.name}
                onPress={() => learning.listenToBleDevice(device)}
              />
            ))}
          </Card>
        </Section>
      )}
      <LoadingState message={t('device.learning.scanning')} />
    </>
  );
};

const BleScanStep = () => {
  const {t} = useTranslation();
  const {learning} = useApplication().ride;
  const {isAllowed, fixLabelKey, request} = usePermission('bluetooth');

  return (
    <Screen
      title={t('device.learning.title')}
      footer={
        <Button
          variant="secondary"
          label={t('device.learning.usePaired')}
          onPress={learning.listenForKeys}
        />
      }>
      {isAllowed ? (
        <ScanResults />
      ) : (
        <EmptyState
          icon="bluetooth"
          title={t('device.learning.bluetoothTitle')}
          message={t('device.permissions.bluetooth.reason')}>
          <Button label={t(fixLabelKey)} onPress={request} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default BleScanStep;
