import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useLiveServers} from '../../hooks/useSessions';
import getServerName from '../../utils/getServerName';

/** A glove hits Disconnect by accident, and nothing reconnects after it, so it asks first. */
const DisconnectPrompt = () => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const {hideSheet} = useSheet();
  const [servers] = useState(useLiveServers());
  const choices = servers.map(server => ({
    label: t('talk.disconnectFrom', {name: getServerName(server)}),
    disconnect: () => sessions.disconnect(server.id),
  }));
  if (servers.length > 1) {
    choices.push({
      label: t('talk.disconnectBoth'),
      disconnect: () => sessions.disconnectAll(),
    });
  }
  return (
    <>
      <SheetHeader
        title={t('talk.disconnectTitle')}
        message={t('talk.disconnectMessage')}
      />
      {choices.map(({label, disconnect}, index) => (
        <Button
          key={index}
          variant="danger"
          size="rideControl"
          label={label}
          onPress={() => {
            hideSheet();
            disconnect();
          }}
        />
      ))}
      <Button size="rideControl" label={t('talk.stay')} onPress={hideSheet} />
    </>
  );
};

export default DisconnectPrompt;
