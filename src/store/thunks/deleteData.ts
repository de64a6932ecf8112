import type { UnknownAction } from '@reduxjs/toolkit';
import { allDataDeleted, cacheCleared } from '../actions';
import type { DatabaseName } from '../../types/dependencies.types';
import type { AppThunk } from '../store.types';
import { cancelRefresh } from './refreshSources';

/** Resolves to false if the stored data could not be removed. */
const resetData =
  (
    resetAction: UnknownAction,
    databaseNames: DatabaseName[],
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { eraseDatabases, flushStorage }) => {
    dispatch(cancelRefresh());
    dispatch(resetAction);
    // The flush is queued behind the erasure, and stores again whatever `resetAction` has kept.
    const [isErased] = await Promise.all([
      eraseDatabases(databaseNames),
      flushStorage(),
    ]);
    return isErased;
  };

export const clearCache = () => resetData(cacheCleared(), ['cacheStorage']);

/** Resetting the preferences also stops the background task. */
export const deleteAllData =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { files, notifications }) =>
    Promise.all([
      dispatch(resetData(allDataDeleted(), ['cacheStorage', 'userStorage'])),
      files.removeTemporaryFiles(),
      notifications.removeAllNotifications(),
    ]).then(
      ([isErased]) => isErased,
      () => false,
    );
