import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import VirtualList from '../../components/VirtualList';
import {useSession} from '../../hooks/useSessions';
import {sizes, spacing} from '../../theme';
import ChannelRow from './ChannelRow';
import createRowSelector from './createRowSelector';
import useInitialScrollIndex from './useInitialScrollIndex';
import UserRow from './UserRow';

const NO_ROWS = [];
/** Leaves one row above the rider's channel, which shows that the list is scrolled. */
const INITIAL_SCROLL_PARAMS = {viewOffset: -sizes.button};

const getRowKey = row => row.key;
const getRowType = row => row.type;

const ChannelList = ({serverId, header}) => {
  const [expandedById, setExpandedById] = useState({});
  const selectRows = useMemo(
    () => createRowSelector(expandedById),
    [expandedById],
  );
  const rows = useSession(serverId, selectRows) ?? NO_ROWS;
  const isStale = useSession(
    serverId,
    session => session.state !== 'connected',
  );
  const initialScrollIndex = useInitialScrollIndex(rows);

  const setExpanded = useCallback(
    (channelId, isExpanded) =>
      setExpandedById(previous => ({...previous, [channelId]: isExpanded})),
    [],
  );
  const renderRow = useCallback(
    ({key, type, ...row}) =>
      type === 'channel' ? (
        <ChannelRow
          {...row}
          serverId={serverId}
          isStale={isStale && row.isOwn}
          onExpand={setExpanded}
        />
      ) : (
        <UserRow {...row} serverId={serverId} isStale={isStale} />
      ),
    [isStale, serverId, setExpanded],
  );

  return (
    <VirtualList
      testID="channel-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderRow={renderRow}
      estimatedRowHeight={sizes.button}
      initialScrollIndex={initialScrollIndex}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
};

const styles = StyleSheet.create({
  content: {padding: spacing.lg, paddingTop: spacing.md},
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
});

export default ChannelList;
