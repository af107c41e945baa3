import {getServerRights} from '../../utils/adminRights';

/** Whether the Admin screen has anything to offer in `session`. */
export default function hasAdminRights(session) {
  return Object.values(getServerRights(session)).some(Boolean);
}
