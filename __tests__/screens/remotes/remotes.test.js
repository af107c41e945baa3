import {act, screen} from '@testing-library/react-native';
import {createDeviceStandIns} from '../../../dev/standIns/createDeviceStandIns';
import {
  BLE_BUTTON,
  HID_KEY,
  MEDIA_BUTTON,
} from '../../../dev/standIns/fakeRemoteInput';
import {BLE_SETTLE_MS} from '../../../src/ride/remotes/createBleLink';
import CodedError from '../../../src/utils/CodedError';
import {renderApplication} from '../../support/renderApplication';

const FIND_BLE = 'Find a Bluetooth LE button';

async function openRemotes({platform} = {}) {
  const app = await renderApplication({
    services: createDeviceStandIns({platform}),
  });
  const {remoteInput} = app.services;
  await app.navigate('Remotes');
  return {
    ...app,
    remoteInput,
    getBindings: () => app.client.storage.remoteBindings.store.getState().items,
    async holdKey(key) {
      await act(async () => remoteInput.pressKey(key));
      await app.advance(500);
      await act(async () => remoteInput.releaseKey(key));
    },
  };
}

async function openLearning(options) {
  const app = await openRemotes(options);
  await app.press('Learn a button');
  return app;
}

async function openWithBinding() {
  const app = await openRemotes();
  await act(() =>
    app.client.storage.remoteBindings.add({...MEDIA_BUTTON, style: 'hold'}),
  );
  return app;
}

describe('learning', () => {
  test('a pressed button shows its code', async () => {
    const {holdKey} = await openLearning();

    await holdKey();

    expect(screen.getByText('Play/pause · code 85')).toBeOnTheScreen();
  });

  test('a saved button is listed with the chosen style', async () => {
    const {holdKey, press, getBindings} = await openLearning();
    await holdKey();
    await press('Toggle talk');

    await press('Save');

    expect(getBindings()).toMatchObject([{keyCode: 85, style: 'toggle'}]);
    expect(screen.getByText('Works while locked')).toBeOnTheScreen();
  });

  test('the test panel follows the button', async () => {
    const {holdKey, remoteInput} = await openLearning();
    await holdKey();
    expect(screen.queryByText("You'd be on air")).toBeNull();

    await act(async () => remoteInput.pressKey());

    expect(screen.getByText("You'd be on air")).toBeOnTheScreen();
  });

  test('the test shows the microphone level', async () => {
    const {holdKey, press} = await openLearning();
    await holdKey();

    await press('Allow');

    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
  });

  test('a button without a release is not offered hold', async () => {
    const {remoteInput} = await openLearning();

    await act(async () => remoteInput.pressKey());

    expect(screen.getByRole('radio', {name: 'Toggle talk'})).toBeChecked();
    expect(screen.queryByRole('radio', {name: 'Hold to talk'})).toBeNull();
  });

  test('a keyboard key warns about the locked screen', async () => {
    const {holdKey} = await openLearning();

    await holdKey(HID_KEY);

    expect(
      screen.getByText("Won't work with the screen locked"),
    ).toBeOnTheScreen();
  });

  test('15 s without a press shows "Nothing received"', async () => {
    const {advance} = await openLearning();

    await advance(15000);

    expect(screen.getByText('Nothing received')).toBeOnTheScreen();
  });

  test('iOS offers to stop mixing for a media button', async () => {
    const {holdKey, press, client} = await openLearning({platform: 'ios'});
    await holdKey();

    await press('Stop sharing');

    expect(client.storage.audioSettings.store.getState().mixWithOthers).toBe(
      false,
    );
  });

  test('a BLE button is found after the permission is given, and captured', async () => {
    const {press, advance, remoteInput} = await openLearning();
    await press(FIND_BLE);
    expect(remoteInput.isScanning).toBe(false);
    await press('Allow');
    await press(BLE_BUTTON.name);
    await advance(BLE_SETTLE_MS);

    await act(async () => remoteInput.sendBleValue('01'));

    expect(screen.getByText('Bluetooth LE button · code 01')).toBeOnTheScreen();
  });

  test('a scan with Bluetooth off says so', async () => {
    const {press, remoteInput} = await openLearning();
    remoteInput.setBleError(new CodedError('bluetoothOff', 'adapter is off'));
    await press(FIND_BLE);

    await press('Allow');

    expect(screen.getByText(/Bluetooth is off/)).toBeOnTheScreen();
  });

  test('going back releases the keys', async () => {
    const {press, remoteInput} = await openLearning();

    await press('Back');

    expect(remoteInput.keyFilter).toBeNull();
  });
});

describe('the list', () => {
  test('changes what a button does', async () => {
    const {press, getBindings} = await openWithBinding();

    await press('Replay');

    expect(getBindings()).toMatchObject([{action: 'replay'}]);
  });

  test('deletes a button after asking', async () => {
    const {press, getBindings} = await openWithBinding();
    await press('Delete Handlebar remote');
    expect(getBindings()).toHaveLength(1);

    await press('Delete');

    expect(screen.getByText('No remotes yet')).toBeOnTheScreen();
  });
});
