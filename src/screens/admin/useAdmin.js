import {useCallback} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import CodedError from '../../utils/CodedError';

/** Returns `getAdmin()`, which gives the current connection's operations or throws `notConnected`. */
export default function useAdmin(serverId) {
  const {sessions} = useApplication().client;
  return useCallback(() => {
    const admin = sessions.getAdmin(serverId);
    if (!admin) {
      throw new CodedError('notConnected', `server ${serverId} has no admin`);
    }
    return admin;
  }, [sessions, serverId]);
}
