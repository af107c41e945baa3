import * as fileSystem from '@dr.pogodin/react-native-fs';
import NativeFilePicker from '../../specs/NativeLeewardFilePicker';
import {createFiles} from '../../src/platform/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/container/Documents',
  CachesDirectoryPath: '/container/Caches',
  mkdir: jest.fn(),
  appendFile: jest.fn(),
  write: jest.fn(),
  read: jest.fn(async () => 'AQI='),
  stat: async () => ({size: 10}),
}));
jest.mock('../../specs/NativeLeewardFilePicker', () => ({pickFile: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('excludes recordings from backups', async () => {
  await createFiles().appendBytes('recordings/a.opus', Uint8Array.of(1));

  expect(fileSystem.mkdir).toHaveBeenCalledWith(
    '/container/Documents/recordings',
    {NSURLIsExcludedFromBackupKey: true},
  );
});

test('writes in place at position 0', async () => {
  await createFiles().writeBytes('cache/a.bin', Uint8Array.of(1, 2), 0);

  expect(fileSystem.write).toHaveBeenCalledWith(
    '/container/Caches/a.bin',
    'AQI=',
    0,
    'base64',
  );
});

test('limits a read to the end of the file', async () => {
  await createFiles().readBytes('cache/a.bin', 8, 4096);

  expect(fileSystem.read.mock.lastCall.slice(1, 3)).toEqual([2, 8]);
});

test('returns no bytes at the end of the file', async () => {
  expect(await createFiles().readBytes('cache/a.bin', 10, 4)).toHaveLength(0);
});

test('rejects a path outside the two directories', async () => {
  await expect(createFiles().getSize('/etc/hosts')).rejects.toThrow(RangeError);
});

test.each([
  [
    {name: 'me.p12', base64: 'AQI='},
    {name: 'me.p12', bytes: Uint8Array.of(1, 2)},
  ],
  [undefined, null],
])('converts the picker result %j', async (nativeResult, expected) => {
  NativeFilePicker.pickFile.mockResolvedValue(nativeResult);

  expect(await createFiles().pickFile()).toEqual(expected);
});
