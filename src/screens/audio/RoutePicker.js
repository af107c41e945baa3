import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import RadioRow from '../../components/RadioRow';
import Section from '../../components/Section';
import {useApplication} from '../../context/ApplicationContext';
import useAction from '../../hooks/useAction';
import useStore from '../../hooks/useStore';
import {isHeadset} from '../../ride/chooseRoute';
import {ROUTE_ICONS} from '../../theme/icons';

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
          const hasOwnName = route.type === 'bluetooth' && route.name;
          return (
            <RadioRow
              key={route.id}
              isSelected={route.id === currentRoute?.id}
              icon={ROUTE_ICONS[route.type]}
              title={
                hasOwnName ? route.name : t(`device.routes.name.${route.type}`)
              }
              subtitle={t(
                isHeadset(route)
                  ? 'device.routes.ownMicrophone'
                  : 'device.routes.phoneMicrophone',
              )}
              onPress={() => runAction(() => ride.routes.selectRoute(route.id))}
            />
          );
        })}
      </Card>
    </Section>
  );
};

export default RoutePicker;
