// @flow strict-local

import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * The permissionName is microphone, camera or bluetooth. Resolves with
   * granted, undetermined or blocked.
   */
  +getStatus: (permissionName: string) => Promise<string>;
  /** Shows the system prompt if it is undetermined, and resolves afterwards. */
  +request: (permissionName: string) => Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('LeewardPermissionsIOS');
