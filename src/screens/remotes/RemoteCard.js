import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import useStore from '../../hooks/useStore';
import {isUsableWhileLocked} from '../../ride/remotes/signals';
import {spacing} from '../../theme';
import ButtonUseTiles, {getBindingFields, getButtonUse} from './ButtonUseTiles';
import describeSignal from './describeSignal';

const BleLinkPill = ({deviceId}) => {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const isCallActive = useStore(client.call.store, call => call.isActive);
  const isConnected = useStore(ride.remotes.store, state =>
    state.connectedBleDeviceIds.includes(deviceId),
  );
  if (!isCallActive) {
    return null;
  }
  return isConnected ? (
    <Pill
      tone="success"
      icon="check-circle"
      label={t('device.remotes.connected')}
    />
  ) : (
    <Pill tone="warning" icon="sync" label={t('device.remotes.searching')} />
  );
};

const RemoteCard = ({binding}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const runAction = useAction();
  const {remoteBindings} = useApplication().client.storage;
  const {icon, title, subtitle} = describeSignal(binding, t);

  const deleteBinding = async () => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('device.remotes.deleteTitle', {name: title}),
      message: t('device.remotes.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await runAction(() => remoteBindings.remove(binding.id));
    }
  };

  return (
    <Card style={styles.card}>
      <ListRow
        left={<IconBadge icon={icon} size={44} />}
        title={title}
        subtitle={subtitle}
        isRightCompact
        right={
          <IconButton
            icon="delete-outline"
            label={t('device.remotes.deleteLabel', {name: title})}
            onPress={deleteBinding}
            style={styles.delete}
          />
        }
      />
      <View style={styles.pills}>
        {isUsableWhileLocked(binding) ? (
          <Pill icon="lock-check" label={t('device.remotes.worksLocked')} />
        ) : (
          <Pill
            tone="warning"
            icon="lock-off"
            label={t('device.remotes.screenOnly')}
          />
        )}
        {binding.ble && <BleLinkPill deviceId={binding.ble.deviceId} />}
      </View>
      <ButtonUseTiles
        hasRelease={binding.hasRelease}
        value={getButtonUse(binding)}
        onChange={use =>
          runAction(() =>
            remoteBindings.update(binding.id, getBindingFields(use)),
          )
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.sm},
  delete: {marginRight: -spacing.md},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});

export default RemoteCard;
