import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const network = createNetwork('https://hereabouts.example');

test('reachability is probed on our server', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://hereabouts.example/ping',
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, false, false],
  [null, false, true],
])(
  'isConnected=%s and isInternetReachable=%s give isOnline=%s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
