import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import SheetHeader from '../../../components/SheetHeader';
import SliderRow from '../../../components/SliderRow';
import {useApplication} from '../../../context/ApplicationContext';
import {useSheet} from '../../../context/SheetContext';
import {useTheme} from '../../../context/ThemeContext';
import useAction from '../../../hooks/useAction';
import useConfirm from '../../../hooks/useConfirm';
import useStore from '../../../hooks/useStore';
import {spacing} from '../../../theme';
import formatDuration from '../formatDuration';

const VERSIONS = {
  processed: {
    pathKey: 'processedPath',
    mimeType: 'audio/ogg',
    icon: 'account-voice',
  },
  raw: {pathKey: 'rawPath', mimeType: 'audio/wav', icon: 'weather-windy'},
};
const DATE_FORMAT = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};
const SEEK_STEP_COUNT = 100;

const ShareSheet = ({recording, title}) => {
  const {t} = useTranslation();
  const {hideSheet} = useSheet();
  const runAction = useAction();
  const {share} = useApplication().services;

  const shareVersion = async ({pathKey, mimeType}) => {
    await runAction(() =>
      share.shareFile({path: recording[pathKey], mimeType}),
    );
    hideSheet();
  };

  return (
    <>
      <SheetHeader title={t('audio.recordings.shareTitle')} message={title} />
      {Object.entries(VERSIONS).map(([kind, version]) => (
        <ListRow
          key={kind}
          icon={version.icon}
          title={t(`audio.recordings.versions.${kind}.title`)}
          subtitle={t(`audio.recordings.versions.${kind}.hint`)}
          onPress={() => shareVersion(version)}
        />
      ))}
    </>
  );
};

const RecordingCard = ({recording}) => {
  const {t} = useTranslation();
  const {isNarrowForText} = useTheme();
  const isSideBySide = !isNarrowForText;
  const {showSheet} = useSheet();
  const confirm = useConfirm();
  const runAction = useAction();
  const {recorder} = useApplication().client;
  const {id, startedAt, durationS, serverLabel} = recording;
  const playback = useStore(recorder.store, state =>
    state.playback?.id === id ? state.playback : null,
  );
  const title = new Date(startedAt).toLocaleString(undefined, DATE_FORMAT);

  // Switching version keeps the position, so the two can be compared.
  const play = (kind, startS = playback?.positionS) =>
    runAction(() => recorder.play(id, kind, startS));

  const deleteRecording = async () => {
    const isConfirmed = await confirm({
      icon: 'delete',
      title: t('audio.recordings.deleteTitle'),
      message: t('audio.recordings.deleteMessage', {name: title}),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await runAction(() => recorder.remove(id));
    }
  };

  return (
    <Card outline={playback ? 'accent' : undefined} style={styles.card}>
      <ListRow
        title={title}
        subtitle={[formatDuration(durationS), serverLabel]
          .filter(Boolean)
          .join(' · ')}
        right={
          <View style={styles.actions}>
            <IconButton
              icon="share-variant"
              label={t('audio.recordings.shareLabel', {name: title})}
              onPress={() =>
                showSheet(<ShareSheet recording={recording} title={title} />)
              }
            />
            <IconButton
              icon="delete-outline"
              label={t('audio.recordings.deleteLabel', {name: title})}
              onPress={deleteRecording}
            />
          </View>
        }
      />
      {playback && (
        <SliderRow
          label={t('audio.recordings.position')}
          value={playback.positionS}
          min={0}
          max={durationS}
          step={Math.ceil(durationS / SEEK_STEP_COUNT)}
          formatValue={formatDuration}
          onChange={positionS => play(playback.kind, positionS)}
        />
      )}
      <View style={[styles.buttons, isSideBySide && styles.sideBySide]}>
        {Object.keys(VERSIONS).map(kind => {
          const isPlaying = playback?.kind === kind;
          return (
            <Button
              key={kind}
              variant={isPlaying ? 'primary' : 'secondary'}
              size="control"
              icon={isPlaying ? 'stop' : 'play'}
              label={t(`audio.recordings.versions.${kind}.title`)}
              aria-label={t(
                `audio.recordings.versions.${kind}.${isPlaying ? 'stop' : 'play'}`,
              )}
              style={isSideBySide && styles.half}
              onPress={() => (isPlaying ? recorder.stopPlayback() : play(kind))}
            />
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.sm},
  actions: {flexDirection: 'row', marginHorizontal: -spacing.md},
  buttons: {gap: spacing.sm},
  sideBySide: {flexDirection: 'row'},
  half: {flex: 1},
});

export default RecordingCard;
