import {createAclOperations} from './aclOperations';
import {createBanOperations} from './banOperations';
import {createChannelOperations} from './channelOperations';
import {createRegistrationOperations} from './registrationOperations';
import {createUserOperations} from './userOperations';

/** Runs tasks one after another, so that two read-modify-write cycles cannot interleave. */
function createSerialRunner() {
  let tail = Promise.resolve();
  return task => {
    tail = tail.then(task, task);
    return tail;
  };
}

/**
 * Server administration. Every operation returns a promise, which rejects with the code
 * `permissionDenied`, `timeout`, `connectionLost`, `notFound`, `alreadyExists` or `invalidAddress`.
 */
export function createAdmin({requests, server}) {
  const dependencies = {requests, server, runSerially: createSerialRunner()};
  return {
    ...createChannelOperations(dependencies),
    ...createUserOperations(dependencies),
    ...createRegistrationOperations(dependencies),
    ...createBanOperations(dependencies),
    ...createAclOperations(dependencies),
  };
}
