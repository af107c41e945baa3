import {useState} from 'react';
import {useSession} from '../../hooks/useSessions';

const NO_TREE = {channels: new Map(), users: new Map(), isStale: true};

/**
 * Returns a session's channels and users. While `isStale` they stay as they were, because
 * a new login passes through the root channel, which would collapse and move the list.
 */
export default function useChannelTree(serverId) {
  const currentTree =
    useSession(serverId, session => ({
      channels: session.channels,
      users: session.users,
      ownChannelId: session.channelId,
      ownSession: session.ownSession,
      isStale: session.state !== 'connected',
    })) ?? NO_TREE;
  const [shownTree, setShownTree] = useState(currentTree);
  if (!currentTree.isStale && currentTree !== shownTree) {
    setShownTree(currentTree);
  }
  return {...shownTree, isStale: currentTree.isStale};
}
