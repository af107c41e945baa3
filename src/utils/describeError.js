import {hasPermission, PERMISSIONS} from '../mumble/permissions';

const ERROR_KEY_PREFIXES = [
  'errors',
  'links.errors',
  'sharing.errors',
  'admin.errors',
  'proxies.errors',
  'device.errors',
  'audio.errors',
];

function describeRefusal({type, permission = 0}, t) {
  const name = Object.keys(PERMISSIONS).find(key =>
    hasPermission(permission, PERMISSIONS[key]),
  );
  return t(
    [`errors.permissionDenied.${type}`, 'errors.permissionDenied.text'],
    {
      context: name && 'named',
      permissionName: name && t(`permissions.${name}`),
    },
  );
}

function describeCode({code, message, details = {}}, t) {
  if (code === 'permissionDenied') {
    return describeRefusal(details, t);
  }
  if (code === 'rejected') {
    return t([`errors.rejected.${details.type}`, 'errors.rejected.other']);
  }
  const keys = ERROR_KEY_PREFIXES.map(prefix => `${prefix}.${code}`);
  return t([...keys, 'errors.unknown'], {
    context: details.actorName ? 'byActor' : undefined,
    replace: {message, ...details},
  });
}

/** Returns what happened in the rider's words, with the server's own reason where it sent one. */
export default function describeError(error, t) {
  const text = describeCode(error, t);
  const reason = error.details?.reason;
  return reason ? t('errors.withReason', {text, reason}) : text;
}
