// Converts between the ACL message and the model that screens show and aclChanges.js edits.

import {getChannelPassword} from './channelPassword';

/** Entries have no identifier on the server, so one is known by its subject and scope. */
export function getEntryIdentity(entry) {
  return JSON.stringify([
    entry.isInherited,
    entry.userId,
    entry.group,
    entry.appliesHere,
    entry.appliesToSubchannels,
  ]);
}

function addKeys(entries) {
  const counts = new Map();
  const keys = entries.map(entry => {
    const identity = getEntryIdentity(entry);
    counts.set(identity, (counts.get(identity) ?? 0) + 1);
    return identity + counts.get(identity);
  });
  return entries.map((entry, index) => ({
    ...entry,
    key: keys[index],
    hasDuplicates: counts.get(getEntryIdentity(entry)) > 1,
  }));
}

/** The second argument is the QueryUsers message that follows the ACL. Absent flags default to true. */
export function decodeAcl(message, {ids = [], names = []} = {}) {
  const namesById = new Map(ids.map((id, index) => [id, names[index]]));
  const describeMembers = (memberIds = []) =>
    memberIds.map(id => ({id, name: namesById.get(id) ?? null}));

  const inheritsEntries = message.inheritAcls ?? true;
  // The server lists the parents' entries even where they do not apply.
  const applicableEntries = (message.acls ?? []).filter(
    entry => inheritsEntries || entry.inherited === false,
  );
  const entries = addKeys(
    applicableEntries.map(entry => ({
      isInherited: entry.inherited ?? true,
      userId: entry.userId ?? null,
      userName: namesById.get(entry.userId) ?? null,
      group: entry.userId === undefined ? (entry.group ?? '') : null,
      appliesHere: entry.applyHere ?? true,
      appliesToSubchannels: entry.applySubs ?? true,
      grant: entry.grant ?? 0,
      deny: entry.deny ?? 0,
      unknownFields: entry.unknownFields,
    })),
  );
  const groups = (message.groups ?? [])
    .map(group => ({
      name: group.name ?? '',
      isInherited: group.inherited ?? true,
      inheritsMembers: group.inherit ?? true,
      isInheritable: group.inheritable ?? true,
      members: describeMembers(group.add),
      excludedMembers: describeMembers(group.remove),
      inheritedMembers: describeMembers(group.inheritedMembers),
      unknownFields: group.unknownFields,
    }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));

  return {
    channelId: message.channelId,
    inheritsEntries,
    entries,
    groups,
    password: getChannelPassword(entries),
    unknownFields: message.unknownFields,
  };
}

function isPurelyInherited(group) {
  return (
    group.isInherited &&
    group.inheritsMembers &&
    group.isInheritable &&
    group.members.length === 0 &&
    group.excludedMembers.length === 0
  );
}

const getIds = members => members.map(({id}) => id).sort((a, b) => a - b);

/** Omits what is inherited, which the server would otherwise store as local copies. */
export function encodeAcl(acl) {
  return {
    channelId: acl.channelId,
    inheritAcls: acl.inheritsEntries,
    acls: acl.entries
      .filter(entry => !entry.isInherited)
      .map(entry => ({
        inherited: false,
        userId: entry.userId,
        group: entry.group,
        applyHere: entry.appliesHere,
        applySubs: entry.appliesToSubchannels,
        grant: entry.grant,
        deny: entry.deny,
        unknownFields: entry.unknownFields,
      })),
    groups: acl.groups
      .filter(group => !isPurelyInherited(group))
      .map(group => ({
        name: group.name,
        inherit: group.inheritsMembers,
        inheritable: group.isInheritable,
        add: getIds(group.members),
        remove: getIds(group.excludedMembers),
        unknownFields: group.unknownFields,
      })),
    unknownFields: acl.unknownFields,
  };
}
