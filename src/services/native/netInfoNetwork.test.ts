import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoNetwork } from './netInfoNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Without the reachability probe, NetInfo reports `isInternetReachable` as false. */
function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected, isInternetReachable: false } as NetInfoState);
}

test('turns off the reachability probe', () => {
  createNetInfoNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('isOnline is $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const network = createNetInfoNetwork();

  emitState(isConnected);

  expect(network.isOnline()).toBe(expected);
});

test('reports only changes', () => {
  const listener = jest.fn();
  createNetInfoNetwork().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
