import fs from 'node:fs';
import {WaveFile} from 'wavefile';
import {SAMPLE_RATE} from '../../src/audio/constants';
import {mixSignals} from './synthesis';

/** Returns the file's samples as 48 kHz mono, whatever its own rate, bit depth and channel count. */
export function readWav(path) {
  const wav = new WaveFile(new Uint8Array(fs.readFileSync(path)));
  wav.toBitDepth('32f');
  if (wav.fmt.sampleRate !== SAMPLE_RATE) {
    wav.toSampleRate(SAMPLE_RATE, {method: 'sinc', LPFType: 'IIR'});
  }
  const channels = [wav.getSamples(false, Float32Array)].flat();
  return mixSignals(...channels).map(sample => sample / channels.length);
}

/** Writes 48 kHz mono 32-bit float. */
export function writeWav(path, samples) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  fs.writeFileSync(path, wav.toBuffer());
}
