// @flow strict-local

import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type AudioRoute = {
  id: string,
  /** One of bluetooth, wired, speaker and earpiece. */
  type: string,
  name: string,
};

export type AudioRoutes = {
  routes: Array<AudioRoute>,
  activeRouteId: ?string,
};

export interface Spec extends TurboModule {
  /** Enters the platform's voice-communication mode. Repeatable. */
  +activate: (
    mixWithOthers: boolean,
    needsMicrophone: boolean,
  ) => Promise<void>;
  +deactivate: () => Promise<void>;
  +getRoutes: () => Promise<AudioRoutes>;
  /** Requests routeId for input and output; onRoutesChanged reports the result. */
  +selectRoute: (routeId: string) => Promise<void>;

  +onRoutesChanged: CodegenTypes.EventEmitter<AudioRoutes>;
  /** True when an interruption begins, false when it ends. */
  +onInterruption: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewardAudioSession');
