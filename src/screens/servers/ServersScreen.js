import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import VirtualList from '../../components/VirtualList';
import {useServers} from '../../hooks/useServers';
import {useSessions} from '../../hooks/useSessions';
import {spacing} from '../../theme';
import ServerRow from './ServerRow';
import StorageProblemBanner from './StorageProblemBanner';
import useOpenChannelsOnLogin from './useOpenChannelsOnLogin';

const ROW_HEIGHT = 132;
const ADD_METHODS = [
  {route: 'ServerForm', icon: 'plus', key: 'add'},
  {route: 'ScanQr', icon: 'qrcode-scan', key: 'scan'},
  {route: 'Directory', icon: 'earth', key: 'directory'},
];

const renderServer = server => (
  <View style={styles.item}>
    <ServerRow key={server.id} server={server} />
  </View>
);

const AddServerTiles = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TileRow>
      {ADD_METHODS.map(({route, icon, key}) => (
        <Tile
          key={key}
          icon={icon}
          label={t(`servers.tiles.${key}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </TileRow>
  );
};

const ConnectedCountPill = () => {
  const {t} = useTranslation();
  const count = useSessions(
    state => state.items.filter(item => item.state === 'connected').length,
  );
  return (
    count > 0 && (
      <Pill
        tone="success"
        icon="circle-medium"
        label={t('servers.connectedCount', {count})}
        maxScale={1.15}
      />
    )
  );
};

const ServersScreen = ({navigation}) => {
  const {t} = useTranslation();
  const servers = useServers();
  useOpenChannelsOnLogin();

  if (servers.length === 0) {
    return (
      <Screen title={t('common.tabs.Servers')}>
        <StorageProblemBanner />
        <EmptyState
          icon="racing-helmet"
          title={t('servers.empty.title')}
          message={t('servers.empty.message')}>
          {ADD_METHODS.map(({route, icon, key}, index) => (
            <Button
              key={key}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={icon}
              label={t(`servers.empty.${key}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('common.tabs.Servers')}
      headerRight={<ConnectedCountPill />}
      isScrollable={false}>
      <VirtualList
        data={servers}
        keyExtractor={server => server.id}
        renderRow={renderServer}
        estimatedRowHeight={ROW_HEIGHT}
        ListHeaderComponent={<StorageProblemBanner style={styles.item} />}
        ListFooterComponent={AddServerTiles}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.md},
});

export default ServersScreen;
