import {
  hasExtendedTimeout,
  isInBackoff,
  isRefreshDue,
} from '../../domain/sources/refreshSchedule';
import type { SourceHealth } from '../../types/sourceStatus.types';
import {
  selectIsOnline,
  selectPendingSourceIds,
} from '../selectors/runtimeSelectors';
import { selectAllSourceHealth } from '../selectors/sourceSelectors';
import {
  autoRefreshResumed,
  requestsCanceled,
  requestsStarted,
} from '../slices/runtimeSlice';
import type { AppThunk } from '../store.types';
import { fetchSource } from './fetchSource';

/**
 * Requests each matching source that is enabled, idle and not in backoff.
 * Resolves without waiting for a source that has an extended timeout.
 */
const refreshMatchingSources =
  (isMatch: (health: SourceHealth) => boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, sources, createFeedSource }) => {
    const state = getState();
    if (!selectIsOnline(state)) {
      return;
    }
    const targets = selectAllSourceHealth(state)
      .filter(health => health.isEnabled && isMatch(health))
      .filter(
        ({ status }) =>
          !selectPendingSourceIds(state).includes(status.sourceId) &&
          !isInBackoff(status, clock.getNow()),
      )
      .flatMap(({ definition }) => {
        const source =
          definition.group === 'custom'
            ? createFeedSource(definition)
            : sources.find(({ id }) => id === definition.id);
        return source ? [{ definition, source }] : [];
      });
    if (targets.length === 0) {
      return;
    }

    dispatch(requestsStarted(targets.map(({ source }) => source.id)));
    await Promise.all(
      targets.map(({ definition, source }) => {
        const completion = dispatch(fetchSource(definition, source));
        return hasExtendedTimeout(definition) ? null : completion;
      }),
    );
  };

/** The automatic refresh: requests the sources whose interval has elapsed. */
export const refreshDueSources =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const { runtime, preferences } = getState();
    if (runtime.isAutoRefreshSuspended) {
      return;
    }
    const timing = {
      now: clock.getNow(),
      refreshMinutes: preferences.refreshMinutes,
    };
    await dispatch(
      refreshMatchingSources(({ definition, status }) =>
        isRefreshDue(definition, status, timing),
      ),
    );
  };

/** The manual refresh: ignores minimum intervals, but not a backoff. */
export const refreshAllSources = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(autoRefreshResumed());
  return dispatch(refreshMatchingSources(() => true));
};

export const refreshSource = (sourceId: string): AppThunk<Promise<void>> =>
  refreshMatchingSources(({ definition }) => definition.id === sourceId);

/** Cancels the requests of one source, or of every source if `sourceId` is omitted. */
export const cancelRefresh =
  (sourceId?: string): AppThunk =>
  (dispatch, getState, { cancelRequests }) => {
    cancelRequests(sourceId);
    dispatch(
      requestsCanceled(
        sourceId === undefined
          ? selectPendingSourceIds(getState())
          : [sourceId],
      ),
    );
  };
