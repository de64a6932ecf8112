import { isScoringSource } from '../../domain/sources/sourceStatus';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectIsOnline, selectNow } from './runtimeSelectors';
import { selectAllSourceHealth, selectLastUpdatedAt } from './sourceSelectors';

/** Offline, a time window counts back from the last update, so that cached data stays visible. */
export const selectWindowEndTime = (state: RootState): number =>
  selectIsOnline(state)
    ? selectNow(state)
    : (selectLastUpdatedAt(state) ?? selectNow(state));

/**
 * `failed` if every enabled scoring source failed its last request, `stale` if
 * no scoring source is current, and otherwise null. Ignores sources not yet requested.
 */
export const selectNewsProblem = createAppSelector(
  [selectAllSourceHealth],
  (allHealth): 'failed' | 'stale' | null => {
    const sources = allHealth.filter(
      ({ definition, state }) => isScoringSource(definition) && state !== null,
    );
    const enabledSources = sources.filter(({ isEnabled }) => isEnabled);
    if (
      enabledSources.length > 0 &&
      enabledSources.every(({ status }) => status.lastError !== null)
    ) {
      return 'failed';
    }
    return sources.length > 0 && sources.every(({ state }) => state !== 'ok')
      ? 'stale'
      : null;
  },
);
