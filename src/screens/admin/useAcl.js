import {useSession} from '../../hooks/useSessions';
import {getChannelRights} from '../../utils/adminRights';
import useAdminQuery from './useAdminQuery';

/** Returns a channel's ACL query, and the props of the AdminScreen that shows it. */
export default function useAcl({serverId, channelId}) {
  const isAllowed = session =>
    getChannelRights(session, channelId).canEditAccess;
  const query = useAdminQuery(serverId, isAllowed, admin =>
    admin.getAcl(channelId),
  );
  const channelName = useSession(
    serverId,
    session => session.channels.get(channelId)?.name,
  );
  return {
    acl: query.data,
    query,
    channelName,
    screenProps: {serverId, channelId, isAllowed, query},
  };
}
