import EventEmitter from 'eventemitter3';
import CodedError from '../utils/CodedError';
import ChannelKeeper from './ChannelKeeper';
import {getRouteKey, loadConnectOptions} from './connectOptions';
import {
  AUTOMATIC_ATTEMPT_LIMIT,
  MANUAL_ATTEMPT_LIMIT,
} from './createAttemptBudget';
import Link from './Link';
import {RETRY_INTERVAL_MS, isRetryable} from './retryPolicy';
import {
  DISCONNECTED_FIELDS,
  canBeHeard,
  createSnapshot,
  getNextSnapshot,
} from './snapshot';

/**
 * The connection state machine of one saved server:
 * connecting → connected ⇄ reconnecting, and failed from any of them.
 *
 * Events: `change` (`snapshot` was replaced), `cue` (name), `login` (transport),
 * `linkClosed`, and the transport's `voice` and `speaking`.
 */
export default class Session extends EventEmitter {
  constructor({serverId, storage, budget, services}) {
    super();
    this.serverId = serverId;
    this.storage = storage;
    this.budget = budget;
    this.services = services;
    this.snapshot = createSnapshot(serverId);
    this.link = null;
    this.cancelRetry = null;
    this.hasLoggedIn = false;
    this.isSilenced = false;
    this.routeKey = null;
    this.lastEndpoint = null;
    this.channelKeeper = new ChannelKeeper(lastChannelPath =>
      // If the write fails, only the next call misses the channel.
      storage.servers.update(serverId, {lastChannelPath}).catch(() => {}),
    );
  }

  getServer() {
    return this.storage.servers.getById(this.serverId);
  }

  /** Returns the transport while connected, otherwise null. */
  getTransport() {
    return this.snapshot.state === 'connected' ? this.getLinkTransport() : null;
  }

  /** Returns the transport during the login and rejoin too, for settings that must not be missed. */
  getLinkTransport() {
    return this.link?.transport ?? null;
  }

  update(changes) {
    this.snapshot = {...this.snapshot, ...changes};
    this.emit('change');
  }

  /** Connects on the user's request, discarding any current link and what it reported. */
  start() {
    this.closeLink();
    this.hasLoggedIn = false;
    this.isSilenced = false;
    this.lastEndpoint = null;
    this.channelKeeper.restoreHome(this.getServer().lastChannelPath);
    this.routeKey = getRouteKey(this.storage, this.getServer());
    this.update({
      ...createSnapshot(this.serverId),
      isOffline: !this.services.networkStatus.getStatus().isConnected,
    });
    this.attemptWithin(MANUAL_ATTEMPT_LIMIT);
  }

  close() {
    this.closeLink();
    this.removeAllListeners();
  }

  retryNow() {
    if (this.snapshot.state === 'reconnecting') {
      this.attemptWithin(MANUAL_ATTEMPT_LIMIT);
    }
  }

  handleNetworkChange({isConnected}) {
    this.update({isOffline: !isConnected});
    if (this.snapshot.state === 'failed') {
      return;
    }
    // The server binds UDP to the first address, so a new network needs a new login.
    // Without budget for one the link is kept, because it may survive the change.
    const isLinkObsolete = isConnected
      ? this.snapshot.state === 'connected'
      : this.link !== null;
    if (isLinkObsolete && this.getBudgetWaitMs(AUTOMATIC_ATTEMPT_LIMIT) === 0) {
      this.handleLinkError(
        new CodedError('connectionLost', 'the network changed'),
      );
    }
    if (isConnected) {
      this.attemptWithin(AUTOMATIC_ATTEMPT_LIMIT);
    }
  }

  getBudgetWaitMs(attemptLimit) {
    return this.budget.getWaitMs(this.getServer().host, attemptLimit);
  }

  /** Attempts now, or as soon as `attemptLimit` allows. */
  attemptWithin(attemptLimit) {
    const waitMs = this.getBudgetWaitMs(attemptLimit);
    if (waitMs === 0) {
      this.attempt();
    } else if (!this.link) {
      this.scheduleRetry(waitMs, attemptLimit);
    }
  }

  scheduleRetry(delayMs, attemptLimit, changes = {}) {
    const {scheduler} = this.services;
    this.closeLink();
    this.cancelRetry = scheduler.setTimeout(
      () => this.attemptWithin(attemptLimit),
      delayMs,
    );
    this.update({
      ...DISCONNECTED_FIELDS,
      state: 'reconnecting',
      nextRetryAtMs: scheduler.getTimeMs() + delayMs,
      retryDelayMs: delayMs,
      ...changes,
    });
  }

  attempt() {
    this.closeLink();
    const {createTransport} = this.services;
    const link = new Link({
      createTransport,
      budget: this.budget,
      fallbackEndpoint: this.lastEndpoint,
    });
    this.link = link;
    link.on('login', login => this.handleLogin(login));
    link.on('error', error => this.handleLinkError(error));
    link.on('roster', changes => this.handleRoster(changes));
    link.on('ping', ({pingMs, transport, lossPercent}) =>
      this.update({pingMs, transport, lossPercent}),
    );
    link.on('config', config => this.applyServerChanges(config));
    link.on('reject', ({code, details}) =>
      this.update({notice: {code, details}}),
    );
    link.on('voice', packet => this.emit('voice', packet));
    link.on('speaking', speaking => this.emit('speaking', speaking));
    this.update({nextRetryAtMs: null});
    link.open(loadConnectOptions(this.storage, this.getServer()));
  }

  closeLink() {
    this.cancelRetry?.();
    this.cancelRetry = null;
    if (this.link) {
      this.link.close();
      this.link = null;
      this.emit('linkClosed');
    }
  }

  handleLinkError(error) {
    const {state, isOffline} = this.snapshot;
    this.closeLink();
    if (!isRetryable(error, {hasLoggedIn: this.hasLoggedIn, isOffline})) {
      if (state !== 'connecting') {
        this.emit('cue', 'retriesStopped');
      }
      this.update({...DISCONNECTED_FIELDS, state: 'failed', error});
      return;
    }
    if (state !== 'reconnecting') {
      this.emit('cue', 'linkLost');
    }
    const delayMs = Math.max(
      RETRY_INTERVAL_MS,
      this.getBudgetWaitMs(AUTOMATIC_ATTEMPT_LIMIT),
    );
    this.scheduleRetry(delayMs, AUTOMATIC_ATTEMPT_LIMIT, {error});
  }

  /** The session counts as connected only after the rejoin, so no speech reaches the root channel. */
  async handleLogin(login) {
    const {link} = this;
    const isRejoin = this.hasLoggedIn;
    this.hasLoggedIn = true;
    this.lastEndpoint = link.transport.getEndpoint();
    this.applyServerChanges(login);
    this.emit('login', link.transport);
    const notice = await this.channelKeeper.enter(
      link.transport,
      this.snapshot,
      {isRejoin},
    );
    if (link.isClosed) {
      return;
    }
    if (this.snapshot.state === 'reconnecting') {
      this.emit('cue', 'linkRestored');
    }
    this.update({
      state: 'connected',
      transport: link.transport.getVoiceTransport(),
      error: null,
    });
    this.finishChannelEntry(notice);
    // A link may have been opened during the rejoin.
    if (this.channelKeeper.linkPath) {
      this.enterChannel();
    }
  }

  finishChannelEntry(notice) {
    if (notice?.code === 'rejoinFailed') {
      this.emit('cue', 'rejoinFailed');
    }
    if (notice || this.snapshot.notice?.code === 'rejoinFailed') {
      this.update({notice});
    }
    this.trackOwnUser();
  }

  /** Joins the channel that a link names, now or at the next login. */
  followChannelPath(path) {
    this.channelKeeper.linkPath = path;
    if (this.getTransport()) {
      this.enterChannel();
    }
  }

  async enterChannel() {
    const {link} = this;
    const notice = await this.channelKeeper.enter(
      link.transport,
      this.snapshot,
      {isRejoin: true},
    );
    if (!link.isClosed) {
      this.finishChannelEntry(notice);
    }
  }

  handleRoster(changes) {
    this.applyServerChanges(changes);
    if (!this.getTransport()) {
      return;
    }
    this.trackOwnUser();
    if (
      changes.channels &&
      this.channelKeeper.hasHomeReappeared(this.snapshot)
    ) {
      this.enterChannel();
    }
  }

  applyServerChanges(changes) {
    this.update(getNextSnapshot(this.snapshot, changes));
  }

  /** Remembers the channel, and announces when the server stops relaying the rider's voice. */
  trackOwnUser() {
    this.channelKeeper.track(this.snapshot);
    const isSilenced = !canBeHeard(this.snapshot);
    if (isSilenced && !this.isSilenced) {
      this.emit('cue', 'serverMuted');
    }
    this.isSilenced = isSilenced;
  }
}
