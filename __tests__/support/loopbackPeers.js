import dgram from 'node:dgram';
import {once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import {waitUntil} from './waitUntil';

/**
 * Creates loopback servers, and client sockets that record their callbacks, all
 * closed by closeAll(). `serverIdentity` is the certificate of the TLS servers.
 */
export async function createLoopbackPeers({network, certificates}) {
  const serverIdentity = await certificates.generate('server');
  const {sha256} = await certificates.describe(serverIdentity.certificatePem);
  const cleanups = [];

  async function listen(server, host) {
    server.on('connection', socket => {
      socket.on('error', () => {});
      cleanups.push(() => socket.destroy());
    });
    cleanups.push(() => server.close());
    await once(server.listen(0, host), 'listening');
    return {host, port: server.address().port};
  }

  return {
    fingerprint: sha256,

    startTcpServer: onSocket => listen(net.createServer(onSocket), '127.0.0.1'),

    /** Echoes by default. `sockets` holds the completed handshakes. */
    async startTlsServer({
      host = '127.0.0.1',
      onSocket = socket => socket.pipe(socket),
      ...tlsOptions
    } = {}) {
      const sockets = [];
      const failures = [];
      const server = tls.createServer({
        cert: serverIdentity.certificatePem,
        key: serverIdentity.privateKeyPem,
        requestCert: true,
        rejectUnauthorized: false,
        ...tlsOptions,
      });
      server.on('tlsClientError', error => failures.push(error));
      server.on('secureConnection', socket => {
        socket.on('error', () => {});
        sockets.push(socket);
        onSocket(socket);
      });
      return {...(await listen(server, host)), sockets, failures};
    },

    /** Echoes by default; `createReply` may return null to stay silent. */
    async startUdpServer({
      host = '127.0.0.1',
      port = 0,
      createReply = datagram => datagram,
    } = {}) {
      const senders = [];
      const server = dgram.createSocket(net.isIPv6(host) ? 'udp6' : 'udp4');
      server.on('message', (datagram, sender) => {
        senders.push(sender);
        const reply = createReply(datagram);
        if (reply) {
          server.send(reply, sender.port, sender.address);
        }
      });
      cleanups.push(() => server.close());
      await once(server.bind(port, host), 'listening');
      return {host, port: server.address().port, senders};
    },

    connectTls({host, port}, options) {
      const chunks = [];
      const client = {info: null, closes: []};
      const socket = network.connectTls(
        {host, port, expectedFingerprint: sha256, ...options},
        {
          onOpen: info => (client.info = info),
          onData: bytes => chunks.push(bytes),
          onClose: error => client.closes.push(error),
        },
      );
      cleanups.push(socket.close);
      const getByteCount = () =>
        chunks.reduce((sum, {length}) => sum + length, 0);
      return Object.assign(client, socket, {
        waitForOpen: () => waitUntil(() => client.info),
        async waitForClose() {
          await waitUntil(() => client.closes.length > 0);
          return client.closes[0];
        },
        async waitForBytes(byteCount) {
          await waitUntil(() => getByteCount() >= byteCount);
          return Buffer.concat(chunks);
        },
      });
    },

    openUdp({host, port}, proxy = null) {
      const datagrams = [];
      const closes = [];
      const socket = network.openUdp(
        {host, port, proxy},
        {
          onDatagram: bytes => datagrams.push([...bytes]),
          onClose: error => closes.push(error),
        },
      );
      cleanups.push(socket.close);
      return {
        ...socket,
        datagrams,
        closes,
        waitForDatagram: (index = 0) => waitUntil(() => datagrams[index]),
        waitForClose: () => waitUntil(() => closes[0]),
      };
    },

    closeAll: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
