// Builds the release JavaScript bundle for both phones and compiles each to Hermes bytecode.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const COMPILER_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const compilerPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  COMPILER_DIRECTORIES[process.platform],
  'hermesc',
);

const runProgram = (program, programArguments) =>
  execFileSync(program, programArguments, {stdio: 'inherit'});

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runProgram('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
    `--assets-dest=${basePath}-assets`,
  ]);
  runProgram(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  console.log(`${basePath}.hbc: ${fs.statSync(`${basePath}.hbc`).size} bytes`);
}
