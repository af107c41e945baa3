import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionList from '../../components/ActionList';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import SheetHeader from '../../components/SheetHeader';
import SwipeRow from '../../components/SwipeRow';
import WrappingAddress from '../../components/WrappingAddress';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import {useServers} from '../../hooks/useServers';
import {usesProxy} from '../../storage/createProxies';
import {sizes, spacing} from '../../theme';
import {PROXY_ICON, formatProxySummary} from '../../utils/proxyText';
import DeleteProxySheet from './DeleteProxySheet';
import useConfirmDirect from './useConfirmDirect';

const ProxyCard = ({proxy}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {proxies} = useApplication().client.storage;
  const {showSheet} = useSheet();
  const runAction = useAction();
  const confirmDirect = useConfirmDirect();
  const servers = useServers().filter(server => usesProxy(server, proxy));
  const {id: proxyId, label, isGlobal, voiceViaProxy} = proxy;
  const summary = <WrappingAddress text={formatProxySummary(proxy, t)} />;

  const editAction = {
    icon: 'pencil',
    label: t('common.edit'),
    opensScreen: true,
    onPress: () => navigation.navigate('ProxyForm', {proxyId}),
  };
  const shareAction = {
    icon: 'qrcode',
    label: t('common.share'),
    opensScreen: true,
    onPress: () => navigation.navigate('Share', {proxyId}),
  };
  const globalAction = {
    icon: isGlobal ? 'earth-off' : 'earth',
    label: t(isGlobal ? 'proxies.stopGlobal.action' : 'proxies.applyToAll'),
    onPress: async () => {
      if (!isGlobal || (await confirmDirect())) {
        await runAction(() => proxies.update(proxyId, {isGlobal: !isGlobal}));
      }
    },
  };
  const deleteAction = {
    icon: 'delete',
    label: t('common.delete'),
    color: 'danger',
    onPress: () =>
      showSheet(<DeleteProxySheet proxy={proxy} servers={servers} />),
  };
  const showActions = () =>
    showSheet(
      <>
        <SheetHeader title={label} message={summary} />
        <ActionList
          actions={[editAction, shareAction, globalAction, deleteAction]}
        />
      </>,
    );

  return (
    <SwipeRow
      actions={[editAction, deleteAction]}
      moreButton={
        <IconButton
          icon="dots-horizontal"
          label={t('common.more', {name: label})}
          onPress={showActions}
          style={styles.more}
        />
      }
      onPress={editAction.onPress}
      onLongPress={showActions}>
      <Card outline={isGlobal ? 'accent' : undefined}>
        <View>
          <AppText
            variant="cardTitle"
            maxScale={1.5}
            numberOfLines={2}
            style={styles.name}>
            {label}
          </AppText>
          <AppText variant="secondary" color="secondaryText" maxScale={1.5}>
            {summary}
          </AppText>
        </View>
        <View style={styles.pills}>
          {isGlobal ? (
            <Pill icon="earth" tone="accent" label={t('proxies.allServers')} />
          ) : (
            <Pill
              icon="server"
              label={t('proxies.serverCount', {count: servers.length})}
            />
          )}
          <Pill
            icon={voiceViaProxy ? PROXY_ICON : 'lightning-bolt'}
            label={t(
              voiceViaProxy ? 'proxies.voiceProxied' : 'proxies.voiceDirect',
            )}
          />
        </View>
      </Card>
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  name: {marginRight: sizes.control - spacing.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  more: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});

export default ProxyCard;
