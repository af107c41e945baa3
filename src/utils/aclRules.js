import {TOKEN_PREFIX} from '../mumble/admin/channelPassword';
import {hasPermission, PERMISSIONS} from '../mumble/permissions';
import CodedError from './CodedError';
import compareNames from './compareNames';

/** The built-in groups that the editor offers. */
export const BUILT_IN_GROUPS = ['all', 'auth', 'in', 'out'];

export const PERMISSION_SECTIONS = {
  talking: ['traverse', 'enter', 'speak', 'listen', 'whisper', 'textMessage'],
  moderating: ['muteDeafen', 'move'],
  channels: ['makeTemporaryChannel', 'makeChannel', 'linkChannel', 'write'],
  server: ['selfRegister', 'register', 'kick', 'ban', 'resetUserContent'],
};

export const SCOPES = {
  here: {appliesHere: true, appliesToSubchannels: false},
  below: {appliesHere: false, appliesToSubchannels: true},
  both: {appliesHere: true, appliesToSubchannels: true},
};

export function getScopeName({appliesHere, appliesToSubchannels}) {
  if (appliesHere) {
    return appliesToSubchannels ? 'both' : 'here';
  }
  return appliesToSubchannels ? 'below' : 'nowhere';
}

/** Returns 'allow', 'inherit' or 'deny'. Within one entry, deny beats grant. */
export function getPermissionState({grant, deny}, permissionName) {
  if (hasPermission(deny, PERMISSIONS[permissionName])) {
    return 'deny';
  }
  return hasPermission(grant, PERMISSIONS[permissionName])
    ? 'allow'
    : 'inherit';
}

/** Returns `entry` with one permission changed. Bits that the editor does not show are kept. */
export function setPermissionState(entry, permissionName, state) {
  const bit = PERMISSIONS[permissionName];
  return {
    ...entry,
    grant: state === 'allow' ? entry.grant | bit : entry.grant & ~bit,
    deny: state === 'deny' ? entry.deny | bit : entry.deny & ~bit,
  };
}

export function getPermissionNames(entry, state) {
  return Object.values(PERMISSION_SECTIONS)
    .flat()
    .filter(name => getPermissionState(entry, name) === state);
}

/** Returns only what differs, so that saving keeps another admin's change to the rest. */
export function getEntryChanges(original, edited) {
  const {userId, group, appliesHere, appliesToSubchannels} = edited;
  const hasNewSubject = userId !== original.userId || group !== original.group;
  const hasNewScope = getScopeName(edited) !== getScopeName(original);
  const hasNewMasks =
    edited.grant !== original.grant || edited.deny !== original.deny;
  return {
    ...(hasNewSubject && {userId, group}),
    ...(hasNewScope && {appliesHere, appliesToSubchannels}),
    ...(hasNewMasks && {grant: edited.grant, deny: edited.deny}),
  };
}

/** Classifies whom an entry applies to as `{type, name}`. */
export function getSubject({userId, userName, group}) {
  if (userId !== null) {
    return {type: 'user', name: userName ?? `#${userId}`};
  }
  if (BUILT_IN_GROUPS.includes(group)) {
    return {type: group};
  }
  if (group.startsWith(TOKEN_PREFIX)) {
    return {type: 'token', name: group.slice(TOKEN_PREFIX.length)};
  }
  const isExpression = /^[!~$]|^(sub(,|$)|strong$|none$)/.test(group);
  return {type: isExpression ? 'expression' : 'group', name: group};
}

/** Returns a group's effective members, each `{id, name, isInherited}`. */
export function getGroupMembers(group) {
  const inheritedMembers = group.inheritsMembers ? group.inheritedMembers : [];
  const membersById = new Map([
    ...inheritedMembers.map(user => [user.id, {...user, isInherited: true}]),
    ...group.members.map(user => [user.id, {...user, isInherited: false}]),
  ]);
  group.excludedMembers.forEach(user => membersById.delete(user.id));
  return [...membersById.values()]
    .map(user => ({...user, name: user.name ?? `#${user.id}`}))
    .sort(compareNames);
}

/** Returns `name`, or throws `reservedGroupName` where a rule would read it as something else. */
export function requireGroupName(name) {
  if (getSubject({userId: null, group: name.toLowerCase()}).type !== 'group') {
    throw new CodedError('reservedGroupName', `group name ${name} is reserved`);
  }
  return name;
}
