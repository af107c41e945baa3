import EventEmitter from 'eventemitter3';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import CodedError from '../utils/CodedError';
import {createTaskQueue} from '../utils/createTaskQueue';

/** Created in MainApplication.kt. */
const CHANNEL_ID = 'call';
const NOTIFICATION_ID = 'call';
/** Android discards updates beyond five a second, which could leave a stale transmit state on the lock screen. */
export const POST_INTERVAL_MS = 300;

/** The library renders titles and bodies as HTML, and they hold names from the server. */
const escapeHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function createNotification({title, text, color, actions}, usesMicrophone) {
  const {
    FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: playbackType,
    FOREGROUND_SERVICE_TYPE_MICROPHONE: microphoneType,
  } = AndroidForegroundServiceType;
  return {
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(text),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: usesMicrophone
        ? [playbackType, microphoneType]
        : [playbackType],
      smallIcon: 'ic_notification',
      color,
      category: AndroidCategory.SERVICE,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: {id: 'default', launchActivity: 'default'},
      actions: actions.map(({id, label}) => ({
        title: escapeHtml(label),
        pressAction: {id},
      })),
    },
  };
}

/** Android's foreground service, its notification and the wake lock. */
export function createAndroidBackgroundService({scheduler, appState}) {
  const emitter = new EventEmitter();
  const enqueueTask = createTaskQueue();
  let service = null;
  let nextPostTimeMs = 0;

  const enqueuePost = post =>
    enqueueTask(async () => {
      const delayMs = nextPostTimeMs - scheduler.getTimeMs();
      if (delayMs > 0) {
        await new Promise(resolve => scheduler.setTimeout(resolve, delayMs));
      }
      await post();
      nextPostTimeMs = scheduler.getTimeMs() + POST_INTERVAL_MS;
    });

  async function start(content) {
    // Outside the foreground, Android terminates an app that starts the service or adds the microphone type.
    const addsMicrophone = content.needsMicrophone && !service?.usesMicrophone;
    if ((!service || addsMicrophone) && !appState.isForeground()) {
      throw new CodedError(
        'appNotVisible',
        'The foreground service cannot start while the app is in the background',
      );
    }
    const previousService = service;
    service = {
      ...service,
      usesMicrophone: addsMicrophone || Boolean(service?.usesMicrophone),
    };
    try {
      await update(content);
    } catch (error) {
      service = previousService;
      throw error;
    }
    NativeSystem.setWakeLockHeld(true);
  }

  async function update(content) {
    if (service) {
      await notifee.displayNotification(
        createNotification(content, service.usesMicrophone),
      );
    }
  }

  async function stop() {
    if (service) {
      const {finishTask} = service;
      service = null;
      NativeSystem.setWakeLockHeld(false);
      await notifee.stopForegroundService();
      finishTask?.();
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.ACTION_PRESS) {
      emitter.emit('action', detail.pressAction.id);
    }
  }

  // The service stays in the foreground until this task's promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        if (service) {
          service.finishTask = resolve;
        } else {
          resolve();
        }
      }),
  );
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return Object.assign(emitter, {
    start: content => enqueuePost(() => start(content)),
    update: content => enqueuePost(() => update(content)),
    stop: () => enqueuePost(stop),
  });
}

/** The audio background mode keeps an iOS app running while its streams do, so there is no service. */
export function createIosBackgroundService() {
  const doNothing = async () => {};
  return Object.assign(new EventEmitter(), {
    start: doNothing,
    update: doNothing,
    stop: doNothing,
  });
}
