import {PERMISSIONS} from '../../../src/mumble/permissions';
import {createAclEntry, createGroup, describeAcl} from './acl';
import {Denial, requirePermission} from './denials';
import {describeChannel} from './FakeServer';

const CHANNEL_NAME_PATTERN = /^[- =\p{L}\p{N}_#[\]{}()@|]+$/u;

function requireValidName(server, parent, name) {
  if (
    !CHANNEL_NAME_PATTERN.test(name) ||
    server.getChildren(parent).some(child => child.name === name)
  ) {
    throw new Denial('channelName');
  }
}

function createChannel(connection, message) {
  const {server, user} = connection;
  const parent = server.channels.get(message.parent);
  requireValidName(server, parent, message.name);
  requirePermission(
    connection,
    parent.id,
    message.temporary
      ? PERMISSIONS.makeTemporaryChannel
      : PERMISSIONS.makeChannel,
  );
  if (parent.temporary) {
    throw new Denial('temporaryChannel');
  }
  const channel = server.addChannel({
    ...message,
    id: Math.max(...server.channels.keys()) + 1,
  });
  if (channel.temporary) {
    server.updateUser(user, {channelId: channel.id});
  }
}

const isWithin = (channel, ancestor) =>
  Boolean(channel) &&
  (channel === ancestor || isWithin(channel.parentChannel, ancestor));

function updateChannel(connection, {channelId, parent: parentId, ...changes}) {
  const {server} = connection;
  const channel = server.channels.get(channelId);
  const parentChannel = server.channels.get(parentId) ?? channel.parentChannel;
  requirePermission(connection, channelId, PERMISSIONS.write);
  if (changes.name !== undefined || parentId !== undefined) {
    requireValidName(server, parentChannel, changes.name ?? channel.name);
  }
  if (!isWithin(parentChannel, channel)) {
    Object.assign(channel, changes, {parentChannel});
    server.broadcast('ChannelState', describeChannel(channel));
  }
}

function sendAcl(connection, channel) {
  const acl = describeAcl(channel);
  const userIds = [
    ...acl.acls.map(entry => entry.userId),
    ...acl.groups.flatMap(group => [
      ...group.add,
      ...group.remove,
      ...group.inheritedMembers,
    ]),
  ];
  connection.send('ACL', acl);
  sendUserNames(connection, ({userId}) => userIds.includes(userId));
}

export function sendUserNames(connection, predicate) {
  const registrations = connection.server.registrations.filter(predicate);
  connection.send('QueryUsers', {
    ids: registrations.map(({userId}) => userId),
    names: registrations.map(({name}) => name),
  });
}

export const channelRequests = {
  ChannelState(connection, message) {
    if (message.channelId !== undefined) {
      updateChannel(connection, message);
    } else if (connection.takeMessageToken()) {
      createChannel(connection, message);
    }
  },

  ChannelRemove(connection, {channelId}) {
    requirePermission(
      connection,
      channelId,
      channelId === 0 ? 0 : PERMISSIONS.write,
    );
    connection.server.removeChannel(connection.server.channels.get(channelId));
  },

  ACL(
    connection,
    {channelId, query, inheritAcls = true, acls = [], groups = []},
  ) {
    const {server, user} = connection;
    const channel = server.channels.get(channelId);
    const parentId = channel.parentChannel?.id ?? channelId;
    if (!server.hasPermission(user, parentId, PERMISSIONS.write)) {
      requirePermission(connection, channelId, PERMISSIONS.write);
    }
    if (!connection.takeMessageToken()) {
      return;
    }
    if (query) {
      sendAcl(connection, channel);
    } else {
      Object.assign(channel, {
        inheritAcls,
        acls: acls.map(createAclEntry),
        groups: groups.map(createGroup),
      });
      server.flushPermissions();
    }
  },

  PermissionQuery: (connection, {channelId}) =>
    connection.sendPermissions(channelId),

  RequestBlob(connection, {channelDescription = []}) {
    for (const channelId of channelDescription) {
      const description =
        connection.server.channels.get(channelId)?.description;
      connection.send('ChannelState', {channelId, description});
    }
  },
};
