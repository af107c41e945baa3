import CodedError from '../utils/CodedError';

/** Indexed by the `type` field of Reject. */
export const REJECT_TYPES = [
  'other',
  'wrongVersion',
  'invalidUsername',
  'wrongUserPassword',
  'wrongServerPassword',
  'usernameInUse',
  'serverFull',
  'noCertificate',
  'authenticatorFailed',
  'noNewConnections',
];

/** Indexed by the `type` field of PermissionDenied. */
export const DENIAL_TYPES = [
  'text',
  'permission',
  'superUser',
  'channelName',
  'textTooLong',
  'h9k',
  'temporaryChannel',
  'missingCertificate',
  'userName',
  'channelFull',
  'nestingLimit',
  'channelCountLimit',
  'channelListenerLimit',
  'userListenerLimit',
];

/** An error that ends a connection after the server was reached. */
export function createConnectionError(code, message, details) {
  return new CodedError(code, message, {...details, reachedServer: true});
}

export function createRejectError({type = 0, reason = ''}) {
  const typeName = REJECT_TYPES[type] ?? 'other';
  return createConnectionError(
    'rejected',
    `Login rejected with type ${typeName}`,
    {type: typeName, reason},
  );
}

/**
 * The error for a UserRemove of our own session. Without an actor it is a newer login that
 * replaces this one, or a kick through the server's RPC interface; neither may be retried.
 */
export function createRemovalError({actor, reason = '', ban}, actorName) {
  const removalCode = actor === undefined ? 'replaced' : 'kicked';
  const code = ban ? 'banned' : removalCode;
  return createConnectionError(code, `Session removed by the server: ${code}`, {
    reason,
    actorName,
  });
}

export function createDenialError({
  type = 0,
  reason = '',
  permission = null,
  channelId = null,
}) {
  const typeName = DENIAL_TYPES[type] ?? 'other';
  return new CodedError(
    'permissionDenied',
    `Request denied with type ${typeName}`,
    {type: typeName, reason, permission, channelId},
  );
}

export function createNotFoundError(subject, identifier) {
  return new CodedError('notFound', `${subject} ${identifier} does not exist`, {
    subject,
  });
}
