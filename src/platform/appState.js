import {AppState} from 'react-native';

/** iOS is `inactive` under a system prompt or the app switcher, while the app is still visible. */
const isForegroundState = state => state !== 'background';

export function createAppState() {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(isForegroundState(state));
        }
      });
      return () => subscription.remove();
    },
  };
}
