import {appendToken} from './accessTokens';
import CodedError from './CodedError';
import {parseLink} from './links';
import {proxyFormSchema, serverFormSchema} from './schemas';
import truncateLabel from './truncateLabel';

// The confirmation sheet asks for the username, so a link need not hold a valid one.
const LINK_SCHEMAS = {
  server: serverFormSchema.omit({username: true}),
  proxy: proxyFormSchema,
};

export const hasSameAddress = (record, link) =>
  record.host === link.host && record.port === link.port;

/** Like parseLink, and also throws `invalidLogin` for credentials that the forms would refuse. */
export function parseImportableLink(text) {
  const parsedLink = parseLink(text);
  const link = {...parsedLink, label: truncateLabel(parsedLink.label)};
  const {error} = LINK_SCHEMAS[link.kind].safeParse(link);
  if (error) {
    const [fieldName] = error.issues[0].path;
    throw new CodedError('invalidLogin', `link field ${fieldName} is invalid`);
  }
  return link;
}

/** Returns the saved server at the link's address. A connected one comes first, to avoid a second login. */
export function findSavedServer(link, servers, connectedServerIds) {
  const candidates = servers.filter(server => hasSameAddress(server, link));
  return (
    candidates.find(server => connectedServerIds.includes(server.id)) ??
    candidates.find(server => server.username === link.username) ??
    candidates[0]
  );
}

export function findSavedProxy(link, proxies) {
  return proxies.find(
    proxy =>
      hasSameAddress(proxy, link) &&
      proxy.type === link.type &&
      (link.username === '' || proxy.username === link.username),
  );
}

/** Returns which of the saved server's values the link would overwrite. */
export function getLinkConflicts(link, server) {
  return {
    hasPinConflict:
      Boolean(link.fingerprint && server?.certFingerprint) &&
      link.fingerprint !== server.certFingerprint,
    hasPasswordConflict: Boolean(link.password && server?.hasPassword),
  };
}

/** Returns the fields that a new server takes from its link and that no form shows. */
export const getHiddenServerFields = link => ({
  certFingerprint: link.fingerprint,
  lastChannelPath: link.channelPath.length > 0 ? link.channelPath : null,
});

async function addServer(storage, link, {username, proxyId}) {
  await storage.appSettings.update({lastUsername: username});
  return storage.servers.add({
    label: link.label,
    host: link.host,
    port: link.port,
    password: link.password,
    ...getHiddenServerFields(link),
    username,
    proxyId,
  });
}

function updateServer(storage, link, server, choices) {
  const {hasPinConflict, hasPasswordConflict} = getLinkConflicts(link, server);
  const changes = {};
  if (link.fingerprint && (!hasPinConflict || choices.shouldReplacePin)) {
    changes.certFingerprint = link.fingerprint;
  }
  if (
    link.password &&
    (!hasPasswordConflict || choices.shouldReplacePassword)
  ) {
    changes.password = link.password;
  }
  if (link.channelPath.length > 0) {
    changes.lastChannelPath = link.channelPath;
  }
  return storage.servers.update(server.id, changes);
}

/**
 * Adds the link's server, or completes `savedServer`, and returns the record. A saved pin or password
 * is overwritten only with `choices.shouldReplacePin` or `choices.shouldReplacePassword`.
 */
export async function saveServerLink(client, link, savedServer, choices) {
  const {storage, sessions} = client;
  const server = savedServer
    ? await updateServer(storage, link, savedServer, choices)
    : await addServer(storage, link, choices);
  if (link.tokens.length > 0) {
    const savedTokens = await storage.servers.getTokens(server.id);
    await sessions.setTokens(
      server.id,
      link.tokens.reduce(appendToken, savedTokens),
    );
  }
  return server;
}

/** Adds the link's proxy, or updates `savedProxy`, and returns the record. */
export function saveProxyLink({storage}, link, savedProxy, {isGlobal}) {
  const {label, type, host, port, username, password, voiceViaProxy} = link;
  if (savedProxy) {
    return storage.proxies.update(savedProxy.id, {
      password: password || undefined,
      voiceViaProxy,
      isGlobal,
    });
  }
  return storage.proxies.add({
    label,
    type,
    host,
    port,
    username,
    password,
    voiceViaProxy,
    isGlobal,
  });
}
