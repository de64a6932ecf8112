import type { StorageFailure } from '../persistence/sliceDatabase';
import type { RootState } from '../store.types';

const FAILURES_BY_PRIORITY: StorageFailure[] = [
  'newerVersion',
  'read',
  'write',
];

export const selectNow = (state: RootState) => state.runtime.now;

export const selectIsOnline = (state: RootState) => state.runtime.isOnline;

export const selectPendingSourceIds = (state: RootState) =>
  state.runtime.pendingSourceIds;

/** True while any data may still arrive, from launch on. */
export const selectIsLoading = (state: RootState) =>
  !state.runtime.hasStarted || state.runtime.pendingSourceIds.length > 0;

export const selectStorageFailure = (
  state: RootState,
): StorageFailure | null => {
  const failures = Object.values(state.runtime.storageFailures);
  return (
    FAILURES_BY_PRIORITY.find(failure => failures.includes(failure)) ?? null
  );
};

export const selectArePreferencesUnreadable = (state: RootState): boolean => {
  const failure = state.runtime.storageFailures.preferences;
  return failure === 'read' || failure === 'newerVersion';
};
