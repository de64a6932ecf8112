import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Dependencies } from '../../types/dependencies.types';
import { storageFailed, storageRecovered } from '../slices/runtimeSlice';
import { createSliceStorage } from './sliceStorage';
import { STORAGE_VERSION } from './storageFormat';

export type DatabaseName = 'userStorage' | 'cacheStorage';

/** The cache's throttle merges the responses of one refresh into few writes. */
const WRITE_THROTTLE_MS: Record<DatabaseName, number> = {
  userStorage: 0,
  cacheStorage: 500,
};

interface PersistableSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState(): State;
}

interface RegisteredStorage {
  sliceName: string;
  databaseName: DatabaseName;
  retryWrite(): Promise<void>;
  eraseState(): Promise<void>;
}

/** Connects redux-persist to the two databases, with one stored value for each slice. */
export const createPersistence = (
  dependencies: Pick<Dependencies, DatabaseName>,
  dispatch: (action: UnknownAction) => void,
) => {
  const storages: RegisteredStorage[] = [];

  const persistSlice = <State extends object>(
    slice: PersistableSlice<State>,
    databaseName: DatabaseName,
  ) => {
    const storage = createSliceStorage({
      key: slice.name,
      database: dependencies[databaseName],
      initialState: slice.getInitialState(),
      isDisposable: databaseName === 'cacheStorage',
      onFailure: failure =>
        dispatch(storageFailed({ sliceName: slice.name, failure })),
      onRecovery: () => dispatch(storageRecovered(slice.name)),
    });
    storages.push({ sliceName: slice.name, databaseName, ...storage });

    return persistReducer<State>(
      {
        key: slice.name,
        version: STORAGE_VERSION,
        throttle: WRITE_THROTTLE_MS[databaseName],
        // With a timeout, a slow read would be overwritten by the initial state.
        timeout: 0,
        // The default serializer encodes every field twice.
        serialize: false,
        getStoredState: async () => ({
          ...(await storage.readState()),
          _persist: { version: STORAGE_VERSION, rehydrated: false },
        }),
        storage: {
          getItem: storage.readState,
          setItem: (_key, { _persist, ...state }) => storage.writeState(state),
          removeItem: storage.eraseState,
        },
      },
      slice.reducer,
    );
  };

  return {
    persistSlice,
    /** Writes each slice whose last write failed, and resolves when all queued writes have settled. */
    retryWrites: async (): Promise<void> => {
      await Promise.all(storages.map(storage => storage.retryWrite()));
    },
    eraseDatabase: async (databaseName: DatabaseName): Promise<string[]> => {
      const targets = storages.filter(
        storage => storage.databaseName === databaseName,
      );
      await Promise.all(targets.map(storage => storage.eraseState()));
      return targets.map(storage => storage.sliceName);
    },
  };
};
