import CodedError from '../../src/utils/CodedError';

/** Opens the WebSocket of one socket or call; startBridge.js describes the messages. */
function openChannel(webSocket, request, {onOpen, onBytes, onDone}) {
  let unsent = [JSON.stringify(request)];
  let unsentByteCount = 0;
  let isClosed = false;

  function close() {
    isClosed = true;
    webSocket.close();
  }

  function finish(error, value) {
    if (!isClosed) {
      close();
      onDone(error, value);
    }
  }

  function handleMessage({type, value, error}) {
    if (type === 'open') {
      onOpen(value);
    } else if (error) {
      finish(new CodedError(error.code, error.message, error.details));
    } else {
      finish(null, value);
    }
  }

  webSocket.binaryType = 'arraybuffer';
  webSocket.onopen = () => {
    unsent.forEach(message => webSocket.send(message));
    unsent = null;
    unsentByteCount = 0;
  };
  webSocket.onmessage = ({data}) => {
    if (isClosed) {
      return;
    }
    if (typeof data === 'string') {
      handleMessage(JSON.parse(data));
    } else {
      onBytes(new Uint8Array(data));
    }
  };
  webSocket.onerror = webSocket.onclose = () =>
    finish(
      new CodedError('unreachable', 'the connection to the bridge closed', {
        reachedServer: false,
      }),
    );

  return {
    send(bytes) {
      if (isClosed) {
        return;
      }
      if (unsent) {
        unsent.push(Uint8Array.from(bytes));
        unsentByteCount += bytes.length;
      } else {
        webSocket.send(bytes);
      }
    },
    getPendingByteCount: () => unsentByteCount + webSocket.bufferedAmount,
    close,
  };
}

/** The network and certificates services of the addon, reached from a browser through the bridge. */
export function createBridgeServices({
  port,
  createWebSocket = url => new WebSocket(url),
}) {
  const open = (method, args, handlers) =>
    openChannel(
      createWebSocket(`ws://127.0.0.1:${Number(port)}`),
      {method, args},
      handlers,
    );

  const call = (method, ...args) =>
    new Promise((resolve, reject) =>
      open(method, args, {
        onDone: (error, value) => (error ? reject(error) : resolve(value)),
      }),
    );

  return {
    network: {
      connectTls(options, {onOpen, onData, onClose}) {
        const {send, ...channel} = open('connectTls', [options], {
          onOpen,
          onBytes: onData,
          onDone: error => onClose(error),
        });
        return {write: send, ...channel};
      },
      openUdp(options, {onDatagram, onClose}) {
        const {send, close} = open('openUdp', [options], {
          onBytes: onDatagram,
          onDone: error => onClose(error),
        });
        return {send, close};
      },
      resolveSrv: host => call('resolveSrv', host).catch(() => []),
    },
    certificates: {
      generate: commonName => call('generate', commonName),
      describe: certificatePem => call('describe', certificatePem),
      exportPkcs12: async (identity, password) =>
        Uint8Array.from(await call('exportPkcs12', identity, password)),
      importPkcs12: (bytes, password) =>
        call('importPkcs12', [...bytes], password),
    },
  };
}
