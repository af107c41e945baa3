import {Linking} from 'react-native';
import NativePermissions from '../../specs/NativeLeewardPermissionsIOS';

/** The app posts no notifications on iOS, and Picture in Picture and background audio need no consent. */
const PERMISSION_NAMES = ['microphone', 'camera', 'bluetooth'];

export function createIosPermissions() {
  const getStatus = async name =>
    PERMISSION_NAMES.includes(name)
      ? NativePermissions.getStatus(name)
      : 'unavailable';

  async function request(name) {
    if ((await getStatus(name)) === 'undetermined') {
      await NativePermissions.request(name);
    }
    return getStatus(name);
  }

  return {getStatus, request, openSettings: () => Linking.openSettings()};
}
