import {createStore} from 'zustand/vanilla';
import {addListeners, watchStores} from '../subscriptions';
import {createBleLink} from './createBleLink';
import {isSameSignal} from './signals';

const getKeySource = binding => `remote:${binding.id}`;

/**
 * Turns saved buttons into talk and replay actions. They are claimed only during a call,
 * so that between rides a play button still controls music and a BLE button sleeps.
 */
export function createRemotes({
  remoteInput,
  scheduler,
  engine,
  talkKey,
  call,
  remoteBindings,
  learning,
}) {
  const store = createStore(() => ({connectedBleDeviceIds: []}));
  const heldBindings = new Set();
  const bleLinks = new Map();
  let liveBindings = [];
  let keyFilterJson = 'null';

  function pressBinding(binding) {
    if (heldBindings.has(binding)) {
      return;
    }
    if (binding.hasRelease) {
      heldBindings.add(binding);
    }
    if (binding.action === 'replay') {
      engine.replayLastTransmission();
    } else {
      talkKey.press(getKeySource(binding), binding.style);
    }
  }

  function releaseBindings(isAffected) {
    for (const binding of [...heldBindings].filter(isAffected)) {
      heldBindings.delete(binding);
      talkKey.release(getKeySource(binding));
    }
  }

  function handleKey(event) {
    const isMatch = binding => isSameSignal(binding, event);
    if (event.action === 'up') {
      releaseBindings(isMatch);
    } else if (!event.isRepeat) {
      liveBindings.filter(isMatch).forEach(pressBinding);
    }
  }

  function handleBleValue(deviceId, {characteristicId, valueHex}) {
    const isOnCharacteristic = ({ble}) =>
      ble?.deviceId === deviceId && ble.characteristicId === characteristicId;
    releaseBindings(
      binding =>
        isOnCharacteristic(binding) && binding.ble.pressValueHex !== valueHex,
    );
    liveBindings
      .filter(
        binding =>
          isOnCharacteristic(binding) && binding.ble.pressValueHex === valueHex,
      )
      .forEach(pressBinding);
  }

  function setBleConnected(deviceId, isConnected) {
    releaseBindings(({ble}) => ble?.deviceId === deviceId);
    const otherIds = store
      .getState()
      .connectedBleDeviceIds.filter(id => id !== deviceId);
    store.setState({
      connectedBleDeviceIds: isConnected ? [...otherIds, deviceId] : otherIds,
    });
  }

  function updateBleLinks() {
    const deviceIds = new Set(
      liveBindings.flatMap(({ble}) => (ble ? [ble.deviceId] : [])),
    );
    for (const [deviceId, link] of bleLinks) {
      if (!deviceIds.has(deviceId)) {
        link.close();
        bleLinks.delete(deviceId);
        setBleConnected(deviceId, false);
      }
    }
    for (const deviceId of deviceIds) {
      if (!bleLinks.has(deviceId)) {
        const link = createBleLink({
          remoteInput,
          scheduler,
          deviceId,
          onValue: value => handleBleValue(deviceId, value),
          onConnectionChange: isConnected =>
            setBleConnected(deviceId, isConnected),
        });
        bleLinks.set(deviceId, link);
      }
    }
  }

  function getKeyFilter() {
    const {step, signal, bleDevice} = learning.store.getState();
    if (learning.isActive() && step === 'listening' && !bleDevice) {
      return {learn: true, keyCodes: []};
    }
    const keyCodes = (learning.isActive() && signal ? [signal] : liveBindings)
      .filter(({ble}) => !ble)
      .map(({keyCode}) => keyCode);
    return keyCodes.length > 0 ? {learn: false, keyCodes} : null;
  }

  function setLiveBindings(bindings) {
    liveBindings = bindings;
    releaseBindings(binding => !bindings.includes(binding));
    updateBleLinks();
    const keyFilter = getKeyFilter();
    if (JSON.stringify(keyFilter) !== keyFilterJson) {
      keyFilterJson = JSON.stringify(keyFilter);
      if (keyFilter) {
        remoteInput.startKeys(keyFilter);
      } else {
        remoteInput.stopKeys();
      }
    }
  }

  function watch() {
    return [
      addListeners(remoteInput, {
        key: handleKey,
        keyDeviceLost: () => releaseBindings(({ble}) => !ble),
      }),
      watchStores([call.store, remoteBindings.store, learning.store], () => {
        const isLive = call.store.getState().isActive && !learning.isActive();
        setLiveBindings(isLive ? remoteBindings.store.getState().items : []);
      }),
      () => setLiveBindings([]),
    ];
  }

  return {store, watch};
}
