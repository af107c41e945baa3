import path from 'node:path';
import {createServer} from 'vite';

import {buildAddon} from '../addon/buildAddon';
import {startMumbleServer} from '../servers/mumbleServer';
import {startBridge} from './startBridge';

const VITE_CONFIG_PATH = path.resolve(__dirname, '../vite.config.mjs');

async function startLivePreview(resources) {
  console.log('Building the addon if its sources have changed...');
  buildAddon();

  const mumbleServer = await startMumbleServer();
  resources.push(mumbleServer);

  const viteServer = await createServer({configFile: VITE_CONFIG_PATH});
  resources.push(viteServer);
  await viteServer.listen();
  const [previewUrl] = viteServer.resolvedUrls.local;

  const bridge = await startBridge({allowedOrigin: previewUrl});
  resources.push(bridge);

  console.log(`
Preview             ${previewUrl}?bridge=${bridge.port}
Mumble server       ${mumbleServer.host}:${mumbleServer.port}
SuperUser password  ${mumbleServer.superUserPassword}

Add that server in the preview. A private window is a second rider.
Ctrl+C stops everything and deletes the server's data.`);
}

async function main() {
  const resources = [];

  async function exit(exitCode) {
    await Promise.allSettled(resources.map(resource => resource.close()));
    process.exit(exitCode);
  }

  process.on('SIGINT', () => exit(0));
  process.on('SIGTERM', () => exit(0));
  try {
    await startLivePreview(resources);
  } catch (error) {
    console.error(error.message);
    await exit(1);
  }
}

main();
