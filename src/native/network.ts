import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../device/system';

export function createNetwork(apiBaseUrl: string): NetworkService {
  NetInfo.configure({
    // The default probe is a third party's. NetInfo expects status 204.
    reachabilityUrl: `${apiBaseUrl}/ping`,
    // Android's own check fails on a network that reaches the server but not Google.
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(
          isConnected === null ||
            (isConnected && isInternetReachable !== false),
        ),
      ),
  };
}
