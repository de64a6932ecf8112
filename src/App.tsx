import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DependenciesContext } from './contexts/DependenciesContext';
import { AppShell } from './navigation/AppShell';
import { PreferenceProviders } from './navigation/PreferenceProviders';
import { LaunchScreen } from './screens/common/LaunchScreen';
import { createAppStore } from './store/createAppStore';
import type { Dependencies } from './types/dependencies.types';

export const App = ({ dependencies }: { dependencies: Dependencies }) => {
  const [{ store, rehydration }] = useState(() => createAppStore(dependencies));
  const [isRehydrated, setIsRehydrated] = useState(false);

  useEffect(() => {
    rehydration.then(() => setIsRehydrated(true));
  }, [rehydration]);

  if (!isRehydrated) {
    return <LaunchScreen />;
  }
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferenceProviders>
            <AppShell />
          </PreferenceProviders>
        </SafeAreaProvider>
      </Provider>
    </DependenciesContext>
  );
};
