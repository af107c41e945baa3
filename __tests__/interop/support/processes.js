import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Starts a program whose output is collected. `stop` ends it with SIGINT, so that it finishes its files. */
export function startProcess(program, args, options) {
  const child = spawn(program, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  const closed = once(child, 'close');
  return {
    getOutput: () => output,
    hasExited: () => child.exitCode !== null,
    waitForExit: () => closed,
    stop() {
      child.kill('SIGINT');
      return closed;
    },
  };
}

/** Runs `npm run headless` without npm in between, so that `stop` reaches the client. */
export function startHeadless({host, port}, username, args) {
  const url = `mumble://${username}@${host}:${port}/`;
  return startProcess(process.execPath, [
    ...['-r', './dev/registerBabel.js', 'dev/cli/headless.js', url],
    ...['--duration-seconds', '120', '--profile', 'light', ...args],
  ]);
}
