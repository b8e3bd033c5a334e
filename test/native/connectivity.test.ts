import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().addConnectivityListener(listener);
  const [sendState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;

  sendState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('no third-party host is polled', () => {
  createConnectivity();

  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
