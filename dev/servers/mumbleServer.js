import {execFile, spawn} from 'node:child_process';
import {randomBytes, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {findProgram} from '../findProgram';
import {findFreePort} from './findFreePort';

const HOST = '127.0.0.1';
const READY_TEXT = 'Server listening on';
const START_TIMEOUT_MS = 30000;
const CHROOT_USER = '65534:65534';

/** Writes a self-signed certificate and its key, and returns the certificate as PEM. */
export async function createCertificateFiles(certificatePath, keyPath) {
  await promisify(execFile)(findProgram(['openssl'], 'openssl'), [
    ...'req -x509 -newkey rsa:2048 -nodes -days 30 -subj /CN=localhost'.split(
      ' ',
    ),
    ...['-out', certificatePath, '-keyout', keyPath],
  ]);
  return fs.readFileSync(certificatePath, 'utf8');
}

function formatIni(settings) {
  return Object.entries(settings)
    .map(([key, value]) => `${key}=${JSON.stringify(value)}\n`)
    .join('');
}

class MumbleServer {
  constructor({port, ini, chroot}) {
    this.host = HOST;
    this.port = port;
    this.version = chroot ? '1.5' : '1.3';
    this.superUserPassword = randomBytes(12).toString('hex');
    this.log = '';
    this.child = null;

    const program = chroot
      ? [
          findProgram(['chroot'], 'coreutils'),
          `--userspec=${CHROOT_USER}`,
          chroot,
          'mumble-server',
        ]
      : [findProgram(['mumble-server', 'murmurd'], 'mumble-server')];
    const parentDirectory = chroot ? path.join(chroot, 'tmp') : os.tmpdir();
    this.directory = fs.mkdtempSync(
      path.join(parentDirectory, 'leeward-mumble-'),
    );
    this.isChrooted = Boolean(chroot);
    const serverDirectory = chroot
      ? `/tmp/${path.basename(this.directory)}`
      : this.directory;
    this.command = [...program, '-ini', `${serverDirectory}/server.ini`, '-fg'];

    const settings = {
      host: HOST,
      port,
      database: `${serverDirectory}/server.sqlite`,
      sslCert: `${serverDirectory}/cert.pem`,
      sslKey: `${serverDirectory}/key.pem`,
      logfile: '',
      bonjour: false,
      autobanAttempts: 0,
      // The default runs a calibration of several seconds at every start.
      kdfIterations: 1000,
      // As root the server would switch to an account that cannot read the directory.
      ...(!chroot && process.getuid() === 0 ? {uname: 'root'} : {}),
      ...ini,
    };
    fs.writeFileSync(
      path.join(this.directory, 'server.ini'),
      formatIni(settings),
    );
  }

  getLog() {
    return this.log;
  }

  async createCertificate() {
    const keyPath = path.join(this.directory, 'key.pem');
    this.certificatePem = await createCertificateFiles(
      path.join(this.directory, 'cert.pem'),
      keyPath,
    );
    this.fingerprint = new X509Certificate(this.certificatePem).fingerprint256
      .replaceAll(':', '')
      .toLowerCase();
    if (this.isChrooted) {
      fs.chmodSync(this.directory, 0o777);
      fs.chmodSync(keyPath, 0o644);
    }
  }

  async setSuperUserPassword() {
    const [program, ...args] = this.command;
    await promisify(execFile)(program, [
      ...args,
      '-supw',
      this.superUserPassword,
    ]);
  }

  start() {
    const [program, ...args] = this.command;
    const child = spawn(program, args, {stdio: ['ignore', 'pipe', 'pipe']});
    const killChild = () => child.kill('SIGKILL');
    const logStart = this.log.length;
    this.child = child;
    process.once('exit', killChild);

    return new Promise((resolve, reject) => {
      const timeout = setTimeout(killChild, START_TIMEOUT_MS);
      const appendLog = chunk => {
        this.log += chunk;
        if (this.log.includes(READY_TEXT, logStart)) {
          clearTimeout(timeout);
          resolve();
        }
      };
      child.stdout.on('data', appendLog);
      child.stderr.on('data', appendLog);
      child.once('close', () => {
        clearTimeout(timeout);
        process.off('exit', killChild);
        this.child = null;
        reject(
          new Error(
            `mumble-server did not start:\n${this.log.slice(logStart)}`,
          ),
        );
      });
    });
  }

  /** Ends the process and keeps its database. */
  async stop() {
    if (this.child) {
      const closed = once(this.child, 'close');
      this.child.kill('SIGKILL');
      await closed;
    }
  }

  /** Starts again on the same port with the same database. */
  async restart({newCertificate = false} = {}) {
    await this.stop();
    if (newCertificate) {
      await this.createCertificate();
    }
    await this.start();
  }

  /** Ends the process and deletes its files. */
  async close() {
    await this.stop();
    fs.rmSync(this.directory, {recursive: true, force: true});
  }
}

/**
 * Starts a disposable Mumble server on a free loopback port. `ini` adds to its configuration.
 * `chroot` is the root of a Debian 13 system with server 1.5; see docs/interoperability.md.
 */
export async function startMumbleServer({
  ini = {},
  chroot = process.env.LEEWARD_MUMBLE_CHROOT,
} = {}) {
  const server = new MumbleServer({port: await findFreePort(), ini, chroot});
  try {
    await server.createCertificate();
    await server.setSuperUserPassword();
    await server.start();
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
