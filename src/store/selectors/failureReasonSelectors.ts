import { isInBackoff } from '../../domain/sources/refreshSchedule';
import type { RootState } from '../store.types';
import {
  selectIsOnline,
  selectNow,
  selectPendingSourceIds,
} from './runtimeSelectors';
import { selectEnabledSourceIds } from './sourceSelectors';

export type RequestBlocker = 'disabled' | 'offline' | 'rateLimited';

/** Why a figure on the Markets tab is absent or is not being updated. */
export type FailureReason =
  RequestBlocker | 'failed' | 'omitted' | 'notRequested';

export const selectIsFirstRequestPending = (
  state: RootState,
  sourceId: string,
): boolean =>
  !state.runtime.hasStarted ||
  (selectPendingSourceIds(state).includes(sourceId) &&
    state.sources.statuses[sourceId] === undefined);

/** Returns why the source must not be requested now, or null if it may be. */
export const selectRequestBlocker = (
  state: RootState,
  sourceId: string,
): RequestBlocker | null => {
  if (!selectEnabledSourceIds(state).has(sourceId)) {
    return 'disabled';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const status = state.sources.statuses[sourceId];
  const isRateLimited =
    status !== undefined &&
    (status.lastError ?? status.partialError)?.code === 'rateLimited' &&
    isInBackoff(status, selectNow(state));
  return isRateLimited ? 'rateLimited' : null;
};

interface RecordState {
  isCached: boolean;
  /** True if the source's latest response lacked the cached record. */
  isOmitted?: boolean;
}

/** Returns null for a record that the latest request delivered, even if other batches failed. */
export const selectFailureReason = (
  state: RootState,
  sourceId: string,
  { isCached, isOmitted }: RecordState,
): FailureReason | null => {
  if (selectIsFirstRequestPending(state, sourceId)) {
    return null;
  }
  const status = state.sources.statuses[sourceId];
  const blocker = selectRequestBlocker(state, sourceId);
  const isCurrent =
    isCached && !isOmitted && !status?.lastError && blocker !== 'disabled';
  // The offline banner already explains a cached record.
  if (isCurrent || (isCached && blocker === 'offline')) {
    return null;
  }
  if (blocker || !status) {
    return blocker ?? 'notRequested';
  }
  return status.lastError || status.partialError ? 'failed' : 'omitted';
};
