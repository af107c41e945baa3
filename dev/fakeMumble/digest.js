/** Returns `byteCount` bytes that depend only on `text`. It stands in for hashes and keys, and is not secure. */
export function deriveBytes(text, byteCount) {
  let state = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    state = Math.imul(state ^ text.charCodeAt(index), 0x01000193);
  }
  return Uint8Array.from({length: byteCount}, (_, index) => {
    state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + index;
    return state >>> 24;
  });
}

export function deriveHex(text, byteCount) {
  return Array.from(deriveBytes(text, byteCount), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
