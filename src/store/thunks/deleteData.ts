import type { UnknownAction } from '@reduxjs/toolkit';
import { allDataDeleted, cacheCleared } from '../actions';
import type { DatabaseName } from '../persistence/createPersistence';
import type { AppThunk } from '../store.types';
import { cancelRefresh } from './refreshSources';

/** Resolves to false if the stored data could not be removed. */
const resetData =
  (
    resetAction: UnknownAction,
    databaseNames: DatabaseName[],
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { eraseDatabase, flushStorage }) => {
    dispatch(cancelRefresh());
    dispatch(resetAction);
    // The flush is queued behind the erasure, and stores again whatever `resetAction` has kept.
    const [sliceNames] = await Promise.all([
      Promise.all(databaseNames.map(eraseDatabase)),
      flushStorage(),
    ]);
    const { storageFailures } = getState().runtime;
    return sliceNames.flat().every(name => storageFailures[name] !== 'write');
  };

export const clearCache = () => resetData(cacheCleared(), ['cacheStorage']);

export const deleteAllData = () =>
  resetData(allDataDeleted(), ['cacheStorage', 'userStorage']);
