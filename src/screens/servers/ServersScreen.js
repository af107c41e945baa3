import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import {useServers} from '../../hooks/useServers';
import {useSessions} from '../../hooks/useSessions';
import {spacing} from '../../theme';
import ServerCard from './ServerCard';
import StorageProblemBanner from './StorageProblemBanner';
import useOpenChannelsOnLogin from './useOpenChannelsOnLogin';

const ADD_METHODS = [
  {route: 'ServerForm', icon: 'plus', key: 'add'},
  {route: 'ScanQr', icon: 'qrcode-scan', key: 'scan'},
  {route: 'Directory', icon: 'earth', key: 'directory'},
];

const renderServer = ({item}) => (
  <View style={styles.item}>
    <ServerCard key={item.id} server={item} />
  </View>
);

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
      <FlashList
        data={servers}
        keyExtractor={server => server.id}
        renderItem={renderServer}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<StorageProblemBanner style={styles.item} />}
        ListFooterComponent={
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
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  item: {paddingBottom: spacing.md},
});

export default ServersScreen;
