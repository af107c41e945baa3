import EventEmitter from 'eventemitter3';
import {createAdmin} from './admin/createAdmin';
import ControlChannel, {SILENCE_TIMEOUT_MS} from './control/ControlChannel';
import PermissionPoller from './control/PermissionPoller';
import RequestQueue from './control/RequestQueue';
import SelfStateSender from './control/SelfStateSender';
import {getUdpEndpoint} from './endpoints';
import {
  createConnectionError,
  createDenialError,
  createRejectError,
  createRemovalError,
} from './errors';
import ServerState from './state/ServerState';
import VoiceLink from './voice/VoiceLink';
import VoiceReceiver from './voice/VoiceReceiver';

/** Announcing 1.4.0 selects the one voice packet format that servers 1.3 to 1.5 all accept. */
const VERSION_MESSAGE = {version: (1 << 16) | (4 << 8), release: 'Leeward'};
const DEFAULT_MAX_BANDWIDTH = 72000;

/** Bounds a login whose data keeps arriving; a silent one ends after SILENCE_TIMEOUT_MS. */
const MAX_LOGIN_DURATION_MS = 60000;

/**
 * One connection attempt to a Mumble server. Events:
 * - `state` `{state: 'connecting'|'connected'|'closed', ownSession, welcomeText, error}`. `closed`
 *   is the last event. Its error is null after `disconnect()`; otherwise its code is the network's,
 *   `linkSilent`, `loginTimeout`, `protocolError`, `rejected`, `kicked`, `banned` or `replaced`.
 * - `channels` and `users`: a new Map by id or session, in which unchanged records keep their identity.
 * - `voice` `{session, opusData, frameNumber, isTerminator, gain}` and `speaking` `{session, isSpeaking}`.
 * - `ping` `{pingMs, transport: 'udp'|'tcp', lossPercent}`.
 * - `config` `{maxBandwidth, isOpusEnabled}`.
 * - `reject`: a `permissionDenied` error that belongs to no pending request.
 */
export default class MumbleTransport extends EventEmitter {
  constructor({network, scheduler}) {
    super();
    this.scheduler = scheduler;
    this.state = 'idle';
    this.tokens = [];
    this.config = {maxBandwidth: DEFAULT_MAX_BANDWIDTH, isOpusEnabled: true};

    const control = new ControlChannel({
      network,
      scheduler,
      onOpen: endpoint => this.startLogin(endpoint),
      onMessage: (name, message) => this.handleMessage(name, message),
      onSliceEnd: () => this.state === 'connected' && this.emitSnapshots(),
      onSilence: () => this.handleSilence(),
      onClose: error => this.close(error),
    });
    this.control = control;
    this.permissionPoller = new PermissionPoller({scheduler, control});
    this.server = new ServerState(this.permissionPoller);
    this.receiver = new VoiceReceiver({
      scheduler,
      users: this.server.users,
      onVoice: voice => this.emit('voice', voice),
      onSpeaking: speaking => this.emit('speaking', speaking),
    });
    this.voiceLink = new VoiceLink({
      network,
      scheduler,
      control,
      onVoice: packet =>
        this.state === 'connected' && this.receiver.handlePacket(packet),
      onPing: ping => this.emit('ping', ping),
    });
    this.requests = new RequestQueue({
      scheduler,
      control,
      getPingCounters: () => this.voiceLink.getCounters(),
    });
    this.selfState = new SelfStateSender({
      requests: this.requests,
      server: this.server,
    });
    this.admin = createAdmin({requests: this.requests, server: this.server});
  }

  connect({
    host,
    port,
    username,
    password,
    tokens,
    identity,
    expectedFingerprint = null,
    proxy = null,
    fallbackEndpoint = null,
  }) {
    if (this.state !== 'idle') {
      throw new Error(`connect needs state idle, not ${this.state}`);
    }
    this.login = {username, password: password || undefined, proxy};
    this.tokens = tokens ?? this.tokens;
    this.state = 'connecting';
    this.emit('state', {state: 'connecting'});
    this.control
      .connect({
        host,
        port,
        fallbackEndpoint,
        proxy,
        identity,
        expectedFingerprint,
      })
      .catch(error => this.close(error));
  }

  disconnect() {
    this.close(null);
  }

  joinChannel(channelId) {
    return this.admin.moveUser(this.server.ownSession, channelId);
  }

  /** Voice is discarded unless connected, so that stale speech is never sent later. */
  sendVoice(voice) {
    if (this.state === 'connected') {
      this.voiceLink.sendVoice(voice);
    }
  }

  setUserPref(userName, pref) {
    this.receiver.setUserPref(userName, pref);
  }

  setSelfState(changes) {
    this.selfState.update(changes);
  }

  setTokens(tokens) {
    this.tokens = tokens;
    this.control.send('Authenticate', {tokens});
  }

  requestChannelDescription(channelId) {
    if (this.server.channels.get(channelId)?.hasUnloadedDescription) {
      this.control.send('RequestBlob', {channelDescription: [channelId]});
    }
  }

  /** Returns the `{host, port}` last dialled, or null before the SRV lookup has ended. */
  getEndpoint() {
    return this.control.endpoint;
  }

  getVoiceTransport() {
    return this.voiceLink.transport;
  }

  startLogin(endpoint) {
    const {username, password, proxy} = this.login;
    this.udpEndpoint = getUdpEndpoint({...endpoint, proxy});
    this.cancelLoginTimeout = this.scheduler.setTimeout(
      () =>
        this.close(
          createConnectionError(
            'loginTimeout',
            `No ServerSync within ${MAX_LOGIN_DURATION_MS} ms`,
          ),
        ),
      MAX_LOGIN_DURATION_MS,
    );
    this.voiceLink.resetBandwidthWindow();
    this.control.send('Version', VERSION_MESSAGE);
    this.control.send('Authenticate', {
      username,
      password,
      tokens: this.tokens,
      opus: true,
    });
  }

  handleMessage(name, message) {
    if (name === 'UDPTunnel') {
      this.voiceLink.handleTunnelPacket(message);
      return;
    }
    const isClaimed = this.requests.collectReply(name, message);
    switch (name) {
      case 'ChannelState':
        return this.server.applyChannelState(message);
      case 'ChannelRemove':
        return this.server.applyChannelRemove(message);
      case 'UserState':
        return this.server.users.applyState(message);
      case 'UserRemove':
        return this.handleUserRemove(message);
      case 'PermissionQuery':
        return this.server.applyPermissionQuery(message);
      case 'PermissionDenied':
        return isClaimed || this.emit('reject', createDenialError(message));
      case 'CryptSetup':
        return this.voiceLink.handleCryptSetup(message);
      case 'CodecVersion':
        return this.updateConfig({isOpusEnabled: message.opus ?? false});
      case 'ServerConfig':
        return this.updateConfig(message);
      case 'ServerSync':
        return this.completeLogin(message);
      case 'Reject':
        return this.close(createRejectError(message));
    }
  }

  completeLogin(message) {
    if (this.state !== 'connecting') {
      return;
    }
    if (!this.server.completeLogin(message)) {
      this.close(
        createConnectionError(
          'protocolError',
          `ServerSync for session ${message.session} precedes its user or the root channel`,
        ),
      );
      return;
    }
    this.cancelLoginTimeout();
    this.updateConfig(message);
    this.state = 'connected';
    this.requests.open();
    this.voiceLink.start(this.udpEndpoint);
    this.selfState.start();
    this.emitSnapshots();
    this.emitWhileConnected('config', this.config);
    this.emitWhileConnected('state', {
      state: 'connected',
      ownSession: message.session,
      welcomeText: message.welcomeText ?? '',
    });
  }

  updateConfig({maxBandwidth, isOpusEnabled}) {
    const previous = this.config;
    const config = {
      maxBandwidth: maxBandwidth || previous.maxBandwidth,
      isOpusEnabled: isOpusEnabled ?? previous.isOpusEnabled,
    };
    this.config = config;
    this.voiceLink.setMaxBandwidth(config.maxBandwidth);
    if (
      config.maxBandwidth !== previous.maxBandwidth ||
      config.isOpusEnabled !== previous.isOpusEnabled
    ) {
      this.emitWhileConnected('config', config);
    }
  }

  handleUserRemove(message) {
    const {users, ownSession} = this.server;
    if (message.session === ownSession) {
      this.close(
        createRemovalError(message, users.get(message.actor)?.name ?? null),
      );
    } else {
      users.delete(message.session);
      this.receiver.removeSpeaker(message.session);
    }
  }

  handleSilence() {
    const code = this.state === 'connected' ? 'linkSilent' : 'loginTimeout';
    this.close(
      createConnectionError(code, `No data for ${SILENCE_TIMEOUT_MS} ms`),
    );
  }

  emitSnapshots() {
    for (const name of ['channels', 'users']) {
      const snapshot = this.server[name].takeSnapshot();
      if (snapshot) {
        this.emitWhileConnected(name, snapshot);
      }
    }
  }

  /** A listener may disconnect, after which `closed` must remain the last event. */
  emitWhileConnected(name, value) {
    if (this.state === 'connected') {
      this.emit(name, value);
    }
  }

  close(error) {
    if (this.state === 'closed') {
      return;
    }
    this.state = 'closed';
    this.cancelLoginTimeout?.();
    this.control.close();
    this.permissionPoller.stop();
    this.voiceLink.close();
    this.requests.close();
    this.receiver.close();
    this.emit('state', {state: 'closed', error});
  }
}
