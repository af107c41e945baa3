import {parseAddress} from '../../utils/address';
import {parseLink} from '../../utils/links';

const PROXY_URL_PATTERN =
  /^(socks5h?|http):\/\/(?:([^:]*)(?::(.*))?@)?([^@/]+)\/?$/i;

function parseHostAndPort(text) {
  const {host, port} = parseAddress(text);
  return port === null ? {host} : {host, port: String(port)};
}

function parseProxyText(text) {
  const url = PROXY_URL_PATTERN.exec(text);
  if (url) {
    const [, scheme, username, password = '', address] = url;
    return {
      type: scheme.toLowerCase() === 'http' ? 'http' : 'socks5',
      ...parseHostAndPort(address),
      ...(username && {
        username: decodeURIComponent(username),
        password: decodeURIComponent(password),
      }),
    };
  }
  if (!text.includes('://')) {
    return parseHostAndPort(text);
  }
  const {kind, port, ...fields} = parseLink(text);
  return kind === 'proxy' ? {...fields, port: String(port)} : {};
}

/**
 * Returns the form values held by text in the host field: `host:port`, a
 * `socks5://` or `http://` URL, or a shared proxy link. Other text gives no
 * values, and the form's schema reports it.
 */
export default function expandProxyHost(text) {
  try {
    return parseProxyText(text.trim());
  } catch {
    return {};
  }
}
