import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {findFreePort} from '../../dev/servers/findFreePort';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 20;

async function isListening(port) {
  const socket = net.connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** `createArguments({port, directory})` may write configuration files into `directory`. */
async function startProxy({program, type, credentials, createArguments}) {
  const port = await findFreePort();
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'leeward-proxy-'));
  const child = spawn(program, await createArguments({port, directory}), {
    env: {...process.env, PATH: `${process.env.PATH}:/usr/sbin`},
    // Dante forks, so each proxy leads a process group that stop() can end.
    detached: true,
  });
  try {
    await once(child, 'spawn');
  } catch (cause) {
    throw new Error(`this test requires the program ${program}`, {cause});
  }
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  child.stderr.on('data', chunk => (log += chunk));

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function stop() {
    if (isRunning()) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'close');
    }
    await fs.rm(directory, {recursive: true, force: true});
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isListening(port))) {
    if (!isRunning() || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`${program} did not listen on port ${port}:\n${log}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  const {username = null, password = null} = credentials;
  return {
    proxy: {type, host: HOST, port, username, password},
    getLog: () => log,
    stop,
  };
}

async function writeConfiguration(directory, lines) {
  const filePath = path.join(directory, 'proxy.conf');
  await fs.writeFile(filePath, `${lines.join('\n')}\n`);
  return filePath;
}

/** HTTP CONNECT. With `allowedPorts`, every other target port is forbidden. */
export function startTinyproxy({username, password, allowedPorts = []} = {}) {
  return startProxy({
    program: 'tinyproxy',
    type: 'http',
    credentials: {username, password},
    createArguments: async ({port, directory}) => [
      '-d',
      '-c',
      await writeConfiguration(directory, [
        `Listen ${HOST}`,
        `Port ${port}`,
        `Allow ${HOST}`,
        'Timeout 600',
        ...(username ? [`BasicAuth ${username} ${password}`] : []),
        ...allowedPorts.map(allowedPort => `ConnectPort ${allowedPort}`),
      ]),
    ],
  });
}

/** SOCKS5 without UDP ASSOCIATE. */
export function startMicrosocks({username, password} = {}) {
  return startProxy({
    program: 'microsocks',
    type: 'socks5',
    credentials: {username, password},
    createArguments: ({port}) => [
      ...['-i', HOST, '-p', String(port)],
      ...(username ? ['-u', username, '-P', password] : []),
    ],
  });
}

/** SOCKS5 with UDP ASSOCIATE, and without passwords, which Dante checks against system accounts. */
export function startDante({blockedPorts = []} = {}) {
  const loopbackRule = 'from: 127.0.0.0/8 to: 127.0.0.0/8';
  return startProxy({
    program: 'danted',
    type: 'socks5',
    credentials: {},
    createArguments: async ({port, directory}) => [
      ...['-p', path.join(directory, 'danted.pid'), '-f'],
      await writeConfiguration(directory, [
        'logoutput: stderr',
        `internal: ${HOST} port = ${port}`,
        `external: ${HOST}`,
        'clientmethod: none',
        'socksmethod: none',
        `client pass { ${loopbackRule} }`,
        ...blockedPorts.map(
          blockedPort =>
            `socks block { ${loopbackRule} port = ${blockedPort} }`,
        ),
        `socks pass { ${loopbackRule} \n log: connect }`,
      ]),
    ],
  });
}
