// @flow strict-local

import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type PickedFile = {
  name: string,
  base64: string,
};

export interface Spec extends TurboModule {
  /**
   * Resolves with null on cancellation. Rejects with fileTooLarge above
   * maxByteCount, and with fileUnreadable on any other failure.
   */
  +pickFile: (maxByteCount: number) => Promise<?PickedFile>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewardFilePicker');
