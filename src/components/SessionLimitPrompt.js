import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import {useSheet} from '../context/SheetContext';
import {useServerSnapshot} from '../hooks/useServers';
import {useLiveServers} from '../hooks/useSessions';
import getServerName from '../utils/getServerName';
import Button from './Button';
import SheetHeader from './SheetHeader';

const SessionLimitPrompt = ({serverId, onDisconnected}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const {hideSheet} = useSheet();
  const server = useServerSnapshot(serverId);
  const [liveServers] = useState(useLiveServers());
  return (
    <>
      <SheetHeader
        icon="server-network"
        tone="warning"
        title={t('servers.limit.title')}
        message={t('servers.limit.message', {name: getServerName(server)})}
      />
      {liveServers.map(liveServer => (
        <Button
          key={liveServer.id}
          variant="danger"
          label={t('talk.disconnectFrom', {name: getServerName(liveServer)})}
          onPress={() => {
            hideSheet();
            sessions.disconnect(liveServer.id);
            onDisconnected();
          }}
        />
      ))}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default SessionLimitPrompt;
