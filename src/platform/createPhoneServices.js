import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {getModel, getVersion, isLowRamDevice} from 'react-native-device-info';
import NativeLeewardCore from '../../specs/NativeLeewardCore';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import MumbleTransport from '../mumble/MumbleTransport';
import {fetchDirectory} from '../utils/directoryClient';
import {createAndroidPermissions} from './androidPermissions';
import {createAppState} from './appState';
import {createAudioDevice} from './audioDevice';
import {createAudioSession} from './audioSession';
import {
  createAndroidBackgroundService,
  createIosBackgroundService,
} from './backgroundService';
import {createBleButtons} from './bleButtons';
import AndroidQrScanner from './camera/AndroidQrScanner';
import IosQrScanner from './camera/IosQrScanner';
import {createFiles} from './files';
import {
  createOverlayWindow,
  createPictureInPictureWindow,
} from './floatingWindow';
import {createIosPermissions} from './iosPermissions';
import {keychain} from './keychain';
import {createNativeServices} from './native/createNativeServices';
import {createNetworkStatus} from './networkStatus';
import {createRemoteKeys} from './remoteKeys';
import {clipboard, links, share} from './sharing';
import {loadTfliteDenoiser} from './tfliteDenoiser';

/** Null selects the system's resolver, which answers SRV queries on iOS and from Android 10. */
async function getDnsServer() {
  const host = await NativeSystem?.getDnsServerAddress();
  return host ? {host} : null;
}

const createAndroidServices = ({scheduler, appState, keyValueStore}) => ({
  backgroundService: createAndroidBackgroundService({scheduler, appState}),
  floatingWindow: createOverlayWindow({appState}),
  permissions: createAndroidPermissions({keyValueStore}),
  camera: {QrScanner: AndroidQrScanner},
});

const createIosServices = () => ({
  backgroundService: createIosBackgroundService(),
  floatingWindow: createPictureInPictureWindow(),
  permissions: createIosPermissions(),
  camera: {QrScanner: IosQrScanner},
});

/** Builds every service from the phone's libraries and native modules. Call it once per process. */
export function createPhoneServices() {
  const nativeServices = createNativeServices(NativeLeewardCore, {
    getDnsServer,
  });
  const {scheduler, network} = nativeServices;
  const appState = createAppState();
  const keyValueStore = createAsyncStorage('leeward');

  return {
    ...nativeServices,
    ...(Platform.OS === 'android'
      ? createAndroidServices({scheduler, appState, keyValueStore})
      : createIosServices()),
    appState,
    audioDevice: createAudioDevice(),
    audioSession: createAudioSession({scheduler}),
    clipboard,
    createTransport: () => new MumbleTransport({network, scheduler}),
    deviceInfo: {
      appVersion: getVersion(),
      platform: Platform.OS,
      model: getModel(),
      isLowRamDevice: isLowRamDevice(),
    },
    fetchDirectory,
    files: createFiles(),
    keychain,
    keyValueStore,
    links,
    loadDenoiser: loadTfliteDenoiser,
    networkStatus: createNetworkStatus(),
    remoteInput: Object.assign(createRemoteKeys(), createBleButtons()),
    share,
  };
}
