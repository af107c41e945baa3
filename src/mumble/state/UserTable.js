import {ROOT_CHANNEL_ID} from '../constants';
import RecordTable from './RecordTable';

const MAX_USER_COUNT = 50000;

/** The `userId` with which the server announces a deleted registration. */
export const UNREGISTERED_USER_ID = 0xffffffff;

const NEW_USER = {
  channelId: ROOT_CHANNEL_ID,
  registeredId: null,
  hasCertificate: false,
  selfMute: false,
  selfDeaf: false,
  serverMute: false,
  serverDeaf: false,
};

/** The connected users by session. Each is in a channel that exists. */
export default class UserTable extends RecordTable {
  constructor(channels) {
    super();
    this.channels = channels;
  }

  /** Applies a partial UserState. */
  applyState(message) {
    const {session, channelId} = message;
    const previous = this.get(session);
    const canAdd =
      session !== undefined &&
      message.name !== undefined &&
      this.records.size < MAX_USER_COUNT;
    if (!previous && !canAdd) {
      return;
    }
    const base = previous ?? NEW_USER;
    const registeredId = message.userId ?? base.registeredId;
    this.set(session, {
      session,
      name: message.name ?? base.name,
      channelId: this.channels.get(channelId) ? channelId : base.channelId,
      registeredId: registeredId === UNREGISTERED_USER_ID ? null : registeredId,
      hasCertificate: Boolean(message.hash) || base.hasCertificate,
      selfMute: message.selfMute ?? base.selfMute,
      selfDeaf: message.selfDeaf ?? base.selfDeaf,
      serverMute: message.mute ?? base.serverMute,
      serverDeaf: message.deaf ?? base.serverDeaf,
    });
  }

  /** A correct server moves users out before it removes their channel; this covers the others. */
  moveOrphansToRoot() {
    this.records.forEach(({session, channelId}) => {
      if (!this.channels.get(channelId)) {
        this.applyState({session, channelId: ROOT_CHANNEL_ID});
      }
    });
  }
}
