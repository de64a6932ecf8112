import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createIngestQueue } from './ingestQueue';
import { createPersistence } from './persistence/createPersistence';
import { createRequestRunner } from './requestRunner';
import { clockTicked } from './slices/runtimeSlice';
import type { StoreDependencies, ThunkExtra } from './store.types';

/** Creates the store and starts reading stored state. Dispatch nothing before `rehydration` resolves. */
export const createAppStore = (dependencies: StoreDependencies) => {
  const persistence = createPersistence(
    dependencies,
    (action: UnknownAction): void => {
      store.dispatch(action);
    },
  );

  const flushStorage = async (): Promise<void> => {
    // `flush` passes the current state to the databases synchronously.
    await Promise.all([persistor.flush(), persistence.flushWrites()]);
  };

  const extraArgument: ThunkExtra = {
    ...dependencies,
    ...createRequestRunner(),
    ...createIngestQueue(),
    flushStorage,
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
      }),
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
