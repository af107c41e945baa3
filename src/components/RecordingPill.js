import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Pill from './Pill';
import Touchable from './Touchable';
import {useApplication} from '../context/ApplicationContext';
import useStore from '../hooks/useStore';

/** Extends the 28 dp pill to a 48 dp target. */
const HIT_SLOP = 10;

/** Shows that the ride recorder is on, and opens it. Renders nothing while it is off. */
const RecordingPill = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {recorder} = useApplication().client;
  const isRecording = useStore(recorder.store, state => state.isRecording);
  if (!isRecording) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('audio.recorder.pillLabel')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Recordings')}>
      <Pill
        tone="danger"
        icon="record-circle"
        maxScale={1.2}
        label={t('audio.recorder.pill')}
      />
    </Touchable>
  );
};

export default RecordingPill;
