import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/network';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google host. Only the app's own requests can tell whether its
  // server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addConnectivityListener: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
