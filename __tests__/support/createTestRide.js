import {createDeviceStandIns} from '../../dev/standIns/createDeviceStandIns';
import {MEDIA_BUTTON} from '../../dev/standIns/fakeRemoteInput';
import i18n from '../../src/locales';
import {createRide} from '../../src/ride/createRide';
import {createTestClient} from './createTestClient';

const SUNDAY_RIDE_PATH = ['Sunday ride'];

/** A test client with the ride layer on the device stand-ins, which the result exposes by name. */
export async function createTestRide({platform, ...serviceOverrides} = {}) {
  const device = createDeviceStandIns({platform});
  const testClient = await createTestClient({...device, ...serviceOverrides});
  const {client, services, engine, storage} = testClient;
  const ride = createRide({client, services, translate: i18n.t});
  await ride.start();

  return {
    ...testClient,
    ...device,
    ride,
    joinRide: () => testClient.connect({channelPath: SUNDAY_RIDE_PATH}),
    getEngineState: engine.store.getState,
    getNotification: () => device.backgroundService.store.getState().content,
    getWindowContent: () => device.floatingWindow.store.getState().content,
    addBinding: fields =>
      storage.remoteBindings.add({...MEDIA_BUTTON, style: 'hold', ...fields}),
  };
}
