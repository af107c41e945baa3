import {useTranslation} from 'react-i18next';
import SecretForm from '../../components/SecretForm';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useServerSnapshot} from '../../hooks/useServers';
import getServerName from '../../utils/getServerName';

const PasswordPrompt = ({serverId, error}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const server = useServerSnapshot(serverId);
  return (
    <>
      <SheetHeader
        icon="key-variant"
        title={t('servers.password.title', {name: getServerName(server)})}
        message={t(`errors.rejected.${error.details.type}`)}
      />
      <SecretForm
        label={t('servers.password.label')}
        submitLabel={t('servers.connect')}
        onSubmit={password => sessions.submitPassword(serverId, password)}
      />
    </>
  );
};

export default PasswordPrompt;
