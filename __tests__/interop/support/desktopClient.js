import {execFileSync} from 'node:child_process';
import {X509Certificate} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {findProgram} from '../../../dev/findProgram';
import {createCertificateFiles} from '../../../dev/servers/mumbleServer';
import {waitUntil} from '../../support/waitUntil';
import {startProcess} from './processes';

const DESKTOP_USERNAME = 'Desktop';

// No wizard, no contact with other hosts, and continuous transmission. "noisesupress" is its spelling.
const CONFIGURATION = `[General]
lastupdate=2
[ui]
updatecheck=false
plugincheck=false
usage=false
disablepubliclist=true
[tts]
enable=false
[audio]
input=PulseAudio
output=PulseAudio
transmit=0
echo=false
noisesupress=0
[pulseaudio]
input=mic.monitor
output=speaker
`;

/** Stores an identity and the server's certificate, without which the client would wait in a dialog. */
async function createHome(homeDirectory, server) {
  const configurationDirectory = path.join(homeDirectory, '.config/Mumble');
  fs.mkdirSync(configurationDirectory, {recursive: true});
  fs.mkdirSync(path.join(homeDirectory, 'Documents'));
  fs.writeFileSync(
    path.join(configurationDirectory, 'Mumble.conf'),
    CONFIGURATION,
  );

  const certificatePath = path.join(homeDirectory, 'client.pem');
  const keyPath = path.join(homeDirectory, 'client-key.pem');
  await createCertificateFiles(certificatePath, keyPath);
  execFileSync('openssl', [
    ...[
      'pkcs12',
      '-export',
      '-in',
      certificatePath,
      '-inkey',
      keyPath,
      '-passout',
      'pass:',
    ],
    ...[
      '-out',
      path.join(
        homeDirectory,
        'Documents/MumbleAutomaticCertificateBackup.p12',
      ),
    ],
  ]);

  const digest = new X509Certificate(server.certificatePem).fingerprint
    .replaceAll(':', '')
    .toLowerCase();
  execFileSync(findProgram(['sqlite3'], 'sqlite3'), [
    path.join(configurationDirectory, 'mumble.sqlite'),
    `CREATE TABLE cert(id INTEGER PRIMARY KEY AUTOINCREMENT, hostname TEXT, port INTEGER, digest TEXT);
     INSERT INTO cert VALUES(1, '${server.host}', ${server.port}, '${digest}')`,
  ]);
}

/** Starts the desktop client on a private PulseAudio server, whose null sinks are its microphone and speaker. */
export async function startDesktopClient(server, directory) {
  const runtimeDirectory = path.join(directory, 'run');
  const socketPath = path.join(runtimeDirectory, 'pulse.sock');
  const env = {
    PATH: process.env.PATH,
    HOME: path.join(directory, 'home'),
    XDG_RUNTIME_DIR: runtimeDirectory,
    PULSE_SERVER: `unix:${socketPath}`,
    QT_QPA_PLATFORM: 'offscreen',
  };
  const processes = [];
  function startProgram(name, packageName, args) {
    processes.unshift(
      startProcess(findProgram([name], packageName), args, {env}),
    );
    return processes[0];
  }
  async function close() {
    for (const child of processes) {
      await child.stop();
    }
  }

  try {
    fs.mkdirSync(runtimeDirectory, {mode: 0o700});
    await createHome(env.HOME, server);
    startProgram('pulseaudio', 'pulseaudio', [
      ...['-n', '--daemonize=no', '--exit-idle-time=-1'],
      ...['mic', 'speaker'].flatMap(name => [
        '-L',
        `module-null-sink sink_name=${name} rate=48000 channels=1`,
      ]),
      ...[
        '-L',
        `module-native-protocol-unix socket=${socketPath} auth-anonymous=1`,
      ],
    ]);
    await waitUntil(() => fs.existsSync(socketPath));
    startProgram('mumble', 'mumble', [
      `mumble://${DESKTOP_USERNAME}@${server.host}:${server.port}/`,
    ]);
    await waitUntil(() =>
      new RegExp(`${DESKTOP_USERNAME}.*Authenticated`).test(server.getLog()),
    );
  } catch (error) {
    await close();
    throw error;
  }

  return {
    close,
    playIntoMicrophone: wavPath =>
      startProgram('paplay', 'pulseaudio-utils', [
        '-d',
        'mic',
        wavPath,
      ]).waitForExit(),
    recordSpeaker: wavPath =>
      startProgram('parecord', 'pulseaudio-utils', [
        ...'-d speaker.monitor --latency-msec=20 --rate=48000 --channels=1 --file-format=wav'.split(
          ' ',
        ),
        wavPath,
      ]),
  };
}
