import {useTranslation} from 'react-i18next';
import DeferredMount from '../../components/DeferredMount';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import useSavedPassword from '../../hooks/useSavedPassword';
import {useServerSnapshot} from '../../hooks/useServers';
import ServerForm from './ServerForm';

const ServerFormScreen = ({route: {params = {}}}) => {
  const {t} = useTranslation();
  const {servers} = useApplication().client.storage;
  const server = useServerSnapshot(params.serverId);
  const savedPassword = useSavedPassword(servers, server);
  const title = t(server ? 'servers.form.editTitle' : 'servers.form.addTitle');

  if (savedPassword === undefined) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <DeferredMount placeholder={<Screen title={title} />}>
      <ServerForm
        title={title}
        server={server}
        savedPassword={savedPassword}
        prefill={params.prefill}
      />
    </DeferredMount>
  );
};

export default ServerFormScreen;
