import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import common from '../../src/locales/en/common.json';
import {buildPreview, launchBrowser, openPreview} from '../browser/openPreview';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const RECOVERY_SCENE = 'settings/recovery';
const RESIZE_SETTLE_MS = 400;
const ANIMATION_SETTLE_MS = 800;

const {values: options} = parseArgs({
  options: {
    filter: {type: 'string', default: ''},
    sizes: {type: 'string', default: '390x844,360x640,844x390,820x1180'},
    themes: {type: 'string', default: 'dark,light'},
    'font-scale': {type: 'string', default: '1'},
    'pixel-ratio': {type: 'string', default: '1'},
    'output-directory': {type: 'string', default: 'build/screenshots'},
  },
});

function loadScenes(filterPattern) {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .flatMap(fileName =>
      Object.entries(require(path.join(SCENE_DIRECTORY, fileName)).default).map(
        ([name, showScene]) => ({
          name: `${path.parse(fileName).name}/${name}`,
          showScene,
        }),
      ),
    )
    .filter(scene => filterPattern.test(scene.name));
}

function parseSize(size) {
  const [width, height] = size.split('x').map(Number);
  return {width, height};
}

/** Sets the scene up once, then resizes the open page and switches its system theme. */
async function captureScene(browser, url, {name, showScene}) {
  const sizes = options.sizes.split(',');
  const themes = options.themes.split(',');
  const preview = await openPreview(browser, url, {
    ...parseSize(sizes[0]),
    theme: themes[0],
    deviceScaleFactor: Number(options['pixel-ratio']),
    parameters: {fontScale: options['font-scale']},
  });
  try {
    await showScene(preview);
    for (const size of sizes) {
      await preview.page.setViewportSize(parseSize(size));
      // react-native-web misses a colour scheme change during the render that a resize causes.
      await preview.page.waitForTimeout(RESIZE_SETTLE_MS);
      for (const theme of themes) {
        await preview.page.emulateMedia({colorScheme: theme});
        await preview.page.waitForTimeout(ANIMATION_SETTLE_MS);
        const fileName = `${name.replace('/', '-')}-${size}-${theme}.png`;
        await preview.page.screenshot({
          path: path.join(options['output-directory'], fileName),
        });
      }
    }
    if (
      name !== RECOVERY_SCENE &&
      (await preview.page.getByText(common.recovery.title).isVisible())
    ) {
      throw new Error('a render error opened the recovery screen');
    }
    if (preview.pageErrors.length > 0) {
      throw preview.pageErrors[0];
    }
  } finally {
    await preview.page.close();
  }
}

async function captureScenes() {
  const scenes = loadScenes(new RegExp(options.filter));
  if (scenes.length === 0) {
    throw new Error(`No scene matches --filter "${options.filter}"`);
  }
  const site = await buildPreview();
  const browser = await launchBrowser();
  for (const scene of scenes) {
    await captureScene(browser, site.url, scene).catch(error => {
      console.error(`${scene.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
  await browser.close();
  site.close();
  console.log(`${scenes.length} scenes are in ${options['output-directory']}`);
}

captureScenes();
