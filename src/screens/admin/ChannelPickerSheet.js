import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import SheetHeader from '../../components/SheetHeader';
import TextField from '../../components/TextField';
import {useSheet} from '../../context/SheetContext';
import {ROOT_CHANNEL_ID} from '../../mumble/constants';
import {filterByText} from './SearchableList';
import useChannelRows from './useChannelRows';

const MAX_ROW_COUNT = 12;

const ChannelPickerSheet = ({serverId, title, isOffered, onPick}) => {
  const {t} = useTranslation();
  const {hideSheet} = useSheet();
  const [query, setQuery] = useState('');
  const rows = useChannelRows(serverId).filter(row => isOffered(row.channel));
  const matches = filterByText(rows, row => row.channel.name, query);

  return (
    <>
      <SheetHeader title={title} />
      {rows.length > MAX_ROW_COUNT && (
        <TextField
          label={t('admin.search')}
          placeholder={t('admin.search')}
          isLabelHidden
          icon="magnify"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map(({channel, location}) => (
          <ListRow
            key={channel.id}
            icon={channel.id === ROOT_CHANNEL_ID ? 'home' : 'pound'}
            title={channel.name}
            subtitle={location}
            right={null}
            onPress={() => {
              hideSheet();
              onPick(channel);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText color="secondaryText">{t('admin.noMatch')}</AppText>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText color="secondaryText">
          {t('admin.moreMatches', {count: matches.length - MAX_ROW_COUNT})}
        </AppText>
      )}
    </>
  );
};

export default ChannelPickerSheet;
