import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';

/** Like Android, it refuses to start from the background. `store.content` is the notification, or null. */
export function createFakeBackgroundService({appState}) {
  const service = new EventEmitter();
  const store = createStore(() => ({content: null}));

  return Object.assign(service, {
    async start(content) {
      if (!appState.isForeground()) {
        throw new Error(
          'A foreground service cannot start from the background',
        );
      }
      store.setState({content});
    },
    update: async content => store.setState({content}),
    stop: async () => store.setState({content: null}),

    store,
    pressAction(actionId) {
      if (!store.getState().content?.actions.some(({id}) => id === actionId)) {
        throw new Error(`The notification has no action with id ${actionId}`);
      }
      service.emit('action', actionId);
    },
  });
}
