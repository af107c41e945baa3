import NetInfo from '@react-native-community/netinfo';
import {createNetworkStatus} from '../../src/platform/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = {
  isConnected: true,
  type: 'wifi',
  details: {ipAddress: '192.0.2.4', strength: 80},
};

function createStatusOnWifi() {
  jest.clearAllMocks();
  const networkStatus = createNetworkStatus();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(WIFI);
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  return {networkStatus, emitState, listener};
}

test('disables the reachability request before subscribing', () => {
  createStatusOnWifi();

  const {calls, invocationCallOrder} = NetInfo.configure.mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  ['mobile data', 1, {isConnected: true, type: 'cellular', details: {}}],
  ['a new address', 1, {...WIFI, details: {ipAddress: '192.0.2.5'}}],
  ['no network', 1, {isConnected: false, type: 'none', details: null}],
  ['a weaker signal', 0, {...WIFI, details: {...WIFI.details, strength: 20}}],
])('a change to %s notifies %i times', (label, expectedCount, state) => {
  const {emitState, listener} = createStatusOnWifi();

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('counts an unknown state as connected', () => {
  const {networkStatus, emitState} = createStatusOnWifi();

  emitState({isConnected: null, type: 'unknown', details: null});

  expect(networkStatus.getStatus().isConnected).toBe(true);
});
