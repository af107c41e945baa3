import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import ProxyForm from './ProxyForm';

/** Loads the saved password before it shows the form. */
const ProxyFormScreen = ({route}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const [proxy] = useState(() => proxies.getById(route.params?.proxyId));
  // undefined while loading, null if the keychain cannot be read.
  const [password, setPassword] = useState(proxy?.hasPassword ? undefined : '');
  const title = t(proxy ? 'proxies.form.editTitle' : 'proxies.form.addTitle');

  useEffect(() => {
    if (proxy?.hasPassword) {
      proxies.getPassword(proxy.id).then(setPassword, () => setPassword(null));
    }
  }, [proxies, proxy]);

  if (password === undefined) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  return <ProxyForm title={title} proxy={proxy} savedPassword={password} />;
};

export default ProxyFormScreen;
