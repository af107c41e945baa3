import {useApplication} from '../context/ApplicationContext';
import {useSheet} from '../context/SheetContext';
import {isLive} from '../sessions/snapshot';

/** Returns `showSheet(content)` for a sheet that closes when the server's session ends, which uncovers the cause. */
export default function useSessionSheet(serverId) {
  const {sessions} = useApplication().client;
  const {showSheet} = useSheet();
  return content => {
    const unsubscribe = sessions.store.subscribe(({items}) => {
      if (!items.some(item => item.serverId === serverId && isLive(item))) {
        hideThisSheet();
      }
    });
    const hideThisSheet = showSheet(content, {onClose: unsubscribe});
  };
}
