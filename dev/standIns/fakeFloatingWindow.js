import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';

/** `store.content` is what the window shows, or null. Emit `talkDown`, `talkUp` or `talkToggle` to press its button. */
export function createFakeFloatingWindow({platform}) {
  const floatingWindow = new EventEmitter();
  const store = createStore(() => ({content: null}));

  return Object.assign(floatingWindow, {
    kind: platform === 'ios' ? 'pictureInPicture' : 'overlay',
    show: async content => store.setState({content}),
    update: async content => store.setState({content}),
    hide: async () => store.setState({content: null}),

    store,
    closeWindow() {
      store.setState({content: null});
      floatingWindow.emit('closed');
    },
  });
}
