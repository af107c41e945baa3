import {channelRequests} from './channelRequests';
import {Denial} from './denials';
import {userRequests} from './userRequests';

const HANDLERS = {...channelRequests, ...userRequests};
const DENIABLE_MESSAGES = [
  'ChannelState',
  'ChannelRemove',
  'ACL',
  'UserRemove',
  'BanList',
  'UserList',
];

function isDeniable(name, message) {
  return name === 'UserState'
    ? message.selfMute === undefined
    : DENIABLE_MESSAGES.includes(name);
}

/** Handles a message from a logged-in client. One that names an unknown channel is ignored. */
export function handleRequest(connection, name, message) {
  const {channels, faults} = connection.server;
  if (
    [message.channelId, message.parent].some(
      id => id !== undefined && !channels.has(id),
    )
  ) {
    return;
  }
  try {
    if (faults.denialReason !== null && isDeniable(name, message)) {
      throw new Denial('text', {reason: faults.denialReason});
    }
    HANDLERS[name](connection, message);
  } catch (error) {
    if (!(error instanceof Denial)) {
      throw error;
    }
    connection.send('PermissionDenied', error.reply);
  }
}
