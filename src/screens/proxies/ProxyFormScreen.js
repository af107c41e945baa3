import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DeferredMount from '../../components/DeferredMount';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {useApplication} from '../../context/ApplicationContext';
import useSavedPassword from '../../hooks/useSavedPassword';
import ProxyForm from './ProxyForm';

/** Loads the saved password before it shows the form. */
const ProxyFormScreen = ({route}) => {
  const {t} = useTranslation();
  const {proxies} = useApplication().client.storage;
  const [proxy] = useState(() => proxies.getById(route.params?.proxyId));
  const password = useSavedPassword(proxies, proxy);
  const title = t(proxy ? 'proxies.form.editTitle' : 'proxies.form.addTitle');

  if (password === undefined) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <DeferredMount placeholder={<Screen title={title} />}>
      <ProxyForm title={title} proxy={proxy} savedPassword={password} />
    </DeferredMount>
  );
};

export default ProxyFormScreen;
