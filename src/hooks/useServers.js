import {useState} from 'react';
import {useApplication} from '../context/ApplicationContext';
import useStore from './useStore';

export function useServers() {
  const {servers} = useApplication().client.storage;
  return useStore(servers.store, state => state.items);
}

export function useServer(serverId) {
  const {servers} = useApplication().client.storage;
  return useStore(servers.store, state =>
    state.items.find(server => server.id === serverId),
  );
}

/** Returns the server as it was on mount, for a sheet that stays on screen briefly after its action changed or removed it. */
export function useServerSnapshot(serverId) {
  const [server] = useState(useServer(serverId));
  return server;
}
