import ipaddr from 'ipaddr.js';

const SRV_PREFIX = '_mumble._tcp.';
const DNS_PORT = 53;
const LOCAL_NAME_PATTERN = /(^|\.)(localhost|local)\.?$/i;

function formatProxy(proxy) {
  if (!proxy) {
    return {};
  }
  return {
    type: proxy.type,
    host: proxy.host,
    port: String(proxy.port),
    username: proxy.username ?? '',
    password: proxy.password ?? '',
  };
}

function formatIdentity(identity) {
  if (!identity) {
    return {};
  }
  const {certificatePem, privateKeyPem} = identity;
  return {certificatePem, privateKeyPem};
}

function parseSrvRecord({host, port, priority, weight}) {
  return {
    host,
    port: Number(port),
    priority: Number(priority),
    weight: Number(weight),
  };
}

export function createNetwork(binding, operations, getDnsServer) {
  function openSocket(operationId, handlers, onClose) {
    operations.subscribe(operationId, {
      ...handlers,
      done: () => onClose(null),
      error(error) {
        error.details.reachedServer = error.details.reachedServer === 'true';
        onClose(error);
      },
    });
    return {
      send: bytes => binding.send(operationId, bytes),
      close: () => operations.close(operationId),
    };
  }

  function connectTls(
    {host, port, proxy, identity, expectedFingerprint},
    {onOpen, onData, onClose},
  ) {
    const operationId = binding.connectTls(
      host,
      port,
      formatProxy(proxy),
      formatIdentity(identity),
      expectedFingerprint ?? '',
    );
    const handlers = {
      open: ({fields}) =>
        onOpen({
          fingerprint: fields.fingerprint,
          remoteAddress: fields.remoteAddress ?? null,
          remotePort: port,
        }),
      data: ({buffer}) => onData(new Uint8Array(buffer)),
    };
    const {send, close} = openSocket(operationId, handlers, onClose);
    return {
      write: send,
      getPendingByteCount: () => binding.getPendingByteCount(operationId),
      close,
    };
  }

  function openUdp({host, port, proxy}, {onDatagram, onClose}) {
    return openSocket(
      binding.openUdp(host, port, formatProxy(proxy)),
      {data: ({buffer}) => onDatagram(new Uint8Array(buffer))},
      onClose,
    );
  }

  async function resolveSrv(host) {
    if (ipaddr.isValid(host) || LOCAL_NAME_PATTERN.test(host)) {
      return [];
    }
    const records = [];
    try {
      const dnsServer = await getDnsServer();
      await operations.waitForResult(
        binding.resolveSrv(
          SRV_PREFIX + host,
          dnsServer?.host ?? '',
          dnsServer?.port ?? DNS_PORT,
        ),
        {record: ({fields}) => records.push(parseSrvRecord(fields))},
      );
    } catch {
      // Without records the caller connects to the host itself, which reports its own error.
      return [];
    }
    return records;
  }

  return {connectTls, openUdp, resolveSrv};
}
