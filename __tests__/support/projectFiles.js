import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const resolvePath = (...segments) =>
  path.join(ROOT_DIRECTORY, ...segments);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

/** Returns the paths, relative to the project, of the files below `directory` that match `pattern`. */
export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .map(name => path.posix.join(directory, ...name.split(path.sep)))
    .filter(filePath => pattern.test(filePath));
