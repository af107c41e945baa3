import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {
  concatenateSignals,
  generateSilence,
} from '../../../dev/audio/synthesis';
import {readWav, writeWav} from '../../../dev/audio/wavFiles';

const input = concatenateSignals(generateSilence(1), readSpeechFixture());
let inputDirectory;
let outputDirectory;

beforeEach(() => {
  inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'leeward-'));
  outputDirectory = path.join(inputDirectory, 'output');
  writeWav(path.join(inputDirectory, 'speech.wav'), input);
});

afterEach(() => fs.rmSync(inputDirectory, {recursive: true}));

const runCommand = (...extraArguments) =>
  spawnSync(
    process.execPath,
    [
      `--require=${require.resolve('../../../dev/registerBabel')}`,
      require.resolve('../../../dev/cli/processAudio'),
      `--input-directory=${inputDirectory}`,
      `--output-directory=${outputDirectory}`,
      ...extraArguments,
    ],
    {encoding: 'utf8'},
  );

test('writes the denoised audio and the transmitted spans', () => {
  expect(runCommand('--profile=Helmet')).toMatchObject({status: 0, stderr: ''});

  const outputStem = path.join(outputDirectory, 'speech');
  expect(readWav(`${outputStem}.wav`).length).toBe(input.length);
  expect(JSON.parse(fs.readFileSync(`${outputStem}.json`))).toEqual({
    transmittedSpansMs: [[expect.any(Number), 3640]],
  });
});

test('names an unreadable file and processes the others', () => {
  fs.writeFileSync(path.join(inputDirectory, 'broken.wav'), 'not audio');

  const {status, stderr} = runCommand();

  expect(status).toBe(1);
  expect(stderr).toContain('broken.wav');
  expect(fs.readdirSync(outputDirectory)).toEqual([
    'speech.json',
    'speech.wav',
  ]);
});

test('refuses to overwrite its input', () => {
  outputDirectory = inputDirectory;

  expect(runCommand().stderr).toContain('the input would be overwritten');
});
