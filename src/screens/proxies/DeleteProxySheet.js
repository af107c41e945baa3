import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import {formatServerNames} from '../../utils/proxyText';

/** `servers` are those that use `proxy`. */
const DeleteProxySheet = ({proxy, servers}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const {hideSheet} = useSheet();
  const runAction = useAction();
  const isInUse = servers.length > 0;

  const deleteProxy = makeServersDirect => {
    hideSheet();
    runAction(() => proxies.remove(proxy.id, {makeServersDirect}));
  };

  return (
    <>
      <SheetHeader
        icon="delete"
        tone="danger"
        title={t('proxies.delete.title', {name: proxy.label})}
        message={
          isInUse
            ? t('proxies.delete.inUse', {
                count: servers.length,
                names: formatServerNames(servers, t),
              })
            : t('proxies.delete.unused')
        }
      />
      <Button
        variant="danger"
        label={t(isInUse ? 'proxies.delete.keepOffline' : 'common.delete')}
        onPress={() => deleteProxy(false)}
      />
      {isInUse && (
        <Button
          variant="danger"
          label={t('proxies.delete.makeDirect')}
          onPress={() => deleteProxy(true)}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default DeleteProxySheet;
