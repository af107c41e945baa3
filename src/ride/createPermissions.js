import {createStore} from 'zustand/vanilla';

export const PERMISSION_NAMES = [
  'microphone',
  'notifications',
  'backgroundAudio',
  'overlay',
  'bluetooth',
  'camera',
];

/** A platform that needs no such permission reports 'unavailable', which allows the feature. */
export const isAllowed = status =>
  status === 'granted' || status === 'unavailable';

/** Keeps each permission's status current, including after a visit to the system settings. */
export function createPermissions({permissions, appState, call}) {
  const store = createStore(() =>
    Object.fromEntries(PERMISSION_NAMES.map(name => [name, 'undetermined'])),
  );

  async function refresh() {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async name => [
        name,
        await permissions.getStatus(name),
      ]),
    );
    store.setState(Object.fromEntries(entries));
  }

  /** Shows the system prompt, or the system settings once the prompt is blocked, and returns the status. */
  async function request(name) {
    if (store.getState()[name] === 'blocked') {
      await permissions.openSettings(name);
    } else if (name === 'microphone') {
      await call.requestMicrophone();
      await refresh();
    } else {
      store.setState({[name]: await permissions.request(name)});
    }
    return store.getState()[name];
  }

  function watch() {
    return [
      appState.subscribe(isForeground => isForeground && refresh()),
      call.store.subscribe(
        (state, previous) =>
          state.microphone !== previous.microphone && refresh(),
      ),
    ];
  }

  return {store, refresh, request, watch};
}
