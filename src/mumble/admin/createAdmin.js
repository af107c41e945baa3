import {createTaskQueue} from '../../utils/createTaskQueue';
import {createAclOperations} from './aclOperations';
import {createBanOperations} from './banOperations';
import {createChannelOperations} from './channelOperations';
import {createRegistrationOperations} from './registrationOperations';
import {createUserOperations} from './userOperations';

/**
 * Server administration. Every operation returns a promise, which rejects with the code
 * `permissionDenied`, `timeout`, `connectionLost`, `notFound`, `alreadyExists` or `invalidAddress`.
 */
export function createAdmin({requests, server}) {
  // The queue keeps two read-modify-write cycles from interleaving.
  const dependencies = {requests, server, enqueue: createTaskQueue()};
  return {
    ...createChannelOperations(dependencies),
    ...createUserOperations(dependencies),
    ...createRegistrationOperations(dependencies),
    ...createBanOperations(dependencies),
    ...createAclOperations(dependencies),
  };
}
