import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {readSpeechFixture} from '../../dev/audio/speechFixture';
import {concatenateSignals, generateSilence} from '../../dev/audio/synthesis';
import {readWav, writeWav} from '../../dev/audio/wavFiles';
import {startMumbleServer} from '../../dev/servers/mumbleServer';
import {SAMPLE_RATE} from '../../src/audio/constants';
import {waitUntil} from '../support/waitUntil';
import {SERVER_VERSIONS} from './support/chroot';
import {startDesktopClient} from './support/desktopClient';
import {getEnvelopeCorrelation} from './support/envelope';
import {startHeadless} from './support/processes';

jest.setTimeout(120000);

const MIN_CORRELATION = 0.8;

/** Covers the buffers between the speaker's input and the listener's recording. */
const TAIL_MS = 2000;

const speech = readSpeechFixture();

// The repetitions give the gain controls of both clients time to settle.
const input = concatenateSignals(
  ...[1, 2, 3].flatMap(() => [generateSilence(0.7), speech]),
);
const inputDurationMs = (input.length / SAMPLE_RATE) * 1000;

describe.each(SERVER_VERSIONS)(
  'speech through server %s',
  (version, getChroot) => {
    let server;
    let directory;
    let inputPath;
    let outputPath;
    const cleanUps = [];

    beforeEach(async () => {
      directory = fs.mkdtempSync(path.join(os.tmpdir(), 'leeward-interop-'));
      cleanUps.unshift(() => fs.rmSync(directory, {recursive: true}));
      server = await startMumbleServer({chroot: getChroot()});
      cleanUps.unshift(() => server.close());
      inputPath = path.join(directory, 'input.wav');
      outputPath = path.join(directory, 'output.wav');
      writeWav(inputPath, input);
    });

    afterEach(async () => {
      for (const cleanUp of cleanUps.splice(0)) {
        await cleanUp();
      }
    });

    async function connectLeeward(username, args) {
      const client = startHeadless(server, username, args);
      cleanUps.unshift(client.stop);
      await waitUntil(
        () => client.hasExited() || client.getOutput().includes('"udp"'),
      );
      expect(client.getOutput()).toContain('"udp"');
      return client;
    }

    async function connectDesktop() {
      const desktop = await startDesktopClient(server, directory);
      cleanUps.unshift(desktop.close);
      return desktop;
    }

    async function speakFromLeeward() {
      await connectLeeward('Speaker', ['--input', inputPath]);
      await sleep(inputDurationMs + TAIL_MS);
    }

    async function measureRecording(recorder) {
      await recorder.stop();
      return getEnvelopeCorrelation(speech, readWav(outputPath));
    }

    test('goes from Leeward to Leeward', async () => {
      const listener = await connectLeeward('Listener', [
        '--output',
        outputPath,
      ]);

      await speakFromLeeward();

      expect(await measureRecording(listener)).toBeGreaterThan(MIN_CORRELATION);
    });

    test('goes from Leeward to the desktop client', async () => {
      const desktop = await connectDesktop();
      const recorder = desktop.recordSpeaker(outputPath);

      await speakFromLeeward();

      expect(await measureRecording(recorder)).toBeGreaterThan(MIN_CORRELATION);
    });

    test('goes from the desktop client to Leeward', async () => {
      const desktop = await connectDesktop();
      const listener = await connectLeeward('Listener', [
        '--output',
        outputPath,
      ]);

      await desktop.playIntoMicrophone(inputPath);
      await sleep(TAIL_MS);

      expect(await measureRecording(listener)).toBeGreaterThan(MIN_CORRELATION);
    });
  },
);

test('the measure tells the phrase from other speech-like sound', () => {
  expect(getEnvelopeCorrelation(speech, input.slice().reverse())).toBeLessThan(
    MIN_CORRELATION,
  );
});
