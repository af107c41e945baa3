import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SheetHeader from '../../components/SheetHeader';
import SwitchRow from '../../components/SwitchRow';
import WrappingAddress from '../../components/WrappingAddress';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import {findSavedProxy, saveProxyLink} from '../../utils/linkImport';
import {formatAddress} from '../../utils/address';
import {PROXY_ICON} from '../../utils/proxyText';
import FieldTable from './FieldTable';

const ProxyLinkSheet = ({link, onSaved}) => {
  const {t} = useTranslation();
  const {client} = useApplication();
  const {hideSheet} = useSheet();
  const showToast = useToast();
  const runAction = useAction();
  // Read once, so that saving does not change the sheet while it closes.
  const [proxies] = useState(client.storage.proxies.store.getState().items);
  const savedProxy = findSavedProxy(link, proxies);
  const [isGlobal, setIsGlobal] = useState(savedProxy?.isGlobal ?? false);
  const [isSaving, setIsSaving] = useState(false);

  const name = savedProxy?.label || link.label || link.host;
  const otherGlobalProxy = proxies.find(
    proxy => proxy.isGlobal && proxy !== savedProxy,
  );

  const saveProxy = async () => {
    setIsSaving(true);
    await runAction(async () => {
      await saveProxyLink(client, link, savedProxy, {isGlobal});
      hideSheet();
      showToast(t('sharing.link.saved', {name}));
      onSaved?.();
    });
    setIsSaving(false);
  };

  return (
    <>
      <SheetHeader
        icon={PROXY_ICON}
        title={name}
        message={t(`sharing.link.proxyMessage.${savedProxy ? 'saved' : 'new'}`)}
      />
      <FieldTable
        fields={[
          {
            label: t('sharing.fields.type'),
            value: t(`proxies.types.${link.type}`),
          },
          {
            label: t('sharing.fields.address'),
            value: <WrappingAddress text={formatAddress(link)} />,
          },
          {label: t('sharing.fields.username'), value: link.username},
          {
            label: t('sharing.fields.password'),
            value: link.password && t('sharing.link.included'),
          },
          {
            label: t('sharing.fields.voice'),
            value: t(
              `sharing.link.${link.voiceViaProxy ? 'voiceViaProxy' : 'voiceDirect'}`,
            ),
          },
        ]}
      />
      <SwitchRow
        title={t('proxies.applyToAll')}
        subtitle={
          otherGlobalProxy
            ? t('proxies.applyToAllReplaces', {name: otherGlobalProxy.label})
            : t('sharing.link.applyLaterHint')
        }
        value={isGlobal}
        onChange={setIsGlobal}
      />
      <Button
        label={t(`sharing.link.proxyAction.${savedProxy ? 'saved' : 'new'}`)}
        isLoading={isSaving}
        onPress={saveProxy}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default ProxyLinkSheet;
