import * as fileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import NativeFilePicker from '../../specs/NativeLeewardFilePicker';
import {rethrowAsCodedError} from './rethrowAsCodedError';

const MAX_PICKED_BYTE_COUNT = 1024 * 1024;
const RECORDINGS_DIRECTORY = 'recordings';
const CACHE_DIRECTORY = 'cache';

const getRecordingsPath = () =>
  `${fileSystem.DocumentDirectoryPath}/${RECORDINGS_DIRECTORY}`;

/** Paths are relative to two logical directories, because iOS moves the app's container at each update. */
export function toAbsolutePath(path) {
  const [directory, ...segments] = path.split('/');
  const root = {
    [RECORDINGS_DIRECTORY]: getRecordingsPath(),
    [CACHE_DIRECTORY]: fileSystem.CachesDirectoryPath,
  }[directory];
  if (!root) {
    throw new RangeError(
      `path ${path} is outside recordingsDirectory and cacheDirectory`,
    );
  }
  return [root, ...segments].join('/');
}

export function createFiles() {
  let hasRecordingsDirectory = false;

  async function getWritablePath(path) {
    if (!hasRecordingsDirectory) {
      await fileSystem.mkdir(getRecordingsPath(), {
        NSURLIsExcludedFromBackupKey: true,
      });
      hasRecordingsDirectory = true;
    }
    return toAbsolutePath(path);
  }

  async function appendBytes(path, bytes) {
    const absolutePath = await getWritablePath(path);
    await fileSystem.appendFile(absolutePath, fromByteArray(bytes), 'base64');
  }

  async function writeBytes(path, bytes, position) {
    const absolutePath = await getWritablePath(path);
    const base64 = fromByteArray(bytes);
    if (position === undefined) {
      await fileSystem.writeFile(absolutePath, base64, 'base64');
    } else {
      await fileSystem.write(absolutePath, base64, position, 'base64');
    }
  }

  async function readBytes(path, position = 0, length = Infinity) {
    const absolutePath = toAbsolutePath(path);
    const {size} = await fileSystem.stat(absolutePath);
    // The library throws on Android when it reads at the end, and on iOS a length of 0 means the whole file.
    const byteCount = Math.min(length, size - position);
    if (byteCount <= 0) {
      return new Uint8Array(0);
    }
    return toByteArray(
      await fileSystem.read(absolutePath, byteCount, position, 'base64'),
    );
  }

  async function getSize(path) {
    const absolutePath = toAbsolutePath(path);
    return (await fileSystem.exists(absolutePath))
      ? (await fileSystem.stat(absolutePath)).size
      : null;
  }

  async function remove(path) {
    const absolutePath = toAbsolutePath(path);
    if (await fileSystem.exists(absolutePath)) {
      await fileSystem.unlink(absolutePath);
    }
  }

  async function pickFile() {
    const file = await NativeFilePicker.pickFile(MAX_PICKED_BYTE_COUNT).catch(
      rethrowAsCodedError,
    );
    return file ? {name: file.name, bytes: toByteArray(file.base64)} : null;
  }

  return {
    recordingsDirectory: RECORDINGS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    appendBytes,
    writeBytes,
    readBytes,
    getSize,
    remove,
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
    pickFile,
  };
}
