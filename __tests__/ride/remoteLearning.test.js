import {
  BLE_BUTTON,
  HID_KEY,
  MEDIA_BUTTON,
} from '../../dev/standIns/fakeRemoteInput';
import {BLE_SETTLE_MS} from '../../src/ride/remotes/createBleLink';
import {LEARNING_TIMEOUT_MS} from '../../src/ride/remotes/createRemoteLearning';
import {createTestRide} from '../support/createTestRide';

const HOLD_TO_TALK = {style: 'hold', action: 'talk'};

async function startLearning() {
  const phone = await createTestRide();
  const {learning} = phone.ride;
  learning.listenForKeys();
  return {
    ...phone,
    learning,
    getLearningState: learning.store.getState,
    getBindings: () => phone.storage.remoteBindings.store.getState().items,
    async holdKey(durationMs) {
      phone.remoteInput.pressKey();
      await phone.advance(durationMs);
      phone.remoteInput.releaseKey();
    },
  };
}

async function startBleLearning() {
  const phone = await startLearning();
  phone.learning.listenToBleDevice(BLE_BUTTON);
  await phone.advance(BLE_SETTLE_MS);
  return phone;
}

test('acceptance check 7: a learned button transmits while held, with key and unkey cues', async () => {
  const {
    learning,
    getLearningState,
    holdKey,
    joinRide,
    controls,
    advance,
    cues,
  } = await startLearning();
  await holdKey(500);
  expect(getLearningState().signal.keyCode).toBe(MEDIA_BUTTON.keyCode);
  await learning.saveBinding(HOLD_TO_TALK);
  learning.stop();
  await joinRide();
  expect(controls.getReceivedVoice()).toEqual([]);

  await holdKey(1000);
  await advance(2000);

  const packets = controls.getReceivedVoice();
  const transmittedMs =
    10 * (packets.at(-1).frameNumber - packets[0].frameNumber);
  expect(transmittedMs).toBeGreaterThan(900);
  expect(transmittedMs).toBeLessThan(1400);
  expect(packets.at(-1).isTerminator).toBe(true);
  expect(cues).toEqual(['key', 'unkey']);
});

test('learning times out after 15 s and stops claiming keys', async () => {
  const {getLearningState, remoteInput, advance} = await startLearning();
  await advance(14999);
  expect(getLearningState().step).toBe('listening');

  await advance(1);

  expect(getLearningState().step).toBe('timedOut');
  expect(remoteInput.keyFilter).toBeNull();
});

test('a captured button does not time out', async () => {
  const {getLearningState, holdKey, advance} = await startLearning();
  await holdKey(500);

  await advance(LEARNING_TIMEOUT_MS);

  expect(getLearningState().step).toBe('captured');
});

test('a second button does not replace the captured one', async () => {
  const {getLearningState, holdKey, remoteInput} = await startLearning();
  await holdKey(500);

  remoteInput.pressKey(HID_KEY);

  expect(getLearningState()).toMatchObject({
    signal: MEDIA_BUTTON,
    pressCount: 1,
  });
});

test('a button that sends no release is saved as a toggle', async () => {
  const {learning, remoteInput, getBindings} = await startLearning();
  remoteInput.pressKey();

  await learning.saveBinding(HOLD_TO_TALK);

  expect(getBindings()).toMatchObject([{style: 'toggle', hasRelease: false}]);
});

test('a release that arrives together with the press does not allow holding', async () => {
  const {getLearningState, holdKey} = await startLearning();

  await holdKey(5);

  expect(getLearningState().signal.hasRelease).toBe(false);
});

test('learning a saved button again replaces its binding', async () => {
  const {learning, addBinding, holdKey, getBindings} = await startLearning();
  await addBinding({style: 'toggle'});
  await holdKey(500);

  await learning.saveBinding(HOLD_TO_TALK);

  expect(getBindings()).toMatchObject([{style: 'hold'}]);
});

test('a BLE button is learned from its press and release values', async () => {
  const {learning, remoteInput, advance, getBindings} =
    await startBleLearning();
  remoteInput.sendBleValue('01');
  await advance(500);
  remoteInput.sendBleValue('00');

  await learning.saveBinding(HOLD_TO_TALK);

  expect(getBindings()).toMatchObject([
    {
      style: 'hold',
      ble: {
        deviceId: BLE_BUTTON.id,
        pressValueHex: '01',
        releaseValueHex: '00',
      },
    },
  ]);
});

test('a battery level notification is not a press', async () => {
  const {remoteInput, getLearningState} = await startBleLearning();

  remoteInput.sendBleValue('5a', '00002a19-0000-1000-8000-00805f9b34fb');

  expect(getLearningState().step).toBe('listening');
});

test('a value sent on subscription is not a press', async () => {
  const {learning, remoteInput, advance, getLearningState} =
    await startLearning();
  learning.listenToBleDevice(BLE_BUTTON);
  await advance(10);

  remoteInput.sendBleValue('00');

  expect(getLearningState().step).toBe('listening');
});

test('stopping ends the BLE scan', async () => {
  const {learning, remoteInput} = await startLearning();
  learning.scanBleDevices();

  learning.stop();

  expect(remoteInput.isScanning).toBe(false);
});
