import {getChannelPath, resolveChannelPath} from './channelPath';

const isSamePath = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Remembers the rider's channel and returns to it after each login, because
 * servers do that only for registered users. Its methods take the session's
 * `{channels, channelId}` as `view`.
 */
export default class ChannelKeeper {
  constructor(onPathChange) {
    this.onPathChange = onPathChange;
    this.home = null;
    this.linkPath = null;
    // While the rider is here after a failed rejoin, `home` is kept.
    this.fallbackChannelId = null;
    this.isHomeMissing = false;
  }

  /** Starts over from the stored `path` (null: none). An id from an earlier call may be another server's. */
  restoreHome(path) {
    this.home = path && {path, id: null, isTemporary: false};
  }

  /** Records the rider's current channel as the one to return to. */
  track({channels, channelId}) {
    const channel = channels.get(channelId);
    if (!channel || channelId === this.fallbackChannelId) {
      return;
    }
    const path = getChannelPath(channels, channelId);
    const isChanged = !isSamePath(path, this.home?.path);
    this.home = {path, id: channelId, isTemporary: channel.isTemporary};
    this.clearFallback();
    if (isChanged) {
      this.onPathChange(path);
    }
  }

  clearFallback() {
    this.fallbackChannelId = null;
    this.isHomeMissing = false;
  }

  /** Returns the home channel's id, or null. The path survives a restart, and the id survives a rename. */
  findHomeId(channels) {
    const {channelId, isComplete} = resolveChannelPath(
      channels,
      this.home.path,
    );
    if (isComplete) {
      return channelId;
    }
    // Servers reuse the ids of temporary channels.
    const sameIdChannel = channels.get(this.home.id);
    return sameIdChannel && !sameIdChannel.isTemporary && !this.home.isTemporary
      ? sameIdChannel.id
      : null;
  }

  /** Whether the home channel, missing at the last login, exists again. */
  hasHomeReappeared({channels}) {
    return this.isHomeMissing && this.findHomeId(channels) !== null;
  }

  /** Joins the link's channel or the home channel. Resolves to a notice, or null on success. */
  enter(transport, view, {isRejoin}) {
    if (this.linkPath) {
      return this.enterLinkChannel(transport, view, isRejoin);
    }
    return this.enterHomeChannel(transport, view, isRejoin);
  }

  async enterLinkChannel(transport, view, isRejoin) {
    const path = this.linkPath;
    const {channelId, isComplete} = resolveChannelPath(view.channels, path);
    const error = await tryJoin(transport, view, channelId);
    // After a drop the link stays pending for the next login, as does a newer link.
    if (error?.code !== 'connectionLost' && this.linkPath === path) {
      this.linkPath = null;
    }
    this.clearFallback();
    if (error?.code === 'permissionDenied') {
      // A refused link must not take the place of the rejoin.
      if (isRejoin) {
        await this.enterHomeChannel(transport, view, isRejoin);
      }
      return {code: error.code, details: error.details};
    }
    if (error) {
      return createNotice('rejoinFailed', path, error);
    }
    return isComplete ? null : createNotice('channelNotFound', path);
  }

  async enterHomeChannel(transport, view, isRejoin) {
    this.clearFallback();
    if (!this.home) {
      return null;
    }
    const {path} = this.home;
    const homeId = this.findHomeId(view.channels);
    if (homeId === null && !isRejoin) {
      return null;
    }
    this.fallbackChannelId = view.channelId;
    if (homeId === null) {
      // The server may give a deleted channel's id to an unrelated one.
      this.home.id = null;
      this.isHomeMissing = true;
      return createNotice('rejoinFailed', path);
    }
    const error = await tryJoin(transport, view, homeId);
    if (error) {
      return createNotice('rejoinFailed', path, error);
    }
    this.clearFallback();
    return null;
  }
}

/**
 * Resolves to the error of a failed join, or null. Two request timeouts outlast
 * the silence timeout, so a stalled link recovers or closes before this gives up.
 */
async function tryJoin(transport, view, channelId) {
  if (channelId === view.channelId) {
    return null;
  }
  const joinOnce = () =>
    transport.joinChannel(channelId).then(
      () => null,
      error => error,
    );
  const firstError = await joinOnce();
  return firstError?.code === 'timeout' ? joinOnce() : firstError;
}

const createNotice = (code, path, error = null) => ({
  code,
  details: {channelName: path[path.length - 1] ?? '', error},
});
