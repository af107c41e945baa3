import {useState} from 'react';
import {Dimensions} from 'react-native';
import {useApplication} from '../../context/ApplicationContext';
import {sizes} from '../../theme';
import {findPermissionToRequest} from './RideSetupBanner';

/** The height of the bars, the welcome card and the first two rows of the rider's channel. */
const RESERVED_HEIGHT = 500;

/** Reads the height once: a subscription would put the list's layout into the task that commits a rotation. */
function getLastVisibleIndex() {
  const {height} = Dimensions.get('window');
  return Math.max(0, Math.floor((height - RESERVED_HEIGHT) / sizes.button));
}

/** Whether the top of the list asks for a permission or reports a problem. */
function hasBanner({client, ride}) {
  return Boolean(
    client.call.store.getState().microphone === 'denied' ||
    client.sessions.store.getState().items.some(item => item.notice) ||
    findPermissionToRequest(ride.permissions.store.getState()),
  );
}

/** Returns the index of the rider's channel if the list must open scrolled to it. A banner takes precedence. */
export default function useInitialScrollIndex(rows) {
  const application = useApplication();
  const [index] = useState(() => {
    const ownIndex = rows.findIndex(row => row.isOwn);
    return ownIndex > getLastVisibleIndex() && !hasBanner(application)
      ? ownIndex
      : undefined;
  });
  return index;
}
