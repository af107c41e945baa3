import {useStore} from 'zustand';
import {useApplication} from '../../context/ApplicationContext';

export default function useProxies() {
  const {proxies} = useApplication().client.storage;
  return useStore(proxies.store, state => state.items);
}
