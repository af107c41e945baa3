import {CachesDirectoryPath, copyFileRes} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {loadTensorflowModel} from 'react-native-fast-tflite';
import modelAsset from '../../assets/models/denoiser.tflite';

/**
 * In an Android release build the asset resolves to the name of a raw
 * resource, which react-native-fast-tflite cannot open, so it is copied out.
 */
async function getModelUrl() {
  const {uri} = Image.resolveAssetSource(modelAsset);
  if (uri.includes('://')) {
    return uri;
  }
  const path = `${CachesDirectoryPath}/denoiser.tflite`;
  await copyFileRes(`${uri}.tflite`, path);
  return `file://${path}`;
}

/** @returns {Promise<import('../audio/capture/DenoiserStream').DenoiserModel>} */
export async function loadTfliteDenoiser() {
  const model = await loadTensorflowModel({url: await getModelUrl()}, []);
  const [, tensorLength] = model.inputs[0].shape;
  return {
    tensorLength,
    run: input => new Float32Array(model.runSync([input.buffer])[0]),
    close: () => model.dispose(),
  };
}
