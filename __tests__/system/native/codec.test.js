import {loadAddon} from '../../../dev/addon/loadAddon';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {describeCodecContract} from '../../support/codecContract';

const {codec} = createNativeServices(loadAddon());

describeCodecContract(() => codec);

test('throws for a block length that Opus cannot encode', () => {
  const encoder = codec.createEncoder();

  expect(() => encoder.encode(new Float32Array(1000))).toThrow(
    'opus_encode_float failed',
  );
});

test('throws when sampleCount exceeds the output', () => {
  const decoder = codec.createDecoder();

  expect(() => decoder.conceal(new Float32Array(480), 960)).toThrow(
    'sampleCount 960',
  );
});

test('throws for a closed decoder', () => {
  const decoder = codec.createDecoder();

  decoder.close();

  expect(() => decoder.conceal(new Float32Array(480), 480)).toThrow(
    'is closed',
  );
});
