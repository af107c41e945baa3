import ipaddr from 'ipaddr.js';

const MAX_SRV_TARGET_COUNT = 4;

/**
 * Returns the addresses to try, in order: the SRV targets of `host`, or else `fallbackEndpoint`,
 * or else the address itself. A failed lookup is indistinguishable from one without records.
 */
export async function resolveEndpoints(
  network,
  {host, port, fallbackEndpoint},
) {
  const records = ipaddr.isValid(host) ? [] : await network.resolveSrv(host);
  const targets = records
    .filter(record => record.host !== '' && record.host !== '.')
    .sort((a, b) => a.priority - b.priority || b.weight - a.weight)
    .slice(0, MAX_SRV_TARGET_COUNT)
    .map(record => ({host: record.host, port: record.port}));
  return targets.length > 0 ? targets : [fallbackEndpoint ?? {host, port}];
}

/** Returns the arguments for `openUdp`, or null when voice may use only the tunnel. */
export function getUdpEndpoint({host, port, remoteAddress, proxy}) {
  if (proxy?.voiceViaProxy) {
    return proxy.type === 'socks5' ? {host, port, proxy} : null;
  }
  // A second DNS lookup could give another address than the one that TCP reached.
  return {host: remoteAddress ?? host, port, proxy: null};
}
