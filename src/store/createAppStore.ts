import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createPersistence } from './persistence/createPersistence';
import { createRequestRunner } from './requestRunner';
import { createRootReducer } from './rootReducer';
import { clockTicked } from './slices/runtimeSlice';
import { eventCacheLost } from './slices/sourcesSlice';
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
    await Promise.all([persistor.flush(), persistence.retryWrites()]);
  };

  const extraArgument: ThunkExtra = {
    ...dependencies,
    ...createRequestRunner(),
    flushStorage,
    eraseDatabase: persistence.eraseDatabase,
  };

  const store = configureStore({
    reducer: createRootReducer(persistence),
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
    if (store.getState().events.items.length === 0) {
      store.dispatch(eventCacheLost());
    }
    resolveRehydration();
  });

  return { store, rehydration, flushStorage };
};
