// @flow strict-local

import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type RemoteKeyEvent = {
  /** An Android key code; for a keyboard on iOS, a HID usage. */
  keyCode: number,
  /** Whether the media session or the remote command center delivered it. */
  isMediaCommand: boolean,
  deviceName: string,
  isDown: boolean,
  isRepeat: boolean,
};

export interface Spec extends TurboModule {
  /**
   * Reports the keys in keyCodes, or every key with reportsAllKeys. With
   * claimsMediaButtons the app also registers as the target of media buttons.
   * A later call replaces the configuration.
   */
  +startKeys: (
    keyCodes: Array<number>,
    reportsAllKeys: boolean,
    claimsMediaButtons: boolean,
  ) => void;
  +stopKeys: () => void;

  +onKey: CodegenTypes.EventEmitter<RemoteKeyEvent>;
  /** A held key can no longer be released: its device left, or iOS deactivated the app. */
  +onKeyDeviceLost: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewardRemoteKeys');
