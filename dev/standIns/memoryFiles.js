/** The files service in memory. `setFreeBytes` and `setPickedFile` script the phone's answers. */
export function createMemoryFiles() {
  const filesByPath = new Map();
  let freeBytes = 16e9;
  let pickedFile = null;

  function getFile(path) {
    if (!filesByPath.has(path)) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return filesByPath.get(path);
  }

  function createFile(path) {
    filesByPath.set(path, {buffer: new Uint8Array(0), size: 0});
    return getFile(path);
  }

  function writeAt(file, bytes, position) {
    file.size = Math.max(file.size, position + bytes.length);
    if (file.size > file.buffer.length) {
      const buffer = new Uint8Array(2 * file.size);
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(bytes, position);
  }

  return {
    recordingsDirectory: '/recordings',
    cacheDirectory: '/cache',

    async appendBytes(path, bytes) {
      const file = filesByPath.get(path) ?? createFile(path);
      writeAt(file, bytes, file.size);
    },

    async writeBytes(path, bytes, position) {
      const file = position === undefined ? createFile(path) : getFile(path);
      writeAt(file, bytes, position ?? 0);
    },

    async readBytes(path, position = 0, length = Infinity) {
      const {buffer, size} = getFile(path);
      return buffer.slice(position, Math.min(size, position + length));
    },

    async remove(path) {
      filesByPath.delete(path);
    },

    getSize: async path => filesByPath.get(path)?.size ?? null,
    getFreeBytes: async () => freeBytes,
    pickFile: async () => pickedFile,

    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },

    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
