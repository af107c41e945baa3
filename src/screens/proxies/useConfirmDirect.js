import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm';
import {useServers} from '../../hooks/useServers';
import {formatServerNames} from '../../utils/proxyText';
import {GLOBAL_PROXY_ID} from '../../utils/schemas';

/** Returns `confirmDirect()`, which asks before the global proxy stops covering its servers. */
export default function useConfirmDirect() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const servers = useServers().filter(
    server => server.proxyId === GLOBAL_PROXY_ID,
  );
  return async () =>
    servers.length === 0 ||
    confirm({
      icon: 'shield-off-outline',
      title: t('proxies.stopGlobal.title'),
      message: t('proxies.stopGlobal.message', {
        names: formatServerNames(servers, t),
      }),
      confirmLabel: t('proxies.stopGlobal.confirm'),
    });
}
