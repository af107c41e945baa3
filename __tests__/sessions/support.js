import {
  createIdleAudioDevice,
  createTestClient,
} from '../support/createTestClient';

export const RIDE_CHANNEL = {id: 1, path: ['Sunday ride']};

/** A test client without running audio. */
export const createIdleClient = () =>
  createTestClient({audioDevice: createIdleAudioDevice()});

/** Connects `client` to Sunday ride on Alpine Riders. */
export async function joinRide(client, fields) {
  const serverId = await client.connect({
    channelPath: RIDE_CHANNEL.path,
    ...fields,
  });
  return {
    ...client,
    serverId,
    getRideSession: () => client.getSession(serverId),
  };
}

export const createIdleRider = async fields =>
  joinRide(await createIdleClient(), fields);
