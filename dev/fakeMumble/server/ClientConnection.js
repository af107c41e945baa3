import CryptState from '../../../src/mumble/voice/CryptState';
import {FrameReader} from '../../../src/mumble/wire/framing';
import {decodeMessage, encodeMessage} from '../../../src/mumble/wire/messages';
import {concatBytes} from '../../../src/utils/bytes';
import {decodePacket} from '../../../src/mumble/wire/voicePacket';
import {deriveBytes} from '../digest';
import {getPermissions} from './acl';
import {handleLogin} from './login';
import {handleRequest} from './requests';

const RESYNC_INTERVAL_MS = 5000;
const MESSAGE_BURST_COUNT = 5;

/** The server's end of one client's TLS connection and UDP flow. */
export default class ClientConnection {
  constructor({server, scheduler, link, address, hash, onVoice}) {
    Object.assign(this, {server, scheduler, link, address, hash, onVoice});
    this.reader = new FrameReader();
    this.user = null;
    this.udpSocket = null;
    this.prefersUdp = true;
    this.resyncAllowedAtMs = 0;
    this.messageBucketEmptyAtMs = 0;
    server.connections.add(this);
  }

  send(name, message) {
    this.link.sendToClient(encodeMessage(name, message));
  }

  /** Sends `[name, message]` pairs as one read. */
  sendAll(messages) {
    this.link.sendToClient(
      concatBytes(messages.map(pair => encodeMessage(...pair))),
    );
  }

  sendPermissions(channelId, fields) {
    const permissions = getPermissions(
      this.user,
      this.server.channels.get(channelId),
    );
    this.send('PermissionQuery', {channelId, permissions, ...fields});
  }

  sendVoice(packet) {
    if (this.udpSocket && this.prefersUdp) {
      this.udpSocket.sendToClient(this.crypt.encrypt(packet));
    } else {
      this.send('UDPTunnel', packet);
    }
  }

  close() {
    if (this.server.connections.delete(this)) {
      this.link.closeFromServer();
      if (this.user) {
        this.server.removeUser(this.user);
      }
    }
  }

  /** Returns the CryptSetup message. */
  createKeys(seed) {
    const [key, clientNonce, serverNonce] = ['key', 'client', 'server'].map(
      name => deriveBytes(seed + name, 16),
    );
    this.crypt = new CryptState({
      key,
      encryptNonce: serverNonce,
      decryptNonce: clientNonce,
    });
    return {key, clientNonce, serverNonce};
  }

  /** Returns false when a message exceeds the limit of 1 per second after the first burst. */
  takeMessageToken() {
    const nowMs = this.scheduler.getTimeMs();
    const emptyAtMs = Math.max(nowMs, this.messageBucketEmptyAtMs) + 1000;
    const isAllowed = emptyAtMs - nowMs <= MESSAGE_BURST_COUNT * 1000;
    if (isAllowed) {
      this.messageBucketEmptyAtMs = emptyAtMs;
    }
    return isAllowed;
  }

  handleData(bytes) {
    this.reader.append(bytes);
    let frame;
    while (
      this.server.connections.has(this) &&
      (frame = this.reader.readFrame())
    ) {
      const {name, message} = decodeMessage(frame);
      this.handleMessage(name, message);
    }
  }

  handleMessage(name, message) {
    if (name === 'Version') {
      this.takeMessageToken();
    } else if (!this.user) {
      if (name === 'Authenticate') {
        handleLogin(this, message);
      }
    } else if (name === 'Ping') {
      this.send('Ping', {...this.crypt.counters, timestamp: message.timestamp});
    } else if (name === 'UDPTunnel') {
      this.handleVoice(decodePacket(message, false), 'tcp');
    } else if (name !== 'CryptSetup') {
      handleRequest(this, name, message);
    } else if (message.clientNonce) {
      this.crypt.resyncDecryptNonce(message.clientNonce);
    } else {
      this.send('CryptSetup', {serverNonce: this.crypt.encryptNonce});
    }
  }

  /** Returns whether the datagram belongs to this connection. */
  handleDatagram(socket, datagram) {
    if (
      !this.user ||
      socket.address !== this.address ||
      (this.udpSocket && this.udpSocket !== socket)
    ) {
      return false;
    }
    const bytes = this.crypt.decrypt(datagram);
    const nowMs = this.scheduler.getTimeMs();
    if (!bytes) {
      if (this.udpSocket && nowMs >= this.resyncAllowedAtMs) {
        this.resyncAllowedAtMs = nowMs + RESYNC_INTERVAL_MS;
        this.send('CryptSetup', {});
      }
      return false;
    }
    this.udpSocket = socket;
    this.resyncAllowedAtMs = nowMs + RESYNC_INTERVAL_MS;
    const packet = decodePacket(bytes, false);
    if (packet?.type === 'ping') {
      socket.sendToClient(this.crypt.encrypt(bytes));
    } else if (packet) {
      this.handleVoice(packet, 'udp');
    }
    return true;
  }

  handleVoice(packet, transport) {
    this.prefersUdp = transport === 'udp';
    if (packet?.target === 0) {
      const {opusData, frameNumber, isTerminator} = packet;
      const {name, channelId} = this.user;
      this.onVoice({
        userName: name,
        channelId,
        transport,
        opusData,
        frameNumber,
        isTerminator,
      });
      this.server.relayVoice(this.user, packet);
    }
  }
}
