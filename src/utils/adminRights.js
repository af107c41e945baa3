import {ROOT_CHANNEL_ID} from '../mumble/constants';
import {hasPermission, PERMISSIONS} from '../mumble/permissions';

// These mirror the server's checks, so that only actions it will accept are offered.

const isGranted = (session, channelId, permission) =>
  session.state === 'connected' &&
  hasPermission(session.channels.get(channelId)?.permissions, permission);

export function getServerRights(session) {
  const isGrantedAtRoot = permission =>
    isGranted(session, ROOT_CHANNEL_ID, permission);
  return {
    canManageChannels: [...session.channels.keys()].some(id =>
      isGranted(session, id, PERMISSIONS.write | PERMISSIONS.makeChannel),
    ),
    canEditAccess: isGrantedAtRoot(PERMISSIONS.write),
    canManageRegistrations: isGrantedAtRoot(PERMISSIONS.register),
    canManageBans: isGrantedAtRoot(PERMISSIONS.ban),
  };
}

export function getChannelRights(session, channelId) {
  const channel = session.channels.get(channelId);
  const isGrantedHere = permission => isGranted(session, channelId, permission);
  const canEdit = isGrantedHere(PERMISSIONS.write);
  const canCreatePermanent = isGrantedHere(PERMISSIONS.makeChannel);
  const canCreateTemporary = isGrantedHere(PERMISSIONS.makeTemporaryChannel);
  return {
    canCreate:
      (canCreatePermanent || canCreateTemporary) && !channel.isTemporary,
    canCreatePermanent,
    canCreateTemporary,
    canEdit,
    canDelete: canEdit && channelId !== ROOT_CHANNEL_ID,
    canEditAccess:
      canEdit || isGranted(session, channel?.parentId, PERMISSIONS.write),
  };
}

export function getUserRights(session, user) {
  const isSelf = user.session === session.ownSession;
  const isGrantedAtRoot = permission =>
    isGranted(session, ROOT_CHANNEL_ID, permission);
  const isGrantedInChannel = permission =>
    isGranted(session, user.channelId, permission);
  return {
    isSelf,
    canRegister:
      user.registeredId === null &&
      isGrantedAtRoot(isSelf ? PERMISSIONS.selfRegister : PERMISSIONS.register),
    canMove: !isSelf && isGrantedInChannel(PERMISSIONS.move),
    canMute:
      (!isSelf || user.serverMute) &&
      isGrantedInChannel(PERMISSIONS.muteDeafen),
    canKick: !isSelf && isGrantedAtRoot(PERMISSIONS.kick | PERMISSIONS.ban),
    canBan: !isSelf && isGrantedAtRoot(PERMISSIONS.ban),
  };
}

/** Returns the users, the own one included, that can be moved into `channelId`. */
export function getGatherableUsers(session, channelId) {
  if (!isGranted(session, channelId, PERMISSIONS.move)) {
    return [];
  }
  return [...session.users.values()].filter(
    user =>
      user.channelId !== channelId &&
      isGranted(session, user.channelId, PERMISSIONS.move),
  );
}

/** Whether a channel, whose `id` is undefined while it is new, may be placed inside `parentId`. */
export function canHoldChannel(session, parentId, {id, isTemporary}) {
  let ancestor = session.channels.get(parentId);
  while (ancestor && ancestor.id !== id) {
    ancestor = session.channels.get(ancestor.parentId);
  }
  const rights = getChannelRights(session, parentId);
  const hasRight = isTemporary
    ? rights.canCreateTemporary
    : rights.canCreatePermanent;
  return !ancestor && rights.canCreate && hasRight;
}
