import compareNames from '../../utils/compareNames';
import {findReply} from '../control/RequestQueue';
import {createDenialError, createNotFoundError, DENIAL_TYPES} from '../errors';
import {parseServerTime} from './timestamps';

export function createRegistrationOperations({requests}) {
  /** Resolves with `[{id, name, lastSeenAt}]`, sorted by name. */
  async function getRegisteredUsers() {
    const {users = []} = await requests.request(
      'UserList',
      {},
      {getResult: replies => findReply(replies, 'UserList')},
    );
    return users
      .map(({userId, name = '', lastSeen}) => ({
        id: userId,
        name,
        lastSeenAt: parseServerTime(lastSeen),
      }))
      .sort(compareNames);
  }

  /** Resolves with the new list. */
  async function renameRegisteredUser(userId, newName) {
    // An entry without a name would delete the registration; trim() throws before that can be sent.
    const name = newName.trim();
    await requests.request('UserList', {users: [{userId, name}]});
    const users = await getRegisteredUsers();
    const user = users.find(({id}) => id === userId);
    if (!user) {
      throw createNotFoundError('registeredUser', userId);
    }
    // The server ignores a name that is taken, without a denial.
    if (user.name !== name) {
      throw createDenialError({type: DENIAL_TYPES.indexOf('userName')});
    }
    return users;
  }

  /** Resolves with the new list. */
  async function removeRegisteredUser(userId) {
    await requests.request('UserList', {users: [{userId}]});
    return getRegisteredUsers();
  }

  /**
   * Resolves with `{id, name}`; letter case is ignored, and `name` may repeat that of the query.
   * Unlike the list, this needs no permission.
   */
  async function findRegisteredUser(userName) {
    const {ids = [], names = []} = await requests.request(
      'QueryUsers',
      {names: [userName.trim()]},
      {
        getResult: replies => findReply(replies, 'QueryUsers') ?? {},
      },
    );
    if (ids.length === 0) {
      throw createNotFoundError('registeredUser', userName);
    }
    return {id: ids[0], name: names[0]};
  }

  return {
    getRegisteredUsers,
    renameRegisteredUser,
    removeRegisteredUser,
    findRegisteredUser,
  };
}
