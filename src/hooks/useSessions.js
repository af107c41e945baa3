import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useApplication} from '../context/ApplicationContext';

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
    state => `${serverId}:${userSession}` in state,
  );
}
