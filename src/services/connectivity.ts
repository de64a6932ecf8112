import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/dependencies.types';

export const createConnectivity = (): Connectivity => {
  // By default, NetInfo on iOS requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isInternetReachable` is always false without that request, and a null `isConnected` means unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
