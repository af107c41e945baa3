import {createNavigationContainerRef} from '@react-navigation/native';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import App from '../App';
import {createApplication} from '../src/createApplication';
import {setFontScale} from './browser/setFontScale';
import {connectToServer} from './connectToServer';
import {createStandInServices} from './createStandInServices';
import {loadBrowserDenoiser} from './denoiser/browserDenoiser';
import {createBridgeServices} from './live/createBridgeServices';
import DevPanel from './panel/DevPanel';
import './preview.css';
import {createBrowserAudioDevice} from './standIns/browserAudioDevice';
import {createSharingStandIns} from './standIns/createSharingStandIns';
import {createMemoryKeyValueStore} from './standIns/memoryStores';
import {createTimerScheduler} from './standIns/timerScheduler';

/** Query parameters: `bridge` (port of the live bridge), `fontScale`, and `automated` (no panel, no chatter). */
async function startPreview(parameters) {
  setFontScale(Number(parameters.get('fontScale') ?? 1));

  const sharing = createSharingStandIns();
  const {services, fakeMumble} = await createStandInServices({
    ...sharing.services,
    scheduler: createTimerScheduler(),
    keyValueStore: createMemoryKeyValueStore(window.leewardStoredEntries),
    audioDevice: createBrowserAudioDevice(),
    loadDenoiser: loadBrowserDenoiser,
    ...(parameters.has('bridge') &&
      createBridgeServices({port: parameters.get('bridge')})),
  });
  const application = createApplication(services);
  const navigationRef = createNavigationContainerRef();
  const preview = {
    ...application,
    navigationRef,
    controls: {...sharing.controls, fakeMumble: fakeMumble.controls},
    connectToServer: fields => connectToServer(preview, fields),
  };
  // For the browser console, the screenshots and the end-to-end tests.
  window.leeward = preview;

  AppRegistry.registerComponent('Leeward', () => App);
  AppRegistry.runApplication('Leeward', {
    rootTag: document.getElementById('app'),
    initialProps: {application, navigationRef},
  });
  if (!parameters.has('automated')) {
    fakeMumble.controls.setChatter(true);
    createRoot(document.getElementById('panel')).render(
      <DevPanel preview={preview} />,
    );
  }
}

startPreview(new URLSearchParams(window.location.search));
