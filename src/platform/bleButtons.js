import {bytesToHex} from '@noble/ciphers/utils.js';
import {toByteArray} from 'base64-js';
import {BleErrorCode, BleManager, State} from 'react-native-ble-plx';
import CodedError from '../utils/CodedError';

const CONNECT_TIMEOUT_MS = 15000;
const CODES_BY_STATE = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};
const CODES_BY_BLE_ERROR = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
};

const toCodedError = error =>
  error instanceof CodedError
    ? error
    : new CodedError(
        CODES_BY_BLE_ERROR[error.errorCode] ?? 'bleFailed',
        error.message,
      );

/** The adapter's state is unknown for a moment after the manager is created. */
const waitUntilPoweredOn = manager =>
  new Promise((resolve, reject) => {
    const subscription = manager.onStateChange(state => {
      if (state === State.PoweredOn) {
        subscription.remove();
        resolve();
      } else if (state in CODES_BY_STATE) {
        subscription.remove();
        reject(new CodedError(CODES_BY_STATE[state], `Bluetooth is ${state}`));
      }
    }, true);
  });

async function getNotifyingCharacteristics(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return characteristics
    .flat()
    .filter(({isNotifiable, isIndicatable}) => isNotifiable || isIndicatable);
}

/** The Bluetooth LE half of the remoteInput service. */
export function createBleButtons() {
  let manager = null;

  /** Created on first use, because creating it shows the iOS permission prompt. */
  async function getManager() {
    manager ??= new BleManager();
    await waitUntilPoweredOn(manager);
    return manager;
  }

  function scanBle(onDevice, onError) {
    let isStopped = false;
    let isScanning = false;

    function handleResult(error, device) {
      if (isStopped) {
        return;
      }
      const name = device?.name ?? device?.localName;
      if (error) {
        onError(toCodedError(error));
      } else if (name) {
        onDevice({id: device.id, name});
      }
    }

    async function startScan() {
      await getManager();
      if (!isStopped) {
        isScanning = true;
        await manager.startDeviceScan(null, null, handleResult);
      }
    }

    startScan().catch(handleResult);
    return () => {
      isStopped = true;
      if (isScanning) {
        isScanning = false;
        // Rejects only if the scan has ended already.
        manager.stopDeviceScan().catch(() => {});
      }
    };
  }

  async function connectBle(deviceId, {onValue, onDisconnect}) {
    let subscriptions = [];
    let device = null;

    function disconnect() {
      subscriptions.forEach(subscription => subscription.remove());
      subscriptions = [];
      // Rejects only if the link is down already.
      device?.cancelConnection().catch(() => {});
      device = null;
    }

    /** An error affects one characteristic, typically one that needs pairing; a lost link has its own event. */
    function handleNotification(error, characteristic) {
      if (!error) {
        onValue({
          characteristicId: characteristic.uuid,
          valueHex: bytesToHex(toByteArray(characteristic.value ?? '')),
        });
      }
    }

    try {
      await getManager();
      device = await manager.connectToDevice(deviceId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      const characteristics = await getNotifyingCharacteristics(device);
      subscriptions = [
        device.onDisconnected(() => {
          device = null;
          disconnect();
          onDisconnect();
        }),
        ...characteristics.map(each => each.monitor(handleNotification)),
      ];
      return disconnect;
    } catch (error) {
      disconnect();
      throw toCodedError(error);
    }
  }

  return {scanBle, connectBle};
}
