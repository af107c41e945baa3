import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';
import ExportSheet, {getExportPath} from './ExportSheet';
import IdentityCard from './IdentityCard';
import useIdentityImport from './useIdentityImport';

const IdentityScreen = () => {
  const {t} = useTranslation();
  const {services, client} = useApplication();
  const {certificates, files} = services;
  const {showSheet} = useSheet();
  const runAction = useAction();
  const confirm = useConfirm();
  const [{description, error}, setState] = useState({});

  const loadDescription = useCallback(async () => {
    try {
      const {certificatePem} = await client.storage.identity.getIdentity();
      setState({description: await certificates.describe(certificatePem)});
    } catch (loadError) {
      setState({error: loadError});
    }
  }, [client, certificates]);
  const importIdentity = useIdentityImport({
    currentSha256: description?.sha256,
    onReplaced: loadDescription,
  });

  const createIdentity = async () => {
    const isConfirmed = await confirm({
      icon: 'card-account-details',
      title: t('sharing.identity.createTitle'),
      message: t('sharing.identity.createMessage'),
      confirmLabel: t('sharing.identity.replaceAction'),
    });
    if (isConfirmed) {
      runAction(async () => {
        const identity = await certificates.generate(
          t('sharing.identity.defaultName'),
        );
        await client.storage.identity.replaceIdentity(identity);
        await loadDescription();
      });
    }
  };

  useEffect(() => {
    loadDescription();
  }, [loadDescription]);

  // The receiving app may read the export after the share sheet has closed.
  useEffect(
    () => () => {
      files.remove(getExportPath(files));
    },
    [files],
  );

  if (!description && !error) {
    return (
      <Screen title={t('sharing.identity.title')}>
        <LoadingState message={t('sharing.identity.loading')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('sharing.identity.title')}>
      {description ? (
        <IdentityCard description={description} />
      ) : (
        <Banner
          tone="danger"
          title={t('sharing.identity.unreadableTitle')}
          message={t('sharing.identity.unreadableMessage')}
          action={{label: t('common.retry'), onPress: loadDescription}}
        />
      )}
      <Card isList>
        {description && (
          <ListRow
            icon="export-variant"
            title={t('sharing.identity.export')}
            subtitle={t('sharing.identity.exportHint')}
            onPress={() => showSheet(<ExportSheet />)}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          title={t('sharing.identity.import')}
          subtitle={t('sharing.identity.importHint')}
          onPress={importIdentity}
        />
        {error && (
          <ListRow
            icon="autorenew"
            color="danger"
            title={t('sharing.identity.create')}
            right={null}
            onPress={createIdentity}
          />
        )}
      </Card>
    </Screen>
  );
};

export default IdentityScreen;
