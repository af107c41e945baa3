/**
 * Keeps the server's copy of self-mute and self-deafen equal to the latest local value.
 * These messages are rate limited, so rapid changes are coalesced into one request.
 */
export default class SelfStateSender {
  constructor({requests, server}) {
    Object.assign(this, {requests, server});
    this.desired = {selfMute: false, selfDeaf: false};
    this.isStarted = false;
    this.isSending = false;
  }

  start() {
    this.isStarted = true;
    this.sendUntilApplied();
  }

  update({selfMute, selfDeaf}) {
    this.desired = {
      selfMute: selfMute ?? this.desired.selfMute,
      selfDeaf: selfDeaf ?? this.desired.selfDeaf,
    };
    this.sendUntilApplied();
  }

  /** On the server, deafening implies muting. */
  getFields() {
    const {selfMute, selfDeaf} = this.desired;
    return {selfMute: selfMute || selfDeaf, selfDeaf};
  }

  isApplied({selfMute, selfDeaf}) {
    const user = this.server.getOwnUser();
    return user.selfMute === selfMute && user.selfDeaf === selfDeaf;
  }

  async sendUntilApplied() {
    if (!this.isStarted || this.isSending) {
      return;
    }
    this.isSending = true;
    while (!this.isApplied(this.getFields()) && (await this.sendLatest())) {}
    this.isSending = false;
  }

  /** Returns whether another attempt is useful. A timeout is, since a stalled link can recover. */
  async sendLatest() {
    let fields;
    const createMessage = () => {
      fields = this.getFields();
      return {session: this.server.ownSession, ...fields};
    };
    try {
      await this.requests.request('UserState', createMessage, {
        isRateLimited: true,
        getResult: () => this.isApplied(fields),
      });
      return true;
    } catch (error) {
      return error.code === 'timeout';
    }
  }
}
