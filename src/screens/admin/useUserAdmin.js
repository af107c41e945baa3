import {useApplication} from '../../context/ApplicationContext';
import CodedError from '../../utils/CodedError';
import useAdmin from './useAdmin';

/** Like useAdmin, and throws once `user` has left: servers give a session number to a later user. */
export default function useUserAdmin(serverId, user) {
  const {sessions} = useApplication().client;
  const getAdmin = useAdmin(serverId);
  return () => {
    const admin = getAdmin();
    const {users} = sessions.store
      .getState()
      .items.find(session => session.serverId === serverId);
    if (users.get(user.session)?.name !== user.name) {
      throw new CodedError('userLeft', `session ${user.session} has ended`, {
        name: user.name,
      });
    }
    return admin;
  };
}
