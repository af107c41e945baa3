import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import useSessionSheet from '../../hooks/useSessionSheet';
import {sizes, spacing} from '../../theme';
import ChannelSheet from './ChannelSheet';
import TreeRow from './TreeRow';
import useJoinChannel from './useJoinChannel';

const ChannelPills = ({canEnter, canSpeak, isOwn, userCount}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.pills}>
      {!canEnter && !isOwn ? (
        <Pill icon="key-variant" label={t('channels.locked')} />
      ) : (
        !canSpeak && <Pill icon="lock" label={t('channels.listenOnly')} />
      )}
      {isOwn && <Pill tone="accent" label={t('channels.here')} />}
      {userCount > 0 && (
        <Pill icon="account-multiple" label={String(userCount)} />
      )}
    </View>
  );
};

const ChannelRow = ({
  serverId,
  channelId,
  name,
  canEnter,
  canSpeak,
  isExpanded,
  isExpandable,
  userCount,
  onExpand,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const showSheet = useSessionSheet(serverId);
  const joinChannel = useJoinChannel(serverId);
  const {isOwn} = frameProps;
  const showDetails = () =>
    showSheet(<ChannelSheet serverId={serverId} channelId={channelId} />);

  return (
    <TreeRow isFirst {...frameProps}>
      {isExpandable ? (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          label={t(isExpanded ? 'channels.collapse' : 'channels.expand', {
            name,
          })}
          aria-expanded={isExpanded}
          onPress={() => onExpand(channelId, !isExpanded)}
        />
      ) : (
        <View style={styles.leaf}>
          <Icon name="circle-small" color="secondaryText" />
        </View>
      )}
      <Touchable
        accessibilityHint={isOwn ? undefined : t('channels.joinNamed', {name})}
        onPress={isOwn ? showDetails : () => joinChannel({id: channelId, name})}
        onLongPress={showDetails}
        style={styles.body}>
        <AppText
          variant={isOwn ? 'cardTitle' : 'bodyStrong'}
          numberOfLines={2}
          style={styles.name}>
          {name}
        </AppText>
        <ChannelPills
          canEnter={canEnter}
          canSpeak={canSpeak}
          isOwn={isOwn}
          userCount={isExpanded ? 0 : userCount}
        />
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        label={t('common.more', {name})}
        onPress={showDetails}
      />
    </TreeRow>
  );
};

const styles = StyleSheet.create({
  leaf: {width: sizes.control, alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  name: {maxWidth: '100%'},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});

export default memo(ChannelRow);
