import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DependenciesContext } from './contexts/DependenciesContext';
import { AppShell } from './navigation/AppShell';
import { PreferenceProviders } from './navigation/PreferenceProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/common/LaunchScreen';
import type { AppStore } from './store/createAppStore';
import type { Dependencies } from './types/dependencies.types';

interface AppProps {
  dependencies: Dependencies;
  appStore: AppStore;
  initialNavigationState?: InitialState;
}

export const App = ({
  dependencies,
  appStore: { store, rehydration },
  initialNavigationState,
}: AppProps) => {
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
            <AppShell>
              <RootNavigator initialState={initialNavigationState} />
            </AppShell>
          </PreferenceProviders>
        </SafeAreaProvider>
      </Provider>
    </DependenciesContext>
  );
};
