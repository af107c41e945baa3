import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Fingerprint from '../../components/Fingerprint';
import Section from '../../components/Section';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import useAction from '../../hooks/useAction';
import {useServerSnapshot} from '../../hooks/useServers';
import getServerName from '../../utils/getServerName';

const DATE_FORMAT = {day: 'numeric', month: 'long', year: 'numeric'};

const ChangedCertificatePrompt = ({serverId, error}) => {
  const {t} = useTranslation();
  const {sessions} = useApplication().client;
  const {hideSheet} = useSheet();
  const runAction = useAction();
  const server = useServerSnapshot(serverId);
  const trustedTitle = server.certTrustedAt
    ? t('servers.changedCertificate.trustedSince', {
        date: new Date(server.certTrustedAt).toLocaleDateString(
          undefined,
          DATE_FORMAT,
        ),
      })
    : t('servers.changedCertificate.trusted');
  return (
    <>
      <SheetHeader
        icon="shield-alert"
        tone="danger"
        title={t('servers.changedCertificate.title')}
        message={t('servers.changedCertificate.message', {
          name: getServerName(server),
        })}
      />
      <Section title={trustedTitle}>
        <Fingerprint value={server.certFingerprint} />
      </Section>
      <Section title={t('servers.changedCertificate.offered')}>
        <Fingerprint value={error.details.fingerprint} color="danger" />
      </Section>
      <Button
        label={t('servers.changedCertificate.refuse')}
        onPress={hideSheet}
      />
      <Button
        variant="danger"
        label={t('servers.changedCertificate.accept')}
        onPress={() => runAction(() => sessions.trustCertificate(serverId))}
      />
    </>
  );
};

export default ChangedCertificatePrompt;
