async function loadProxyOptions(storage, server) {
  const proxy = storage.proxies.getProxyFor(server);
  if (!proxy) {
    return null;
  }
  const {type, host, port, username, voiceViaProxy} = proxy;
  const password = await storage.proxies.getPassword(proxy.id);
  return {type, host, port, username, password, voiceViaProxy};
}

/** Returns the options of `MumbleTransport.connect` for a saved server. */
export async function loadConnectOptions(storage, server) {
  const [proxy, password, tokens, identity] = await Promise.all([
    loadProxyOptions(storage, server),
    storage.servers.getPassword(server.id),
    storage.servers.getTokens(server.id),
    storage.identity.getIdentity(),
  ]);
  return {
    host: server.host,
    port: server.port,
    username: server.username,
    password,
    tokens,
    identity,
    expectedFingerprint: server.certFingerprint,
    proxy,
  };
}

function getProxyKey(storage, server) {
  try {
    const proxy = storage.proxies.getProxyFor(server);
    return (
      proxy && [
        proxy.type,
        proxy.host,
        proxy.port,
        proxy.username,
        proxy.voiceViaProxy,
      ]
    );
  } catch (error) {
    return error.code;
  }
}

/** Returns text that changes whenever an edit invalidates an open connection to `server`. */
export function getRouteKey(storage, server) {
  const {host, port, username} = server;
  return JSON.stringify([host, port, username, getProxyKey(storage, server)]);
}
