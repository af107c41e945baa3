import {version} from '../../package.json';
import {createFakeAppState} from './fakeAppState';
import {createFakeAudioSession} from './fakeAudioSession';
import {createFakeBackgroundService} from './fakeBackgroundService';
import {createFakeFloatingWindow} from './fakeFloatingWindow';
import {createFakePermissions} from './fakePermissions';
import {createFakeRemoteInput} from './fakeRemoteInput';

/** Builds the stand-ins for the phone's own services; `platform` is 'android' or 'ios'. */
export function createDeviceStandIns({platform = 'android'} = {}) {
  const appState = createFakeAppState();
  return {
    appState,
    permissions: createFakePermissions({platform}),
    audioSession: createFakeAudioSession({platform}),
    backgroundService: createFakeBackgroundService({appState}),
    floatingWindow: createFakeFloatingWindow({platform}),
    remoteInput: createFakeRemoteInput(),
    deviceInfo: {
      appVersion: version,
      platform,
      model: 'Preview phone',
      isLowRamDevice: false,
    },
  };
}
