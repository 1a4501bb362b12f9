import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

// The default reachability probe contacts a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
