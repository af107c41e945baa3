// Regenerates phrases.json. Needs espeak-ng and sox:
//   node -r ./dev/registerBabel.js dev/fakeMumble/generatePhrases.js

import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {createWasmCodec} from '../standIns/wasmCodec';

const PACKET_SAMPLE_COUNT = 960;
const BITRATE = 16000;
const SOX_ARGUMENTS = '-q -V1 -t wav - -t f32 -r 48000 -c 1 - gain -n -6';
const PHRASES = [
  {voice: 'en-gb+f3', text: 'Gravel in the next bend, take it easy.'},
  {voice: 'en-us+m3', text: 'I need fuel in twenty kilometres.'},
  {voice: 'en-us+f4', text: 'Road is clear, you can pass.'},
  {voice: 'en-gb+m1', text: 'Coffee at the top of the pass?'},
];

function synthesizeSpeech({voice, text}) {
  const wav = execFileSync('espeak-ng', ['-v', voice, '--stdout', text]);
  const raw = execFileSync('sox', SOX_ARGUMENTS.split(' '), {input: wav});
  return new Float32Array(Uint8Array.from(raw).buffer);
}

function encodePhrase(codec, phrase) {
  const samples = synthesizeSpeech(phrase);
  const encoder = codec.createEncoder();
  encoder.configure({bitrate: BITRATE, expectedLossPercent: 0});
  const packets = [];
  for (
    let end = PACKET_SAMPLE_COUNT;
    end <= samples.length;
    end += PACKET_SAMPLE_COUNT
  ) {
    const packet = encoder.encode(
      samples.subarray(end - PACKET_SAMPLE_COUNT, end),
    );
    packets.push(Buffer.from(packet).toString('base64'));
  }
  encoder.close();
  return {text: phrase.text, packets: packets.join(' ')};
}

createWasmCodec().then(codec => {
  const phrases = PHRASES.map(phrase => encodePhrase(codec, phrase));
  fs.writeFileSync(
    path.join(__dirname, 'phrases.json'),
    `${JSON.stringify(phrases, null, 2)}\n`,
  );
});
