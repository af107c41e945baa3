import fs from 'node:fs';
import path from 'node:path';
import {readWav, writeWav} from '../audio/wavFiles';
import {createHeadlessClient} from './headlessClient';
import {parseHeadlessOptions} from './headlessOptions';

/**
 * Runs until `endMs`, a signal or a failure that is not retried. The input
 * starts at the first connection. Resolves with whether there was one.
 */
function runSession(client, {input, mode, startMs, endMs}) {
  const {engine, scheduler} = client;
  let hasConnected = false;
  let lastStatus = null;

  function printStatus({state, transport, error}) {
    const status = {state, transport, error: error?.code};
    if (JSON.stringify(status) !== lastStatus) {
      lastStatus = JSON.stringify(status);
      const timeMs = Math.round(scheduler.getTimeMs() - startMs);
      console.log(JSON.stringify({...status, timeMs}));
    }
  }

  function startInput() {
    if (mode === 'ptt') {
      engine.pressKey('headless', 'hold');
    }
    client.speak(input);
  }

  return new Promise(resolve => {
    function finish() {
      cancelTimeout();
      resolve(hasConnected);
    }
    const cancelTimeout = scheduler.setTimeout(finish, endMs - startMs);
    process.on('SIGINT', finish).on('SIGTERM', finish);

    client.connect(session => {
      printStatus(session);
      if (session.state === 'failed') {
        finish();
      } else if (session.state === 'connected' && !hasConnected) {
        hasConnected = true;
        if (input) {
          startInput();
        }
      }
    });
  });
}

async function runHeadless() {
  const options = parseHeadlessOptions(process.argv.slice(2));
  const {inputPath, outputPath, durationS, audioSettings} = options;
  const input = inputPath && readWav(inputPath);
  if (outputPath) {
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  }
  const client = await createHeadlessClient(options);
  if (client.engine.store.getState().isDenoiserFailed) {
    console.error('The denoiser failed to load; continuing without it');
  }

  const startMs = client.scheduler.getTimeMs();
  const endMs = startMs + durationS * 1000;
  const {mode} = audioSettings;
  const hasConnected = await runSession(client, {input, mode, startMs, endMs});
  const {state, error} = client.getSession();
  const stopMs = Math.min(endMs, client.scheduler.getTimeMs());
  await client.close();

  if (outputPath) {
    writeWav(outputPath, client.getOutput(startMs, stopMs));
  }
  if (state === 'failed' || !hasConnected) {
    throw error ?? new Error(`no connection within ${durationS} s`);
  }
}

runHeadless().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
