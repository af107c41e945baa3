export const BLE_RETRY_DELAY_MS = 3000;

/** Keeps one BLE device connected until `close`. `onConnectionChange` receives true or false. */
export function createBleLink({
  remoteInput,
  scheduler,
  deviceId,
  onValue,
  onConnectionChange,
}) {
  let isClosed = false;
  let cancelCurrentStep = null;

  function handleDisconnect() {
    if (!isClosed) {
      cancelCurrentStep = scheduler.setTimeout(connect, BLE_RETRY_DELAY_MS);
      onConnectionChange(false);
    }
  }

  async function connect() {
    let disconnect;
    try {
      disconnect = await remoteInput.connectBle(deviceId, {
        onValue: value => !isClosed && onValue(value),
        onDisconnect: handleDisconnect,
      });
    } catch {
      handleDisconnect();
      return;
    }
    if (isClosed) {
      disconnect();
      return;
    }
    cancelCurrentStep = disconnect;
    onConnectionChange(true);
  }

  connect();
  return {
    close() {
      isClosed = true;
      cancelCurrentStep?.();
    },
  };
}
