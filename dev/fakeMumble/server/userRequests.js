import {PERMISSIONS} from '../../../src/mumble/permissions';
import {UNREGISTERED_USER_ID} from '../../../src/mumble/state/UserTable';
import {sendUserNames} from './channelRequests';
import {Denial, requirePermission} from './denials';
import {formatServerTime} from './FakeServer';
import {USERNAME_PATTERN} from './login';

function checkMove(connection, target, channelId) {
  const {server, user} = connection;
  if (target !== user) {
    requirePermission(connection, target.channelId, PERMISSIONS.move);
  }
  if (!server.hasPermission(user, channelId, PERMISSIONS.move)) {
    requirePermission({server, user: target}, channelId, PERMISSIONS.enter);
  }
  const {maxUsers} = server.channels.get(channelId);
  const isFull =
    maxUsers > 0 && server.getOccupants(channelId).length >= maxUsers;
  if (isFull && !server.hasPermission(user, channelId, PERMISSIONS.write)) {
    throw new Denial('channelFull');
  }
}

function registerUser(connection, target) {
  const {server, user} = connection;
  requirePermission(
    connection,
    0,
    target === user ? PERMISSIONS.selfRegister : PERMISSIONS.register,
  );
  if (!target.hash) {
    throw new Denial('missingCertificate');
  }
  const userId =
    Math.max(0, ...server.registrations.map(other => other.userId)) + 1;
  server.registrations.push({
    userId,
    name: target.name,
    hash: target.hash,
    lastSeen: formatServerTime(),
  });
  return userId;
}

function changeRegistration(server, {userId, name}) {
  const registration = server.registrations.find(
    other => other.userId === userId,
  );
  const user = [...server.users.values()].find(
    other => other.userId === userId,
  );
  if (name === undefined) {
    server.registrations = server.registrations.filter(
      other => other !== registration,
    );
    if (user) {
      server.updateUser(user, {userId: UNREGISTERED_USER_ID});
      user.userId = undefined;
    }
  } else if (!USERNAME_PATTERN.test(name)) {
    throw new Denial('userName', {name});
  } else if (
    registration &&
    !server.registrations.some(other => other.name === name)
  ) {
    registration.name = name;
    if (user) {
      server.updateUser(user, {name});
    }
  }
}

export const userRequests = {
  Authenticate(connection, {tokens = []}) {
    connection.user.tokens = tokens;
    connection.sendPermissions(connection.user.channelId, {flush: true});
  },

  UserState(connection, {session, ...changes}) {
    const {server, user} = connection;
    const target = server.users.get(session);
    if (
      !target ||
      (target === user && !connection.takeMessageToken()) ||
      changes.channelId === target.channelId
    ) {
      return;
    }
    if (changes.channelId !== undefined) {
      checkMove(connection, target, changes.channelId);
    }
    if (changes.mute !== undefined) {
      requirePermission(connection, target.channelId, PERMISSIONS.muteDeafen);
    }
    if (changes.userId !== undefined) {
      changes.userId = registerUser(connection, target);
    }
    server.updateUser(target, changes, user);
  },

  UserRemove(connection, {session, reason, ban}) {
    const {server, user} = connection;
    const target = server.users.get(session);
    requirePermission(
      connection,
      0,
      ban ? PERMISSIONS.ban : PERMISSIONS.kick | PERMISSIONS.ban,
    );
    if (target && ban) {
      server.banUser(target, {reason, actor: user.session});
    } else if (target) {
      server.removeUser(target, {reason, actor: user.session});
    }
  },

  BanList(connection, {query, bans = []}) {
    requirePermission(connection, 0, PERMISSIONS.ban);
    if (query) {
      connection.send('BanList', {bans: connection.server.bans});
    } else {
      connection.server.bans = bans.map(ban => ({
        start: formatServerTime(),
        ...ban,
      }));
    }
  },

  UserList(connection, {users}) {
    requirePermission(connection, 0, PERMISSIONS.register);
    if (users) {
      users.forEach(entry => changeRegistration(connection.server, entry));
    } else {
      connection.send('UserList', {users: connection.server.registrations});
    }
  },

  QueryUsers(connection, {names = []}) {
    sendUserNames(connection, ({name}) =>
      names.some(other => other.toLowerCase() === name.toLowerCase()),
    );
  },
};
