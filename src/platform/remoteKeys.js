import EventEmitter from 'eventemitter3';
import {Platform} from 'react-native';
import NativeRemoteKeys from '../../specs/NativeLeewardRemoteKeys';

// Android key codes, which the iOS module uses for remote commands too.
const PLAY_PAUSE = 85;
/** Headset hook, play and pause: one physical button sends any of these, depending on the playback state. */
const PLAY_PAUSE_ALIASES = [79, 126, 127];
/** Play/pause, stop, next, previous, rewind and fast forward. */
const MEDIA_KEY_CODES = [PLAY_PAUSE, 86, 87, 88, 89, 90, ...PLAY_PAUSE_ALIASES];

const isMediaKeyCode = keyCode => MEDIA_KEY_CODES.includes(keyCode);

function toKeyEvent({keyCode, isMediaCommand, deviceName, isDown, isRepeat}) {
  // Android gives a remote's media key to the activity in the foreground, and to the media session otherwise.
  const isMediaButton =
    isMediaCommand || (Platform.OS === 'android' && isMediaKeyCode(keyCode));
  return {
    source: isMediaButton ? 'mediaButton' : 'hidKey',
    keyCode:
      isMediaButton && PLAY_PAUSE_ALIASES.includes(keyCode)
        ? PLAY_PAUSE
        : keyCode,
    deviceName,
    action: isDown ? 'down' : 'up',
    isRepeat,
  };
}

/** The media button and HID key half of the remoteInput service. */
export function createRemoteKeys() {
  const emitter = new EventEmitter();
  NativeRemoteKeys.onKey(key => emitter.emit('key', toKeyEvent(key)));
  NativeRemoteKeys.onKeyDeviceLost(() => emitter.emit('keyDeviceLost'));

  return Object.assign(emitter, {
    /** Media buttons stay with the user's music player unless one is bound or being learned. */
    startKeys({learn = false, keyCodes = []}) {
      NativeRemoteKeys.startKeys(
        keyCodes.includes(PLAY_PAUSE)
          ? [...keyCodes, ...PLAY_PAUSE_ALIASES]
          : keyCodes,
        learn,
        learn || keyCodes.some(isMediaKeyCode),
      );
    },
    stopKeys: () => NativeRemoteKeys.stopKeys(),
  });
}
