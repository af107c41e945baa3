import fc from 'fast-check';
import {concatBytes} from '../../src/utils/bytes';
import {encodeFrame, FrameReader} from '../../src/mumble/wire/framing';
import {decodeMessage, encodeMessage} from '../../src/mumble/wire/messages';
import {MAX_STRING_BYTE_COUNT} from '../../src/mumble/wire/protobuf';
import {encodeVarint, readVarint} from '../../src/mumble/wire/varint';
import {
  decodePacket,
  encodeVoicePacket,
} from '../../src/mumble/wire/voicePacket';
import {formatHex, parseHex} from '../support/mumble/hex';
import vectors from './fixtures/ocb2Vectors.json';

fc.configureGlobal({seed: 1, numRuns: 200});

const uint32 = fc.integer({min: 0, max: 0xffffffff});

function readFrames(chunks) {
  const reader = new FrameReader();
  const frames = [];
  for (const chunk of chunks) {
    reader.append(chunk);
    for (let frame = reader.readFrame(); frame; frame = reader.readFrame()) {
      frames.push(frame);
    }
  }
  return frames;
}

const decodeFrame = bytes => decodeMessage(readFrames([bytes])[0]).message;

describe('framing', () => {
  test('frames survive any split into reads', () => {
    const frames = fc.array(
      fc.record({
        type: fc.nat(0xffff),
        payload: fc.uint8Array({maxLength: 300}),
      }),
    );
    fc.assert(
      fc.property(frames, fc.array(fc.nat(400)), (expected, offsets) => {
        const stream = concatBytes(
          expected.map(({type, payload}) => encodeFrame(type, payload)),
        );
        const bounds = [0, ...offsets.sort((a, b) => a - b), Infinity];
        const chunks = bounds
          .slice(1)
          .map((end, index) => stream.subarray(bounds[index], end));

        expect(readFrames(chunks)).toEqual(expected);
      }),
    );
  });

  test('an oversized frame is refused from its header alone', () => {
    expect(() => readFrames([parseHex('000700800000')])).toThrow(
      'payload length 8388608',
    );
  });
});

describe('messages', () => {
  test('writes an explicit 0 and false', () => {
    expect(
      formatHex(encodeMessage('UserState', {channelId: 0, selfMute: false})),
    ).toBe('00090000000428004800');
  });

  test('present fields round-trip and absent ones stay absent', () => {
    const fields = {
      channelId: uint32,
      name: fc.string({unit: 'binary'}),
      position: fc.integer(),
      temporary: fc.boolean(),
    };
    fc.assert(
      fc.property(fc.record(fields, {requiredKeys: []}), message => {
        expect(decodeFrame(encodeMessage('ChannelState', message))).toEqual({
          ...message,
        });
      }),
    );
  });

  test('reads packed repeated fields', () => {
    expect(decodeFrame(encodeFrame(14, parseHex('0a0301ac020807')))).toEqual({
      ids: [1, 300, 7],
    });
  });

  test('skips unknown fields and fields of the wrong wire type', () => {
    expect(decodeFrame(encodeFrame(6, parseHex('f801050a01410809')))).toEqual({
      channelId: 9,
    });
  });

  test('ignores an unknown frame type', () => {
    expect(decodeMessage({type: 999, payload: parseHex('ff')})).toBeNull();
  });

  test('a ban entry keeps the fields of a newer server through a rewrite', () => {
    const frame = encodeFrame(10, parseHex('0a051008f80105'));

    expect(formatHex(encodeMessage('BanList', decodeFrame(frame)))).toBe(
      formatHex(frame),
    );
  });

  test('truncates a string beyond the limit and reads the next field', () => {
    const message = {
      description: 'x'.repeat(MAX_STRING_BYTE_COUNT + 1),
      maxUsers: 4,
    };

    const decoded = decodeFrame(encodeMessage('ChannelState', message));

    expect([decoded.description.length, decoded.maxUsers]).toEqual([
      MAX_STRING_BYTE_COUNT,
      4,
    ]);
  });
});

describe('voice packets', () => {
  const voice = fc.record({
    session: uint32,
    frameNumber: uint32,
    opusData: fc.uint8Array({maxLength: 200}),
    isTerminator: fc.boolean(),
  });

  test.each([
    0, 0x7f, 0x80, 0x3fff, 0x4000, 0x1fffff, 0x200000, 0xfffffff, 0x10000000,
    0xffffffff,
  ])('varint %d round-trips', value => {
    expect(readVarint(encodeVarint(value), {offset: 0})).toBe(value);
  });

  test('encodes the layout that servers accept', () => {
    const packet = encodeVoicePacket({
      target: 31,
      frameNumber: 20000,
      opusData: parseHex('f8fffe'),
      isTerminator: true,
    });

    expect(formatHex(packet)).toBe('9fc04e20a003f8fffe');
  });

  test.each(vectors.captured.exchanges)(
    "decodes a real server's $name",
    ({receivedPlaintext, decoded}) => {
      const packet = decodePacket(parseHex(receivedPlaintext));

      expect({...packet, opusData: formatHex(packet.opusData)}).toMatchObject(
        decoded,
      );
    },
  );

  test('a packet round-trips, with or without trailing position data', () => {
    fc.assert(
      fc.property(voice, fc.constantFrom(0, 12), (fields, trailingLength) => {
        const packet = concatBytes([
          encodeVoicePacket(fields),
          new Uint8Array(trailingLength),
        ]);

        expect(decodePacket(packet)).toMatchObject({...fields});
      }),
    );
  });

  test('a truncated packet is dropped', () => {
    fc.assert(
      fc.property(voice, fc.nat(), (fields, length) => {
        const packet = encodeVoicePacket(fields);

        expect(
          decodePacket(packet.subarray(0, length % packet.length)),
        ).toBeNull();
      }),
    );
  });

  test('a packet of an obsolete codec is dropped', () => {
    expect(decodePacket(parseHex('00010001aa'))).toBeNull();
  });
});
