import EventEmitter from 'eventemitter3';

export const MEDIA_BUTTON = {
  source: 'mediaButton',
  keyCode: 85,
  deviceName: 'Handlebar remote',
};
export const HID_KEY = {
  source: 'hidKey',
  keyCode: 66,
  deviceName: 'Thumb switch',
};
export const BLE_BUTTON = {id: 'ble-button', name: 'PTT button'};

/** Key events reach the app only while `startKeys` asks for them. One BLE button is in range. */
export function createFakeRemoteInput() {
  const input = new EventEmitter();
  let bleConnection = null;
  let isBleInRange = true;
  let bleError = null;

  function emitKey(key, action, isRepeat) {
    const filter = input.keyFilter;
    if (filter && (filter.learn || filter.keyCodes.includes(key.keyCode))) {
      input.emit('key', {...key, action, isRepeat});
    }
  }

  return Object.assign(input, {
    startKeys(filter) {
      input.keyFilter = filter;
    },
    stopKeys() {
      input.keyFilter = null;
    },
    scanBle(onDevice, onError) {
      input.isScanning = true;
      if (bleError) {
        onError(bleError);
      } else if (isBleInRange) {
        onDevice(BLE_BUTTON);
      }
      return () => {
        input.isScanning = false;
      };
    },
    async connectBle(deviceId, listeners) {
      if (!isBleInRange || deviceId !== BLE_BUTTON.id) {
        throw new Error(`deviceId ${deviceId} is out of range`);
      }
      bleConnection = listeners;
      return () => {
        bleConnection = bleConnection === listeners ? null : bleConnection;
      };
    },

    keyFilter: null,
    isScanning: false,
    pressKey: (key = MEDIA_BUTTON) => emitKey(key, 'down', false),
    repeatKey: (key = MEDIA_BUTTON) => emitKey(key, 'down', true),
    releaseKey: (key = MEDIA_BUTTON) => emitKey(key, 'up', false),
    dropKeyDevice: () => input.emit('keyDeviceLost'),
    isBleConnected: () => bleConnection !== null,
    sendBleValue: (valueHex, characteristicId = 'ffe1') =>
      bleConnection?.onValue({characteristicId, valueHex}),
    setBleError(error) {
      bleError = error;
    },
    setBleInRange(isInRange) {
      isBleInRange = isInRange;
      const lostConnection = isInRange ? null : bleConnection;
      if (lostConnection) {
        bleConnection = null;
        lostConnection.onDisconnect();
      }
    },
  });
}
