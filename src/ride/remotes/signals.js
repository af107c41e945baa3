/** Compares bindings, learned signals or key events. */
export function isSameSignal(first, second) {
  if (first.source !== second.source) {
    return false;
  }
  if (first.source === 'ble') {
    return ['deviceId', 'characteristicId', 'pressValueHex'].every(
      field => first.ble[field] === second.ble[field],
    );
  }
  return first.keyCode === second.keyCode;
}

/** Both platforms deliver keyboard keys only to the app in front. */
export const isUsableWhileLocked = ({source}) => source !== 'hidKey';
