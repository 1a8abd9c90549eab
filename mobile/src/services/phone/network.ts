import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's default reachability check sends a request to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not prevent a request.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
