import {useMemo} from 'react';
import {useSession} from '../../hooks/useSessions';
import {getChannelPath} from '../../sessions/channelPath';

/** Returns `{channel, location}` for each channel, every parent before its subchannels. */
export default function useChannelRows(serverId) {
  const channels = useSession(serverId, session => session.channels);
  return useMemo(
    () =>
      [...(channels?.values() ?? [])]
        .map(channel => {
          const path = getChannelPath(channels, channel.id);
          return {
            channel,
            location: path.slice(0, -1).join(' › '),
            sortKey: path.join('\n').toLowerCase(),
          };
        })
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1)),
    [channels],
  );
}
