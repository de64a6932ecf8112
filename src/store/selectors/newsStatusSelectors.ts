import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectIsOnline, selectNow } from './runtimeSelectors';
import { selectAllSourceHealth, selectLastUpdatedAt } from './sourceSelectors';

/** Offline, the Feed's and the Map's window counts back from the last update, so that cached data stays visible. */
export const selectWindowEndTime = (state: RootState): number =>
  selectIsOnline(state)
    ? selectNow(state)
    : (selectLastUpdatedAt(state) ?? selectNow(state));

/** True if every enabled world and regional feed failed its last request. Ignores feeds not yet requested. */
export const selectHasNewsFailed = createAppSelector(
  [selectAllSourceHealth],
  allHealth => {
    const feeds = allHealth.filter(
      ({ definition, isEnabled, status }) =>
        definition.givesCoverage && isEnabled && status.lastAttemptAt !== null,
    );
    return (
      feeds.length > 0 && feeds.every(({ status }) => status.lastError !== null)
    );
  },
);
