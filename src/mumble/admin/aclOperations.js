import {createTimeoutError, findReply} from '../control/RequestQueue';
import * as aclChanges from './aclChanges';
import {decodeAcl, encodeAcl} from './aclModel';

const serializeAcl = acl => JSON.stringify(encodeAcl(acl));

export function createAclOperations({requests, server, enqueue}) {
  async function getAcl(channelId) {
    server.requireChannel(channelId);
    return requests.request(
      'ACL',
      {channelId, query: true},
      {
        isRateLimited: true,
        getResult: replies => {
          const message = findReply(replies, 'ACL');
          return (
            message?.channelId === channelId &&
            decodeAcl(message, findReply(replies, 'QueryUsers'))
          );
        },
      },
    );
  }

  /** A write replaces all groups and entries, so the change is applied to a fresh copy. */
  async function changeAcl(channelId, applyChange) {
    const before = await getAcl(channelId);
    const intended = applyChange(before);
    if (serializeAcl(intended) === serializeAcl(before)) {
      return before;
    }
    await requests.request('ACL', encodeAcl(intended), {isRateLimited: true});
    // The write has no reply, and a server with a stricter rate limit may have dropped it.
    const after = await getAcl(channelId);
    if (serializeAcl(after) === serializeAcl(before)) {
      throw createTimeoutError('ACL');
    }
    return after;
  }

  /** Turns a function of aclChanges.js into `(channelId, ...args)`, which resolves with the new ACL. */
  const createOperation =
    change =>
    (channelId, ...args) =>
      enqueue(() => changeAcl(channelId, acl => change(acl, ...args)));

  return {
    getAcl,
    addAclEntry: createOperation(aclChanges.addAclEntry),
    updateAclEntry: createOperation(aclChanges.updateAclEntry),
    removeAclEntry: createOperation(aclChanges.removeAclEntry),
    moveAclEntry: createOperation(aclChanges.moveAclEntry),
    setAclInheritance: createOperation(aclChanges.setAclInheritance),
    setChannelPassword: createOperation(aclChanges.setChannelPassword),
    addGroup: createOperation(aclChanges.addGroup),
    updateGroup: createOperation(aclChanges.updateGroup),
    removeGroup: createOperation(aclChanges.removeGroup),
    addGroupMember: createOperation(aclChanges.addGroupMember),
    removeGroupMember: createOperation(aclChanges.removeGroupMember),
  };
}
