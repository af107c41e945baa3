import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {useApplication} from '../../../context/ApplicationContext';
import {useToast} from '../../../context/ToastContext';
import useStore from '../../../hooks/useStore';
import useVisibleEffect from '../../../hooks/useVisibleEffect';
import describeError from '../../../utils/describeError';
import RecorderCard from './RecorderCard';
import RecordingCard from './RecordingCard';

const RecordingsScreen = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const {recorder, storage} = useApplication().client;
  const items = useStore(storage.recordings.store, state => state.items);
  const activeId = useStore(recorder.store, state => state.recordingId);
  const newestFirst = items.filter(({id}) => id !== activeId).reverse();

  useVisibleEffect(useCallback(() => recorder.stopPlayback, [recorder]));

  useEffect(
    () =>
      recorder.store.subscribe(({playbackError}, previous) => {
        if (playbackError && playbackError !== previous.playbackError) {
          showToast(describeError(playbackError, t), 'danger');
        }
      }),
    [recorder, showToast, t],
  );

  return (
    <Screen title={t('audio.recorder.title')}>
      <RecorderCard />
      {items.length === 0 && (
        <EmptyState
          icon="waveform"
          title={t('audio.recordings.emptyTitle')}
          message={t('audio.recordings.emptyMessage')}
        />
      )}
      {newestFirst.length > 0 && (
        <Section
          title={t('audio.recordings.title')}
          note={t('audio.recordings.note')}>
          {newestFirst.map(recording => (
            <RecordingCard key={recording.id} recording={recording} />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default RecordingsScreen;
