import {useState} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {findPermissionToRequest} from './RideSetupBanner';

/** Returns the last row index that is in view before any scrolling. */
function getLastVisibleIndex({isShort, isCompact}) {
  if (isShort) {
    return 0;
  }
  return isCompact ? 2 : 5;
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
  const theme = useTheme();
  const [index] = useState(() => {
    const ownIndex = rows.findIndex(row => row.isOwn);
    return ownIndex > getLastVisibleIndex(theme) && !hasBanner(application)
      ? ownIndex
      : undefined;
  });
  return index;
}
