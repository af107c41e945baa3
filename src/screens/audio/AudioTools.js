import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import RecorderRow from './RecorderRow';

const AudioTools = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {remoteBindings} = useApplication().client.storage;
  const count = useStore(remoteBindings.store, state => state.items.length);

  return (
    <Section title={t('audio.tools')}>
      <Card isList>
        <ListRow
          icon="remote"
          title={t('device.remotes.title')}
          subtitle={t('device.remotes.count', {count})}
          onPress={() => navigation.navigate('Remotes')}
        />
        <ListRow
          icon="chart-bell-curve"
          title={t('audio.diagnostics.title')}
          subtitle={t('audio.diagnostics.hint')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <RecorderRow />
      </Card>
    </Section>
  );
};

export default AudioTools;
