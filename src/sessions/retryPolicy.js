export const RETRY_INTERVAL_MS = 10000;

const TRANSIENT_CODES = [
  'refused',
  'unreachable',
  'timeout',
  'handshakeReset',
  'connectionLost',
  'linkSilent',
  'loginTimeout',
  'proxyUnreachable',
  'proxyTargetUnreachable',
];
// Before the first login these indicate wrong settings. After it they indicate a
// passing fault, for example a captive portal or a resolver without signal.
const TRANSIENT_AFTER_LOGIN_CODES = [
  'hostNotFound',
  'tlsFailed',
  'protocolError',
  'proxyProtocol',
  'keychainUnreadable',
  'internalError',
];
const TRANSIENT_REJECT_TYPES = [
  'serverFull',
  'authenticatorFailed',
  'noNewConnections',
];

/** Whether another attempt can succeed after `error` without the user's action. */
export function isRetryable({code, details}, {hasLoggedIn, isOffline}) {
  if (code === 'rejected') {
    return (
      TRANSIENT_REJECT_TYPES.includes(details.type) ||
      // The name belongs to our own stale session until the server times it out.
      (hasLoggedIn && details.type === 'usernameInUse')
    );
  }
  return (
    TRANSIENT_CODES.includes(code) ||
    (hasLoggedIn && TRANSIENT_AFTER_LOGIN_CODES.includes(code)) ||
    (isOffline && code === 'hostNotFound')
  );
}
