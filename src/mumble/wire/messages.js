import {encodeFrame} from './framing';
import {
  bool,
  bytes,
  defineMessage,
  int32,
  repeated,
  string,
  uint32,
  uint64,
} from './protobuf';

// The server replaces these lists on write, so nothing that it sent may be lost.
const defineListMessage = definitions =>
  defineMessage(definitions, {keepsUnknownFields: true});

const BanEntry = defineListMessage({
  address: [1, bytes],
  mask: [2, uint32],
  name: [3, string],
  hash: [4, string],
  reason: [5, string],
  start: [6, string],
  duration: [7, uint32],
});

const ChannelGroup = defineListMessage({
  name: [1, string],
  inherited: [2, bool],
  inherit: [3, bool],
  inheritable: [4, bool],
  add: [5, repeated(uint32)],
  remove: [6, repeated(uint32)],
  inheritedMembers: [7, repeated(uint32)],
});

const AclEntry = defineListMessage({
  applyHere: [1, bool],
  applySubs: [2, bool],
  inherited: [3, bool],
  userId: [4, uint32],
  group: [5, string],
  grant: [6, uint32],
  deny: [7, uint32],
});

const RegisteredUser = defineMessage({
  userId: [1, uint32],
  name: [2, string],
  lastSeen: [3, string],
});

/** The payload of a UDPTunnel frame is a voice packet, not protobuf. */
const RawPayload = {encode: payload => payload, decode: payload => payload};

/** Message name → [frame type, codec]. Only the fields that the app uses are listed. */
const MESSAGES = {
  Version: [0, defineMessage({version: [1, uint32], release: [2, string]})],
  UDPTunnel: [1, RawPayload],
  Authenticate: [
    2,
    defineMessage({
      username: [1, string],
      password: [2, string],
      tokens: [3, repeated(string)],
      opus: [5, bool],
    }),
  ],
  Ping: [
    3,
    defineMessage({
      timestamp: [1, uint64],
      good: [2, uint32],
      late: [3, uint32],
      lost: [4, uint32],
      resync: [5, uint32],
    }),
  ],
  Reject: [4, defineMessage({type: [1, uint32], reason: [2, string]})],
  ServerSync: [
    5,
    defineMessage({
      session: [1, uint32],
      maxBandwidth: [2, uint32],
      welcomeText: [3, string],
      permissions: [4, uint64],
    }),
  ],
  ChannelRemove: [6, defineMessage({channelId: [1, uint32]})],
  ChannelState: [
    7,
    defineMessage({
      channelId: [1, uint32],
      parent: [2, uint32],
      name: [3, string],
      description: [5, string],
      temporary: [8, bool],
      position: [9, int32],
      descriptionHash: [10, bytes],
      maxUsers: [11, uint32],
      canEnter: [13, bool],
    }),
  ],
  UserRemove: [
    8,
    defineMessage({
      session: [1, uint32],
      actor: [2, uint32],
      reason: [3, string],
      ban: [4, bool],
    }),
  ],
  UserState: [
    9,
    defineMessage({
      session: [1, uint32],
      actor: [2, uint32],
      name: [3, string],
      userId: [4, uint32],
      channelId: [5, uint32],
      mute: [6, bool],
      deaf: [7, bool],
      selfMute: [9, bool],
      selfDeaf: [10, bool],
      hash: [15, string],
    }),
  ],
  BanList: [
    10,
    defineListMessage({bans: [1, repeated(BanEntry)], query: [2, bool]}),
  ],
  PermissionDenied: [
    12,
    defineMessage({
      permission: [1, uint32],
      channelId: [2, uint32],
      reason: [4, string],
      type: [5, uint32],
      name: [6, string],
    }),
  ],
  ACL: [
    13,
    defineListMessage({
      channelId: [1, uint32],
      inheritAcls: [2, bool],
      groups: [3, repeated(ChannelGroup)],
      acls: [4, repeated(AclEntry)],
      query: [5, bool],
    }),
  ],
  QueryUsers: [
    14,
    defineMessage({ids: [1, repeated(uint32)], names: [2, repeated(string)]}),
  ],
  CryptSetup: [
    15,
    defineMessage({
      key: [1, bytes],
      clientNonce: [2, bytes],
      serverNonce: [3, bytes],
    }),
  ],
  UserList: [18, defineMessage({users: [1, repeated(RegisteredUser)]})],
  PermissionQuery: [
    20,
    defineMessage({
      channelId: [1, uint32],
      permissions: [2, uint32],
      flush: [3, bool],
    }),
  ],
  CodecVersion: [21, defineMessage({opus: [4, bool]})],
  RequestBlob: [23, defineMessage({channelDescription: [3, repeated(uint32)]})],
  ServerConfig: [24, defineMessage({maxBandwidth: [1, uint32]})],
};

const NAMES_BY_FRAME_TYPE = new Map(
  Object.entries(MESSAGES).map(([name, [frameType]]) => [frameType, name]),
);

/** Returns the complete frame for a message. */
export function encodeMessage(name, message) {
  const [frameType, codec] = MESSAGES[name];
  return encodeFrame(frameType, codec.encode(message));
}

/** Returns `{name, message}`, or null for a type that the app ignores. Throws on a malformed payload. */
export function decodeMessage({type, payload}) {
  const name = NAMES_BY_FRAME_TYPE.get(type);
  return name ? {name, message: MESSAGES[name][1].decode(payload)} : null;
}
