import fc from 'fast-check';
import CryptState from '../../src/mumble/voice/CryptState';
import Ocb2, {MAX_MESSAGE_LENGTH} from '../../src/mumble/voice/Ocb2';
import {formatHex, parseHex} from '../support/mumble/hex';
import vectors from './fixtures/ocb2Vectors.json';

fc.configureGlobal({seed: 2, numRuns: 100});

const {published, captured, receiveWindow} = vectors;
const block = fc.uint8Array({minLength: 16, maxLength: 16});

function createPair({
  key = new Uint8Array(16),
  nonce = new Uint8Array(16),
} = {}) {
  const options = {key, encryptNonce: nonce, decryptNonce: nonce};
  return {sender: new CryptState(options), receiver: new CryptState(options)};
}

describe.each(published.vectors)(
  'OCB2 vector "$plaintext"',
  ({plaintext, ciphertext, tag}) => {
    const cipher = new Ocb2(parseHex(published.key));
    const nonce = parseHex(published.nonce);

    test('encrypts', () => {
      expect(formatHex(cipher.encrypt(nonce, parseHex(plaintext)))).toBe(
        ciphertext,
      );
      expect(formatHex(cipher.tag)).toBe(tag);
    });

    test('decrypts', () => {
      expect(formatHex(cipher.decrypt(nonce, parseHex(ciphertext)))).toBe(
        plaintext,
      );
      expect(formatHex(cipher.tag)).toBe(tag);
    });
  },
);

describe('a session captured from a real server', () => {
  const createCapturedState = () =>
    new CryptState({
      key: parseHex(captured.key),
      encryptNonce: parseHex(captured.clientNonce),
      decryptNonce: parseHex(captured.serverNonce),
    });

  test('produces the datagrams that the server accepted', () => {
    const state = createCapturedState();

    const datagrams = captured.exchanges.map(({sentPlaintext}) =>
      formatHex(state.encrypt(parseHex(sentPlaintext))),
    );

    expect(datagrams).toEqual(
      captured.exchanges.map(({sentDatagram}) => sentDatagram),
    );
  });

  test("decrypts the server's datagrams", () => {
    const state = createCapturedState();

    const plaintexts = captured.exchanges.map(({receivedDatagram}) =>
      formatHex(state.decrypt(parseHex(receivedDatagram))),
    );

    expect(plaintexts).toEqual(
      captured.exchanges.map(({receivedPlaintext}) => receivedPlaintext),
    );
  });
});

test("the receive window gives a real server's verdicts", () => {
  const {receiver} = createPair({
    key: parseHex(receiveWindow.key),
    nonce: parseHex(receiveWindow.initialDecryptNonce),
  });

  const steps = receiveWindow.steps.map(step => ({
    ...step,
    plaintext: formatHex(receiver.decrypt(parseHex(step.datagram))),
  }));

  expect(steps).toEqual(receiveWindow.steps);
});

test('counts good, late and lost packets', () => {
  const {sender, receiver} = createPair();
  const datagrams = [0, 1, 2, 3].map(value =>
    sender.encrypt(Uint8Array.of(value)),
  );

  [0, 3, 1].forEach(index => receiver.decrypt(datagrams[index]));

  expect(receiver.counters).toMatchObject({good: 3, late: 1, lost: 1});
});

test('a message of any length round-trips', () => {
  const length = fc.integer({min: 0, max: MAX_MESSAGE_LENGTH});
  fc.assert(
    fc.property(block, block, length, (key, nonce, byteCount) => {
      const {sender, receiver} = createPair({key, nonce});
      const plaintext = Uint8Array.from(
        {length: byteCount},
        (_, index) => index + 1,
      );

      expect(formatHex(receiver.decrypt(sender.encrypt(plaintext)))).toBe(
        formatHex(plaintext),
      );
    }),
  );
});

test('a datagram with one bit changed is rejected, and the original is then accepted', () => {
  fc.assert(
    fc.property(
      block,
      fc.uint8Array({maxLength: 120}),
      fc.nat(),
      (key, plaintext, bitIndex) => {
        const {sender, receiver} = createPair({key});
        const datagram = sender.encrypt(plaintext);
        const corrupted = datagram.slice();
        corrupted[(bitIndex >> 3) % datagram.length] ^= 1 << (bitIndex & 7);

        expect(receiver.decrypt(corrupted)).toBeNull();
        expect(receiver.decrypt(datagram)).not.toBeNull();
      },
    ),
  );
});

test('in any order and with any repetition, each datagram is accepted exactly once', () => {
  fc.assert(
    fc.property(
      block,
      fc.array(fc.nat(28), {maxLength: 80, size: 'max'}),
      (nonce, indexes) => {
        const {sender, receiver} = createPair({nonce});
        const datagrams = Array.from({length: 29}, (_, index) =>
          sender.encrypt(Uint8Array.of(index)),
        );

        const accepted = indexes.filter(index =>
          receiver.decrypt(datagrams[index]),
        );

        expect(accepted).toEqual([...new Set(indexes)]);
      },
    ),
  );
});

test('arbitrary datagrams are rejected', () => {
  const {receiver} = createPair();
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 2000, size: 'max'}), datagram => {
      expect(receiver.decrypt(datagram)).toBeNull();
    }),
  );
});
