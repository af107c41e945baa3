// @flow strict-local

import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type WindowContent = {
  title: string,
  status: string,
  detail: string,
  buttonLabel: string,
  /** One character of the MaterialDesignIcons font. */
  iconGlyph: string,
  /** ARGB, as returned by processColor. */
  backgroundColor: number,
  textColor: number,
  /** Whether the talk key is down or latched; voice activation does not count. */
  isTransmitting: boolean,
};

export interface Spec extends TurboModule {
  /**
   * Creates the window or replaces its content. Android adds the overlay at
   * once; iOS starts Picture in Picture when the app leaves the foreground.
   */
  +show: (content: WindowContent) => Promise<void>;
  +hide: () => Promise<void>;

  /** Android: talkDown and talkUp. iOS: play and pause. Both: closed. */
  +onAction: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewardFloatingWindow');
