import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import EventEmitter from 'eventemitter3';
import {processColor} from 'react-native';
import NativeFloatingWindow from '../../specs/NativeLeewardFloatingWindow';
import NativeSystem from '../../specs/NativeLeewardSystemAndroid';
import CodedError from '../utils/CodedError';
import {rethrowAsCodedError} from './rethrowAsCodedError';

const ICON_NAMES = {
  microphone: 'microphone',
  microphoneOff: 'microphone-off',
  speaker: 'volume-high',
  sync: 'sync',
};

const showNativeWindow = ({icon, backgroundColor, textColor, ...content}) =>
  NativeFloatingWindow.show({
    ...content,
    iconGlyph: String.fromCodePoint(glyphs[ICON_NAMES[icon]]),
    backgroundColor: processColor(backgroundColor),
    textColor: processColor(textColor),
  }).catch(rethrowAsCodedError);

/** Android's overlay. Between show and hide, it is on screen whenever the app is not. */
export function createOverlayWindow({appState}) {
  const emitter = new EventEmitter();
  let content = null;
  let isDismissed = false;
  let isOnScreen = false;
  let isTalkHeld = false;

  function setTalkHeld(isHeld) {
    if (isTalkHeld !== isHeld) {
      isTalkHeld = isHeld;
      emitter.emit(isHeld ? 'talkDown' : 'talkUp');
    }
  }

  async function synchronizeWindow() {
    if (content && !isDismissed && !appState.isForeground()) {
      isOnScreen = true;
      await showNativeWindow(content);
    } else if (isOnScreen) {
      isOnScreen = false;
      // A removed view receives no release.
      setTalkHeld(false);
      await NativeFloatingWindow.hide();
    }
  }

  /** If the permission was revoked meanwhile, the caller's next update rejects with the same error. */
  const synchronizeAfterEvent = () => synchronizeWindow().catch(() => {});

  function setContent(nextContent) {
    content = nextContent;
    return synchronizeWindow();
  }

  const actions = {
    talkDown: () => setTalkHeld(isOnScreen),
    talkUp: () => setTalkHeld(false),
    closed() {
      isDismissed = true;
      synchronizeAfterEvent();
      emitter.emit('closed');
    },
  };
  NativeFloatingWindow.onAction(action => actions[action]());
  appState.subscribe(() => {
    isDismissed = false;
    synchronizeAfterEvent();
  });

  return Object.assign(emitter, {
    kind: 'overlay',
    async show(nextContent) {
      if (!(await NativeSystem.isSettingEnabled('overlay'))) {
        throw new CodedError(
          'floatingWindowUnavailable',
          'The SYSTEM_ALERT_WINDOW permission is not granted',
        );
      }
      await setContent(nextContent);
    },
    update: setContent,
    hide: () => setContent(null),
  });
}

/** iOS Picture in Picture. After show, the system opens it whenever the app is left. */
export function createPictureInPictureWindow() {
  const emitter = new EventEmitter();
  let isTransmitting = false;

  function show(content) {
    isTransmitting = content.isTransmitting;
    return showNativeWindow(content);
  }

  /** Closing the window also sends pause, which must never start a transmission. */
  function requestTransmitting(isRequested) {
    if (isRequested !== isTransmitting) {
      emitter.emit('talkToggle');
    }
  }

  const actions = {
    play: () => requestTransmitting(true),
    pause: () => requestTransmitting(false),
    closed: () => emitter.emit('closed'),
  };
  NativeFloatingWindow.onAction(action => actions[action]());

  return Object.assign(emitter, {
    kind: 'pictureInPicture',
    show,
    update: show,
    hide: () => NativeFloatingWindow.hide(),
  });
}
