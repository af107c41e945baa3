import runtimeUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import wasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import modelUrl from '../../assets/models/denoiser.tflite?url';
import {loadLiteRtDenoiser} from './liteRtDenoiser';

export function loadBrowserDenoiser() {
  // Emscripten's options: a Vite build renames the file that the runtime would look for.
  window.Module = {locateFile: () => wasmUrl, printErr: () => {}};
  return loadLiteRtDenoiser(runtimeUrl, modelUrl);
}
