import {PermissionsAndroid, Platform} from 'react-native';
import {createMemoryKeyValueStore} from '../../dev/standIns/memoryStores';
import NativePermissions from '../../specs/NativeLeewardPermissionsIOS';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import {createAndroidPermissions} from '../../src/platform/androidPermissions';
import {createIosPermissions} from '../../src/platform/iosPermissions';

jest.mock('../../specs/NativeLeewardSystemAndroid', () => ({
  isSettingEnabled: jest.fn(),
  openSetting: jest.fn(),
}));
jest.mock('../../specs/NativeLeewardPermissionsIOS', () => ({
  getStatus: jest.fn(),
  request: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('Android', () => {
  function createPermissions({apiLevel = 34, answer = 'denied'} = {}) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async ([permission]) => {
        PermissionsAndroid.check.mockResolvedValue(answer === 'granted');
        return {[permission]: answer};
      });
    const keyValueStore = createMemoryKeyValueStore();
    return {
      keyValueStore,
      permissions: createAndroidPermissions({keyValueStore}),
    };
  }

  test('is undetermined before the first request', async () => {
    const {permissions} = createPermissions();

    expect(await permissions.getStatus('microphone')).toBe('undetermined');
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('keeps answer %s as %s after a restart', async (answer, expected) => {
    const {permissions, keyValueStore} = createPermissions({answer});
    await permissions.request('microphone');

    const restartedPermissions = createAndroidPermissions({keyValueStore});

    expect(await restartedPermissions.getStatus('microphone')).toBe(expected);
  });

  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('on API level %i, bluetooth requests %j', async (apiLevel, names) => {
    await createPermissions({apiLevel}).permissions.request('bluetooth');

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
      names.map(name => `android.permission.${name}`),
    );
  });

  test('reads the overlay setting after its page closes', async () => {
    const {permissions} = createPermissions();
    NativeSystem.openSetting.mockImplementation(async () => {
      NativeSystem.isSettingEnabled.mockResolvedValue(true);
    });

    expect(await permissions.request('overlay')).toBe('granted');
  });

  test('treats disabled notifications as blocked before Android 13', async () => {
    const {permissions} = createPermissions({apiLevel: 32});

    expect(await permissions.getStatus('notifications')).toBe('blocked');
  });
});

describe('iOS', () => {
  test.each(['notifications', 'overlay', 'backgroundAudio'])(
    'needs no %s permission',
    async name => {
      expect(await createIosPermissions().request(name)).toBe('unavailable');
    },
  );

  test('returns the status that follows the prompt', async () => {
    NativePermissions.getStatus.mockResolvedValue('undetermined');
    NativePermissions.request.mockImplementation(async () => {
      NativePermissions.getStatus.mockResolvedValue('blocked');
    });

    expect(await createIosPermissions().request('camera')).toBe('blocked');
  });
});
