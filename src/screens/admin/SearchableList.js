import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import TextField from '../../components/TextField';
import {spacing} from '../../theme';

const MAX_UNSEARCHED_COUNT = 8;

export const filterByText = (items, getText, query) =>
  items.filter(item =>
    getText(item).toLowerCase().includes(query.trim().toLowerCase()),
  );

/** A virtualised list of cards, with a search field once it is long. */
const SearchableList = ({items, getKey, getText, renderRow, emptyState}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.list, styles.empty]}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <>
      {(items.length > MAX_UNSEARCHED_COUNT || query !== '') && (
        <TextField
          label={t('admin.search')}
          placeholder={t('admin.search')}
          isLabelHidden
          icon="magnify"
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlashList
        data={filterByText(items, getText, query)}
        keyExtractor={item => String(getKey(item))}
        renderItem={({item}) => (
          <Card isList style={styles.row}>
            {renderRow(item)}
          </Card>
        )}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('admin.noMatch')} />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
  list: {padding: spacing.lg},
  empty: {flexGrow: 1},
  row: {marginBottom: spacing.sm},
});

export default SearchableList;
