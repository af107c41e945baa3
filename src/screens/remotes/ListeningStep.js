import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import useDisplayInterval from '../../hooks/useDisplayInterval';
import useStore from '../../hooks/useStore';
import {LEARNING_TIMEOUT_MS} from '../../ride/remotes/createRemoteLearning';

const REFRESH_INTERVAL_MS = 250;

const CountdownPill = ({timeoutAtMs}) => {
  const {t} = useTranslation();
  const {scheduler} = useApplication().services;
  const [seconds, setSeconds] = useState(LEARNING_TIMEOUT_MS / 1000);
  useDisplayInterval(
    () => setSeconds(Math.ceil((timeoutAtMs - scheduler.getTimeMs()) / 1000)),
    REFRESH_INTERVAL_MS,
  );
  return (
    <Pill
      tone="accent"
      icon="timer-outline"
      label={t('device.learning.secondsLeft', {seconds})}
    />
  );
};

function getMessageKey({step, bleDevice, isBleConnected}) {
  if (step === 'timedOut') {
    return bleDevice ? 'bleTimedOutMessage' : 'timedOutMessage';
  }
  if (bleDevice) {
    return isBleConnected ? 'bleHint' : 'bleConnecting';
  }
  return 'promptHint';
}

const ListeningStep = () => {
  const {t} = useTranslation();
  const {learning} = useApplication().ride;
  const state = useStore(learning.store);
  const {step, timeoutAtMs, bleDevice} = state;
  const isTimedOut = step === 'timedOut';

  const listenAgain = () =>
    bleDevice
      ? learning.listenToBleDevice(bleDevice)
      : learning.listenForKeys();

  return (
    <Screen
      title={t('device.learning.title')}
      headerRight={
        step === 'listening' && <CountdownPill timeoutAtMs={timeoutAtMs} />
      }>
      <EmptyState
        icon={isTimedOut ? 'remote-off' : 'gesture-tap-button'}
        tone={isTimedOut ? 'warning' : 'accent'}
        title={t(
          isTimedOut
            ? 'device.learning.timedOutTitle'
            : 'device.learning.prompt',
        )}
        message={t(`device.learning.${getMessageKey(state)}`, {
          name: bleDevice?.name,
        })}>
        {isTimedOut && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={listenAgain}
          />
        )}
        <Button
          variant="secondary"
          icon="bluetooth"
          label={t('device.learning.findBle')}
          onPress={learning.chooseBleDevice}
        />
        <AppText variant="secondary" color="secondaryText" align="center">
          {t('device.learning.findBleHint')}
        </AppText>
      </EmptyState>
    </Screen>
  );
};

export default ListeningStep;
