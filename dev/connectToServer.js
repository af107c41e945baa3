import {ALPINE_HOST} from './fakeMumble';

const DEFAULT_FIELDS = {
  label: 'Alpine Riders',
  host: ALPINE_HOST,
  username: 'Sam',
};

/** Saves a server, pinned to the fake's certificate, and starts to connect. Returns its id. */
export async function connectToServer(
  {client, controls},
  {channelPath, ...fields} = {},
) {
  const values = {...DEFAULT_FIELDS, ...fields};
  const {id} = await client.storage.servers.add({
    certFingerprint: controls.fakeMumble.getFingerprint(values.host),
    ...values,
  });
  client.sessions.connect(id, {channelPath});
  return id;
}
