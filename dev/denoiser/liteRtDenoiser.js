import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';

/** LiteRT always probes for WebGPU and warns when there is none; this model needs only the CPU. */
async function loadRuntime(runtimePath) {
  const {warn} = console;
  console.warn = (message, ...details) =>
    String(message).includes('WebGPU') || warn(message, ...details);
  try {
    await loadLiteRt(runtimePath);
  } finally {
    console.warn = warn;
  }
}

/**
 * Runs the app's model file on LiteRT's WebAssembly build.
 *
 * @param {string} runtimePath The directory or URL of LiteRT's loader script.
 * @param {Uint8Array | string} modelSource The model's bytes or URL.
 */
export async function loadLiteRtDenoiser(runtimePath, modelSource) {
  await (getGlobalLiteRtPromise() ?? loadRuntime(runtimePath));
  const model = await loadAndCompile(modelSource, {accelerator: 'wasm'});
  const [, tensorLength] = model.getInputDetails()[0].shape;
  return {
    tensorLength,
    async run(input) {
      const inputTensor = new Tensor(input, [1, tensorLength]);
      const [outputTensor] = await model.run(inputTensor);
      const output = outputTensor.toTypedArray();
      inputTensor.delete();
      outputTensor.delete();
      return output;
    },
    close: () => model.delete(),
  };
}
