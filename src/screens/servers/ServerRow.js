import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import SwipeRow from '../../components/SwipeRow';
import {useSheet} from '../../context/SheetContext';
import useConnect from '../../hooks/useConnect';
import useServerActions from '../../hooks/useServerActions';
import {spacing} from '../../theme';
import getServerName from '../../utils/getServerName';
import ServerSheet from '../sheets/ServerSheet';
import ServerCard from './ServerCard';

/** The actions of a saved server: tap, long press and swipe. */
const ServerRow = ({server}) => {
  const {t} = useTranslation();
  const {showSheet} = useSheet();
  const connect = useConnect();
  const {editServer, deleteServer} = useServerActions(server);
  const showActions = () => showSheet(<ServerSheet serverId={server.id} />);

  return (
    <SwipeRow
      actions={[
        {icon: 'pencil', label: t('common.edit'), onPress: editServer},
        {
          icon: 'delete',
          label: t('common.delete'),
          color: 'danger',
          onPress: deleteServer,
        },
      ]}
      moreButton={
        <IconButton
          icon="dots-horizontal"
          label={t('common.more', {name: getServerName(server)})}
          onPress={showActions}
          style={styles.more}
        />
      }
      onPress={() => connect(server.id)}
      onLongPress={showActions}>
      <ServerCard server={server} />
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  more: {position: 'absolute', right: spacing.xs, bottom: spacing.sm},
});

export default memo(ServerRow);
