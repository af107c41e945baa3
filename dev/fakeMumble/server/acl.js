import {PERMISSIONS} from '../../../src/mumble/permissions';

const P = PERMISSIONS;
const DEFAULT_PERMISSIONS =
  P.traverse | P.enter | P.speak | P.whisper | P.textMessage;
const ROOT_PERMISSIONS = P.kick | P.ban | P.register | P.selfRegister;
const IMPLIED_BY_WRITE =
  P.traverse |
  P.enter |
  P.muteDeafen |
  P.move |
  P.makeChannel |
  P.linkChannel |
  P.textMessage |
  P.makeTemporaryChannel |
  ROOT_PERMISSIONS;

export const createAclEntry = fields => ({
  applyHere: true,
  applySubs: true,
  ...fields,
});
export const createGroup = fields => ({
  inherit: true,
  inheritable: true,
  add: [],
  remove: [],
  ...fields,
});

const findGroup = (channel, name) =>
  channel.groups.find(group => group.name === name);

function getInheritedMembers(channel, name) {
  const parent = channel.parentChannel;
  return parent && findGroup(parent, name)?.inheritable !== false
    ? getMembers(parent, name)
    : [];
}

function getMembers(channel, name) {
  const group = findGroup(channel, name) ?? createGroup();
  const inherited = group.inherit ? getInheritedMembers(channel, name) : [];
  return [...new Set([...inherited, ...group.add])].filter(
    id => !group.remove.includes(id),
  );
}

function matchesEntry(user, channel, {userId, group}) {
  if (group === undefined) {
    return userId === user.userId;
  }
  if (group.startsWith('#')) {
    return user.tokens.some(
      token => `#${token}`.toLowerCase() === group.toLowerCase(),
    );
  }
  const builtInGroups = {
    all: true,
    auth: user.userId !== undefined,
    in: user.channelId === channel.id,
    out: user.channelId !== channel.id,
  };
  return (
    builtInGroups[group] ?? getMembers(channel, group).includes(user.userId)
  );
}

function getInheritedEntries(channel) {
  const parent = channel.parentChannel;
  return parent && channel.inheritAcls
    ? [
        ...getInheritedEntries(parent),
        ...parent.acls.filter(entry => entry.applySubs),
      ]
    : [];
}

export function getPermissions(user, channel) {
  const granted = [
    ...getInheritedEntries(channel),
    ...channel.acls.filter(entry => entry.applyHere),
  ]
    .filter(entry => matchesEntry(user, channel, entry))
    .reduce(
      (mask, {grant, deny}) => (mask | grant) & ~deny,
      DEFAULT_PERMISSIONS,
    );
  const expanded = granted & P.write ? granted | IMPLIED_BY_WRITE : granted;
  return channel.parentChannel ? expanded & ~ROOT_PERMISSIONS : expanded;
}

function getInheritedGroupNames({parentChannel: parent}) {
  return parent
    ? [
        ...getInheritedGroupNames(parent),
        ...parent.groups.map(({name}) => name),
      ].filter(name => findGroup(parent, name)?.inheritable !== false)
    : [];
}

/** Returns the ACL message for a query. */
export function describeAcl(channel) {
  const inheritedNames = getInheritedGroupNames(channel);
  const names = new Set([
    ...inheritedNames,
    ...channel.groups.map(({name}) => name),
  ]);
  return {
    channelId: channel.id,
    inheritAcls: channel.inheritAcls,
    acls: [
      ...getInheritedEntries(channel).map(entry => ({
        ...entry,
        inherited: true,
      })),
      ...channel.acls.map(entry => ({...entry, inherited: false})),
    ],
    groups: [...names].map(name => ({
      ...createGroup({name, ...findGroup(channel, name)}),
      inherited: inheritedNames.includes(name),
      inheritedMembers: getInheritedMembers(channel, name),
    })),
  };
}
