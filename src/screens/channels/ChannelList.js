import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../hooks/useSessions';
import {spacing} from '../../theme';
import {buildChannelRows} from '../../utils/buildChannelRows';
import ChannelRow from './ChannelRow';
import UserRow from './UserRow';

/** The rows that fit on a small phone's first screen. */
const FIRST_SCREEN_ROW_COUNT = 6;
const NO_TREE = {channels: new Map(), users: new Map()};

const getRowKey = row => row.key;
const getRowType = row => row.type;

const ChannelList = ({serverId, header}) => {
  const {channels, users, ownChannelId, ownSession, isStale} =
    useSession(serverId, session => ({
      channels: session.channels,
      users: session.users,
      ownChannelId: session.channelId,
      ownSession: session.ownSession,
      isStale: session.state !== 'connected',
    })) ?? NO_TREE;
  const [expandedById, setExpandedById] = useState({});
  const rows = useMemo(
    () => buildChannelRows({channels, users, ownChannelId, expandedById}),
    [channels, users, ownChannelId, expandedById],
  );
  const [ownRowIndex] = useState(() => rows.findIndex(row => row.isOwn));

  const setExpanded = useCallback(
    (channelId, isExpanded) =>
      setExpandedById(previous => ({...previous, [channelId]: isExpanded})),
    [],
  );
  const renderRow = useCallback(
    ({item: {key, type, channel, ...row}}) =>
      type === 'channel' ? (
        <ChannelRow
          {...row}
          channelId={channel.id}
          name={channel.name}
          canEnter={channel.canEnter}
          canSpeak={channel.canSpeak}
          serverId={serverId}
          isStale={isStale}
          onExpand={setExpanded}
        />
      ) : (
        <UserRow
          {...row}
          serverId={serverId}
          isStale={isStale}
          isSelf={row.user.session === ownSession}
        />
      ),
    [isStale, ownSession, serverId, setExpanded],
  );

  return (
    <FlashList
      testID="channel-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      initialScrollIndex={
        ownRowIndex > FIRST_SCREEN_ROW_COUNT ? ownRowIndex : undefined
      }
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
});

export default ChannelList;
