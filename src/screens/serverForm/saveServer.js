import {getHiddenServerFields, hasSameAddress} from '../../utils/linkImport';

/**
 * Saves the form's `values` as a new server, or over `server`. A pasted `link` adds
 * its certificate, channel and channel passwords to a new server at the link's address.
 */
export default async function saveServer(storage, {server, values, link}) {
  if (server) {
    await storage.servers.update(server.id, values);
    return;
  }
  const isFromLink = link && hasSameAddress(values, link);
  const {id} = await storage.servers.add({
    ...values,
    ...(isFromLink && getHiddenServerFields(link)),
  });
  if (isFromLink && link.tokens.length > 0) {
    await storage.servers.setTokens(id, link.tokens);
  }
  await storage.appSettings.update({lastUsername: values.username});
}
