import CodedError from '../../src/utils/CodedError';

const PING_MESSAGE_TYPE = 3;

const isPingFrame = bytes => bytes[0] === 0 && bytes[1] === PING_MESSAGE_TYPE;

/** Wraps a real `network` service, to record its use and to cut it like a lost signal. */
export function createNetworkTap(network) {
  const tap = {
    isOnline: true,
    isUdpBlocked: false,
    isAwaitingPingReply: false,
    connectionCount: 0,
    /** The operations that used no proxy. */
    directOperations: [],
  };
  const carriesUdp = () => tap.isOnline && !tap.isUdpBlocked;

  function recordOperation(name, proxy) {
    if (!proxy) {
      tap.directOperations.push(name);
    }
  }

  function connectTls(options, callbacks) {
    recordOperation('connectTls', options.proxy);
    tap.connectionCount++;
    tap.isAwaitingPingReply = false;
    if (!tap.isOnline) {
      const error = new CodedError('unreachable', 'the tap is offline', {
        reachedServer: false,
      });
      const timeout = setTimeout(() => callbacks.onClose(error));
      return {
        write() {},
        getPendingByteCount: () => 0,
        close: () => clearTimeout(timeout),
      };
    }
    const socket = network.connectTls(options, {
      ...callbacks,
      onData(bytes) {
        tap.isAwaitingPingReply = false;
        callbacks.onData(bytes);
      },
    });
    return {
      ...socket,
      write(bytes) {
        tap.isAwaitingPingReply ||= isPingFrame(bytes);
        socket.write(bytes);
      },
      close() {
        tap.isAwaitingPingReply = false;
        socket.close();
      },
    };
  }

  function openUdp(options, callbacks) {
    recordOperation('openUdp', options.proxy);
    const socket = network.openUdp(options, {
      ...callbacks,
      onDatagram: bytes => carriesUdp() && callbacks.onDatagram(bytes),
    });
    return {...socket, send: bytes => carriesUdp() && socket.send(bytes)};
  }

  function resolveSrv(host) {
    recordOperation('resolveSrv', null);
    return network.resolveSrv(host);
  }

  return Object.assign(tap, {network: {connectTls, openUdp, resolveSrv}});
}
