// Each function applies one user's change to a freshly read ACL and returns the result.

import CodedError from '../../utils/CodedError';
import {createNotFoundError} from '../errors';
import {getEntryIdentity} from './aclModel';
import {replaceChannelPassword} from './channelPassword';

const hasSameRules = (a, b) => a.grant === b.grant && a.deny === b.deny;

/**
 * Finds `entry`, which comes from an earlier read. Among several entries with its subject and
 * scope only an unchanged one counts, since another admin may have reordered them.
 */
function requireEntry(acl, entry) {
  const candidates = acl.entries.filter(
    other =>
      !other.isInherited && getEntryIdentity(other) === getEntryIdentity(entry),
  );
  const unchanged = candidates.filter(other => hasSameRules(other, entry));
  const isUnambiguous = candidates.length === 1 && !entry.hasDuplicates;
  const current =
    unchanged.find(other => other.key === entry.key) ??
    unchanged[0] ??
    (isUnambiguous ? candidates[0] : null);
  if (!current) {
    throw createNotFoundError('aclEntry', entry.key);
  }
  return current;
}

function requireGroup(acl, name) {
  const group = acl.groups.find(other => other.name === name);
  if (!group) {
    throw createNotFoundError('group', name);
  }
  return group;
}

const replaceItem = (items, item, changes) =>
  items.map(other => (other === item ? {...item, ...changes} : other));

/** Applies to `current` only the bits in which `edited` differs from `original`. */
function mergeBits(current, original, edited = original) {
  const changedBits = original ^ edited;
  return (current & ~changedBits) | (edited & changedBits);
}

export function addAclEntry(
  acl,
  {
    userId = null,
    group = null,
    appliesHere = true,
    appliesToSubchannels = true,
    grant = 0,
    deny = 0,
  },
) {
  const entry = {userId, group, appliesHere, appliesToSubchannels, grant, deny};
  return {...acl, entries: [...acl.entries, entry]};
}

export function updateAclEntry(acl, entry, changes) {
  const current = requireEntry(acl, entry);
  const hasNewSubject = 'userId' in changes || 'group' in changes;
  const {userId = null, group = null} = hasNewSubject ? changes : current;
  return {
    ...acl,
    entries: replaceItem(acl.entries, current, {
      userId,
      group,
      appliesHere: changes.appliesHere ?? current.appliesHere,
      appliesToSubchannels:
        changes.appliesToSubchannels ?? current.appliesToSubchannels,
      grant: mergeBits(current.grant, entry.grant, changes.grant),
      deny: mergeBits(current.deny, entry.deny, changes.deny),
    }),
  };
}

export function removeAclEntry(acl, entry) {
  const current = requireEntry(acl, entry);
  return {...acl, entries: acl.entries.filter(other => other !== current)};
}

/** Moves an entry among the channel's own by `offset` positions. Later entries win. */
export function moveAclEntry(acl, entry, offset) {
  const current = requireEntry(acl, entry);
  const entries = acl.entries.filter(other => !other.isInherited);
  const index = entries.indexOf(current);
  entries.splice(index, 1);
  entries.splice(Math.max(0, index + offset), 0, current);
  return {...acl, entries};
}

export function setAclInheritance(acl, inheritsEntries) {
  return {...acl, inheritsEntries};
}

export function setChannelPassword(acl, password) {
  return {
    ...acl,
    entries: replaceChannelPassword(acl.entries, password?.trim()),
  };
}

/** Group names are lowercase, as in the desktop client. */
export function addGroup(acl, groupName) {
  const name = groupName.trim().toLowerCase();
  if (acl.groups.some(group => group.name === name)) {
    throw new CodedError('alreadyExists', `group ${name} already exists`);
  }
  const group = {
    name,
    inheritsMembers: true,
    isInheritable: true,
    members: [],
    excludedMembers: [],
  };
  return {...acl, groups: [...acl.groups, group]};
}

export function updateGroup(acl, name, {inheritsMembers, isInheritable}) {
  const group = requireGroup(acl, name);
  return {
    ...acl,
    groups: replaceItem(acl.groups, group, {
      inheritsMembers: inheritsMembers ?? group.inheritsMembers,
      isInheritable: isInheritable ?? group.isInheritable,
    }),
  };
}

/** For an inherited group this removes only the channel's own changes to it. */
export function removeGroup(acl, name) {
  return {...acl, groups: acl.groups.filter(group => group.name !== name)};
}

/** A member who is inherited from a parent channel is removed by an exclusion. */
function setMembership(acl, name, userId, isMember) {
  const group = requireGroup(acl, name);
  const isInherited =
    group.inheritsMembers &&
    group.inheritedMembers.some(({id}) => id === userId);
  const setListed = (members, isListed) => {
    const others = members.filter(({id}) => id !== userId);
    return isListed ? [...others, {id: userId}] : others;
  };
  return {
    ...acl,
    groups: replaceItem(acl.groups, group, {
      members: setListed(group.members, isMember && !isInherited),
      excludedMembers: setListed(
        group.excludedMembers,
        !isMember && isInherited,
      ),
    }),
  };
}

export const addGroupMember = (acl, name, userId) =>
  setMembership(acl, name, userId, true);

export const removeGroupMember = (acl, name, userId) =>
  setMembership(acl, name, userId, false);
