import Ocb2, {MAX_MESSAGE_LENGTH} from './Ocb2';

export const NONCE_LENGTH = 16;
const HEADER_LENGTH = 4;
const MAX_LATE_STEP_COUNT = 29;

/** Adds the signed `step` to a little-endian counter, in place. */
function addToNonce(nonce, step) {
  let carry = step;
  for (let index = 0; index < NONCE_LENGTH && carry !== 0; index++) {
    const sum = nonce[index] + carry;
    nonce[index] = sum;
    carry = sum >> 8;
  }
}

/** Encrypts and decrypts datagrams: nonce counters, the receive window and replay protection. */
export default class CryptState {
  constructor({key, encryptNonce, decryptNonce}) {
    this.cipher = new Ocb2(key);
    this.encryptNonce = Uint8Array.from(encryptNonce);
    this.decryptNonce = Uint8Array.from(decryptNonce);
    this.packetNonce = new Uint8Array(NONCE_LENGTH);
    /** Byte 1 of the last accepted nonce, indexed by its byte 0. */
    this.history = new Int16Array(256).fill(-1);
    this.counters = {good: 0, late: 0, lost: 0, resync: 0};
  }

  resyncDecryptNonce(nonce) {
    this.decryptNonce.set(nonce);
    this.counters.resync++;
  }

  /** A datagram is byte 0 of the nonce, three bytes of the tag, then the ciphertext. */
  encrypt(plaintext) {
    addToNonce(this.encryptNonce, 1);
    const datagram = new Uint8Array(HEADER_LENGTH + plaintext.length);
    datagram.set(
      this.cipher.encrypt(this.encryptNonce, plaintext),
      HEADER_LENGTH,
    );
    const {tag} = this.cipher;
    datagram[0] = this.encryptNonce[0];
    datagram[1] = tag[0];
    datagram[2] = tag[1];
    datagram[3] = tag[2];
    return datagram;
  }

  /** Returns the plaintext, or null, with no change of state, for a datagram that is rejected. */
  decrypt(datagram) {
    const length = datagram.length - HEADER_LENGTH;
    const step = ((datagram[0] - this.decryptNonce[0]) << 24) >> 24;
    if (
      length < 0 ||
      length > MAX_MESSAGE_LENGTH ||
      step === 0 ||
      step < -MAX_LATE_STEP_COUNT
    ) {
      return null;
    }
    const nonce = this.packetNonce;
    nonce.set(this.decryptNonce);
    addToNonce(nonce, step);
    if (step !== 1 && this.history[nonce[0]] === nonce[1]) {
      return null;
    }
    const plaintext = this.cipher.decrypt(
      nonce,
      datagram.subarray(HEADER_LENGTH),
    );
    const {tag} = this.cipher;
    const tagDifference =
      (tag[0] ^ datagram[1]) | (tag[1] ^ datagram[2]) | (tag[2] ^ datagram[3]);
    if (!plaintext || tagDifference !== 0) {
      return null;
    }
    this.acceptNonce(nonce, step);
    return plaintext;
  }

  acceptNonce(nonce, step) {
    const {counters} = this;
    this.history[nonce[0]] = nonce[1];
    counters.good++;
    if (step > 0) {
      counters.lost += step - 1;
      this.decryptNonce.set(nonce);
    } else {
      counters.late++;
      counters.lost = Math.max(0, counters.lost - 1);
    }
  }
}
