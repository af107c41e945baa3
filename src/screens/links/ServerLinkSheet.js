import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import SheetHeader from '../../components/SheetHeader';
import SwitchRow from '../../components/SwitchRow';
import WrappingAddress from '../../components/WrappingAddress';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import useConnect from '../../hooks/useConnect';
import {isLive} from '../../sessions/snapshot';
import {usesProxy} from '../../storage/createProxies';
import {spacing} from '../../theme';
import {formatAddress} from '../../utils/address';
import getServerName from '../../utils/getServerName';
import {
  findSavedServer,
  getLinkConflicts,
  saveServerLink,
} from '../../utils/linkImport';
import {GLOBAL_PROXY_ID, serverFormSchema} from '../../utils/schemas';
import useProxies from '../../hooks/useProxies';
import FieldTable from './FieldTable';
import PinConflict from './PinConflict';

const usernameSchema = serverFormSchema.pick({username: true});

function getSavedState({storage, sessions}, link) {
  const connectedServerIds = sessions.store
    .getState()
    .items.filter(isLive)
    .map(session => session.serverId);
  const servers = storage.servers.store.getState().items;
  const savedServer = findSavedServer(link, servers, connectedServerIds);
  return {
    savedServer,
    isConnected: connectedServerIds.includes(savedServer?.id),
  };
}

const ServerLinkSheet = ({link, onSaved}) => {
  const {t} = useTranslation();
  const {client} = useApplication();
  const {hideSheet} = useSheet();
  const showToast = useToast();
  const runAction = useAction();
  const connect = useConnect();
  // Read once, so that saving does not change the sheet while it closes.
  const [{savedServer, isConnected}] = useState(() =>
    getSavedState(client, link),
  );
  const [shouldReplacePin, setShouldReplacePin] = useState(false);
  const [shouldReplacePassword, setShouldReplacePassword] = useState(false);
  const [proxyId, setProxyId] = useState(GLOBAL_PROXY_ID);
  const proxies = useProxies();
  const {appSettings} = client.storage;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(usernameSchema),
    defaultValues: {
      username:
        savedServer?.username ||
        link.username ||
        appSettings.store.getState().lastUsername,
    },
  });

  const name = getServerName(savedServer ?? link);
  const channelName = link.channelPath.at(-1);
  const conflicts = getLinkConflicts(link, savedServer);
  const proxyInUse = proxies.find(proxy =>
    usesProxy(savedServer ?? {proxyId}, proxy),
  );

  const createSubmitHandler = onSuccess =>
    handleSubmit(values =>
      runAction(async () => {
        // An earlier attempt may have added the record before it failed.
        const record = getSavedState(client, link).savedServer;
        const server = await saveServerLink(client, link, record, {
          ...values,
          proxyId,
          shouldReplacePin,
          shouldReplacePassword,
        });
        hideSheet();
        onSuccess(server);
      }),
    );
  const saveServer = createSubmitHandler(() => {
    showToast(t('sharing.link.saved', {name}));
    onSaved?.();
  });
  const saveAndConnect = createSubmitHandler(server =>
    connect(server.id, {channelPath: channelName && link.channelPath}),
  );

  const getStateKey = () => {
    if (isConnected) {
      return channelName ? 'changeChannel' : 'connected';
    }
    return savedServer ? 'saved' : 'new';
  };
  const included = t('sharing.link.included');

  return (
    <>
      {conflicts.hasPinConflict ? (
        <SheetHeader icon="shield-alert" tone="danger" title={name} />
      ) : (
        <SheetHeader
          icon="account-multiple-plus"
          title={name}
          message={t(`sharing.link.serverMessage.${getStateKey()}`)}
        />
      )}
      <FieldTable
        fields={[
          {
            label: t('sharing.fields.address'),
            value: <WrappingAddress text={formatAddress(link)} />,
          },
          {
            label: t('sharing.fields.channel'),
            value: link.channelPath.join(' › '),
          },
          {label: t('sharing.fields.username'), value: savedServer?.username},
          {
            label: t('sharing.fields.password'),
            value: link.password && included,
          },
          {
            label: t('sharing.fields.channelPassword'),
            value: link.tokens.length > 0 && included,
          },
          {
            label: t('sharing.fields.certificate'),
            value:
              link.fingerprint &&
              !conflicts.hasPinConflict &&
              t('sharing.link.pinChecked'),
            color: 'success',
          },
        ]}
      />
      {conflicts.hasPinConflict && (
        <PinConflict
          savedFingerprint={savedServer.certFingerprint}
          linkFingerprint={link.fingerprint}
          value={shouldReplacePin}
          onChange={setShouldReplacePin}
        />
      )}
      {conflicts.hasPasswordConflict && (
        <SwitchRow
          title={t('sharing.link.replacePassword')}
          value={shouldReplacePassword}
          onChange={setShouldReplacePassword}
        />
      )}
      {!savedServer && (
        <FormField
          control={control}
          name="username"
          label={t('sharing.fields.username')}
          placeholder={t('sharing.link.usernamePlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      {!savedServer &&
        proxies.map(proxy => (
          <SwitchRow
            key={proxy.id}
            title={t('sharing.link.useProxy', {name: proxy.label})}
            value={proxy === proxyInUse}
            onChange={isOn => setProxyId(isOn ? proxy.id : null)}
          />
        ))}
      <Button
        label={t(`sharing.link.serverAction.${getStateKey()}`)}
        disabled={formState.isSubmitting}
        onPress={saveAndConnect}
      />
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={hideSheet}
          style={styles.button}
        />
        {!isConnected && (
          <Button
            variant="secondary"
            label={t('common.save')}
            disabled={formState.isSubmitting}
            onPress={saveServer}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  buttonRow: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});

export default ServerLinkSheet;
