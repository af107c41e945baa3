import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import LevelMeter from '../../../components/LevelMeter';
import PermissionBanner from '../../../components/PermissionBanner';
import SwitchRow from '../../../components/SwitchRow';
import {useApplication} from '../../../context/ApplicationContext';
import useAction from '../../../hooks/useAction';
import usePermission from '../../../hooks/usePermission';
import useStore from '../../../hooks/useStore';
import {isAllowed} from '../../../ride/createPermissions';
import {spacing} from '../../../theme';
import getServerName from '../../../utils/getServerName';
import formatDuration from '../formatDuration';

const RecordingProgress = () => {
  const {t} = useTranslation();
  const {recorder, call} = useApplication().client;
  const durationS = useStore(recorder.store, state => state.durationS);
  const isCallActive = useStore(call.store, state => state.isActive);
  return (
    <View style={styles.progress}>
      <AppText variant="display" align="center" style={styles.duration}>
        {formatDuration(durationS)}
      </AppText>
      <LevelMeter color="danger" />
      <AppText variant="secondary" color="secondaryText" align="center">
        {t(
          isCallActive ? 'audio.recorder.inCall' : 'audio.recorder.outsideCall',
        )}
      </AppText>
    </View>
  );
};

const RecorderCard = () => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {client, ride} = useApplication();
  const {recorder, sessions, storage} = client;
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const stopReason = useStore(recorder.store, state => state.stopReason);
  const microphone = usePermission('microphone');

  const startRecording = async () => {
    if (isAllowed(await ride.permissions.request('microphone'))) {
      const server = storage.servers.getById(
        sessions.store.getState().talkServerIds[0],
      );
      await recorder.start({serverLabel: server ? getServerName(server) : ''});
    }
  };

  return (
    <>
      <Card isList outline={isRecording ? 'danger' : undefined}>
        <SwitchRow
          icon={isRecording ? 'record-circle' : 'record-circle-outline'}
          iconColor="danger"
          title={t('audio.recorder.switch')}
          subtitle={t('audio.recorder.hint')}
          value={isRecording}
          onChange={isOn => runAction(isOn ? startRecording : recorder.stop)}
        />
        {isRecording && <RecordingProgress />}
      </Card>
      {microphone.status !== 'undetermined' && (
        <PermissionBanner
          name="microphone"
          message={t('audio.recorder.permissionMessage')}
        />
      )}
      {stopReason && (
        <Banner
          title={t('audio.recorder.stoppedTitle')}
          message={t(`audio.recorder.stopReasons.${stopReason}`)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  progress: {gap: spacing.md, paddingVertical: spacing.md},
  duration: {fontVariant: ['tabular-nums']},
});

export default RecorderCard;
