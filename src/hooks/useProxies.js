import {useApplication} from '../context/ApplicationContext';
import useStore from './useStore';

export default function useProxies() {
  const {proxies} = useApplication().client.storage;
  return useStore(proxies.store, state => state.items);
}
