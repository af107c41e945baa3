import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PermissionBanner from '../../components/PermissionBanner';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';
import MixingConflictBanner from './MixingConflictBanner';
import RemoteCard from './RemoteCard';

const RemotesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {remoteBindings} = useApplication().client.storage;
  const bindings = useStore(remoteBindings.store, state => state.items);
  const hasSource = source =>
    bindings.some(binding => binding.source === source);
  const learnButton = (
    <Button
      icon="plus"
      label={t('device.remotes.learn')}
      onPress={() => navigation.navigate('RemoteLearning')}
    />
  );

  if (bindings.length === 0) {
    return (
      <Screen title={t('device.remotes.title')}>
        <EmptyState
          icon="remote"
          title={t('device.remotes.emptyTitle')}
          message={t('device.remotes.emptyMessage')}>
          {learnButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('device.remotes.title')} footer={learnButton}>
      {hasSource('mediaButton') && <MixingConflictBanner />}
      {hasSource('ble') && <PermissionBanner name="bluetooth" />}
      {bindings.map(binding => (
        <RemoteCard key={binding.id} binding={binding} />
      ))}
      <AppText variant="secondary" color="secondaryText" align="center">
        {t('device.remotes.note')}
      </AppText>
    </Screen>
  );
};

export default RemotesScreen;
