import {act, render, screen} from '@testing-library/react-native';
import {Camera} from 'react-native-vision-camera';
import NativeQrDecoder from '../../specs/NativeLeewardQrDecoderAndroid';
import AndroidQrScanner, {
  MAX_FAILURE_COUNT,
  SCAN_INTERVAL_MS,
} from '../../src/platform/camera/AndroidQrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera({ref}) {
    ref.current = {
      takeSnapshot: async () => ({
        saveToTemporaryFileAsync: async () => '/cache/frame.jpg',
        dispose() {},
      }),
    };
    return null;
  },
}));
jest.mock('../../specs/NativeLeewardQrDecoderAndroid', () => ({
  decodeTemporaryImage: jest.fn(),
}));
jest.useFakeTimers();

const {decodeTemporaryImage} = NativeQrDecoder;
const advanceScans = count =>
  jest.advanceTimersByTimeAsync(count * SCAN_INTERVAL_MS);

function startScanner() {
  const props = {onScan: jest.fn(), onError: jest.fn()};
  render(<AndroidQrScanner isActive {...props} />);
  act(() => screen.UNSAFE_getByType(Camera).props.onPreviewStarted());
  return props;
}

beforeEach(() => decodeTemporaryImage.mockReset());

test('scans until a frame holds a code', async () => {
  decodeTemporaryImage
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce('mumble://voice.example.org');
  const {onScan} = startScanner();

  await advanceScans(2);

  expect(onScan.mock.calls).toEqual([['mumble://voice.example.org']]);
});

test('takes no snapshots while inactive', async () => {
  const props = startScanner();

  screen.rerender(<AndroidQrScanner isActive={false} {...props} />);
  await advanceScans(3);

  expect(decodeTemporaryImage).not.toHaveBeenCalled();
});

test('reports an error only after MAX_FAILURE_COUNT failures in a row', async () => {
  decodeTemporaryImage.mockRejectedValue(new Error('not an image'));
  const {onError} = startScanner();

  await advanceScans(MAX_FAILURE_COUNT - 1);
  expect(onError).not.toHaveBeenCalled();
  await advanceScans(5);
  expect(onError).toHaveBeenCalledTimes(1);
});
