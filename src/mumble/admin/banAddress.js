import ipaddr from 'ipaddr.js';
import CodedError from '../../utils/CodedError';

// On the wire every address is IPv6; an IPv4 address is mapped behind a 96-bit prefix.
const IPV4_MAPPED_PREFIX_LENGTH = 96;
const ADDRESS_BIT_COUNT = 128;
const MIN_PREFIX_LENGTH = 8;

/** Parses `address` or `address/prefixLength` into a BanEntry's fields. Throws `invalidAddress`. */
export function parseBanAddress(text) {
  const [, host = '', prefixText] =
    text.trim().match(/^\[?([^/[\]]+)\]?(?:\/(\d+))?$/) ?? [];
  const isIpv4 = ipaddr.IPv4.isValidFourPartDecimal(host);
  const prefixOffset = isIpv4 ? IPV4_MAPPED_PREFIX_LENGTH : 0;
  const mask =
    prefixText === undefined
      ? ADDRESS_BIT_COUNT
      : prefixOffset + Number(prefixText);
  if (
    !(isIpv4 || ipaddr.IPv6.isValid(host)) ||
    mask < prefixOffset + MIN_PREFIX_LENGTH ||
    mask > ADDRESS_BIT_COUNT
  ) {
    throw new CodedError(
      'invalidAddress',
      `"${text}" is not an IP address with an optional prefix length of at least ${MIN_PREFIX_LENGTH}`,
    );
  }
  const address = isIpv4
    ? ipaddr.IPv4.parse(host).toIPv4MappedAddress()
    : ipaddr.IPv6.parse(host);
  return {address: Uint8Array.from(address.toByteArray()), mask};
}

/** The inverse of `parseBanAddress`. Returns '' for an entry without a valid address. */
export function formatBanAddress({address, mask = ADDRESS_BIT_COUNT}) {
  if (address?.length !== ADDRESS_BIT_COUNT / 8) {
    return '';
  }
  const ipv6 = ipaddr.fromByteArray(Array.from(address));
  const isIpv4 =
    ipv6.isIPv4MappedAddress() && mask >= IPV4_MAPPED_PREFIX_LENGTH;
  const host = (isIpv4 ? ipv6.toIPv4Address() : ipv6).toString();
  const prefixLength = isIpv4 ? mask - IPV4_MAPPED_PREFIX_LENGTH : mask;
  return mask === ADDRESS_BIT_COUNT ? host : `${host}/${prefixLength}`;
}
