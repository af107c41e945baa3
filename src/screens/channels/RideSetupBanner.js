import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PermissionBanner from '../../components/PermissionBanner';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

const RIDE_PERMISSION_NAMES = ['notifications', 'backgroundAudio'];

export const findPermissionToRequest = (statuses, dismissedNames = []) =>
  RIDE_PERMISSION_NAMES.find(
    name => statuses[name] === 'undetermined' && !dismissedNames.includes(name),
  );

/** Asks, one at a time, for what a call needs with the screen locked. Settings keeps any that the rider declines. */
const RideSetupBanner = () => {
  const {t} = useTranslation();
  const {client, ride} = useApplication();
  const [dismissedNames, setDismissedNames] = useState([]);
  const isCallActive = useStore(client.call.store, call => call.isActive);
  const name = useStore(ride.permissions.store, statuses =>
    findPermissionToRequest(statuses, dismissedNames),
  );
  if (!isCallActive || !name) {
    return null;
  }
  return (
    <PermissionBanner
      name={name}
      title={t(`device.setup.${name}`)}
      onDismiss={() => setDismissedNames([...dismissedNames, name])}
    />
  );
};

export default RideSetupBanner;
