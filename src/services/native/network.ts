import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../network';

/** Call before any other use of NetInfo, whose default configuration polls a Google host. */
export function createNetworkService(apiUrl: string): NetworkService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    // Android's own check reports no connectivity on networks that block Google.
    useNativeReachability: false,
  });
  return {
    // Both fields are null until the first check ends. Requests should not wait for it.
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
