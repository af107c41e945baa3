import {formatBanAddress} from '../../src/mumble/admin/banAddress';
import {createDataView} from '../../src/utils/bytes';
import CodedError from '../../src/utils/CodedError';
import DelayLine from './DelayLine';
import {deriveHex} from './digest';
import {FAKE_PROXIES} from './scenarios';
import ClientConnection from './server/ClientConnection';
import TlsLink from './TlsLink';

const PROXY_ADDRESS = '192.0.2.250';
const MAX_RECORD_COUNT = 5000;
const STATUS_REQUEST_LENGTH = 12;

function appendRecord(records, record) {
  if (records.push(record) > MAX_RECORD_COUNT) {
    records.shift();
  }
}

const findProxy = ({host, port}) =>
  FAKE_PROXIES.find(proxy => proxy.host === host && proxy.port === port);

function getProxyErrorCode(proxy) {
  const fakeProxy = findProxy(proxy);
  if (!fakeProxy) {
    return 'proxyUnreachable';
  }
  if (fakeProxy.type !== proxy.type) {
    return 'proxyProtocol';
  }
  if (
    fakeProxy.username &&
    (fakeProxy.username !== proxy.username ||
      fakeProxy.password !== proxy.password)
  ) {
    return 'proxyAuthFailed';
  }
  return fakeProxy.refusesTargets ? 'proxyRefused' : null;
}

function createStatusReply(server, request) {
  const reply = new Uint8Array(24);
  const view = createDataView(reply);
  view.setUint32(0, 0x010304);
  reply.set(request.subarray(4), 4);
  view.setUint32(12, server.users.size);
  view.setUint32(16, server.maxUserCount);
  view.setUint32(20, server.maxBandwidth);
  return reply;
}

/** Routes the app's sockets to the fake servers, directly or through a fake proxy. */
export default class FakeInternet {
  constructor(scheduler, servers) {
    Object.assign(this, {scheduler, servers});
    this.isOnline = true;
    this.addressIndex = 1;
    this.links = new Set();
    this.udpSockets = new Set();
    this.srvRecords = new Map();
    this.records = {attempts: [], voice: [], directHosts: []};
  }

  findServer(host) {
    return this.servers.get(host.toLowerCase());
  }

  getLatencyMs(server) {
    return server ? server.latencyMs + server.faults.extraLatencyMs : 0;
  }

  /** Returns the address that a server sees, and records direct traffic. */
  getSourceAddress({host, proxy}) {
    if (!proxy) {
      appendRecord(this.records.directHosts, host);
    }
    return proxy ? PROXY_ADDRESS : `192.0.2.${1 + (this.addressIndex % 200)}`;
  }

  async resolveSrv(host) {
    appendRecord(this.records.directHosts, host);
    return this.srvRecords.get(host) ?? [];
  }

  getDialErrorCode({port, proxy}, server) {
    if (!this.isOnline) {
      return proxy ? 'proxyUnreachable' : 'unreachable';
    }
    const portErrorCode =
      server?.port === port ? server.faults.connectErrorCode : 'refused';
    const code = server ? portErrorCode : 'hostNotFound';
    if (!proxy) {
      return code;
    }
    return getProxyErrorCode(proxy) ?? (code && 'proxyTargetUnreachable');
  }

  connectTls(options, callbacks) {
    const {host, port, proxy, identity, expectedFingerprint} = options;
    const server = this.findServer(host);
    const address = this.getSourceAddress(options);
    const hash = identity ? deriveHex(identity.certificatePem, 20) : undefined;
    const link = new TlsLink({
      scheduler: this.scheduler,
      getLatencyMs: () => this.getLatencyMs(server),
      callbacks,
      onClientClosed: () => this.links.delete(link),
    });
    link.server = server;
    this.links.add(link);

    const dialErrorCode = this.getDialErrorCode(options, server);
    const reachedServer = !dialErrorCode || dialErrorCode === 'handshakeReset';
    appendRecord(this.records.attempts, {
      host,
      port,
      proxy: proxy ?? null,
      reachedServer,
      timeMs: this.scheduler.getTimeMs(),
    });

    link.enqueueForClient(() => {
      if (dialErrorCode) {
        link.reportFailure(dialErrorCode, {reachedServer});
      } else if (server.bans.some(ban => formatBanAddress(ban) === address)) {
        link.reportFailure('handshakeReset', {reachedServer});
      } else if (expectedFingerprint !== server.fingerprint) {
        const code = expectedFingerprint
          ? 'certificateChanged'
          : 'certificateUntrusted';
        link.reportFailure(code, {
          reachedServer,
          fingerprint: server.fingerprint,
        });
      } else {
        link.connection = new ClientConnection({
          server,
          scheduler: this.scheduler,
          link,
          address,
          hash,
          onVoice: voice =>
            appendRecord(this.records.voice, {host: server.host, ...voice}),
        });
        callbacks.onOpen({
          fingerprint: server.fingerprint,
          remoteAddress: proxy ? null : host,
          remotePort: port,
        });
      }
    });
    return link.socket;
  }

  openUdp(options, {onDatagram, onClose}) {
    const {host, port, proxy} = options;
    const server = this.findServer(host);
    const line = new DelayLine(this.scheduler, () => this.getLatencyMs(server));
    const isPassing = () =>
      this.udpSockets.has(socket) &&
      this.isOnline &&
      server?.port === port &&
      !server.faults.isUdpBlocked &&
      !server.faults.connectErrorCode &&
      !socket.connection?.link.isSilent();
    const socket = {
      address: this.getSourceAddress(options),
      connection: null,
      sendToClient: datagram =>
        isPassing() && line.enqueue(() => onDatagram(datagram)),
    };
    const close = () => {
      this.udpSockets.delete(socket);
      line.clear();
    };

    if (proxy && !findProxy(proxy)?.hasUdp) {
      line.enqueue(() =>
        onClose(new CodedError('proxyUdpUnsupported', 'UDP ASSOCIATE refused')),
      );
    } else {
      this.udpSockets.add(socket);
    }
    return {
      send: datagram =>
        isPassing() &&
        line.enqueue(() => this.deliverDatagram(server, socket, datagram)),
      close,
    };
  }

  deliverDatagram(server, socket, datagram) {
    if (
      datagram.length === STATUS_REQUEST_LENGTH &&
      createDataView(datagram).getUint32(0) === 0
    ) {
      socket.sendToClient(createStatusReply(server, datagram));
      return;
    }
    for (const connection of server.connections) {
      if (connection.handleDatagram(socket, datagram)) {
        socket.connection = connection;
        return;
      }
    }
  }
}
