import {useSession} from '../../hooks/useSessions';

/** Returns the id of the own registration; null for a guest, undefined without a session. */
export default function useOwnRegisteredId(serverId) {
  return useSession(
    serverId,
    ({users, ownSession}) => users.get(ownSession)?.registeredId,
  );
}
