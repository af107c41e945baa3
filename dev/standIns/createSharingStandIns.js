import EventEmitter from 'eventemitter3';
import {createFakeCamera} from './fakeCamera';
import {createFakeDirectory} from './fakeDirectory';

function createFakeLinks(initialUrl) {
  const emitter = new EventEmitter();
  const openedUrls = [];
  return {
    openedUrls,
    receiveUrl: url => emitter.emit('url', url),
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      emitter.on('url', listener);
      return () => {
        emitter.off('url', listener);
      };
    },
    async openUrl(url) {
      openedUrls.push(url);
      // The operating system hands the app's own schemes back to it.
      if (/^(mumble|leeward):/i.test(url)) {
        emitter.emit('url', url);
      }
    },
  };
}

function createMemoryClipboard() {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}

function createFakeShare() {
  const sharedItems = [];
  return {
    sharedItems,
    async shareText(text) {
      sharedItems.push({text});
    },
    async shareFile(file) {
      sharedItems.push(file);
    },
  };
}

/** Returns the `links`, `clipboard`, `share`, `camera` and `fetchDirectory` services, and the controls that drive them. */
export function createSharingStandIns({initialUrl = null} = {}) {
  const links = createFakeLinks(initialUrl);
  const share = createFakeShare();
  const camera = createFakeCamera();
  const directory = createFakeDirectory();
  return {
    services: {
      links,
      clipboard: createMemoryClipboard(),
      share,
      camera,
      fetchDirectory: directory.fetchDirectory,
    },
    controls: {links, share, camera, directory},
  };
}
