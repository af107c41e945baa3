import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RadioRow from '../../components/RadioRow';
import Section from '../../components/Section';
import WrappingAddress from '../../components/WrappingAddress';
import useProxies from '../../hooks/useProxies';
import {formatProxySummary, PROXY_ICON} from '../../utils/proxyText';
import {GLOBAL_PROXY_ID} from '../../utils/schemas';

function getOptions(proxies, t) {
  const globalProxy = proxies.find(proxy => proxy.isGlobal);
  return [
    {
      proxyId: GLOBAL_PROXY_ID,
      icon: 'earth',
      title: t('proxies.choice.global'),
      subtitle: globalProxy
        ? t('proxies.choice.globalHint', {name: globalProxy.label})
        : t('proxies.choice.globalUnset'),
    },
    {
      proxyId: null,
      icon: 'lightning-bolt',
      title: t('proxies.choice.none'),
      subtitle: t('proxies.choice.noneHint'),
    },
    ...proxies.map(proxy => ({
      proxyId: proxy.id,
      icon: PROXY_ICON,
      title: proxy.label,
      subtitle: <WrappingAddress text={formatProxySummary(proxy, t)} />,
    })),
  ];
}

/** Chooses a server's `proxyId`: null, `GLOBAL_PROXY_ID` or a proxy's id. */
const ProxyChoice = ({value, onChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const proxies = useProxies();
  const options = getOptions(proxies, t);
  const proxyCountBeforeAdd = useRef(null);

  // A proxy that is added from here is meant for this server.
  useEffect(() => {
    if (proxyCountBeforeAdd.current === proxies.length - 1) {
      proxyCountBeforeAdd.current = null;
      onChange(proxies[proxies.length - 1].id);
    }
  }, [proxies, onChange]);

  const addProxy = () => {
    proxyCountBeforeAdd.current = proxies.length;
    navigation.navigate('ProxyForm');
  };

  return (
    <Section title={t('proxies.choice.title')}>
      {!options.some(option => option.proxyId === value) && (
        <Banner
          title={t('proxies.choice.missingTitle')}
          message={t('proxies.choice.missingMessage')}
        />
      )}
      <Card isList role="radiogroup" aria-label={t('proxies.choice.title')}>
        {options.map(({proxyId, ...rowProps}) => (
          <RadioRow
            key={String(proxyId)}
            isSelected={proxyId === value}
            onPress={() => onChange(proxyId)}
            {...rowProps}
          />
        ))}
        <ListRow
          icon="plus"
          color="accent"
          title={t('proxies.add')}
          right={null}
          onPress={addProxy}
        />
      </Card>
    </Section>
  );
};

export default ProxyChoice;
