import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/SwitchRow';
import {useApplication} from '../../../context/ApplicationContext';
import useAction from '../../../hooks/useAction';
import {isAllowed} from '../../../ride/createPermissions';
import getServerName from '../../../utils/getServerName';
import PermissionBanner from '../../device/PermissionBanner';
import usePermission from '../../device/usePermission';
import formatDuration from '../formatDuration';

const RecorderCard = () => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {client, ride} = useApplication();
  const {recorder, sessions, storage} = client;
  const {isRecording, durationS, stopReason} = useStore(recorder.store);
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
          subtitle={
            isRecording
              ? t('audio.recorder.running', {
                  duration: formatDuration(durationS),
                })
              : t('audio.recorder.hint')
          }
          value={isRecording}
          onChange={isOn => runAction(isOn ? startRecording : recorder.stop)}
        />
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

export default RecorderCard;
