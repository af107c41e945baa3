import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import TextField from '../../components/TextField';
import VirtualList from '../../components/VirtualList';
import {spacing} from '../../theme';

const MAX_UNSEARCHED_COUNT = 8;
const ROW_HEIGHT = 76;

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
      <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>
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
      <VirtualList
        data={filterByText(items, getText, query)}
        keyExtractor={item => String(getKey(item))}
        estimatedRowHeight={ROW_HEIGHT}
        renderRow={item => (
          <Card isList style={styles.row}>
            {renderRow(item)}
          </Card>
        )}
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('admin.noMatch')}>
            <Button
              variant="secondary"
              label={t('admin.clearSearch')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
  empty: {flexGrow: 1, padding: spacing.lg},
  row: {marginBottom: spacing.sm},
});

export default SearchableList;
