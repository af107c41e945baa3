import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {readWav, writeWav} from '../../../dev/audio/wavFiles';
import {startMumbleServer} from '../../../dev/servers/mumbleServer';
import {measureAudibleMs} from '../../support/audioEngine';
import {getServerUrl} from '../../support/headless';
import {waitUntil} from '../../support/waitUntil';

const PASSWORD = 'alpine';

let server;
let directory;
const children = [];

beforeAll(async () => {
  server = await startMumbleServer({ini: {serverpassword: PASSWORD}});
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'leeward-headless-'));
});
afterAll(async () => {
  children.forEach(child => child.kill('SIGKILL'));
  await server.close();
  fs.rmSync(directory, {recursive: true});
});

function runHeadless(userInfo, options) {
  const child = spawn(
    process.execPath,
    [
      ...['-r', './dev/registerBabel.js', 'dev/cli/headless.js'],
      getServerUrl(server, userInfo),
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    {cwd: path.join(__dirname, '../../..')},
  );
  children.push(child);
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  return {
    child,
    output,
    exitCode: once(child, 'close').then(([code, signal]) => code ?? signal),
    getStatuses: () => output.stdout.split('\n').slice(0, -1).map(JSON.parse),
  };
}

test("writes one client's input file to the other's output file", async () => {
  const speech = readSpeechFixture();
  const input = path.join(directory, 'in.wav');
  const output = path.join(directory, 'out.wav');
  writeWav(input, speech);
  const listener = runHeadless(`Rui:${PASSWORD}`, {
    output,
    'duration-seconds': 120,
  });
  await waitUntil(() => listener.getStatuses().at(-1)?.state === 'connected');

  const talker = runHeadless(`Ana:${PASSWORD}`, {input, 'duration-seconds': 8});
  expect(await talker.exitCode).toBe(0);
  listener.child.kill('SIGTERM');
  expect(await listener.exitCode).toBe(0);

  expect(talker.getStatuses()).toContainEqual({
    state: 'connected',
    transport: 'udp',
    timeMs: expect.any(Number),
  });
  // Rider cues add about 200 ms; a loaded machine plays speech at up to double speed.
  expect(measureAudibleMs(readWav(output))).toBeGreaterThan(
    0.5 * measureAudibleMs(speech),
  );
}, 120000);

test('exits with an error when the server rejects the login', async () => {
  const client = runHeadless('Ana:wrong', {'duration-seconds': 120});

  expect(await client.exitCode).toBe(1);
  expect(client.getStatuses().at(-1)).toMatchObject({
    state: 'failed',
    error: 'rejected',
  });
});

test('names an invalid option', async () => {
  const client = runHeadless('Ana', {'duration-seconds': 1, mode: 'shout'});

  expect(await client.exitCode).toBe(1);
  expect(client.output.stderr).toContain('--mode "shout"');
});
