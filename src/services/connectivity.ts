import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/dependencies.types';

export const createConnectivity = (): Connectivity => {
  // By default, NetInfo on iOS requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isInternetReachable` is always false without that request, and a null `isConnected` means unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    getConnectionType: async () => {
      // The library's cached state is not updated while the app is suspended.
      const state = await NetInfo.refresh();
      if (state.isConnected === false) {
        return 'none';
      }
      return state.type === 'wifi' && !state.details.isConnectionExpensive
        ? 'wifi'
        : 'other';
    },
  };
};
