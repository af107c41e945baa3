// A channel password is a pair of entries, written as the desktop client writes them:
// one denies everybody, and the next grants the same to holders of the token.

import {hasPermission, PERMISSIONS} from '../permissions';

export const TOKEN_PREFIX = '#';
const PASSWORD_PERMISSIONS =
  PERMISSIONS.enter |
  PERMISSIONS.speak |
  PERMISSIONS.whisper |
  PERMISSIONS.textMessage |
  PERMISSIONS.linkChannel |
  PERMISSIONS.traverse;

const isLocal = entry => !entry.isInherited && entry.appliesHere;

const findTokenEntry = entries =>
  entries.find(
    entry =>
      isLocal(entry) &&
      entry.group?.startsWith(TOKEN_PREFIX) &&
      hasPermission(entry.grant, PERMISSIONS.enter),
  );

const isPasswordDenial = entry =>
  isLocal(entry) &&
  entry.group === 'all' &&
  entry.grant === 0 &&
  (entry.deny & ~PERMISSIONS.listen) === PASSWORD_PERMISSIONS;

export function getChannelPassword(entries) {
  return findTokenEntry(entries)?.group.slice(TOKEN_PREFIX.length) ?? null;
}

/** Returns the entries with `password` set or replaced, or removed if it is empty. */
export function replaceChannelPassword(entries, password) {
  const tokenEntry = findTokenEntry(entries);
  if (!password) {
    return entries.filter(
      entry => entry !== tokenEntry && !(tokenEntry && isPasswordDenial(entry)),
    );
  }
  const group = TOKEN_PREFIX + password;
  if (tokenEntry) {
    return entries.map(entry =>
      entry === tokenEntry ? {...entry, group} : entry,
    );
  }
  const scope = {appliesHere: true, appliesToSubchannels: false};
  return [
    ...entries,
    {...scope, group: 'all', grant: 0, deny: PASSWORD_PERMISSIONS},
    {...scope, group, grant: PASSWORD_PERMISSIONS, deny: 0},
  ];
}
