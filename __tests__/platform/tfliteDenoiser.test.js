import {copyFileRes} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {loadTensorflowModel} from 'react-native-fast-tflite';
import {loadTfliteDenoiser} from '../../src/platform/tfliteDenoiser';

jest.mock('../../assets/models/denoiser.tflite', () => 1);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFileRes: jest.fn(),
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async () => ({
    inputs: [{shape: [1, 2]}],
    runSync: ([buffer]) => [new Float32Array(buffer.slice()).reverse().buffer],
  })),
}));

function loadFromUri(uri) {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({uri});
  return loadTfliteDenoiser();
}

test('loads an asset that resolves to a URL directly', async () => {
  const url = 'file:///Leeward.app/assets/assets/models/denoiser.tflite';

  await loadFromUri(url);

  expect(loadTensorflowModel).toHaveBeenLastCalledWith({url}, []);
});

test('copies an Android raw resource to a file first', async () => {
  await loadFromUri('assets_models_denoiser');

  expect(copyFileRes).toHaveBeenCalledWith(
    'assets_models_denoiser.tflite',
    '/cache/denoiser.tflite',
  );
  expect(loadTensorflowModel).toHaveBeenLastCalledWith(
    {url: 'file:///cache/denoiser.tflite'},
    [],
  );
});

test('runs the model synchronously on typed arrays', async () => {
  const model = await loadFromUri('assets_models_denoiser');

  expect(model.run(Float32Array.of(1, 2))).toEqual(Float32Array.of(2, 1));
});
