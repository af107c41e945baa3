import {once} from 'node:events';
import {WebSocketServer} from 'ws';

import {createNativeServices} from '../../src/platform/native/createNativeServices';
import {loadAddon} from '../addon/loadAddon';

/*
 * One WebSocket carries one socket or call. The page's first message is the
 * JSON {method, args}. After it, binary messages are the socket's data, and the
 * bridge's text messages are JSON {type: 'open', value} or, as the last one,
 * {type: 'done', value, error}.
 */

function createPeer(webSocket) {
  const sendJson = message => webSocket.send(JSON.stringify(message));

  function finish(error, value) {
    sendJson({
      type: 'done',
      value,
      error: error && {
        code: error.code ?? 'internalError',
        message: error.message,
        details: error.details,
      },
    });
    webSocket.close();
  }

  return {
    finish,
    sendOpen: value => sendJson({type: 'open', value}),
    sendBytes: bytes => webSocket.send(bytes),
    forwardTo(send, close) {
      webSocket.on('message', bytes => send(bytes));
      webSocket.on('close', close);
    },
  };
}

function createMethods({network, certificates}) {
  const respondWith =
    getValue =>
    async (peer, ...args) =>
      peer.finish(null, await getValue(...args));

  return new Map(
    Object.entries({
      connectTls(peer, options) {
        const {write, close} = network.connectTls(options, {
          onOpen: peer.sendOpen,
          onData: peer.sendBytes,
          onClose: peer.finish,
        });
        peer.forwardTo(write, close);
      },
      openUdp(peer, options) {
        const {send, close} = network.openUdp(options, {
          onDatagram: peer.sendBytes,
          onClose: peer.finish,
        });
        peer.forwardTo(send, close);
      },
      resolveSrv: respondWith(network.resolveSrv),
      generate: respondWith(certificates.generate),
      describe: respondWith(certificates.describe),
      exportPkcs12: respondWith(async (identity, password) => [
        ...(await certificates.exportPkcs12(identity, password)),
      ]),
      importPkcs12: respondWith((byteValues, password) =>
        certificates.importPkcs12(Uint8Array.from(byteValues), password),
      ),
    }),
  );
}

function serveConnection(webSocket, methods) {
  const peer = createPeer(webSocket);
  webSocket.on('error', () => webSocket.terminate());
  webSocket.once('message', async request => {
    try {
      const {method, args} = JSON.parse(request);
      if (!methods.has(method)) {
        throw new Error(`the bridge has no method ${method}`);
      }
      await methods.get(method)(peer, ...args);
    } catch (error) {
      peer.finish(error);
    }
  });
}

/**
 * Offers the addon's network and certificates on a free loopback port. Only
 * pages from `allowedOrigin`, such as http://127.0.0.1:5173, may use it.
 */
export async function startBridge({allowedOrigin}) {
  const {origin: expectedOrigin} = new URL(allowedOrigin);
  const methods = createMethods(createNativeServices(loadAddon()));
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({origin}) => origin === expectedOrigin,
  });
  server.on('connection', webSocket => serveConnection(webSocket, methods));
  await once(server, 'listening');

  return {
    port: server.address().port,
    async close() {
      server.clients.forEach(webSocket => webSocket.terminate());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
