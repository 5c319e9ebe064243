import '../../../test/native/mock-libraries';

import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

test('turns off the reachability requests to a third party', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
