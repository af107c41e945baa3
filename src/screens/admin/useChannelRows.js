import {useMemo} from 'react';
import {useSession} from '../../hooks/useSessions';
import {getChannelPath} from '../../sessions/channelPath';
import {buildChannelRows} from '../../utils/buildChannelRows';

function listChannels(channels) {
  const expandedById = Object.fromEntries(
    [...channels.keys()].map(id => [id, true]),
  );
  return buildChannelRows({channels, users: new Map(), expandedById}).map(
    ({channel}) => ({
      channel,
      location: getChannelPath(channels, channel.parentId).join(' › '),
    }),
  );
}

/** Returns `{channel, location}` for every channel, in the order of the Channels tab. */
export default function useChannelRows(serverId) {
  const channels = useSession(serverId, session => session.channels);
  return useMemo(() => (channels ? listChannels(channels) : []), [channels]);
}
