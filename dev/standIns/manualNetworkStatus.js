/** A network status that changes only through `setStatus`. */
export function createManualNetworkStatus() {
  const listeners = new Set();
  let status = {isConnected: true, networkId: 'wifi'};

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Applies `changes` to `{isConnected, networkId}` and notifies the subscribers. */
    setStatus(changes) {
      status = {...status, ...changes};
      listeners.forEach(listener => listener(status));
    },
  };
}
