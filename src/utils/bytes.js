export function concatBytes(parts) {
  const result = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
