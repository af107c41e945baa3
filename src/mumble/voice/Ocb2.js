import {unsafe as aes} from '@noble/ciphers/aes.js';

const BLOCK_LENGTH = 16;
export const MAX_MESSAGE_LENGTH = 1020;

// A block is four little-endian words {s0, s1, s2, s3}, the form that the AES rounds take.
// Messages are transformed in one shared buffer, viewed as bytes and as words.
const bufferBytes = new Uint8Array(1024);
const bufferWords = new Int32Array(bufferBytes.buffer);
const padBytes = new Uint8Array(BLOCK_LENGTH);
const padWords = new Int32Array(padBytes.buffer);

/** Shifts the four bytes of `word` left as a big-endian number, with the carry of `nextWord`. */
function shiftWord(word, nextWord) {
  return (
    ((word << 1) & 0xfefefefe) |
    ((word >>> 15) & 0x010101) |
    ((nextWord & 0x80) << 17)
  );
}

/** Multiplies `block` by two in GF(2^128), in place. */
function doubleBlock(block) {
  const {s0, s1, s2, s3} = block;
  block.s0 = shiftWord(s0, s1);
  block.s1 = shiftWord(s1, s2);
  block.s2 = shiftWord(s2, s3);
  block.s3 = shiftWord(s3, 0) ^ (s0 & 0x80 ? 0x87 << 24 : 0);
}

/** Whether bytes 0 to 14 of the buffer's block at word `index` equal those of `block`. */
function matchesBlockPrefix(index, {s0, s1, s2, s3}) {
  const difference =
    (bufferWords[index] ^ s0) |
    (bufferWords[index + 1] ^ s1) |
    (bufferWords[index + 2] ^ s2) |
    ((bufferWords[index + 3] ^ s3) << 8);
  return difference === 0;
}

const createZeroBlock = () => ({s0: 0, s1: 0, s2: 0, s3: 0});
const ZERO_BLOCK = createZeroBlock();

/** The word index of the final block, which holds 1 to 16 bytes unless the message is empty. */
const getFinalIndex = length => (Math.max(length - 1, 0) >> 4) * 4;

function addToChecksum(checksum, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 4) {
    checksum.s0 ^= bufferWords[index];
    checksum.s1 ^= bufferWords[index + 1];
    checksum.s2 ^= bufferWords[index + 2];
    checksum.s3 ^= bufferWords[index + 3];
  }
}

/** Replaces each block before `endIndex` with delta ^ cipher(block ^ delta). */
function transformBlocks(cipher, roundKeys, delta, endIndex) {
  for (let index = 0; index < endIndex; index += 4) {
    doubleBlock(delta);
    const {s0, s1, s2, s3} = delta;
    const output = cipher(
      roundKeys,
      bufferWords[index] ^ s0,
      bufferWords[index + 1] ^ s1,
      bufferWords[index + 2] ^ s2,
      bufferWords[index + 3] ^ s3,
    );
    bufferWords[index] = output.s0 ^ s0;
    bufferWords[index + 1] = output.s1 ^ s1;
    bufferWords[index + 2] = output.s2 ^ s2;
    bufferWords[index + 3] = output.s3 ^ s3;
  }
}

function storeBlock(words, {s0, s1, s2, s3}) {
  words[0] = s0;
  words[1] = s1;
  words[2] = s2;
  words[3] = s3;
}

function xorWithPad(index) {
  for (let offset = 0; offset < 4; offset++) {
    bufferWords[index + offset] ^= padWords[offset];
  }
}

/**
 * OCB2-AES128 with Mumble's countermeasure against the XEX* forgery (eprint.iacr.org/2019/311).
 * The OCB of RFC 7253 and of cipher libraries is OCB3, which is incompatible.
 */
export default class Ocb2 {
  constructor(key) {
    const alignedKey = Uint8Array.from(key);
    this.encryptionKeys = aes.expandKeyLE(alignedKey);
    this.decryptionKeys = aes.expandKeyDecLE(alignedKey);
    /** The tag of the latest message. */
    this.tag = new Uint8Array(BLOCK_LENGTH);
    this.tagWords = new Int32Array(this.tag.buffer);
  }

  /** Returns the ciphertext, which is valid until the next call on any instance. */
  encrypt(nonce, plaintext) {
    const {length} = plaintext;
    const finalIndex = getFinalIndex(length);
    const delta = this.loadMessage(nonce, plaintext);
    if (finalIndex > 0 && matchesBlockPrefix(finalIndex - 4, ZERO_BLOCK)) {
      bufferWords[finalIndex - 4] ^= 1;
    }
    const checksum = createZeroBlock();
    addToChecksum(checksum, 0, finalIndex);
    transformBlocks(aes.encrypt, this.encryptionKeys, delta, finalIndex);

    const finalLength = length - finalIndex * 4;
    this.computePad(delta, finalLength);
    bufferBytes.set(padBytes.subarray(finalLength), length);
    addToChecksum(checksum, finalIndex, finalIndex + 4);
    xorWithPad(finalIndex);
    this.computeTag(delta, checksum);
    return bufferBytes.subarray(0, length);
  }

  /** Returns the plaintext, or null for an XEX* forgery. The caller must verify `tag`. */
  decrypt(nonce, ciphertext) {
    const {length} = ciphertext;
    const finalIndex = getFinalIndex(length);
    const delta = this.loadMessage(nonce, ciphertext);
    transformBlocks(aes.decrypt, this.decryptionKeys, delta, finalIndex);

    this.computePad(delta, length - finalIndex * 4);
    bufferBytes.fill(0, length, finalIndex * 4 + BLOCK_LENGTH);
    xorWithPad(finalIndex);
    if (matchesBlockPrefix(finalIndex, delta)) {
      return null;
    }
    const checksum = createZeroBlock();
    addToChecksum(checksum, 0, finalIndex + 4);
    this.computeTag(delta, checksum);
    return bufferBytes.slice(0, length);
  }

  /** Copies `message` into the buffer and returns the initial delta. */
  loadMessage(nonce, message) {
    bufferBytes.set(message);
    padBytes.set(nonce);
    return aes.encrypt(
      this.encryptionKeys,
      padWords[0],
      padWords[1],
      padWords[2],
      padWords[3],
    );
  }

  computePad(delta, finalLength) {
    doubleBlock(delta);
    const {s0, s1, s2, s3} = delta;
    const lengthWord = (finalLength * 8) << 24;
    storeBlock(
      padWords,
      aes.encrypt(this.encryptionKeys, s0, s1, s2, s3 ^ lengthWord),
    );
  }

  computeTag(delta, checksum) {
    const {s0, s1, s2, s3} = delta;
    doubleBlock(delta);
    const tag = aes.encrypt(
      this.encryptionKeys,
      checksum.s0 ^ s0 ^ delta.s0,
      checksum.s1 ^ s1 ^ delta.s1,
      checksum.s2 ^ s2 ^ delta.s2,
      checksum.s3 ^ s3 ^ delta.s3,
    );
    storeBlock(this.tagWords, tag);
  }
}
