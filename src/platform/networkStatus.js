import NetInfo from '@react-native-community/netinfo';

function toStatus({isConnected, type, details}) {
  // isConnected is null while unknown, which must not hold back a connection attempt.
  return isConnected === false
    ? {isConnected: false, networkId: null}
    : {isConnected: true, networkId: `${type}:${details?.ipAddress ?? ''}`};
}

export function createNetworkStatus() {
  const listeners = new Set();
  let status = {isConnected: true, networkId: null};

  // By default the library polls a Google URL to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => {
    const nextStatus = toStatus(state);
    // The library also reports each change of signal strength.
    if (
      nextStatus.isConnected !== status.isConnected ||
      nextStatus.networkId !== status.networkId
    ) {
      status = nextStatus;
      [...listeners].forEach(listener => listener(status));
    }
  });

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
