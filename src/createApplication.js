import i18n from './locales';
import {createRide} from './ride/createRide';
import {createClient} from './sessions/createClient';

/** Builds and starts everything that outlives the screens. `started` resolves once storage has loaded. */
export function createApplication(services) {
  const client = createClient(services);
  const ride = createRide({client, services, translate: i18n.t});
  const started = client.start().then(() => ride.start());
  return {services, client, ride, started};
}
