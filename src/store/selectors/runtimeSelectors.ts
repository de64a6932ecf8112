import { selectArePreferencesUnreadable } from '../slices/storageSlice';
import type { RootState } from '../store.types';

export const selectNow = (state: RootState) => state.runtime.now;

export const selectIsOnline = (state: RootState) => state.runtime.isOnline;

export const selectPendingSourceIds = (state: RootState) =>
  state.runtime.pendingSourceIds;

/** True while any data may still arrive, from launch on. */
export const selectIsLoading = (state: RootState) =>
  !state.runtime.hasStarted || state.runtime.pendingSourceIds.length > 0;

export const selectIsAutoRefreshSuspended = (state: RootState) =>
  state.runtime.isAutoRefreshSuspended || selectArePreferencesUnreadable(state);

export const selectIsForeground = (state: RootState) =>
  state.runtime.isForeground;
