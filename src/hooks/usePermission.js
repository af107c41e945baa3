import {useApplication} from '../context/ApplicationContext';
import {isAllowed} from '../ride/createPermissions';
import useAction from './useAction';
import useStore from './useStore';

/** Returns the live status of one permission, the action that fixes it and that action's label key. */
export default function usePermission(name) {
  const {permissions} = useApplication().ride;
  const runAction = useAction();
  const status = useStore(permissions.store, statuses => statuses[name]);
  return {
    status,
    isAllowed: isAllowed(status),
    fixLabelKey: `device.permissions.${status === 'blocked' ? 'openSettings' : 'allow'}`,
    request: () => runAction(() => permissions.request(name)),
  };
}
