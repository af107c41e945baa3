// @flow strict-local

import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Decodes the image at imagePath on a worker thread and deletes the file.
   * Resolves with null when it holds no readable QR code.
   */
  +decodeTemporaryImage: (imagePath: string) => Promise<?string>;
}

export default TurboModuleRegistry.get<Spec>('LeewardQrDecoderAndroid');
