import ipaddr from 'ipaddr.js';
import punycode from 'punycode/punycode.js';
import CodedError from './CodedError';

export const DEFAULT_PORT = 64738;
export const MAX_PORT = 65535;

const MAX_HOST_LENGTH = 253;
const HOST_NAME_PATTERN = /^[\w-]{1,63}(\.[\w-]{1,63})*\.?$/;
// The Unicode blocks of letters, without those of punctuation, symbols and emoji.
const INTERNATIONAL_NAME_PATTERN = /^[\w.\-\u00c0-\u1fff\u3040-\ud7af]+$/;
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const BRACKETED_ADDRESS_PATTERN = /^\[(.*)\](?::(.*))?$/;

/** Removes the line-breaking hints and direction marks that messaging apps add to copied text. */
export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns `text` as a port number, or throws `invalidPort`. */
export function parsePort(text) {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new CodedError('invalidPort', `port is outside 1..${MAX_PORT}`);
  }
  return port;
}

function isNameOrIpv4(text) {
  if (/^[\d.]+$/.test(text)) {
    return ipaddr.IPv4.isValidFourPartDecimal(text);
  }
  return text.length <= MAX_HOST_LENGTH && HOST_NAME_PATTERN.test(text);
}

function parseHost(text) {
  if (text === '') {
    throw new CodedError('missingHost', 'host is empty');
  }
  if (isNameOrIpv4(text)) {
    return text.toLowerCase();
  }
  if (ipaddr.IPv6.isValid(text) && !text.includes('%')) {
    return ipaddr.IPv6.parse(text).toString();
  }
  const name = text.normalize('NFKC').toLowerCase();
  if (name.length <= MAX_HOST_LENGTH && INTERNATIONAL_NAME_PATTERN.test(name)) {
    const asciiName = punycode.toASCII(name);
    if (isNameOrIpv4(asciiName)) {
      return asciiName;
    }
  }
  throw new CodedError(
    'invalidHost',
    'host is neither a name nor an IP address',
  );
}

function splitAddress(text) {
  const bracketed = BRACKETED_ADDRESS_PATTERN.exec(text);
  if (bracketed) {
    return bracketed.slice(1);
  }
  const parts = text.split(':');
  // More than one colon is an IPv6 address without brackets, which has no port.
  return parts.length > 2 ? [text] : parts;
}

/**
 * Parses `host`, `host:port`, `[v6]:port` or a bare IPv6 address into `{host, port}`. `port` is null
 * when absent, and an international name is returned in its ASCII form.
 */
export function parseAddress(text) {
  const [hostText, portText] = splitAddress(
    removeInvisibleCharacters(text).trim(),
  );
  return {
    host: parseHost(hostText.trim()),
    port: portText ? parsePort(portText.trim()) : null,
  };
}

/** Returns `host:port`, with brackets around an IPv6 host and without the default Mumble port. */
export function formatAddress({host, port}) {
  const hostText = host.includes(':') ? `[${host}]` : host;
  return port === DEFAULT_PORT ? hostText : `${hostText}:${port}`;
}
