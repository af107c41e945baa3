import {REJECT_TYPES} from '../../../src/mumble/errors';
import {getPermissions} from './acl';
import {describeChannel} from './FakeServer';

export const USERNAME_PATTERN = /^[-=\p{L}\p{N}_[\]{}()@|.]+$/u;

const canReplace = (connection, user) =>
  user.connection &&
  (user.address === connection.address || user.hash === connection.hash);

function findRefusal(connection, {name, password, registration}) {
  const {server} = connection;
  const namesake = server.findUser(name);
  const isNameRegistered = server.registrations.some(
    other => other.name.toLowerCase() === name.toLowerCase(),
  );
  if (!USERNAME_PATTERN.test(name)) {
    return {type: 'invalidUsername', reason: 'Invalid username'};
  }
  if (!registration && isNameRegistered) {
    return {
      type: 'wrongUserPassword',
      reason: 'Wrong certificate or password for existing user',
    };
  }
  if (!registration && server.password && password !== server.password) {
    return {type: 'wrongServerPassword', reason: 'Invalid server password'};
  }
  if (namesake && !canReplace(connection, namesake)) {
    return {type: 'usernameInUse', reason: 'Username already in use'};
  }
  return null;
}

function listParentsFirst(server) {
  const getDepth = ({parentChannel}) =>
    parentChannel ? getDepth(parentChannel) + 1 : 0;
  return [...server.channels.values()].sort(
    (a, b) => getDepth(a) - getDepth(b),
  );
}

export function handleLogin(
  connection,
  {username = '', password, tokens = []},
) {
  const {server, address, hash} = connection;
  const registration =
    hash && server.registrations.find(other => other.hash === hash);
  const name = registration?.name ?? username;
  const refusal =
    server.faults.loginRefusal ??
    findRefusal(connection, {name, password, registration});
  if (refusal) {
    connection.send('Reject', {
      type: REJECT_TYPES.indexOf(refusal.type),
      reason: refusal.reason,
    });
    connection.close();
    return;
  }

  const staleUser = server.findUser(name);
  if (staleUser) {
    server.removeUser(staleUser, {
      reason: 'You connected to the server from another device',
    });
  }
  const user = server.addUser({
    name,
    address,
    hash,
    tokens,
    connection,
    userId: registration?.userId,
  });
  connection.user = user;
  const {maxBandwidth, welcomeText} = server;
  const permissions = getPermissions(user, server.channels.get(0));
  connection.sendAll([
    ['CryptSetup', connection.createKeys(`${server.host} ${user.session}`)],
    ['CodecVersion', {opus: true}],
    ...listParentsFirst(server).map(channel => [
      'ChannelState',
      describeChannel(channel),
    ]),
    ...[...server.users.values()].map(other => ['UserState', other]),
    [
      'ServerSync',
      {session: user.session, maxBandwidth, welcomeText, permissions},
    ],
  ]);
}
