import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import {loadLiteRtDenoiser} from './liteRtDenoiser';

const MODEL_PATH = path.join(__dirname, '../../assets/models/denoiser.tflite');
const RUNTIME_DIRECTORY = path.join(
  path.dirname(require.resolve('@litertjs/core')),
  '../wasm',
);

/** LiteRT loads its runtime as a web worker would, and expects a global ModuleFactory afterwards. */
function importRuntimeScript(scriptPath) {
  const evaluateScript = vm.compileFunction(
    `${fs.readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname', '__filename'],
  );
  const createModule = evaluateScript(require, RUNTIME_DIRECTORY, scriptPath);
  // The runtime logs its start-up to stderr; errors arrive as exceptions.
  global.ModuleFactory = () => createModule({printErr: () => {}});
}

export function loadNodeDenoiser() {
  global.self ??= global;
  global.importScripts = importRuntimeScript;
  const modelBytes = new Uint8Array(fs.readFileSync(MODEL_PATH));
  return loadLiteRtDenoiser(RUNTIME_DIRECTORY, modelBytes);
}
