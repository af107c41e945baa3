import {createStore} from 'zustand/vanilla';
import {addListeners} from '../subscriptions';
import {createBleLink} from './createBleLink';
import {isSameSignal} from './signals';

export const LEARNING_TIMEOUT_MS = 15000;
/** Some remotes send down and up together however long the button is held; a release this early does not count. */
const MIN_HOLD_MS = 80;
const BATTERY_LEVEL_CHARACTERISTIC = /^(0000)?2a19/i;

const IDLE_STATE = {
  step: 'idle',
  timeoutAtMs: null,
  signal: null,
  isPressed: false,
  pressCount: 0,
  bleDevices: [],
  bleDevice: null,
  isBleConnected: false,
  bleError: null,
};

/**
 * Learns one button. `step` is 'idle', 'scanning' (for BLE devices), 'listening', 'timedOut' or 'captured';
 * once captured, `signal` holds a binding's signal fields and further presses test it.
 */
export function createRemoteLearning({
  remoteInput,
  appState,
  scheduler,
  remoteBindings,
}) {
  const store = createStore(() => ({
    ...IDLE_STATE,
    isForeground: appState.isForeground(),
  }));
  let cleanups = [];
  let pressedAtMs = 0;

  function enterStep(state) {
    cleanups.forEach(cleanup => cleanup());
    cleanups = [];
    store.setState({...IDLE_STATE, ...state});
  }

  function startListening(state) {
    enterStep({
      step: 'listening',
      timeoutAtMs: scheduler.getTimeMs() + LEARNING_TIMEOUT_MS,
      ...state,
    });
    cleanups.push(
      scheduler.setTimeout(() => {
        if (store.getState().step === 'listening') {
          enterStep({step: 'timedOut', ...state});
        }
      }, LEARNING_TIMEOUT_MS),
    );
  }

  function handlePress(pressedSignal) {
    const {signal, pressCount} = store.getState();
    if (!signal || isSameSignal(signal, pressedSignal)) {
      pressedAtMs = scheduler.getTimeMs();
      store.setState({
        step: 'captured',
        signal: signal ?? {...pressedSignal, hasRelease: false},
        isPressed: true,
        pressCount: pressCount + 1,
      });
    }
  }

  function handleRelease(signalChanges) {
    const {signal, isPressed} = store.getState();
    if (isPressed) {
      const hasRelease =
        signal.hasRelease || scheduler.getTimeMs() - pressedAtMs >= MIN_HOLD_MS;
      store.setState({
        isPressed: false,
        signal: {...signal, ...signalChanges, hasRelease},
      });
    }
  }

  function handleKey({source, keyCode, deviceName, action, isRepeat}) {
    const {signal} = store.getState();
    if (action === 'down' && !isRepeat) {
      handlePress({source, keyCode, deviceName: deviceName || null, ble: null});
    } else if (
      action === 'up' &&
      signal &&
      isSameSignal(signal, {source, keyCode})
    ) {
      handleRelease();
    }
  }

  function handleBleValue(device, {characteristicId, valueHex}) {
    const ble = store.getState().signal?.ble;
    if (
      ble?.characteristicId === characteristicId &&
      ble.pressValueHex !== valueHex
    ) {
      handleRelease({ble: {...ble, releaseValueHex: valueHex}});
    } else if (!BATTERY_LEVEL_CHARACTERISTIC.test(characteristicId)) {
      handlePress({
        source: 'ble',
        keyCode: null,
        deviceName: device.name,
        ble: {
          deviceId: device.id,
          characteristicId,
          pressValueHex: valueHex,
          releaseValueHex: null,
        },
      });
    }
  }

  function listenForKeys() {
    startListening();
    cleanups.push(
      addListeners(remoteInput, {
        key: handleKey,
        keyDeviceLost: () => store.setState({isPressed: false}),
      }),
    );
  }

  function scanBleDevices() {
    enterStep({step: 'scanning'});
    cleanups.push(
      remoteInput.scanBle(
        device => {
          const {bleDevices} = store.getState();
          if (device.name && !bleDevices.some(({id}) => id === device.id)) {
            store.setState({bleDevices: [...bleDevices, device]});
          }
        },
        bleError => store.setState({bleError}),
      ),
    );
  }

  function listenToBleDevice(device) {
    startListening({bleDevice: device});
    const link = createBleLink({
      remoteInput,
      scheduler,
      deviceId: device.id,
      onValue: value => handleBleValue(device, value),
      onConnectionChange: isBleConnected =>
        store.setState({isBleConnected, isPressed: false}),
    });
    cleanups.push(link.close);
  }

  /** Saves the captured signal, replacing an earlier binding of the same button. */
  async function saveBinding({style, action}) {
    const {signal} = store.getState();
    const values = {
      ...signal,
      action,
      style: signal.hasRelease ? style : 'toggle',
    };
    const existing = remoteBindings.store
      .getState()
      .items.find(binding => isSameSignal(binding, signal));
    await (existing
      ? remoteBindings.update(existing.id, values)
      : remoteBindings.add(values));
  }

  /** False in the background, so saved buttons work when the phone is pocketed with the learning screen open. */
  function isActive() {
    const {step, isForeground} = store.getState();
    return step !== 'idle' && isForeground;
  }

  /** Enters the 'scanning' step without scanning, which needs a permission first. */
  const chooseBleDevice = () => enterStep({step: 'scanning'});
  const stop = () => enterStep();
  const watch = () => [
    appState.subscribe(isForeground => store.setState({isForeground})),
    stop,
  ];

  return {
    store,
    isActive,
    listenForKeys,
    chooseBleDevice,
    scanBleDevices,
    listenToBleDevice,
    saveBinding,
    stop,
    watch,
  };
}
