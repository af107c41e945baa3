import {createStore} from 'zustand/vanilla';
import {darkColors, tones} from '../theme';
import {createTaskQueue} from '../utils/createTaskQueue';
import {isAllowed} from './createPermissions';
import {addListeners, watchStores} from './subscriptions';

const KEY_SOURCE = 'floatingWindow';
const WINDOW_ICONS = {
  microphone: 'microphone',
  'volume-high': 'speaker',
  sync: 'sync',
};

/** Enables the overlay or Picture in Picture window for each call, and connects its button to the talk key. */
export function createFloatingControls({
  floatingWindow,
  appState,
  client,
  talkKey,
  callSummary,
  permissions,
  translate,
}) {
  const {storage} = client;
  const store = createStore(() => ({hasFailed: false}));
  const enqueueTask = createTaskQueue();
  let shownContent = null;

  function getButtonLabel({keyAction, buttonLabel}) {
    return floatingWindow.kind === 'pictureInPicture' && keyAction
      ? translate(`device.floating.playPause.${keyAction}`)
      : buttonLabel;
  }

  function getContent() {
    const {summary} = callSummary.store.getState();
    const isEnabled = storage.appSettings.store.getState().floatingControlsOn;
    if (
      !summary ||
      !isEnabled ||
      !isAllowed(permissions.store.getState().overlay)
    ) {
      return null;
    }
    const {foreground, background} = tones[summary.tone];
    return {
      title: summary.title,
      status: summary.summary,
      detail: summary.detail,
      buttonLabel: getButtonLabel(summary),
      icon: WINDOW_ICONS[summary.icon] ?? 'microphoneOff',
      backgroundColor: darkColors[background],
      textColor: darkColors[foreground],
      // The key's state, not the gate's: iOS sends pause when the window closes, and that must not toggle an idle key on.
      isTransmitting: summary.isKeyed,
    };
  }

  async function showContent(content) {
    if (content && shownContent) {
      await floatingWindow.update(content);
    } else if (content) {
      await floatingWindow.show(content);
    } else if (shownContent) {
      talkKey.release(KEY_SOURCE);
      await floatingWindow.hide();
    }
    shownContent = content;
  }

  const synchronizeWindow = () =>
    enqueueTask(() => showContent(getContent())).then(
      () => store.setState({hasFailed: false}),
      () => store.setState({hasFailed: true}),
    );

  /** Without the overlay permission the notification carries the controls, so that permission is asked next. */
  async function setEnabled(floatingControlsOn) {
    await storage.appSettings.update({floatingControlsOn});
    const {overlay, notifications} = permissions.store.getState();
    if (floatingControlsOn && !isAllowed(overlay)) {
      const status = await permissions.request('overlay');
      if (!isAllowed(status) && notifications === 'undetermined') {
        await permissions.request('notifications');
      }
    }
  }

  function watch() {
    return [
      addListeners(floatingWindow, {
        talkDown: () => talkKey.press(KEY_SOURCE),
        talkUp: () => talkKey.release(KEY_SOURCE),
        talkToggle: () => talkKey.press(KEY_SOURCE, 'toggle'),
        closed: () => talkKey.release(KEY_SOURCE),
      }),
      watchStores(
        [callSummary.store, storage.appSettings.store, permissions.store],
        synchronizeWindow,
      ),
      appState.subscribe(synchronizeWindow),
      () => enqueueTask(() => showContent(null)),
    ];
  }

  return {store, setEnabled, watch};
}
