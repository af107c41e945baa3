import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import getServerName from '../utils/getServerName';
import useAction from './useAction';
import useConfirm from './useConfirm';

export default function useServerActions(server) {
  const {t} = useTranslation();
  const {storage} = useApplication().client;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();

  return {
    editServer: () => navigation.navigate('ServerForm', {serverId: server.id}),

    async deleteServer() {
      const isConfirmed = await confirm({
        icon: 'delete',
        title: t('servers.delete.title', {name: getServerName(server)}),
        message: t('servers.delete.message'),
        confirmLabel: t('servers.delete.confirm'),
      });
      if (isConfirmed) {
        await runAction(() => storage.servers.remove(server.id));
      }
    },
  };
}
