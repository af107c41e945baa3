import {DEFAULT_PORT, formatAddress, parseAddress, parsePort} from './address';
import CodedError from './CodedError';
import extractLink from './extractLink';
import {PROXY_TYPES} from './schemas';

export const MAX_TEXT_LENGTH = 8192;

// The desktop client refuses a link whose version is above its own.
const MINIMUM_CLIENT_VERSION = '1.2.0';

function splitOnce(text, delimiter) {
  const index = text.indexOf(delimiter);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

function decodeComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    throw new CodedError('invalidEncoding', 'malformed percent-encoding');
  }
}

/** Also encodes the characters at which messaging apps end a link. */
function encodeComponent(text) {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Values are decoded on access, so a malformed unknown parameter is ignored. */
function parseQuery(query) {
  const pairs = query.split(/&amp;|&/).map(pair => splitOnce(pair, '='));
  const getValues = name =>
    pairs
      .filter(([key]) => key.toLowerCase() === name)
      .map(([, value]) => decodeComponent(value));
  return {getValues, getValue: name => getValues(name)[0] ?? ''};
}

function formatQuery(pairs) {
  return pairs
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${encodeComponent(value)}`)
    .join('&');
}

function parseFingerprint(text) {
  const fingerprint = text.replace(/:/g, '').toLowerCase();
  if (!/^[0-9a-f]{64}$/.test(fingerprint)) {
    throw new CodedError(
      'invalidFingerprint',
      'fingerprint is not 64 hexadecimal digits',
    );
  }
  return fingerprint;
}

function parseServerLink(location, query) {
  const [authority, path] = splitOnce(location, '/');
  const atIndex = authority.lastIndexOf('@');
  const userInfo = authority.slice(0, Math.max(atIndex, 0));
  const [username, password] = splitOnce(userInfo, ':');
  const {host, port} = parseAddress(
    decodeComponent(authority.slice(atIndex + 1)),
  );
  const [fingerprint = null] = query
    .getValues('fingerprint')
    .map(parseFingerprint);
  return {
    kind: 'server',
    host,
    port: port ?? DEFAULT_PORT,
    username: decodeComponent(username),
    password: decodeComponent(password),
    label: query.getValue('title'),
    channelPath: path.split('/').filter(Boolean).map(decodeComponent),
    tokens: query.getValues('token').filter(Boolean),
    fingerprint,
  };
}

function parseProxyLink(location, query) {
  if (!/^proxy\/?$/i.test(location)) {
    throw new CodedError('unknownLinkType', 'leeward link is not a proxy link');
  }
  const type = query.getValue('type').toLowerCase();
  if (!PROXY_TYPES.includes(type)) {
    throw new CodedError('invalidProxyType', 'type is neither http nor socks5');
  }
  const {host, port} = parseAddress(query.getValue('host'));
  return {
    kind: 'proxy',
    type,
    host,
    port: port ?? parsePort(query.getValue('port')),
    username: query.getValue('username'),
    password: query.getValue('password'),
    label: query.getValue('title'),
    voiceViaProxy: query.getValue('voice').toLowerCase() === 'proxy',
  };
}

/**
 * Parses the first `mumble://` or `leeward://proxy` link in `text`. Absent text fields are empty
 * strings. Throws a CodedError whose code is a key of `links.errors`.
 */
export function parseLink(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new CodedError(
      'tooLong',
      `text length ${text.length} exceeds MAX_TEXT_LENGTH ${MAX_TEXT_LENGTH}`,
    );
  }
  const {scheme, body} = extractLink(text);
  const [location, query] = splitOnce(body, '?');
  const parseBody = scheme === 'mumble' ? parseServerLink : parseProxyLink;
  return parseBody(location, parseQuery(query));
}

/** Formats a link that other Mumble clients open too; they ignore `token` and `fingerprint`. */
export function formatServerLink({
  host,
  port,
  username = '',
  password,
  label,
  channelPath = [],
  tokens = [],
  fingerprint,
}) {
  const userInfo =
    encodeComponent(username) +
    (password ? `:${encodeComponent(password)}` : '');
  const authority = (userInfo && `${userInfo}@`) + formatAddress({host, port});
  const path = channelPath.map(encodeComponent).join('/');
  // The last value never ends in punctuation, which a sentence could claim.
  const query = formatQuery([
    ['title', label],
    ...tokens.map(token => ['token', token]),
    ['fingerprint', fingerprint],
    ['version', MINIMUM_CLIENT_VERSION],
  ]);
  return `mumble://${authority}/${path}?${query}`;
}

export function formatProxyLink(proxy) {
  const query = formatQuery([
    ['type', proxy.type],
    ['host', proxy.host],
    ['port', String(proxy.port)],
    ['username', proxy.username],
    ['password', proxy.password],
    ['title', proxy.label],
    ['voice', proxy.voiceViaProxy ? 'proxy' : 'direct'],
  ]);
  return `leeward://proxy?${query}`;
}
