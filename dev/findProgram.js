import fs from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `names` that is installed, or throws with the package to install. */
export function findProgram(names, packageName) {
  const directories = [...process.env.PATH.split(path.delimiter), '/usr/sbin'];
  const programPath = names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => fs.existsSync(candidate));
  if (!programPath) {
    throw new Error(
      `Program ${names.join(' or ')} is missing; install the package ${packageName}`,
    );
  }
  return programPath;
}
