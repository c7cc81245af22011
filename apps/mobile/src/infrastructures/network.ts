import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../repositories/networkMonitor';

export const createPhoneNetworkMonitor = (): NetworkMonitor => {
  // By default the library polls a Google host. The app derives reachability from its own API requests instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not show the app as offline.
    watch: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
};
