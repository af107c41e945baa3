import {BleManager} from 'react-native-ble-plx';
import {createBleButtons} from '../../src/platform/bleButtons';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const flushPromises = () => new Promise(setImmediate);

function mockManager(state = 'PoweredOn') {
  const subscription = {remove: jest.fn()};
  const button = {isNotifiable: true, monitor: jest.fn(() => subscription)};
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{characteristics: async () => [{}, button]}],
    onDisconnected: jest.fn(() => ({remove() {}})),
    cancelConnection: jest.fn(async () => {}),
  };
  const manager = {
    onStateChange(listener) {
      Promise.resolve(state).then(listener);
      return {remove() {}};
    },
    connectToDevice: async () => device,
    startDeviceScan: jest.fn(),
  };
  BleManager.mockReset().mockReturnValue(manager);
  return {manager, device, button, subscription};
}

test('creates no manager before first use, since that prompts on iOS', () => {
  mockManager();

  createBleButtons();

  expect(BleManager).not.toHaveBeenCalled();
});

test('lists named devices only', async () => {
  const {manager} = mockManager();
  const onDevice = jest.fn();
  createBleButtons().scanBle(onDevice, jest.fn());
  await flushPromises();
  const [, , emitResult] = manager.startDeviceScan.mock.lastCall;

  emitResult(null, {id: 'a', name: null, localName: null});
  emitResult(null, {id: 'b', name: null, localName: 'PTT'});

  expect(onDevice.mock.calls).toEqual([[{id: 'b', name: 'PTT'}]]);
});

test('does not start a scan that was stopped while the adapter powered on', async () => {
  const {manager} = mockManager();

  createBleButtons().scanBle(jest.fn(), jest.fn())();
  await flushPromises();

  expect(manager.startDeviceScan).not.toHaveBeenCalled();
});

test('reports bluetoothOff to a scan', async () => {
  mockManager('PoweredOff');

  const error = await new Promise(resolve =>
    createBleButtons().scanBle(jest.fn(), resolve),
  );

  expect(error.code).toBe('bluetoothOff');
});

test('reports a notification as hex', async () => {
  const {button} = mockManager();
  const onValue = jest.fn();
  await createBleButtons().connectBle('b', {onValue});

  button.monitor.mock.lastCall[0](null, {uuid: 'ffe1', value: 'Af8='});

  expect(onValue).toHaveBeenCalledWith({
    characteristicId: 'ffe1',
    valueHex: '01ff',
  });
});

test('unsubscribes and reports a lost link', async () => {
  const {device, subscription} = mockManager();
  const onDisconnect = jest.fn();
  await createBleButtons().connectBle('b', {onDisconnect});

  device.onDisconnected.mock.lastCall[0]();

  expect(subscription.remove).toHaveBeenCalled();
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('closes the link when service discovery fails', async () => {
  const {device} = mockManager();
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error());

  await expect(createBleButtons().connectBle('b', {})).rejects.toMatchObject({
    code: 'bleFailed',
  });
  expect(device.cancelConnection).toHaveBeenCalled();
});
