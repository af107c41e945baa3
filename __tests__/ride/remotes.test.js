import {ALPINE_HOST} from '../../dev/fakeMumble';
import {
  BLE_BUTTON,
  HID_KEY,
  MEDIA_BUTTON,
} from '../../dev/standIns/fakeRemoteInput';
import {BLE_RETRY_DELAY_MS} from '../../src/ride/remotes/createBleLink';
import {createTestRide} from '../support/createTestRide';

const BLE_BINDING = {
  source: 'ble',
  keyCode: null,
  ble: {
    deviceId: BLE_BUTTON.id,
    characteristicId: 'ffe1',
    pressValueHex: '01',
    releaseValueHex: '00',
  },
};

async function joinWithBinding(fields) {
  const phone = await createTestRide();
  const binding = await phone.addBinding(fields);
  await phone.joinRide();
  return {...phone, binding, isKeyed: () => phone.getEngineState().isKeyed};
}

describe('keys', () => {
  test('are not claimed outside a call', async () => {
    const {addBinding, remoteInput} = await createTestRide();

    await addBinding();

    expect(remoteInput.keyFilter).toBeNull();
  });

  test('are claimed in a call only if saved', async () => {
    const {remoteInput} = await joinWithBinding();

    expect(remoteInput.keyFilter).toEqual({
      learn: false,
      keyCodes: [MEDIA_BUTTON.keyCode],
    });
  });

  test('do not match a binding of another source with the same code', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding();

    remoteInput.pressKey({...HID_KEY, keyCode: MEDIA_BUTTON.keyCode});

    expect(isKeyed()).toBe(false);
  });

  test('toggle on each press when they send no release', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding({
      style: 'toggle',
      hasRelease: false,
    });

    remoteInput.pressKey();
    expect(isKeyed()).toBe(true);

    remoteInput.pressKey();
    expect(isKeyed()).toBe(false);
  });

  test('do not toggle again on key repeat', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding({
      style: 'toggle',
      hasRelease: false,
    });
    remoteInput.pressKey();

    remoteInput.repeatKey();

    expect(isKeyed()).toBe(true);
  });

  test('end the transmission when the remote disconnects while held', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding();
    remoteInput.pressKey();

    remoteInput.dropKeyDevice();

    expect(isKeyed()).toBe(false);
  });

  test('end the transmission when the binding is deleted while held', async () => {
    const {remoteInput, storage, binding, isKeyed} = await joinWithBinding();
    remoteInput.pressKey();

    await storage.remoteBindings.remove(binding.id);

    expect(isKeyed()).toBe(false);
  });

  test('share one transmit state with the notification', async () => {
    const {remoteInput, backgroundService, isKeyed} = await joinWithBinding({
      style: 'toggle',
    });
    backgroundService.pressAction('talk');

    remoteInput.pressKey();

    expect(isKeyed()).toBe(false);
  });

  test('stay latched when the screen locks', async () => {
    const {remoteInput, appState, advance, getEngineState} =
      await joinWithBinding({style: 'toggle'});
    remoteInput.pressKey();
    remoteInput.releaseKey();

    appState.setForeground(false);
    await advance(1000);

    expect(getEngineState().isTransmitting).toBe(true);
  });

  test('work after a reconnect', async () => {
    const {remoteInput, setOnline, advance, isKeyed} = await joinWithBinding();
    setOnline(false);
    await advance(1000);
    setOnline(true);
    await advance(1000);

    remoteInput.pressKey();

    expect(isKeyed()).toBe(true);
  });

  test('replay the last transmission when bound to replay', async () => {
    const {remoteInput, controls, advance, getEngineState} =
      await joinWithBinding({action: 'replay'});
    await advance(controls.speak(ALPINE_HOST, 'Ana') + 1000);

    remoteInput.pressKey();

    expect(getEngineState()).toMatchObject({isReplaying: true, isKeyed: false});
  });

  test('do not transmit while a button is being learned', async () => {
    const {remoteInput, ride, isKeyed} = await joinWithBinding();
    ride.learning.listenForKeys();

    remoteInput.pressKey();

    expect(isKeyed()).toBe(false);
  });

  test('work when the phone is locked with the learning screen open', async () => {
    const {remoteInput, ride, appState, isKeyed} = await joinWithBinding();
    ride.learning.listenForKeys();
    appState.setForeground(false);

    remoteInput.pressKey();

    expect(isKeyed()).toBe(true);
  });
});

describe('a BLE button', () => {
  test('transmits while held', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding(BLE_BINDING);

    remoteInput.sendBleValue('01');
    expect(isKeyed()).toBe(true);

    remoteInput.sendBleValue('00');
    expect(isKeyed()).toBe(false);
  });

  test('does not toggle again when it repeats its pressed value', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding({
      ...BLE_BINDING,
      style: 'toggle',
    });
    remoteInput.sendBleValue('01');

    remoteInput.sendBleValue('01');

    expect(isKeyed()).toBe(true);
  });

  test('is not released by a value of another characteristic', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding(BLE_BINDING);
    remoteInput.sendBleValue('01');

    remoteInput.sendBleValue('00', '2a19');

    expect(isKeyed()).toBe(true);
  });

  test('ends the transmission when it disconnects while held', async () => {
    const {remoteInput, isKeyed} = await joinWithBinding(BLE_BINDING);
    remoteInput.sendBleValue('01');

    remoteInput.setBleInRange(false);

    expect(isKeyed()).toBe(false);
  });

  test('reconnects when it is in range again', async () => {
    const {remoteInput, advance} = await joinWithBinding(BLE_BINDING);
    remoteInput.setBleInRange(false);
    await advance(3 * BLE_RETRY_DELAY_MS);

    remoteInput.setBleInRange(true);
    await advance(BLE_RETRY_DELAY_MS);

    expect(remoteInput.isBleConnected()).toBe(true);
  });

  test('does not latch the key with the value that it reports on reconnecting', async () => {
    const {remoteInput, advance, isKeyed} = await joinWithBinding({
      ...BLE_BINDING,
      style: 'toggle',
      hasRelease: false,
    });
    remoteInput.setBleInRange(false);
    remoteInput.setBleInRange(true);
    await advance(BLE_RETRY_DELAY_MS);
    expect(remoteInput.isBleConnected()).toBe(true);

    remoteInput.sendBleValue('01');

    expect(isKeyed()).toBe(false);
  });

  test('is disconnected when the call ends', async () => {
    const {remoteInput, sessions} = await joinWithBinding(BLE_BINDING);

    sessions.disconnectAll();

    expect(remoteInput.isBleConnected()).toBe(false);
  });
});
