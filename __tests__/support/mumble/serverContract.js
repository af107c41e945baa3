import {describeAclContract} from './aclContract';
import {describeAdminContract} from './adminContract';
import {describeTransportContract} from './transportContract';

/** The whole contract. The fake, server 1.3 and server 1.5 each run it. */
export function describeServerContract(startEnvironment) {
  describe('transport', () => describeTransportContract(startEnvironment));
  describe('admin', () => describeAdminContract(startEnvironment));
  describe('ACL', () => describeAclContract(startEnvironment));
}
