import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

const RecorderRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {recorder, storage} = useApplication().client;
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const count = useStore(storage.recordings.store, state => state.items.length);

  return (
    <ListRow
      icon="record-circle-outline"
      iconColor="danger"
      title={t('audio.recorder.title')}
      subtitle={
        isRecording
          ? t('audio.recorder.recording')
          : t('audio.recorder.off', {count})
      }
      onPress={() => navigation.navigate('Recordings')}
    />
  );
};

export default RecorderRow;
