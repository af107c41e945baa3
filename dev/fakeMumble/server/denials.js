import {DENIAL_TYPES} from '../../../src/mumble/errors';

/** Thrown by a request handler to answer with PermissionDenied. */
export class Denial extends Error {
  constructor(type, fields) {
    super(`Request denied with type ${type}`);
    this.reply = {...fields, type: DENIAL_TYPES.indexOf(type)};
  }
}

export function requirePermission({server, user}, channelId, permission) {
  if (!server.hasPermission(user, channelId, permission)) {
    throw new Denial('permission', {channelId, permission});
  }
}
