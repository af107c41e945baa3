// Regenerates phrases.json. Needs espeak-ng and sox:
//   node dev/fakeMumble/generatePhrases.mjs

/* eslint-env es2022 */

import {createEncoder} from 'libopus-wasm';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';

const PACKET_SAMPLE_COUNT = 960;
const BITRATE = 16000;
const PHRASES = [
  {voice: 'en-gb+f3', text: 'Gravel in the next bend, take it easy.'},
  {voice: 'en-us+m3', text: 'I need fuel in twenty kilometres.'},
  {voice: 'en-us+f4', text: 'Road is clear, you can pass.'},
  {voice: 'en-gb+m1', text: 'Coffee at the top of the pass?'},
];

function synthesizeSpeech({voice, text}) {
  const wav = execFileSync('espeak-ng', ['-v', voice, '--stdout', text]);
  const soxArguments =
    '-q -V1 -t wav - -t f32 -r 48000 -c 1 - gain -n -6'.split(' ');
  const raw = execFileSync('sox', soxArguments, {input: wav});
  return new Float32Array(Uint8Array.from(raw).buffer);
}

async function encodePhrase(phrase) {
  const samples = synthesizeSpeech(phrase);
  const encoder = await createEncoder({channels: 1, bitrate: BITRATE});
  const packets = [];
  for (
    let end = PACKET_SAMPLE_COUNT;
    end <= samples.length;
    end += PACKET_SAMPLE_COUNT
  ) {
    const packet = encoder.encodeFloat(
      samples.subarray(end - PACKET_SAMPLE_COUNT, end),
    );
    packets.push(Buffer.from(packet).toString('base64'));
  }
  encoder.free();
  return {text: phrase.text, packets: packets.join(' ')};
}

Promise.all(PHRASES.map(encodePhrase)).then(phrases =>
  fs.writeFileSync(
    new URL('phrases.json', import.meta.url),
    `${JSON.stringify(phrases, null, 2)}\n`,
  ),
);
