import {useTranslation} from 'react-i18next';
import {useApplication} from '../context/ApplicationContext';
import useStore from '../hooks/useStore';
import {ROUTE_ICONS} from '../theme/icons';
import Pill from './Pill';

const RoutePill = ({tone = 'neutral', ...pillProps}) => {
  const {t} = useTranslation();
  const {routes} = useApplication().ride;
  const type = useStore(routes.store, state => state.currentRoute?.type);
  const isHeadsetLost = useStore(routes.store, state => state.isHeadsetLost);
  if (!type) {
    return null;
  }
  return (
    <Pill
      icon={ROUTE_ICONS[type]}
      label={t(`device.routes.type.${type}`)}
      tone={isHeadsetLost ? 'warning' : tone}
      {...pillProps}
    />
  );
};

export default RoutePill;
