import {spawnSync} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const NATIVE_DIRECTORY = path.resolve(__dirname, '../../native');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/addon');
const SOURCE_DIRECTORIES = [
  ...['core', 'codec', 'crypto', 'net'].map(name =>
    path.join(NATIVE_DIRECTORY, name),
  ),
  __dirname,
];

const COMPILER_FLAGS = [
  // An event that arrives while the process exits must not abort it.
  '-DNODE_API_SWALLOW_UNTHROWABLE_EXCEPTIONS',
  '-std=c++20',
  '-O1',
  '-shared',
  '-fPIC',
  '-fvisibility=hidden',
  '-pthread',
  '-DNAPI_VERSION=8',
  '-DNAPI_CPP_EXCEPTIONS',
  '-DNODE_ADDON_API_CPP_EXCEPTIONS_ALL',
  `-I${NATIVE_DIRECTORY}`,
  `-I${path.dirname(require.resolve('node-addon-api/napi.h'))}`,
  // Node exports its own OpenSSL, so its headers are used and no other is linked.
  `-I${path.resolve(process.execPath, '../../include/node')}`,
];

const LINKER_FLAGS =
  process.platform === 'darwin'
    ? ['-undefined', 'dynamic_lookup']
    : ['-lresolv'];

function runProgram(program, args, input) {
  const result = spawnSync(program, args, {input, encoding: 'utf8'});
  if (result.error?.code === 'ENOENT') {
    throw new Error(`building the addon requires the program ${program}`);
  }
  if (result.status !== 0) {
    throw new Error(`${program} failed to build the addon:\n${result.stderr}`);
  }
  return result.stdout;
}

function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(directory)
      .filter(name => /\.(cpp|h)$/.test(name))
      .map(name => path.join(directory, name)),
  );
}

function hashInputs(sourcePaths) {
  const hash = createHash('sha256');
  hash.update([process.version, process.arch, ...COMPILER_FLAGS].join());
  sourcePaths.forEach(sourcePath => hash.update(fs.readFileSync(sourcePath)));
  return hash.digest('hex').slice(0, 16);
}

function compileAddon(sourcePaths, outputPath) {
  const opusFlags = runProgram('pkg-config', ['--cflags', '--libs', 'opus']);
  // One translation unit parses the standard and OpenSSL headers only once.
  const source = sourcePaths
    .filter(sourcePath => sourcePath.endsWith('.cpp'))
    .map(sourcePath => `#include "${sourcePath}"\n`)
    .join('');
  runProgram(
    process.env.CXX ?? 'c++',
    [
      ...COMPILER_FLAGS,
      ...['-x', 'c++', '-', '-o', outputPath],
      ...opusFlags.trim().split(/\s+/),
      ...LINKER_FLAGS,
    ],
    source,
  );
}

/** Returns the path of the addon, and compiles it first unless these sources already were. */
export function buildAddon() {
  const sourcePaths = listSourcePaths();
  const addonPath = path.join(
    OUTPUT_DIRECTORY,
    `leeward-${hashInputs(sourcePaths)}.node`,
  );
  if (!fs.existsSync(addonPath)) {
    // The rename is atomic, so a concurrent process never loads a partial file.
    const temporaryPath = `${addonPath}.${randomUUID()}`;
    fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    compileAddon(sourcePaths, temporaryPath);
    fs.renameSync(temporaryPath, addonPath);
  }
  return addonPath;
}
