import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

const RemotesSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {remoteBindings} = useApplication().client.storage;
  const count = useStore(remoteBindings.store, state => state.items.length);

  return (
    <Section title={t('device.remotes.section')}>
      <Card isList>
        <ListRow
          icon="remote"
          title={t('device.remotes.title')}
          subtitle={t('device.remotes.count', {count})}
          onPress={() => navigation.navigate('Remotes')}
        />
      </Card>
    </Section>
  );
};

export default RemotesSection;
