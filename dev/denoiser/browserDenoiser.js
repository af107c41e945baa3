import runtimeUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import modelUrl from '../../assets/models/denoiser.tflite?url';
import {loadLiteRtDenoiser} from './liteRtDenoiser';

export const loadBrowserDenoiser = () =>
  loadLiteRtDenoiser(runtimeUrl, modelUrl);
