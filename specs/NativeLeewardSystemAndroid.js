// @flow strict-local

import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type RecordingCounts = {
  /** Recordings from the voice-communication source. */
  callCount: number,
  /** Recordings from the voice-recognition source. */
  recognitionCount: number,
};

export interface Spec extends TurboModule {
  /** The settingName is overlay, backgroundAudio or notifications. */
  +isSettingEnabled: (settingName: string) => Promise<boolean>;
  /** Opens the system page of settingName, and resolves when it closes. */
  +openSetting: (settingName: string) => Promise<void>;
  /** Null from Android 10, which has a resolver API, and without a network. */
  +getDnsServerAddress: () => Promise<?string>;
  /** Counts the active recordings of all apps, this one included. */
  +getRecordingCounts: () => Promise<RecordingCounts>;
  +setWakeLockHeld: (isHeld: boolean) => void;
}

export default TurboModuleRegistry.get<Spec>('LeewardSystemAndroid');
