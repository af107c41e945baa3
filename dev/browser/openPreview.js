import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import {chromium} from 'playwright-core';
import serveStatic from 'serve-static';
import {findProgram} from '../findProgram';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ACTION_TIMEOUT_MS = 30000;

/** Builds the preview and serves it on loopback. Returns `{url, close}`. */
export async function buildPreview() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'leeward-preview-'),
  );
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      '--config',
      'dev/vite.config.mjs',
      '--outDir',
      outputDirectory,
      '--logLevel',
      'error',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
  const serveFile = serveStatic(outputDirectory);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
      fs.rmSync(outputDirectory, {recursive: true});
    },
  };
}

/** Starts Chromium with a synthesised sentence as its microphone. */
export function launchBrowser(extraArguments = []) {
  const microphonePath = path.join(PROJECT_DIRECTORY, 'dev/audio/speech.wav');
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      findProgram(['chromium', 'chromium-browser'], 'chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphonePath}`,
      ...extraArguments,
    ],
  });
}

/** Opens the preview with `storedEntries` as its stored data, and returns functions that use it as a person would. */
export async function openPreview(
  browser,
  url,
  {
    width = 390,
    height = 844,
    theme = 'dark',
    deviceScaleFactor = 1,
    parameters = {},
    storedEntries = {},
  } = {},
) {
  const page = await browser.newPage({
    viewport: {width, height},
    colorScheme: theme,
    deviceScaleFactor,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  await page.addInitScript(entries => {
    window.leewardStoredEntries = entries;
  }, storedEntries);
  await page.goto(
    `${url}/?${new URLSearchParams({automated: '', ...parameters})}`,
  );
  await page
    .waitForFunction(() => window.leeward?.navigationRef.isReady())
    .catch(error => Promise.reject(pageErrors[0] ?? error));

  // Screens below the top one stay in the document, hidden from assistive technology.
  const exposed = page.locator(
    ':not([aria-hidden="true"], [aria-hidden="true"] *)',
  );
  const findElement = text =>
    page
      .getByLabel(text, {exact: true})
      .or(page.getByText(text, {exact: true}))
      .and(exposed)
      .filter({visible: true})
      .last();
  const evaluate = async (callback, argument) => {
    const handle = await page.evaluateHandle(() => window.leeward);
    return handle.evaluate(callback, argument);
  };

  return {
    page,
    pageErrors,
    evaluate,
    findElement,
    press: text => findElement(text).click(),
    fill: (label, text) =>
      page.getByLabel(label, {exact: true}).and(exposed).last().fill(text),
    waitForText: text =>
      page
        .getByText(text)
        .and(exposed)
        .filter({visible: true})
        .first()
        .waitFor(),
    navigate: (name, params) =>
      evaluate(
        ({navigationRef}, route) =>
          navigationRef.navigate(route.name, route.params),
        {name, params},
      ),

    async connect(fields) {
      const serverId = await evaluate(
        ({connectToServer}, values) => connectToServer(values),
        fields,
      );
      await page.waitForFunction(
        id =>
          window.leeward.client.sessions.store
            .getState()
            .items.some(
              item => item.serverId === id && item.state !== 'connecting',
            ),
        serverId,
      );
      return serverId;
    },
  };
}
