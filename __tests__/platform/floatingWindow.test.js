import {createDeviceStandIns} from '../../dev/standIns/createDeviceStandIns';
import NativeFloatingWindow from '../../specs/NativeLeewardFloatingWindow';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import {
  createOverlayWindow,
  createPictureInPictureWindow,
} from '../../src/platform/floatingWindow';

jest.mock('../../specs/NativeLeewardFloatingWindow', () => ({
  show: jest.fn(async () => {}),
  hide: jest.fn(async () => {}),
  onAction: jest.fn(),
}));
jest.mock('../../specs/NativeLeewardSystemAndroid', () => ({
  isSettingEnabled: jest.fn(async () => true),
}));

const CONTENT = {
  title: 'Sunday ride',
  status: 'Ready',
  detail: 'UDP · 42 ms',
  buttonLabel: 'Hold to talk',
  icon: 'microphone',
  backgroundColor: '#2563eb',
  textColor: '#fff',
  isTransmitting: false,
};

const sendAction = action =>
  NativeFloatingWindow.onAction.mock.lastCall[0](action);

function recordTalkEvents(floatingWindow) {
  const events = [];
  for (const name of ['talkDown', 'talkUp', 'talkToggle']) {
    floatingWindow.on(name, () => events.push(name));
  }
  return events;
}

beforeEach(() => jest.clearAllMocks());

describe('overlay', () => {
  async function showOverlay() {
    const {appState} = createDeviceStandIns({platform: 'android'});
    const overlay = createOverlayWindow({appState});
    await overlay.show(CONTENT);
    return {overlay, appState};
  }

  test('appears only when the app is left', async () => {
    const {appState} = await showOverlay();
    expect(NativeFloatingWindow.show).not.toHaveBeenCalled();

    appState.setForeground(false);

    expect(NativeFloatingWindow.show).toHaveBeenCalledTimes(1);
  });

  test('releases a held talk button when it is removed', async () => {
    const {overlay, appState} = await showOverlay();
    const events = recordTalkEvents(overlay);
    appState.setForeground(false);
    sendAction('talkDown');

    appState.setForeground(true);

    expect(events).toEqual(['talkDown', 'talkUp']);
  });

  test('stays closed until the app is left again', async () => {
    const {overlay, appState} = await showOverlay();
    appState.setForeground(false);
    sendAction('closed');

    await overlay.update(CONTENT);
    expect(NativeFloatingWindow.show).toHaveBeenCalledTimes(1);
    appState.setForeground(true);
    appState.setForeground(false);
    expect(NativeFloatingWindow.show).toHaveBeenCalledTimes(2);
  });

  test('rejects without the permission', async () => {
    NativeSystem.isSettingEnabled.mockResolvedValueOnce(false);

    await expect(showOverlay()).rejects.toMatchObject({
      code: 'floatingWindowUnavailable',
    });
  });
});

describe('Picture in Picture', () => {
  test.each([
    ['play', false, ['talkToggle']],
    ['pause', true, ['talkToggle']],
    ['pause', false, []],
    ['play', true, []],
  ])(
    'maps %s with isTransmitting %s to %j',
    async (action, isTransmitting, expectedEvents) => {
      const floatingWindow = createPictureInPictureWindow();
      const events = recordTalkEvents(floatingWindow);
      await floatingWindow.show({...CONTENT, isTransmitting});

      sendAction(action);

      expect(events).toEqual(expectedEvents);
    },
  );

  test.each(['microphone', 'microphoneOff', 'speaker', 'sync'])(
    'passes icon %s as a glyph of the icon font',
    async icon => {
      await createPictureInPictureWindow().show({...CONTENT, icon});

      const [{iconGlyph}] = NativeFloatingWindow.show.mock.lastCall;
      expect(iconGlyph).toMatch(/^\p{Private_Use}$/u);
    },
  );
});
