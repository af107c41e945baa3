import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Fingerprint from '../../components/Fingerprint';
import Section from '../../components/Section';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import {useServerSnapshot} from '../../hooks/useServers';
import getServerName from '../../utils/getServerName';

const NewCertificatePrompt = ({serverId, error}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const runAction = useAction();
  const server = useServerSnapshot(serverId);
  return (
    <>
      <SheetHeader
        icon="shield-key"
        title={t('servers.newCertificate.title')}
        message={t('servers.newCertificate.message', {
          name: getServerName(server),
        })}
      />
      <Section title={t('servers.newCertificate.fingerprint')}>
        <Fingerprint value={error.details.fingerprint} />
      </Section>
      <Button
        label={t('servers.newCertificate.trust')}
        onPress={() => runAction(() => sessions.trustCertificate(serverId))}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => sessions.disconnect(serverId)}
      />
    </>
  );
};

export default NewCertificatePrompt;
