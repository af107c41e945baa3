import {resolveEndpoints} from '../endpoints';
import {createConnectionError} from '../errors';
import {concatBytes} from '../../utils/bytes';
import {encodeMessage} from '../wire/messages';
import MessagePump from './MessagePump';

/** A dead link raises no socket error for minutes; a live one answers a ping every 5 s. */
export const SILENCE_TIMEOUT_MS = 14000;

/** The errors after which the next SRV target may still work. */
const ENDPOINT_ERROR_CODES = [
  'hostNotFound',
  'refused',
  'unreachable',
  'timeout',
  'proxyRefused',
  'proxyTargetUnreachable',
];

/** The TLS connection: dialling, messages in both directions, pings and silence detection. */
export default class ControlChannel {
  constructor({
    network,
    scheduler,
    onOpen,
    onMessage,
    onSliceEnd,
    onSilence,
    onClose,
  }) {
    Object.assign(this, {
      network,
      scheduler,
      onOpen,
      onMessage,
      onSilence,
      onClose,
    });
    this.socket = null;
    this.endpoint = null;
    this.isOpen = false;
    this.isClosed = false;
    this.lastPingId = 0;
    this.pingCallbacks = new Map();
    this.pump = new MessagePump({
      scheduler,
      onMessage: (name, message) => this.handleMessage(name, message),
      onSliceEnd,
      onEnd: onClose,
    });
  }

  async connect({proxy, identity, expectedFingerprint, ...address}) {
    const {host, port} = address;
    // With voice through the proxy nothing may go direct, DNS included.
    const endpoints = proxy?.voiceViaProxy
      ? [{host, port}]
      : await resolveEndpoints(this.network, address);
    if (!this.isClosed) {
      this.dial(endpoints, {proxy, identity, expectedFingerprint});
    }
  }

  close() {
    this.isClosed = true;
    this.isOpen = false;
    this.cancelSilenceCheck?.();
    this.pump.stop();
    this.socket?.close();
  }

  send(name, message) {
    this.write(encodeMessage(name, message));
  }

  /** Sends several messages of one type in a single write. */
  sendAll(name, messages) {
    this.write(
      concatBytes(messages.map(message => encodeMessage(name, message))),
    );
  }

  sendPing(counters, onReply) {
    const timestamp = ++this.lastPingId;
    this.pingCallbacks.set(timestamp, onReply);
    this.send('Ping', {...counters, timestamp});
  }

  getPendingByteCount() {
    return this.isOpen ? this.socket.getPendingByteCount() : 0;
  }

  write(bytes) {
    if (this.isOpen) {
      this.socket.write(bytes);
    }
  }

  dial([endpoint, ...otherEndpoints], options) {
    this.endpoint = endpoint;
    this.socket = this.network.connectTls(
      {...endpoint, ...options},
      {
        onOpen: ({remoteAddress}) => {
          this.isOpen = true;
          this.lastDataAtMs = this.scheduler.getTimeMs();
          this.checkSilence();
          this.onOpen({...endpoint, remoteAddress});
        },
        onData: bytes => {
          this.lastDataAtMs = this.scheduler.getTimeMs();
          this.pump.handleData(bytes);
        },
        onClose: error => {
          const canTryNext =
            !this.isOpen &&
            otherEndpoints.length > 0 &&
            ENDPOINT_ERROR_CODES.includes(error?.code);
          this.isOpen = false;
          if (canTryNext) {
            this.dial(otherEndpoints, options);
          } else {
            this.pump.handleEnd(
              error ??
                createConnectionError(
                  'connectionLost',
                  'The server closed the connection',
                ),
            );
          }
        },
      },
    );
  }

  handleMessage(name, message) {
    if (name === 'Ping') {
      const onReply = this.pingCallbacks.get(message.timestamp);
      this.pingCallbacks.delete(message.timestamp);
      onReply?.(message);
    } else {
      this.onMessage(name, message);
    }
  }

  checkSilence() {
    const remainingMs =
      this.lastDataAtMs + SILENCE_TIMEOUT_MS - this.scheduler.getTimeMs();
    if (remainingMs > 0) {
      this.cancelSilenceCheck = this.scheduler.setTimeout(
        () => this.checkSilence(),
        remainingMs,
      );
    } else {
      this.onSilence();
    }
  }
}
