import {
  hasExtendedTimeout,
  isInBackoff,
  isManualRefreshDue,
  isRefreshDue,
} from '../../domain/sources/refreshSchedule';
import type {
  SourceDefinition,
  SourceHealth,
} from '../../types/sourceStatus.types';
import {
  selectIsAutoRefreshSuspended,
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

type SourceFilter = (health: SourceHealth) => boolean;

interface StartedRefresh {
  definition: SourceDefinition;
  /** Resolves when the outcome is in the store, and that of the source's fallback. */
  completion: Promise<void>;
}

/** Requests each matching source that is enabled, idle, and neither in backoff nor on standby. */
const startRefresh =
  (isMatch: SourceFilter): AppThunk<StartedRefresh[]> =>
  (dispatch, getState, { clock, sources, createFeedSource }) => {
    const state = getState();
    const targets = selectAllSourceHealth(state)
      .filter(
        health =>
          health.isEnabled &&
          !health.isOnStandby &&
          !selectPendingSourceIds(state).includes(health.definition.id) &&
          !isInBackoff(health.status, clock.getNow()) &&
          isMatch(health),
      )
      .flatMap(({ definition }) => {
        const source = definition.isCustom
          ? createFeedSource(definition)
          : sources.find(({ id }) => id === definition.id);
        return source ? [{ definition, source }] : [];
      });
    if (targets.length === 0 || !selectIsOnline(state)) {
      return [];
    }

    const refreshFallback = (primaryId: string) =>
      refreshSources(
        health =>
          health.definition.fallbackForSourceId === primaryId &&
          isMatch(health),
      );

    dispatch(requestsStarted(targets.map(({ source }) => source.id)));
    return targets.map(({ definition, source }) => ({
      definition,
      completion: dispatch(fetchSource(definition, source)).then(outcome =>
        outcome === 'canceled'
          ? undefined
          : dispatch(refreshFallback(definition.id)),
      ),
    }));
  };

/** Requests the matching sources, and resolves when every outcome is in the store. */
export const refreshSources =
  (isMatch: SourceFilter): AppThunk<Promise<void>> =>
  async dispatch => {
    await Promise.all(
      dispatch(startRefresh(isMatch)).map(({ completion }) => completion),
    );
  };

/** The automatic refresh: requests the sources whose interval has elapsed. */
export const refreshDueSources =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    if (selectIsAutoRefreshSuspended(getState())) {
      return;
    }
    const timing = {
      now: clock.getNow(),
      refreshMinutes: getState().preferences.refreshMinutes,
    };
    await dispatch(
      refreshSources(({ definition, status }) =>
        isRefreshDue(definition, status, timing),
      ),
    );
  };

/** The manual refresh. Resolves without waiting for a source that has an extended timeout. */
export const refreshAllSources =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock }) => {
    dispatch(autoRefreshResumed());
    const refreshes = dispatch(
      startRefresh(({ definition, status }) =>
        isManualRefreshDue(definition, status, clock.getNow()),
      ),
    );
    await Promise.all(
      refreshes
        .filter(({ definition }) => !hasExtendedTimeout(definition))
        .map(({ completion }) => completion),
    );
  };

export const refreshSource = (sourceId: string): AppThunk<Promise<void>> =>
  refreshSources(({ definition }) => definition.id === sourceId);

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
