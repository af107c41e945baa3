import {
  BLE_BUTTON,
  HID_KEY,
  MEDIA_BUTTON,
} from '../../standIns/fakeRemoteInput';

const HOLD_MS = 300;
const BINDINGS = [
  {...MEDIA_BUTTON, style: 'toggle', hasRelease: false},
  {
    source: 'ble',
    deviceName: BLE_BUTTON.name,
    style: 'hold',
    ble: {
      deviceId: BLE_BUTTON.id,
      characteristicId: 'ffe1',
      pressValueHex: '01',
      releaseValueHex: '00',
    },
  },
  {...HID_KEY, style: 'toggle', action: 'replay'},
];

const pressKey = (preview, key) =>
  preview.evaluate(
    ({services}, value) => services.remoteInput.pressKey(value),
    key,
  );

async function openLearning(preview) {
  await preview.evaluate(({ride}) => ride.permissions.request('microphone'));
  await preview.navigate('RemoteLearning');
  await preview.waitForText('Press the button on your remote');
}

async function captureKey(preview, key) {
  await openLearning(preview);
  await pressKey(preview, key);
  await preview.page.waitForTimeout(HOLD_MS);
  await preview.evaluate(
    ({services}, value) => services.remoteInput.releaseKey(value),
    key,
  );
}

async function openBleScan(preview) {
  await openLearning(preview);
  await preview.press('Find a Bluetooth LE button');
}

export default {
  empty: preview => preview.navigate('Remotes'),

  async list(preview) {
    await preview.evaluate(async ({client, ride}, bindings) => {
      await ride.permissions.request('bluetooth');
      await Promise.all(
        bindings.map(binding => client.storage.remoteBindings.add(binding)),
      );
    }, BINDINGS);
    await preview.connect();
    await preview.navigate('Remotes');
  },

  'learning-listening': openLearning,

  async 'learning-nothing-received'(preview) {
    await openLearning(preview);
    await preview.waitForText('Nothing received');
  },

  async 'learning-held'(preview) {
    await captureKey(preview, MEDIA_BUTTON);
    await pressKey(preview, MEDIA_BUTTON);
  },

  'learning-keyboard-key': preview => captureKey(preview, HID_KEY),

  async 'learning-toggle-only-ios'(preview) {
    await preview.evaluate(({services}) => {
      services.audioSession.mixingDisablesMediaButtons = true;
    });
    await openLearning(preview);
    await pressKey(preview, MEDIA_BUTTON);
  },

  'learning-bluetooth-permission': openBleScan,

  async 'learning-scan'(preview) {
    await openBleScan(preview);
    await preview.press('Allow');
  },

  async 'learning-bluetooth-off'(preview) {
    await preview.evaluate(({services}) =>
      services.remoteInput.setBleError({code: 'bluetoothOff'}),
    );
    await openBleScan(preview);
    await preview.press('Allow');
  },
};
