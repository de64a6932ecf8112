import type { UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type {
  DatabaseName,
  Dependencies,
} from '../../types/dependencies.types';
import { SECOND_MS } from '../../utils/time';
import { rootReducer } from '../rootReducer';
import {
  sliceQuarantined,
  storageFailed,
  storageSucceeded,
} from '../slices/storageSlice';
import type { RootState } from '../store.types';
import { createSliceDatabase } from './sliceDatabase';
import { STORAGE_VERSION } from './migrations';

interface DatabaseDefinition {
  sliceGroups: (keyof RootState)[][];
  writeDelayMs: number;
}

const DATABASES: Record<DatabaseName, DatabaseDefinition> = {
  userStorage: {
    sliceGroups: [
      ['bookmarks'],
      ['savedSearches'],
      ['pins'],
      ['preferences'],
      ['visit'],
      ['watchlist'],
      ['alerts'],
    ],
    writeDelayMs: 0,
  },
  cacheStorage: {
    // A status or a cursor without its records would present missing data as current.
    sliceGroups: [
      [
        'events',
        'seenRecords',
        'mapFeatures',
        'quotes',
        'advisories',
        'chokepoints',
        'sources',
      ],
      ['log'],
    ],
    // The delay merges the responses of one refresh into few writes.
    writeDelayMs: 2 * SECOND_MS,
  },
};

/** Connects redux-persist to the two databases, with one stored value for each slice. */
export const createPersistence = (
  dependencies: Pick<Dependencies, DatabaseName>,
  dispatch: (action: UnknownAction) => void,
  onLateRead: (states: Partial<RootState>) => void,
) => {
  const createDatabase = (name: DatabaseName) =>
    createSliceDatabase({
      ...DATABASES[name],
      storage: dependencies[name],
      initialStates: rootReducer(undefined, { type: 'persistence/init' }),
      onLateRead,
      onQuarantine: sliceName => dispatch(sliceQuarantined(sliceName)),
      onFailure: (sliceNames, failure) =>
        dispatch(storageFailed({ sliceNames, failure })),
      onSuccess: sliceNames => dispatch(storageSucceeded(sliceNames)),
    });
  const databasesByName = {
    userStorage: createDatabase('userStorage'),
    cacheStorage: createDatabase('cacheStorage'),
  };
  const databases = Object.values(databasesByName);

  const readStoredState = async () =>
    Object.assign(
      {},
      ...(await Promise.all(databases.map(database => database.readStates()))),
    );

  const eraseDatabases = async (names: DatabaseName[]): Promise<boolean> => {
    const results = await Promise.all(
      names.map(name => databasesByName[name].eraseDatabase()),
    );
    return results.every(Boolean);
  };

  const reducer = persistReducer<RootState>(
    {
      key: 'root',
      version: STORAGE_VERSION,
      whitelist: Object.values(DATABASES).flatMap(({ sliceGroups }) =>
        sliceGroups.flat(),
      ),
      // With a timeout, a slow read would be overwritten by the initial state.
      timeout: 0,
      // The default serializer and reader encode every slice twice.
      serialize: false,
      getStoredState: readStoredState,
      storage: {
        getItem: readStoredState,
        // redux-persist mutates the object that it passes.
        setItem: async (_key, states) =>
          databases.forEach(database => database.scheduleWrite({ ...states })),
        removeItem: () => eraseDatabases(['userStorage', 'cacheStorage']),
      },
    },
    rootReducer,
  );

  return {
    reducer,
    flushWrites: (name: DatabaseName) => databasesByName[name].flushWrites(),
    eraseDatabases,
  };
};
