import {darkColors, tones} from '../theme';
import {createTaskQueue} from '../utils/createTaskQueue';
import {isSelfMuted} from '../utils/talkPresentation';
import {addListeners, watchStores} from './subscriptions';

const FILL_TONES = ['primary', 'transmitting'];

/** A filled tone is recognised by its background, a tinted one by its foreground. */
const getAccentColor = tone =>
  darkColors[
    tones[tone][FILL_TONES.includes(tone) ? 'background' : 'foreground']
  ];

/** Runs the background service, whose notification is the lock screen's controls, during a call or a recording. */
export function createBackgroundCall({
  backgroundService,
  appState,
  client,
  talkKey,
  callSummary,
  permissions,
  translate,
}) {
  const {call, recorder, sessions} = client;
  const enqueueTask = createTaskQueue();
  let shownContent = null;

  const createAction = (id, labelKey = id) => ({
    id,
    label: translate(`device.notification.${labelKey}`),
  });

  function getContent() {
    const {summary} = callSummary.store.getState();
    const {isRecording} = recorder.store.getState();
    const recordingText = translate('device.notification.recording');
    if (!summary) {
      return isRecording
        ? {
            title: recordingText,
            text: translate('device.notification.recordingOnly'),
            color: getAccentColor('danger'),
            needsMicrophone: true,
            actions: [createAction('stopRecording')],
          }
        : null;
    }
    const callState = call.store.getState();
    const needsMicrophone = callState.microphone === 'granted';
    return {
      title: `${summary.title} · ${summary.summary}`,
      text: isRecording
        ? `${recordingText} · ${summary.detail}`
        : summary.detail,
      color: getAccentColor(summary.tone),
      needsMicrophone,
      actions: [
        needsMicrophone &&
          summary.mode !== 'open' &&
          createAction('talk', summary.isKeyed ? 'stopTalking' : 'talk'),
        needsMicrophone &&
          createAction('mute', isSelfMuted(callState) ? 'unmute' : 'mute'),
        createAction('disconnect'),
      ].filter(Boolean),
    };
  }

  async function showContent(content) {
    if (!content) {
      if (shownContent) {
        await backgroundService.stop();
      }
    } else if (content.needsMicrophone !== shownContent?.needsMicrophone) {
      await backgroundService.start(content);
    } else if (JSON.stringify(content) !== JSON.stringify(shownContent)) {
      await backgroundService.update(content);
    }
    shownContent = content;
  }

  /** Android refuses to start the service from the background; the return to the foreground tries again. */
  const synchronizeService = () =>
    enqueueTask(() => showContent(getContent())).catch(() => {});

  const actions = {
    talk: () => talkKey.press('notification', 'toggle'),
    mute: talkKey.toggleMute,
    disconnect: () => sessions.disconnectAll(),
    stopRecording: () => recorder.stop(),
  };

  /** A notification posted without the permission stays hidden until it is posted again. */
  function repostWhenPermitted(state, previous) {
    if (
      state.notifications === 'granted' &&
      previous.notifications !== 'granted' &&
      shownContent
    ) {
      shownContent = {};
      synchronizeService();
    }
  }

  function watch() {
    return [
      addListeners(backgroundService, {
        action: actionId => actions[actionId](),
      }),
      watchStores(
        [callSummary.store, call.store, recorder.store],
        synchronizeService,
      ),
      appState.subscribe(synchronizeService),
      permissions.store.subscribe(repostWhenPermitted),
      () => enqueueTask(() => showContent(null)),
    ];
  }

  return {watch};
}
