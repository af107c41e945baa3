import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import RecorderRow from './RecorderRow';

const AudioTools = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('audio.tools')}>
      <Card isList>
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
