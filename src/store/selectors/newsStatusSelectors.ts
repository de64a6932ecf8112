import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectIsOnline } from './runtimeSelectors';
import { selectAllSourceHealth } from './sourceSelectors';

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

/** False offline, where the offline banner names the cause. */
export const selectIsNewsUnavailable = (state: RootState): boolean =>
  selectIsOnline(state) && selectHasNewsFailed(state);
