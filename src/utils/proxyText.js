import {formatAddress} from './address';
import getServerName from './getServerName';

const MAX_LISTED_SERVER_COUNT = 3;

export const PROXY_ICON = 'shield-half-full';

export function formatProxySummary({type, host, port}, t) {
  return t('proxies.summary', {
    type: t(`proxies.types.${type}`),
    address: formatAddress({host, port}),
  });
}

export function formatServerNames(servers, t) {
  const names = servers
    .slice(0, MAX_LISTED_SERVER_COUNT)
    .map(getServerName)
    .join(', ');
  const count = servers.length - MAX_LISTED_SERVER_COUNT;
  return count > 0 ? t('proxies.serverNames', {names, count}) : names;
}
