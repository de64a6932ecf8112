import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../types/dependencies.types';

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    // An `inactive` iOS app is still visible, as under Control Center.
    const reportState = (state: AppStateStatus) =>
      listener(state !== 'background');
    const subscription = AppState.addEventListener('change', reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },
};
