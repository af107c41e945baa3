import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {loadAddon} from '../../../dev/addon/loadAddon';
import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createLoopbackPeers} from '../../support/loopbackPeers';
import {waitUntil} from '../../support/waitUntil';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const binding = loadAddon();
const services = createNativeServices(binding);

/** Runs `script` in a new process in which `services` is defined, and returns its output. */
async function runScript(script) {
  const prelude = `
    const {loadAddon} = require('./dev/addon/loadAddon');
    const {createNativeServices} = require('./src/platform/native/createNativeServices');
    const services = createNativeServices(loadAddon());`;
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['-r', './dev/registerBabel.js', '-e', prelude + script],
    {cwd: ROOT_DIRECTORY},
  );
  return stdout.trim();
}

test('has exactly the methods of the TurboModule spec', () => {
  const spec = fs.readFileSync(
    path.join(ROOT_DIRECTORY, 'specs/NativeLeewardCore.js'),
    'utf8',
  );
  const expectedNames = spec.match(/(?<=^ {2}\+)\w+/gm);

  expect(Object.keys(binding)).toEqual(expectedNames);
});

test('never runs a timeout before its delay', async () => {
  const {scheduler} = services;
  const startMs = scheduler.getTimeMs();

  await new Promise(resolve => scheduler.setTimeout(resolve, 30));

  expect(scheduler.getTimeMs() - startMs).toBeGreaterThanOrEqual(30);
});

test('keeps the process alive for a timer and then lets it exit', async () => {
  const output = await runScript(
    "services.scheduler.setTimeout(() => console.log('expired'), 100);",
  );

  expect(output).toBe('expired');
});

test('lets the process exit once its socket and timer are closed', async () => {
  const output = await runScript(`
    const socket = services.network.openUdp({host: '127.0.0.1', port: 9}, {});
    const cancel = services.scheduler.setInterval(() => {
      socket.close();
      cancel();
      console.log('closed');
    }, 10);`);

  expect(output).toBe('closed');
});

test('survives process.exit while worker threads use OpenSSL', async () => {
  const output = await runScript(`
    for (let index = 0; index < 4; index++) {
      services.certificates.generate('Ana');
    }
    console.log('exiting');
    process.exit(0);`);

  expect(output).toBe('exiting');
});

test('releases every descriptor of 100 connections', async () => {
  const peers = await createLoopbackPeers(services);
  const countDescriptors = () => fs.readdirSync('/dev/fd').length;
  const server = await peers.startTlsServer();
  const initialCount = countDescriptors();

  for (let index = 0; index < 100; index++) {
    const client = peers.connectTls(server);
    if (index % 2 === 0) {
      await client.waitForOpen();
    }
    client.close();
  }

  // Closed operations are released when events are next delivered.
  const cancelInterval = services.scheduler.setInterval(() => {}, 10);
  await expect(
    waitUntil(() => countDescriptors() <= initialCount),
  ).resolves.toBe(true);
  cancelInterval();
  peers.closeAll();
});
