import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import useProxies from '../../hooks/useProxies';
import {spacing} from '../../theme';
import {PROXY_ICON} from '../../utils/proxyText';
import ProxyCard from './ProxyCard';

const ProxiesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const proxies = useProxies();
  const addAction = {
    icon: 'plus',
    label: t('proxies.add'),
    onPress: () => navigation.navigate('ProxyForm'),
  };
  const scanAction = {
    icon: 'qrcode-scan',
    label: t('proxies.scan'),
    onPress: () => navigation.navigate('ScanQr'),
  };

  if (proxies.length === 0) {
    return (
      <Screen title={t('proxies.title')}>
        <EmptyState
          icon={PROXY_ICON}
          title={t('proxies.emptyTitle')}
          message={t('proxies.emptyMessage')}>
          <Button {...addAction} />
          <Button variant="secondary" {...scanAction} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('proxies.title')}>
      {proxies.map(proxy => (
        <ProxyCard key={proxy.id} proxy={proxy} />
      ))}
      <TileRow>
        <Tile {...addAction} />
        <Tile {...scanAction} />
      </TileRow>
      <AppText variant="secondary" color="secondaryText" style={styles.note}>
        {t('proxies.listNote')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({note: {marginHorizontal: spacing.xs}});

export default ProxiesScreen;
