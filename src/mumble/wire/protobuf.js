import protobuf from 'protobufjs/minimal';
import {concatBytes} from '../../utils/bytes';

const {Reader, Writer, util} = protobuf;

const VARINT = 0;
const LENGTH_DELIMITED = 2;

/** Longer strings are truncated, because decoding one would stall audio. */
export const MAX_STRING_BYTE_COUNT = 256 * 1024;

function readString(reader) {
  const length = reader.uint32();
  const start = reader.pos;
  reader.skip(length);
  const end = start + Math.min(length, MAX_STRING_BYTE_COUNT);
  return util.utf8.read(reader.buf, start, end);
}

const createType = (name, wireType, read) => ({
  wireType,
  read,
  write: (writer, value) => writer[name](value),
});

export const uint32 = createType('uint32', VARINT, reader => reader.uint32());
export const int32 = createType('int32', VARINT, reader => reader.int32());
export const uint64 = createType('uint64', VARINT, reader =>
  util.LongBits.from(reader.uint64()).toNumber(true),
);
export const bool = createType('bool', VARINT, reader => reader.bool());
export const bytes = createType('bytes', LENGTH_DELIMITED, reader =>
  reader.bytes(),
);
export const string = createType('string', LENGTH_DELIMITED, readString);

export const repeated = type => ({...type, isRepeated: true});

function readRepeated(reader, field, wireType, values) {
  if (wireType === field.wireType) {
    values.push(field.read(reader));
    return;
  }
  const packedReader = new Reader(reader.bytes());
  while (packedReader.pos < packedReader.len) {
    values.push(field.read(packedReader));
  }
}

/**
 * Defines a message from `{name: [fieldNumber, type]}`; the result is itself a type.
 *
 * Presence is preserved both ways: an absent field is undefined, and 0 or false is written.
 * With `keepsUnknownFields`, fields of newer servers survive a decode followed by an encode.
 */
export function defineMessage(definitions, {keepsUnknownFields = false} = {}) {
  const fields = [];
  const fieldsByTag = new Map();
  for (const [name, [number, type]] of Object.entries(definitions)) {
    const field = {...type, name, tag: number * 8 + type.wireType};
    fields.push(field);
    fieldsByTag.set(field.tag, field);
    if (field.isRepeated) {
      fieldsByTag.set(number * 8 + LENGTH_DELIMITED, field);
    }
  }

  function encode(message) {
    const writer = new Writer();
    for (const field of fields) {
      const value = message[field.name];
      if (value !== undefined && value !== null) {
        for (const item of field.isRepeated ? value : [value]) {
          field.write(writer.uint32(field.tag), item);
        }
      }
    }
    return message.unknownFields
      ? concatBytes([writer.finish(), ...message.unknownFields])
      : writer.finish();
  }

  /** Throws if `payload` is truncated or is not protobuf. */
  function decode(payload) {
    const reader = new Reader(payload);
    const message = {};
    while (reader.pos < reader.len) {
      const start = reader.pos;
      const tag = reader.uint32();
      const field = fieldsByTag.get(tag);
      if (!field) {
        reader.skipType(tag & 7);
        if (keepsUnknownFields) {
          message.unknownFields ??= [];
          message.unknownFields.push(payload.subarray(start, reader.pos));
        }
      } else if (field.isRepeated) {
        message[field.name] ??= [];
        readRepeated(reader, field, tag & 7, message[field.name]);
      } else {
        message[field.name] = field.read(reader);
      }
    }
    return message;
  }

  return {
    encode,
    decode,
    wireType: LENGTH_DELIMITED,
    read: reader => decode(reader.bytes()),
    write: (writer, message) => writer.bytes(encode(message)),
  };
}
