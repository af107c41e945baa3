import {createControls} from './controls';
import FakeInternet from './FakeInternet';
import {createScenarios} from './scenarios';
import FakeServer from './server/FakeServer';

export * from './scenarios';

/**
 * In-process Mumble servers and proxies behind a `network` service, so that the preview and the
 * tests run the real transport. Everything is delivered through `scheduler`.
 */
export function createFakeMumble({scheduler, scenarios = createScenarios()}) {
  const servers = new Map(
    scenarios.map(scenario => [scenario.host, new FakeServer(scenario)]),
  );
  const internet = new FakeInternet(scheduler, servers);
  return {
    servers,
    controls: createControls({scheduler, servers, internet}),
    network: {
      connectTls: (options, callbacks) =>
        internet.connectTls(options, callbacks),
      openUdp: (options, callbacks) => internet.openUdp(options, callbacks),
      resolveSrv: host => internet.resolveSrv(host),
    },
  };
}
