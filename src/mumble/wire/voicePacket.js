// The voice packet format of protocol 1.4, which newer servers convert to and from.

import {encodeVarint, readVarint} from './varint';

const PING_TYPE = 1;
const OPUS_TYPE = 4;
const TERMINATOR_FLAG = 0x2000;
const LENGTH_MASK = 0x1fff;

/** `target` 0 is the current channel. Only a server writes `session`. */
export function encodeVoicePacket({
  target = 0,
  session,
  frameNumber,
  opusData,
  isTerminator,
}) {
  const header = [(OPUS_TYPE << 5) | target].concat(
    session === undefined ? [] : encodeVarint(session),
    encodeVarint(frameNumber),
    encodeVarint(opusData.length | (isTerminator ? TERMINATOR_FLAG : 0)),
  );
  const packet = new Uint8Array(header.length + opusData.length);
  packet.set(header);
  packet.set(opusData, header.length);
  return packet;
}

export function encodePingPacket(timestamp) {
  return Uint8Array.from([PING_TYPE << 5, ...encodeVarint(timestamp)]);
}

/**
 * Returns `{type: 'ping', timestamp}`, `{type: 'voice', ...}`, or null for a malformed packet
 * or an obsolete codec. Packets from a server have a session; those from a client do not.
 */
export function decodePacket(packet, hasSession = true) {
  const type = packet[0] >> 5;
  const cursor = {offset: 1};
  if (type === PING_TYPE) {
    const timestamp = readVarint(packet, cursor);
    return Number.isNaN(timestamp) ? null : {type: 'ping', timestamp};
  }
  if (type !== OPUS_TYPE) {
    return null;
  }
  const session = hasSession ? readVarint(packet, cursor) : null;
  const frameNumber = readVarint(packet, cursor);
  const lengthField = readVarint(packet, cursor);
  const end = cursor.offset + (lengthField & LENGTH_MASK);
  if (
    Number.isNaN(session + frameNumber + lengthField) ||
    end > packet.length
  ) {
    return null;
  }
  return {
    type: 'voice',
    target: packet[0] & 0x1f,
    session,
    frameNumber,
    opusData: packet.subarray(cursor.offset, end),
    isTerminator: (lengthField & TERMINATOR_FLAG) !== 0,
  };
}
