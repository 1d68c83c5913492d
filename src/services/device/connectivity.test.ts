import { addNetworkStateListener } from 'expo-network';

import { expoConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const CELLULAR_STATE = { type: 'CELLULAR', isConnected: true, isInternetReachable: false };

function countChanges(networkStates) {
  const onChange = jest.fn();
  expoConnectivity.subscribe(onChange);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  networkStates.forEach((state) => emitState(state));
  return onChange.mock.calls.length;
}

test('a repeated network state is reported once', () => {
  expect(countChanges([CELLULAR_STATE, CELLULAR_STATE])).toBe(1);
});

test('a network that becomes reachable is reported', () => {
  expect(countChanges([CELLULAR_STATE, { ...CELLULAR_STATE, isInternetReachable: true }])).toBe(2);
});
