import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createAlertListeners } from './createAlertListeners';
import { createIngestQueue } from './ingestQueue';
import type { DatabaseName } from '../types/dependencies.types';
import { createPersistence } from './persistence/createPersistence';
import { createRequestRunner } from './requestRunner';
import { clockTicked } from './slices/runtimeSlice';
import type { StoreDependencies, ThunkExtra } from './store.types';
import { applyLateRead } from './thunks/backupThunks';

/** Creates the store and starts reading stored state. Dispatch nothing before `rehydration` resolves. */
export const createAppStore = (dependencies: StoreDependencies) => {
  const persistence = createPersistence(
    dependencies,
    (action: UnknownAction): void => {
      store.dispatch(action);
    },
    (states): void => {
      store.dispatch(applyLateRead(states));
      persistor.flush();
    },
  );

  const flushDatabase = (name: DatabaseName): Promise<boolean> => {
    // `flush` passes the current state to the databases synchronously.
    persistor.flush();
    return persistence.flushWrites(name);
  };

  const flushStorage = async (): Promise<void> => {
    await Promise.all([
      flushDatabase('userStorage'),
      flushDatabase('cacheStorage'),
    ]);
  };

  const extraArgument: ThunkExtra = {
    ...dependencies,
    ...createRequestRunner(),
    ...createIngestQueue(),
    flushStorage,
    flushUserStorage: () => flushDatabase('userStorage'),
    eraseDatabases: persistence.eraseDatabases,
  };

  const store = configureStore({
    reducer: persistence.reducer,
    // Both development checks walk all 5,000 cached events on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createAlertListeners()),
  });

  let resolveRehydration: () => void;
  const rehydration = new Promise<void>(resolve => {
    resolveRehydration = resolve;
  });
  const persistor = persistStore(store, null, () => {
    store.dispatch(clockTicked(dependencies.clock.getNow()));
    resolveRehydration();
  });

  return { store, rehydration, flushStorage };
};

export type AppStore = ReturnType<typeof createAppStore>;
