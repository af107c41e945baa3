// Writes assets/licences.json from the packages in the phone bundles. Run `npm run bundle` first.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const nativeComponents = require('./nativeComponents.json');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function getPackageDirectories() {
  const sourcePaths = ['android', 'ios'].flatMap(
    platform => readJson(`build/bundles/${platform}.map`).sources,
  );
  return [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...sourcePaths.flatMap(
      sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
    ),
  ];
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
const readLicenceText = filePath =>
  fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

function describePackage(directory) {
  const {name, license} = readJson(path.join(directory, 'package.json'));
  const licenceFile = fs
    .readdirSync(directory)
    .find(fileName => /^licen[cs]e/i.test(fileName));
  return {
    name,
    license,
    url: `https://www.npmjs.com/package/${name}`,
    text: licenceFile && readLicenceText(path.join(directory, licenceFile)),
  };
}

const packagesByName = new Map(
  [...new Set(getPackageDirectories())]
    .map(describePackage)
    .map(entry => [entry.name, entry]),
);
const entries = [
  ...nativeComponents.map(({textPath, ...entry}) => ({
    ...entry,
    text: readLicenceText(textPath),
  })),
  ...[...packagesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  ),
];
fs.writeFileSync(
  'assets/licences.json',
  `${JSON.stringify(entries, null, 2)}\n`,
);
