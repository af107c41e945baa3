import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {runChain} from '../audio/runChain';
import {readWav, writeWav} from '../audio/wavFiles';
import {loadNodeDenoiser} from '../denoiser/nodeDenoiser';
import {PROFILE_CHOICES, parseChoice} from './choices';

const USAGE = `Usage: npm run process-audio -- --input-directory A --output-directory B [--profile ${PROFILE_CHOICES.join('|')}]`;

function parseArguments() {
  try {
    return parseArgs({
      options: {
        'input-directory': {type: 'string'},
        'output-directory': {type: 'string'},
        profile: {type: 'string', default: 'auto'},
      },
    }).values;
  } catch (error) {
    throw new Error(`${error.message}\n${USAGE}`);
  }
}

function parseOptions() {
  const values = parseArguments();
  if (!values['input-directory'] || !values['output-directory']) {
    throw new Error(USAGE);
  }
  return {
    inputDirectory: values['input-directory'],
    outputDirectory: values['output-directory'],
    profile: parseChoice('profile', values.profile, PROFILE_CHOICES),
  };
}

async function processFile(inputPath, outputDirectory, profile) {
  const samples = readWav(inputPath);
  if (samples.length === 0) {
    throw new Error('the data chunk contains no samples');
  }
  // Loaded here so that a failure is an error, not the chain's fallback.
  const model = await loadNodeDenoiser();
  const {denoised, transmittedSpansMs} = await runChain(samples, {
    loadDenoiser: async () => model,
    profile,
  });
  const outputStem = path.join(outputDirectory, path.parse(inputPath).name);
  writeWav(`${outputStem}.wav`, denoised);
  fs.writeFileSync(
    `${outputStem}.json`,
    `${JSON.stringify({transmittedSpansMs})}\n`,
  );
  console.log(
    `${outputStem}.wav: ${transmittedSpansMs.length} transmitted spans`,
  );
}

function listWavNames(inputDirectory) {
  if (!fs.statSync(inputDirectory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`--input-directory ${inputDirectory} is not a directory`);
  }
  const names = fs
    .readdirSync(inputDirectory)
    .filter(name => /\.wav$/i.test(name));
  if (names.length === 0) {
    throw new Error(`--input-directory ${inputDirectory} has no WAV file`);
  }
  if (new Set(names.map(name => path.parse(name).name)).size < names.length) {
    throw new Error(
      `--input-directory ${inputDirectory} has names that differ only in the case of .wav; their outputs would collide`,
    );
  }
  return names.sort();
}

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

async function processDirectory() {
  const {inputDirectory, outputDirectory, profile} = parseOptions();
  const names = listWavNames(inputDirectory);
  fs.mkdirSync(outputDirectory, {recursive: true});
  if (fs.realpathSync(inputDirectory) === fs.realpathSync(outputDirectory)) {
    throw new Error(
      '--output-directory equals --input-directory; the input would be overwritten',
    );
  }
  for (const name of names) {
    const inputPath = path.join(inputDirectory, name);
    await processFile(inputPath, outputDirectory, profile).catch(error =>
      reportError(`${inputPath}: ${error.message}`),
    );
  }
}

processDirectory().catch(error => reportError(error.message));
