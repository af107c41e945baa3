import {Linking, PermissionsAndroid, Platform} from 'react-native';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const SETTING_NAMES = ['overlay', 'backgroundAudio', 'notifications'];

/** Returns the runtime permissions behind `name`; none where only a settings page controls it. */
function getRuntimePermissions(name) {
  const {PERMISSIONS} = PermissionsAndroid;
  switch (name) {
    case 'microphone':
      return [PERMISSIONS.RECORD_AUDIO];
    case 'camera':
      return [PERMISSIONS.CAMERA];
    case 'bluetooth':
      return Platform.Version >= ANDROID_12
        ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
        : [PERMISSIONS.ACCESS_FINE_LOCATION];
    case 'notifications':
      return Platform.Version >= ANDROID_13
        ? [PERMISSIONS.POST_NOTIFICATIONS]
        : [];
    default:
      return [];
  }
}

async function isGranted(name) {
  if (SETTING_NAMES.includes(name)) {
    return NativeSystem.isSettingEnabled(name);
  }
  const results = await Promise.all(
    getRuntimePermissions(name).map(each => PermissionsAndroid.check(each)),
  );
  return results.every(Boolean);
}

/** Android does not tell an unasked permission from a refused one, so the last refusal is stored. */
export function createAndroidPermissions({keyValueStore}) {
  const getRefusalKey = name => `permissionRefusal.${name}`;

  async function getStatus(name) {
    if (await isGranted(name)) {
      return 'granted';
    }
    if (name === 'notifications' && Platform.Version < ANDROID_13) {
      return 'blocked';
    }
    return (await keyValueStore.getItem(getRefusalKey(name))) ?? 'undetermined';
  }

  /** Returns the status that applies if the user refused. */
  async function showPrompt(name) {
    const permissions = getRuntimePermissions(name);
    if (permissions.length === 0) {
      await NativeSystem.openSetting(name);
      return 'denied';
    }
    const results = await PermissionsAndroid.requestMultiple(permissions);
    const {NEVER_ASK_AGAIN} = PermissionsAndroid.RESULTS;
    return Object.values(results).includes(NEVER_ASK_AGAIN)
      ? 'blocked'
      : 'denied';
  }

  async function request(name) {
    if (await isGranted(name)) {
      return 'granted';
    }
    const refusalStatus = await showPrompt(name);
    // A one-time or auto-reset grant expires, and the permission can then be requested again.
    if (await isGranted(name)) {
      await keyValueStore.removeItem(getRefusalKey(name));
    } else {
      await keyValueStore.setItem(getRefusalKey(name), refusalStatus);
    }
    return getStatus(name);
  }

  const openSettings = name =>
    SETTING_NAMES.includes(name)
      ? NativeSystem.openSetting(name)
      : Linking.openSettings();

  return {getStatus, request, openSettings};
}
