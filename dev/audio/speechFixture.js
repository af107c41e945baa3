import path from 'node:path';
import {scaleToLevel} from './synthesis';
import {readWav} from './wavFiles';

let samples;

/** Returns "Stop at the next fuel station, please" by espeak-ng; its first consonant starts at sample 0. */
export function readSpeechFixture(levelDb = -24) {
  samples ??= readWav(path.join(__dirname, 'speech.wav'));
  return scaleToLevel(samples, levelDb);
}
