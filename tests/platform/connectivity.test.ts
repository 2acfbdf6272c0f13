import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { nativeConnectivity } from '@/platform/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a system state of %s counts as connected: %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeConnectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the third-party reachability probe is off', () => {
  nativeConnectivity.subscribe(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('the state is read again on return to the foreground', () => {
  nativeConnectivity.subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
