import {ROOT_CHANNEL_ID} from '../constants';
import {createNotFoundError} from '../errors';
import {ALL_PERMISSIONS, PERMISSIONS} from '../permissions';
import ChannelTable from './ChannelTable';
import UserTable from './UserTable';

const SUPERUSER_ID = 0;
const SUPERUSER_PERMISSIONS =
  ALL_PERMISSIONS & ~(PERMISSIONS.speak | PERMISSIONS.whisper);

/** The client's copy of the server's channels, users and permissions. */
export default class ServerState {
  constructor(permissionPoller) {
    this.permissionPoller = permissionPoller;
    this.channels = new ChannelTable();
    this.users = new UserTable(this.channels);
    this.ownSession = null;
  }

  getOwnUser() {
    return this.users.get(this.ownSession);
  }

  requireChannel(channelId) {
    const channel = this.channels.get(channelId);
    if (!channel) {
      throw createNotFoundError('channel', channelId);
    }
    return channel;
  }

  requireUser(session) {
    const user = this.users.get(session);
    if (!user) {
      throw createNotFoundError('user', session);
    }
    return user;
  }

  /** Applies ServerSync, and returns whether the login described the root channel and our user. */
  completeLogin({session, permissions}) {
    if (!this.users.get(session) || !this.channels.get(ROOT_CHANNEL_ID)) {
      return false;
    }
    this.ownSession = session;
    if (permissions !== undefined) {
      this.channels.setPermissions(ROOT_CHANNEL_ID, permissions);
    }
    this.refreshPermissions();
    return true;
  }

  applyChannelState(message) {
    const {channelId} = message;
    if (this.channels.applyState(message) && this.ownSession !== null) {
      if (this.isSuperUser()) {
        this.channels.setPermissions(channelId, SUPERUSER_PERMISSIONS);
      } else {
        this.permissionPoller.queryChannelFirst(channelId);
      }
    }
  }

  applyChannelRemove({channelId}) {
    this.channels.removeSubtree(channelId);
    this.users.moveOrphansToRoot();
  }

  /** After a flush the old values stay until they are replaced, so that marks do not flicker. */
  applyPermissionQuery({channelId, permissions, flush}) {
    if (permissions !== undefined) {
      this.channels.setPermissions(channelId, permissions);
    }
    if (flush && this.ownSession !== null) {
      this.refreshPermissions();
    }
  }

  /** The server never reports the permissions of SuperUser, which are fixed. */
  isSuperUser() {
    return this.getOwnUser().registeredId === SUPERUSER_ID;
  }

  refreshPermissions() {
    const channelIds = Array.from(this.channels.records.keys());
    if (this.isSuperUser()) {
      channelIds.forEach(id =>
        this.channels.setPermissions(id, SUPERUSER_PERMISSIONS),
      );
    } else {
      this.permissionPoller.queryChannels(
        [this.getOwnUser().channelId].concat(channelIds),
      );
    }
  }
}
