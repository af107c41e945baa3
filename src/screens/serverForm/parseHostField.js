import {parseAddress} from '../../utils/address';
import {parseLink} from '../../utils/links';
import truncateLabel from '../../utils/truncateLabel';

const LINK_PATTERN = /(mumble|leeward):\/\//i;

const omitEmpty = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));

function parseLinkText(text) {
  const link = parseLink(text);
  if (link.kind !== 'server') {
    return {errorKey: 'servers.form.proxyLink'};
  }
  const {host, port, username, password, label} = link;
  const values = omitEmpty({
    host,
    port: String(port),
    username,
    password,
    label: truncateLabel(label),
  });
  return {values, link};
}

/**
 * Reads a link or `host:port` from the host field. Returns the form `values` that it
 * holds and, for a link, the parsed `link`; or `errorKey` for a link that cannot be used.
 * Any other text gives nothing, and the form's schema judges it.
 */
export default function parseHostField(text) {
  const isLink = LINK_PATTERN.test(text);
  try {
    if (isLink) {
      return parseLinkText(text);
    }
    const {host, port} = parseAddress(text);
    return {values: omitEmpty({host, port: port && String(port)})};
  } catch (error) {
    return isLink || error.code === 'invalidPort'
      ? {errorKey: `links.errors.${error.code}`}
      : {};
  }
}
