import fs from 'node:fs';
import {WaveFile} from 'wavefile';
import {SAMPLE_RATE} from '../../src/audio/constants';

// wavefile packs floats bit by bit, slower than the whole capture chain, so
// float samples pass to and from its data chunk as bytes.

function decodeInterleaved(wav) {
  if (wav.bitDepth === '16') {
    return wav.getSamples(true, Float32Array).map(sample => sample / 2 ** 15);
  }
  if (wav.bitDepth !== '32f') {
    wav.toBitDepth('32f');
  }
  return new Float32Array(new Uint8Array(wav.data.samples).buffer);
}

/** Returns the file's samples as 48 kHz mono, whatever its own rate, bit depth and channel count. */
export function readWav(path) {
  const wav = new WaveFile(new Uint8Array(fs.readFileSync(path)));
  if (wav.fmt.sampleRate !== SAMPLE_RATE) {
    wav.toSampleRate(SAMPLE_RATE, {
      method: 'sinc',
      LPF: wav.fmt.sampleRate > SAMPLE_RATE,
    });
  }
  const channelCount = wav.fmt.numChannels;
  const interleaved = decodeInterleaved(wav);
  const samples = new Float32Array(interleaved.length / channelCount);
  for (let index = 0; index < interleaved.length; index++) {
    samples[Math.floor(index / channelCount)] +=
      interleaved[index] / channelCount;
  }
  return samples;
}

/** Writes 48 kHz mono 32-bit float. */
export function writeWav(path, samples) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', []);
  wav.data.samples = new Uint8Array(Float32Array.from(samples).buffer);
  fs.writeFileSync(path, wav.toBuffer());
}
