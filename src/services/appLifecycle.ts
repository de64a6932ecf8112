import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/dependencies.types';

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    // An `inactive` iOS app is still visible, as under Control Center.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
