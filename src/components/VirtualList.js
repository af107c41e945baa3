import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import DeferredMount from './DeferredMount';

/** Rows within this distance of the window stay mounted, and all of them render again when `data` changes. */
const DRAW_DISTANCE = 120;

/**
 * A FlashList whose rows mount in slices. FlashList lays out its first window in one task,
 * so it gets placeholders of `estimatedRowHeight`, the usual height at normal text size.
 */
const VirtualList = ({renderRow, estimatedRowHeight, ...listProps}) => {
  const renderItem = useCallback(
    ({item}) => (
      <DeferredMount
        placeholder={<View style={{height: estimatedRowHeight}} />}>
        {renderRow(item)}
      </DeferredMount>
    ),
    [estimatedRowHeight, renderRow],
  );
  return (
    <FlashList
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({content: {padding: spacing.lg}});

export default VirtualList;
