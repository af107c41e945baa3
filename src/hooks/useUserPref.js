import {useApplication} from '../context/ApplicationContext';
import useStore from './useStore';

/** Returns `{muted, volumePct}` as this phone's owner set them for one user. */
export default function useUserPref(serverId, userName) {
  const {userPrefs} = useApplication().client.storage;
  return useStore(userPrefs.store, () => userPrefs.getPref(serverId, userName));
}
