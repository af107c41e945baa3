import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import {useApplication} from '../../context/ApplicationContext';
import {formatProxyLink} from '../../utils/links';
import {formatProxySummary} from '../../utils/proxyText';
import PasswordSwitch from './PasswordSwitch';
import ShareLayout from './ShareLayout';

const ProxyShare = ({proxyId}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const [proxy] = useState(() => proxies.getById(proxyId));
  const [password, setPassword] = useState(null);
  const username = password === null ? '' : proxy.username;

  return (
    <ShareLayout
      title={t('sharing.share.proxyTitle')}
      name={proxy.label}
      description={formatProxySummary(proxy, t)}
      link={formatProxyLink({...proxy, username, password})}>
      {proxy.username !== '' && (
        <Card isList>
          <PasswordSwitch
            title={t('sharing.share.includeProxyLogin')}
            password={password}
            getPassword={() => proxies.getPassword(proxyId)}
            onChange={setPassword}
          />
        </Card>
      )}
    </ShareLayout>
  );
};

export default ProxyShare;
