import {pingServer} from '../mumble/pingServer';

/** Whether the app may send anything to `server` without a proxy. */
function allowsDirectTraffic(storage, server) {
  try {
    return !storage.proxies.getProxyFor(server)?.voiceViaProxy;
  } catch {
    return false;
  }
}

/**
 * Returns `pingSavedServer(serverId)`, which resolves to `{pingMs, userCount, maxUserCount}`,
 * or to null without a reply or when direct traffic is not allowed.
 */
export function createSavedServerPing({storage, network, scheduler}) {
  const pingedServerIds = new Set();

  return async serverId => {
    const server = storage.servers.getById(serverId);
    if (!server || !allowsDirectTraffic(storage, server)) {
      return null;
    }
    const reply = await pingServer({network, scheduler}, server);
    if (reply && !pingedServerIds.has(serverId)) {
      pingedServerIds.add(serverId);
      // `lastPingMs` is a cache for the next app start; a failed write is harmless.
      storage.servers
        .update(serverId, {lastPingMs: reply.pingMs})
        .catch(() => {});
    }
    return reply;
  };
}
