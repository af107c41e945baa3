import {parseBanAddress} from '../../../src/mumble/admin/banAddress';
import {hasPermission, PERMISSIONS} from '../../../src/mumble/permissions';
import {encodeVoicePacket} from '../../../src/mumble/wire/voicePacket';
import {deriveBytes, deriveHex} from '../digest';
import {createAclEntry, createGroup, getPermissions} from './acl';

const MIN_HASHED_DESCRIPTION_LENGTH = 128;
const DEFAULT_ROOT_ACLS = [
  {group: 'admin', grant: PERMISSIONS.write},
  {group: 'auth', grant: PERMISSIONS.makeTemporaryChannel},
  {group: 'all', grant: PERMISSIONS.selfRegister, applySubs: false},
];

export const formatServerTime = () => new Date().toISOString().slice(0, 19);

export function describeChannel({
  id,
  parentChannel,
  name,
  description,
  position,
  maxUsers,
  temporary,
}) {
  const isHashed = description.length >= MIN_HASHED_DESCRIPTION_LENGTH;
  return {
    channelId: id,
    parent: parentChannel?.id,
    name,
    position,
    maxUsers,
    temporary,
    ...(isHashed
      ? {descriptionHash: deriveBytes(description, 20)}
      : {description}),
  };
}

/**
 * The state of one in-process Mumble server. A user has the fields of a UserState message, and
 * a `connection` unless it is a simulated rider.
 */
export default class FakeServer {
  constructor(scenario) {
    const {
      rootAcls = DEFAULT_ROOT_ACLS,
      rootGroups = [{name: 'admin'}],
      channels = [],
      riders = [],
      offlineRegistrations = [],
      bans = [],
      ...settings
    } = scenario;
    Object.assign(this, {
      port: 64738,
      latencyMs: 10,
      maxUserCount: 50,
      maxBandwidth: 72000,
      welcomeText: '',
      ...settings,
    });
    this.channels = new Map();
    this.users = new Map();
    this.connections = new Set();
    this.nextSession = 1;
    this.certificateCount = 0;
    this.faults = {
      connectErrorCode: null,
      loginRefusal: null,
      denialReason: null,
      isUdpBlocked: false,
      extraLatencyMs: 0,
    };
    this.bans = bans.map(ban => ({...ban, ...parseBanAddress(ban.address)}));
    this.registrations = [...riders, ...offlineRegistrations]
      .filter(({userId}) => userId !== undefined)
      .map(({userId, name, hash}) => ({
        userId,
        name,
        hash,
        lastSeen: formatServerTime(),
      }));

    this.changeCertificate();
    this.addChannel({
      id: 0,
      name: this.name,
      parent: null,
      acls: rootAcls,
      groups: rootGroups,
    });
    channels.forEach(channel => this.addChannel(channel));
    riders.forEach(rider => this.addRider(rider));
  }

  changeCertificate() {
    this.fingerprint = deriveHex(`${++this.certificateCount} ${this.host}`, 32);
  }

  addChannel({parent = 0, acls = [], groups = [], ...fields}) {
    const channel = {
      description: '',
      inheritAcls: true,
      ...fields,
      parentChannel: this.channels.get(parent),
      acls: acls.map(createAclEntry),
      groups: groups.map(createGroup),
    };
    this.channels.set(channel.id, channel);
    this.broadcast('ChannelState', describeChannel(channel));
    return channel;
  }

  removeChannel(channel) {
    this.getChildren(channel).forEach(child => this.removeChannel(child));
    this.getOccupants(channel.id).forEach(user =>
      this.updateUser(user, {channelId: channel.parentChannel.id}),
    );
    if (this.channels.delete(channel.id)) {
      this.broadcast('ChannelRemove', {channelId: channel.id});
    }
  }

  getChildren(channel) {
    return [...this.channels.values()].filter(
      other => other.parentChannel === channel,
    );
  }

  getOccupants(channelId) {
    return [...this.users.values()].filter(
      user => user.channelId === channelId,
    );
  }

  findUser(name) {
    return [...this.users.values()].find(
      user => user.name.toLowerCase() === name.toLowerCase(),
    );
  }

  getClientUsers() {
    return [...this.connections].map(({user}) => user).filter(Boolean);
  }

  addRider(fields) {
    return this.addUser({
      address: `203.0.113.${this.nextSession % 256}`,
      hash: deriveHex(fields.name, 20),
      ...fields,
    });
  }

  addUser(fields) {
    const user = {
      channelId: 0,
      tokens: [],
      ...fields,
      session: this.nextSession++,
    };
    this.broadcast('UserState', user);
    this.users.set(user.session, user);
    return user;
  }

  updateUser(user, changes, actor) {
    const previousChannelId = user.channelId;
    Object.assign(user, changes);
    if (changes.channelId !== undefined) {
      user.suppress = !this.hasPermission(
        user,
        user.channelId,
        PERMISSIONS.speak,
      );
    }
    this.broadcast('UserState', {
      ...changes,
      session: user.session,
      actor: actor?.session,
    });
    this.removeIfAbandoned(previousChannelId);
  }

  /** `notice` holds the UserRemove fields of a kick, a ban or a replacement. */
  removeUser(user, notice = {}) {
    if (this.users.delete(user.session)) {
      this.broadcast('UserRemove', {...notice, session: user.session});
      user.connection?.close();
      this.removeIfAbandoned(user.channelId);
    }
  }

  banUser(user, {reason, actor}) {
    this.bans.push({
      ...parseBanAddress(user.address),
      name: user.name,
      hash: user.hash,
      reason,
      start: formatServerTime(),
    });
    this.removeUser(user, {reason, actor, ban: true});
  }

  removeIfAbandoned(channelId) {
    const channel = this.channels.get(channelId);
    if (channel?.temporary && this.getOccupants(channelId).length === 0) {
      this.removeChannel(channel);
    }
  }

  hasPermission(user, channelId, permission) {
    return hasPermission(
      getPermissions(user, this.channels.get(channelId)),
      permission,
    );
  }

  flushPermissions() {
    this.getClientUsers().forEach(user =>
      user.connection.sendPermissions(user.channelId, {flush: true}),
    );
  }

  broadcast(name, message) {
    this.getClientUsers().forEach(user => user.connection.send(name, message));
  }

  relayVoice(speaker, {frameNumber, opusData, isTerminator}) {
    if (speaker.mute || speaker.selfMute || speaker.suppress) {
      return;
    }
    const packet = encodeVoicePacket({
      session: speaker.session,
      frameNumber,
      opusData,
      isTerminator,
    });
    this.getClientUsers()
      .filter(
        user =>
          user !== speaker &&
          user.channelId === speaker.channelId &&
          !user.selfDeaf &&
          !user.deaf,
      )
      .forEach(user => user.connection.sendVoice(packet));
  }
}
