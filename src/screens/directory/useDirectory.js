import {useEffect, useState} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import {pingServer} from '../../mumble/pingServer';
import {isProxied, startDirectoryPings} from '../../utils/directoryPings';

// The list appears already sorted, unless its pings take longer than this.
const MAX_PING_WAIT_MS = 2500;

function waitForPings(pingStore, scheduler) {
  return new Promise(resolve => {
    scheduler.setTimeout(resolve, MAX_PING_WAIT_MS);
    pingStore.subscribe(state => state.isComplete && resolve());
  });
}

/** Fetches and pings the directory. `status` is 'loading', 'pinging', 'ready' or 'unavailable'. */
export default function useDirectory({shouldPing}) {
  const {services, client} = useApplication();
  const [state, setState] = useState({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const {scheduler} = services;
    const controller = new AbortController();
    const {signal} = controller;
    const publishState = nextState => !signal.aborted && setState(nextState);

    async function loadDirectory() {
      const entries = await services.fetchDirectory({scheduler, signal});
      publishState({status: 'pinging', entries});
      const proxiedHosts = client.storage.servers.store
        .getState()
        .items.filter(server => isProxied(client.storage, server))
        .map(server => server.host);
      const pingStore = startDirectoryPings(shouldPing ? entries : [], {
        pingEntry: entry =>
          proxiedHosts.includes(entry.host)
            ? null
            : pingServer(services, entry),
        scheduler,
        signal,
      });
      await waitForPings(pingStore, scheduler);
      publishState({status: 'ready', entries, pingStore});
    }

    loadDirectory().catch(() => publishState({status: 'unavailable'}));
    return () => controller.abort();
  }, [services, client, shouldPing, attemptCount]);

  return {
    ...state,
    retry() {
      setState({status: 'loading'});
      setAttemptCount(attemptCount + 1);
    },
  };
}
