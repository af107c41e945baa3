import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {GLOBAL_PROXY_ID} from '../../utils/schemas';
import {formatProxySummary} from './proxyText';
import useProxies from './useProxies';

function getOptions(proxies, t) {
  const globalProxy = proxies.find(proxy => proxy.isGlobal);
  return [
    {
      proxyId: GLOBAL_PROXY_ID,
      title: t('proxies.choice.global'),
      subtitle: globalProxy
        ? t('proxies.choice.globalHint', {name: globalProxy.label})
        : t('proxies.choice.globalUnset'),
    },
    {
      proxyId: null,
      title: t('proxies.choice.none'),
      subtitle: t('proxies.choice.noneHint'),
    },
    ...proxies.map(proxy => ({
      proxyId: proxy.id,
      title: proxy.label,
      subtitle: formatProxySummary(proxy, t),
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
        {options.map(({proxyId, ...rowText}) => (
          <ListRow
            key={String(proxyId)}
            role="radio"
            aria-checked={proxyId === value}
            left={
              proxyId === value ? (
                <Icon name="radiobox-marked" color="accent" />
              ) : (
                <Icon name="radiobox-blank" color="secondaryText" />
              )
            }
            right={null}
            onPress={() => onChange(proxyId)}
            {...rowText}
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
