import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useStore from '../../hooks/useStore';
import {isHeadset} from '../../ride/chooseRoute';
import {ROUTE_ICONS} from './icons';

const RoutePicker = () => {
  const {t} = useTranslation();
  const runAction = useAction();
  const {ride} = useApplication();
  const {routes, currentRoute, isHeadsetLost} = useStore(ride.routes.store);

  return (
    <Section
      title={t('device.routes.title')}
      note={t(
        routes.some(isHeadset)
          ? 'device.routes.note'
          : 'device.routes.noHeadset',
      )}>
      {isHeadsetLost && (
        <Banner icon="headset-off" message={t('device.routes.headsetLost')} />
      )}
      <Card isList role="radiogroup" aria-label={t('device.routes.title')}>
        {routes.map(route => {
          const isCurrent = route.id === currentRoute?.id;
          const hasOwnName = route.type === 'bluetooth' && route.name;
          return (
            <ListRow
              key={route.id}
              role="radio"
              aria-checked={isCurrent}
              icon={ROUTE_ICONS[route.type]}
              color={isCurrent ? 'accent' : 'text'}
              title={
                hasOwnName ? route.name : t(`device.routes.name.${route.type}`)
              }
              subtitle={t(
                isHeadset(route)
                  ? 'device.routes.ownMicrophone'
                  : 'device.routes.phoneMicrophone',
              )}
              isRightCompact
              right={
                <Icon
                  name={isCurrent ? 'check-circle' : 'circle-outline'}
                  color={isCurrent ? 'accent' : 'secondaryText'}
                />
              }
              onPress={() => runAction(() => ride.routes.selectRoute(route.id))}
            />
          );
        })}
      </Card>
    </Section>
  );
};

export default RoutePicker;
