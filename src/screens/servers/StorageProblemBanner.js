import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Banner from '../../components/Banner';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import useStore from '../../hooks/useStore';

const StorageProblemBanner = ({style}) => {
  const {t} = useTranslation();
  const {problems} = useApplication().client.storage;
  const confirm = useConfirm();
  const runAction = useAction();
  const count = useStore(problems.store, state => state.unreadableKeys.length);

  async function discardRecords() {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('servers.unreadable.discardTitle'),
      message: t('servers.unreadable.discardMessage'),
      confirmLabel: t('servers.unreadable.discard'),
    });
    if (isConfirmed) {
      await runAction(() => problems.discardUnreadable());
    }
  }

  return (
    count > 0 && (
      <View style={style}>
        <Banner
          icon="database-alert"
          title={t('servers.unreadable.title')}
          message={t('servers.unreadable.message')}
          action={{label: t('common.delete'), onPress: discardRecords}}
        />
      </View>
    )
  );
};

export default StorageProblemBanner;
