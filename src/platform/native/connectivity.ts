import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
