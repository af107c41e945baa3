import {Platform} from 'react-native';
import NativeRemoteKeys from '../../specs/NativeLeewardRemoteKeys';
import {createRemoteKeys} from '../../src/platform/remoteKeys';

jest.mock('../../specs/NativeLeewardRemoteKeys', () => ({
  startKeys: jest.fn(),
  onKey: jest.fn(),
  onKeyDeviceLost: jest.fn(),
}));

test.each([
  ['android', 127, true, {source: 'mediaButton', keyCode: 85}],
  ['android', 79, false, {source: 'mediaButton', keyCode: 85}],
  ['android', 24, false, {source: 'hidKey', keyCode: 24}],
  ['ios', 126, true, {source: 'mediaButton', keyCode: 85}],
  ['ios', 79, false, {source: 'hidKey', keyCode: 79}],
])(
  'on %s, reports keyCode %i with isMediaCommand %s as %j',
  (platform, keyCode, isMediaCommand, expectedKey) => {
    Platform.OS = platform;
    const onKey = jest.fn();
    createRemoteKeys().on('key', onKey);

    NativeRemoteKeys.onKey.mock.lastCall[0]({
      keyCode,
      isMediaCommand,
      isDown: true,
    });

    expect(onKey.mock.lastCall[0]).toMatchObject({
      ...expectedKey,
      action: 'down',
    });
  },
);

test('listens for every code of the play/pause button', () => {
  createRemoteKeys().startKeys({keyCodes: [85]});

  expect(NativeRemoteKeys.startKeys).toHaveBeenLastCalledWith(
    [85, 79, 126, 127],
    false,
    true,
  );
});

test('leaves media buttons to other apps when none is bound', () => {
  createRemoteKeys().startKeys({keyCodes: [24]});

  expect(NativeRemoteKeys.startKeys).toHaveBeenLastCalledWith(
    [24],
    false,
    false,
  );
});

test('claims every key while learning', () => {
  createRemoteKeys().startKeys({learn: true});

  expect(NativeRemoteKeys.startKeys).toHaveBeenLastCalledWith([], true, true);
});
