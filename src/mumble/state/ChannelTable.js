import {ROOT_CHANNEL_ID} from '../constants';
import {ALL_PERMISSIONS, hasPermission, PERMISSIONS} from '../permissions';
import RecordTable from './RecordTable';

const MAX_CHANNEL_COUNT = 50000;
const MAX_DEPTH = 100;

const NEW_CHANNEL = {
  parentId: null,
  name: '',
  description: '',
  hasUnloadedDescription: false,
  position: 0,
  isTemporary: false,
  maxUsers: 0,
  canSpeak: true,
  canEnter: true,
  permissions: null,
};

/** The channel tree. It stays a tree whatever the server sends: every parent exists, and there is no cycle. */
export default class ChannelTable extends RecordTable {
  constructor() {
    super();
    /** Channels that have had a child; the others need no search for descendants. */
    this.parentIds = new Set();
  }

  /** Applies a partial ChannelState, and returns whether it added a channel. */
  applyState(message) {
    const id = message.channelId;
    const previous = this.get(id);
    const parentId = this.getValidParentId(id, message.parent, previous);
    if (
      id === undefined ||
      parentId === undefined ||
      (!previous && this.records.size >= MAX_CHANNEL_COUNT)
    ) {
      return false;
    }
    const base = previous ?? NEW_CHANNEL;
    // A long description is announced by its hash alone, which invalidates the previous text.
    const hasUnloadedDescription =
      message.description === undefined &&
      (message.descriptionHash !== undefined || base.hasUnloadedDescription);
    this.parentIds.add(parentId);
    this.set(id, {
      id,
      parentId,
      name: message.name ?? base.name,
      description: hasUnloadedDescription
        ? ''
        : (message.description ?? base.description),
      hasUnloadedDescription,
      position: message.position ?? base.position,
      isTemporary: message.temporary ?? base.isTemporary,
      maxUsers: message.maxUsers ?? base.maxUsers,
      canSpeak: base.canSpeak,
      canEnter: message.canEnter ?? base.canEnter,
      permissions: base.permissions,
    });
    return !previous;
  }

  setPermissions(id, mask) {
    const channel = this.get(id);
    const permissions = mask & ALL_PERMISSIONS;
    if (channel && channel.permissions !== permissions) {
      this.set(id, {
        ...channel,
        permissions,
        canSpeak: hasPermission(permissions, PERMISSIONS.speak),
        canEnter: hasPermission(permissions, PERMISSIONS.enter),
      });
    }
  }

  removeSubtree(id) {
    if (id === ROOT_CHANNEL_ID) {
      return;
    }
    const removedIds = this.parentIds.has(id)
      ? [...this.records.keys()].filter(otherId => this.isWithin(otherId, id))
      : [id];
    for (const removedId of removedIds) {
      this.parentIds.delete(removedId);
      this.delete(removedId);
    }
  }

  /** Returns null for the root, and undefined for a new channel that has no valid parent. */
  getValidParentId(id, parentId, previous) {
    if (id === ROOT_CHANNEL_ID) {
      return null;
    }
    let ancestor = this.get(parentId);
    for (
      let depth = 1;
      ancestor && ancestor.id !== id && depth <= MAX_DEPTH;
      depth++
    ) {
      if (ancestor.id === ROOT_CHANNEL_ID) {
        return parentId;
      }
      ancestor = this.get(ancestor.parentId);
    }
    return previous?.parentId;
  }

  isWithin(id, ancestorId) {
    let currentId = id;
    while (currentId !== null && currentId !== ancestorId) {
      currentId = this.get(currentId).parentId;
    }
    return currentId !== null;
  }
}
