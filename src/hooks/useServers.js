import {useStore} from 'zustand';
import {useApplication} from '../context/ApplicationContext';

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
