import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import VirtualList from '../../components/VirtualList';
import {sizes, spacing} from '../../theme';
import {buildChannelRows} from '../../utils/buildChannelRows';
import ChannelRow from './ChannelRow';
import useChannelTree from './useChannelTree';
import UserRow from './UserRow';

/** The rows that fit on a small phone's first screen. */
const FIRST_SCREEN_ROW_COUNT = 6;

const getRowKey = row => row.key;
const getRowType = row => row.type;

const ChannelList = ({serverId, header}) => {
  const {channels, users, ownChannelId, ownSession, isStale} =
    useChannelTree(serverId);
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
    ({key, type, channel, ...row}) =>
      type === 'channel' ? (
        <ChannelRow
          {...row}
          channelId={channel.id}
          name={channel.name}
          canEnter={channel.canEnter}
          canSpeak={channel.canSpeak}
          serverId={serverId}
          isStale={isStale && row.isOwn}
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
    <VirtualList
      testID="channel-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderRow={renderRow}
      estimatedRowHeight={sizes.button}
      initialScrollIndex={
        ownRowIndex > FIRST_SCREEN_ROW_COUNT ? ownRowIndex : undefined
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
});

export default ChannelList;
