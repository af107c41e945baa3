import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import VirtualList from '../../components/VirtualList';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';
import {spacing} from '../../theme';
import {getEntryKey} from '../../utils/directoryParser';
import {sortByPing} from '../../utils/directoryPings';
import {
  createDirectorySearch,
  MAX_QUERY_LENGTH,
} from '../../utils/directorySearch';
import DirectoryRow from './DirectoryRow';

const ROW_HEIGHT = 116;

const countReplies = results => [...results.values()].filter(Boolean).length;

/** Rows move only on a search or a press of the sort button, never as pings arrive. */
const DirectoryList = ({entries, pingStore}) => {
  const {t} = useTranslation();
  const {scheduler} = useApplication().services;
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [view, setView] = useState(() => ({
    matches: entries,
    results: pingStore.getState().results,
  }));
  const search = useMemo(
    () => createDirectorySearch(entries, scheduler),
    [entries, scheduler],
  );
  const rows = useMemo(() => sortByPing(view.matches, view.results), [view]);
  const sortedReplyCount = useMemo(() => countReplies(view.results), [view]);
  const isOrderStale = useStore(
    pingStore,
    state => countReplies(state.results) > sortedReplyCount,
  );

  const showMatches = useCallback(
    matches => {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      setView({matches, results: pingStore.getState().results});
    },
    [pingStore],
  );

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    search(query, signal).then(
      matches => !signal.aborted && showMatches(matches),
    );
    return () => controller.abort();
  }, [search, query, showMatches]);

  const renderRow = useCallback(
    entry => <DirectoryRow entry={entry} pingStore={pingStore} />,
    [pingStore],
  );

  return (
    <Screen
      title={t('sharing.directory.title')}
      isScrollable={false}
      headerRight={
        <Pill label={t('sharing.directory.count', {count: rows.length})} />
      }>
      <View style={styles.toolbar}>
        <TextField
          label={t('sharing.directory.search')}
          placeholder={t('sharing.directory.searchPlaceholder')}
          isLabelHidden
          icon="magnify"
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        {isOrderStale && (
          <IconButton
            icon="sort-clock-ascending-outline"
            color="accent"
            iconSize={28}
            label={t('sharing.directory.sort')}
            onPress={() => showMatches(view.matches)}
          />
        )}
      </View>
      <VirtualList
        ref={listRef}
        testID="directory-list"
        data={rows}
        keyExtractor={getEntryKey}
        renderRow={renderRow}
        estimatedRowHeight={ROW_HEIGHT}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('sharing.directory.noMatchTitle')}
            message={t('sharing.directory.noMatchMessage')}>
            <Button
              variant="secondary"
              label={t('sharing.directory.clearSearch')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  search: {flex: 1},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

export default DirectoryList;
