import {useShallow} from 'zustand/react/shallow';
import {useApplication} from '../context/ApplicationContext';
import {getSpeakerKey, isLive} from '../sessions/snapshot';
import {useServers} from './useServers';
import useStore from './useStore';

/** Re-renders only when the selected value changes, compared shallowly. */
export function useSessions(selector) {
  const {sessions} = useApplication().client;
  return useStore(sessions.store, useShallow(selector));
}

/** Selects from one server's session; the result is undefined when there is none. */
export function useSession(serverId, selector = session => session) {
  return useSessions(state => {
    const session = state.items.find(item => item.serverId === serverId);
    return session && selector(session);
  });
}

export function useIsSpeaking(serverId, userSession) {
  const {sessions} = useApplication().client;
  return useStore(
    sessions.speakingStore,
    state => getSpeakerKey(serverId, userSession) in state,
  );
}

/** Returns the saved servers that are connected or connecting, in connection order. */
export function useLiveServers() {
  const servers = useServers();
  return useSessions(state =>
    state.items
      .filter(isLive)
      .flatMap(({serverId}) => servers.filter(({id}) => id === serverId)),
  );
}
