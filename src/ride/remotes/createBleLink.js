export const BLE_RETRY_DELAY_MS = 3000;
/** BLE devices report their current values on subscription, which is no press. */
export const BLE_SETTLE_MS = 500;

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
  let settledAtMs = Infinity;

  function handleValue(value) {
    if (!isClosed && scheduler.getTimeMs() >= settledAtMs) {
      onValue(value);
    }
  }

  function handleDisconnect() {
    settledAtMs = Infinity;
    if (!isClosed) {
      cancelCurrentStep = scheduler.setTimeout(connect, BLE_RETRY_DELAY_MS);
      onConnectionChange(false);
    }
  }

  async function connect() {
    let disconnect;
    try {
      disconnect = await remoteInput.connectBle(deviceId, {
        onValue: handleValue,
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
    settledAtMs = scheduler.getTimeMs() + BLE_SETTLE_MS;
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
