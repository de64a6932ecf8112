import { BUILT_IN_SOURCES, defineCustomFeed } from '../../config/sources';
import {
  computeSourceState,
  createSourceStatus,
} from '../../domain/sources/sourceStatus';
import type { SourceHealth } from '../../types/sourceStatus.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectNow } from './runtimeSelectors';
import { selectPreferences } from './userSelectors';

const selectStatuses = (state: RootState) => state.sources.statuses;

/** Null until a world feed, a regional feed or GDELT has supplied news. */
export const selectEvaluatedAt = (state: RootState) =>
  state.sources.evaluatedAt;

export const selectCollectionStartedAt = (state: RootState) =>
  state.sources.collectionStartedAt;

const selectSourceDefinitions = createAppSelector(
  [state => state.preferences.customFeeds],
  customFeeds => [...BUILT_IN_SOURCES, ...customFeeds.map(defineCustomFeed)],
);

export const selectAllSourceHealth = createAppSelector(
  [selectSourceDefinitions, selectStatuses, selectPreferences, selectNow],
  (
    definitions,
    statuses,
    { refreshMinutes, disabledSourceIds },
    now,
  ): SourceHealth[] =>
    definitions.map(definition => {
      const status =
        statuses[definition.id] ?? createSourceStatus(definition.id);
      return {
        definition,
        status,
        state: computeSourceState(definition, status, { now, refreshMinutes }),
        isEnabled: !disabledSourceIds.includes(definition.id),
      };
    }),
);

export const selectSourceHealth = (state: RootState, sourceId: string) =>
  selectAllSourceHealth(state).find(
    ({ definition }) => definition.id === sourceId,
  );

/** True for a failing source too, since its cached data is equally out of date. */
export const selectIsSourceStale = (
  state: RootState,
  sourceId: string,
): boolean => {
  const sourceState = selectSourceHealth(state, sourceId)?.state;
  return sourceState === 'stale' || sourceState === 'failing';
};

/** The time of the last successful news refresh or, without one, of any source's last success. */
export const selectLastUpdatedAt = createAppSelector(
  [selectEvaluatedAt, selectStatuses],
  (evaluatedAt, statuses) => {
    const successTimes = Object.values(statuses).flatMap(
      status => status?.lastSuccessAt ?? [],
    );
    return (
      evaluatedAt ??
      (successTimes.length > 0 ? Math.max(...successTimes) : null)
    );
  },
);
