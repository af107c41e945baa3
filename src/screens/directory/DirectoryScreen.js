import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DeferredMount from '../../components/DeferredMount';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import {isProxied} from '../../utils/directoryPings';
import {GLOBAL_PROXY_ID} from '../../utils/schemas';
import DirectoryList from './DirectoryList';
import useDirectory from './useDirectory';

const Directory = ({navigation, shouldPing}) => {
  const {t} = useTranslation();
  const {status, entries, pingStore, retry} = useDirectory({shouldPing});

  if (status === 'ready') {
    return <DirectoryList entries={entries} pingStore={pingStore} />;
  }
  return (
    <Screen title={t('sharing.directory.title')}>
      {status === 'unavailable' ? (
        <EmptyState
          icon="earth-off"
          tone="warning"
          title={t('sharing.directory.unavailableTitle')}
          message={t('sharing.directory.unavailableMessage')}>
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
          <Button
            variant="secondary"
            icon="plus"
            label={t('sharing.directory.addByAddress')}
            onPress={() => navigation.replace('ServerForm', {})}
          />
        </EmptyState>
      ) : (
        <LoadingState
          message={t(`sharing.directory.${status}`, {count: entries?.length})}
        />
      )}
    </Screen>
  );
};

const DirectoryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {storage} = useApplication().client;
  // Null until the user of a proxy for all servers agrees to direct traffic.
  const [consent, setConsent] = useState(() =>
    isProxied(storage, {proxyId: GLOBAL_PROXY_ID}) ? null : {shouldPing: true},
  );

  if (consent) {
    return (
      <DeferredMount
        placeholder={<Screen title={t('sharing.directory.title')} />}>
        <Directory navigation={navigation} {...consent} />
      </DeferredMount>
    );
  }
  return (
    <Screen title={t('sharing.directory.title')}>
      <EmptyState
        icon="shield-alert"
        tone="warning"
        title={t('sharing.directory.consentTitle')}
        message={t('sharing.directory.consentMessage')}>
        <Button
          label={t('sharing.directory.loadOnly')}
          onPress={() => setConsent({shouldPing: false})}
        />
        <Button
          variant="secondary"
          label={t('sharing.directory.loadAndPing')}
          onPress={() => setConsent({shouldPing: true})}
        />
      </EmptyState>
    </Screen>
  );
};

export default DirectoryScreen;
