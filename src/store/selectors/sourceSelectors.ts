import { BUILT_IN_SOURCES, defineCustomFeed } from '../../config/sources';
import {
  computeSourceState,
  createSourceStatus,
} from '../../domain/sources/sourceStatus';
import type { SourceHealth } from '../../types/sourceStatus.types';
import type { WorldEvent } from '../../types/event.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectNow } from './runtimeSelectors';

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

export const selectEnabledSourceIds = createAppSelector(
  [
    selectSourceDefinitions,
    state => state.preferences.enabledSourceIds,
    state => state.preferences.disabledSourceIds,
  ],
  (definitions, enabledIds, disabledIds): ReadonlySet<string> =>
    new Set(
      definitions
        .filter(({ id, isEnabledByDefault }) =>
          isEnabledByDefault
            ? !disabledIds.includes(id)
            : enabledIds.includes(id),
        )
        .map(({ id }) => id),
    ),
);

export const selectAllSourceHealth = createAppSelector(
  [
    selectSourceDefinitions,
    selectEnabledSourceIds,
    selectStatuses,
    state => state.preferences.refreshMinutes,
    selectNow,
  ],
  (definitions, enabledIds, statuses, refreshMinutes, now): SourceHealth[] =>
    definitions.map(definition => {
      const { id, fallbackForSourceId: primaryId } = definition;
      const status = statuses[id] ?? createSourceStatus(id);
      const isOnStandby =
        primaryId !== null &&
        enabledIds.has(primaryId) &&
        !statuses[primaryId]?.consecutiveErrorCount;
      return {
        definition,
        status,
        state: isOnStandby
          ? null
          : computeSourceState(definition, status, { now, refreshMinutes }),
        isEnabled: enabledIds.has(id),
        isOnStandby,
      };
    }),
);

const selectHealthBySourceId = createAppSelector(
  [selectAllSourceHealth],
  allHealth => new Map(allHealth.map(health => [health.definition.id, health])),
);

export const selectSourceHealth = (state: RootState, sourceId: string) =>
  selectHealthBySourceId(state).get(sourceId);

/** True if what the cache holds of the source is out of date. */
export const selectIsSourceStale = (
  state: RootState,
  sourceId: string,
): boolean => (selectSourceHealth(state, sourceId)?.state ?? 'ok') !== 'ok';

/** True if no source that delivered `event` is current. */
export const selectIsEventStale = (
  state: RootState,
  { sourceIds }: Pick<WorldEvent, 'sourceIds'>,
): boolean => sourceIds.every(sourceId => selectIsSourceStale(state, sourceId));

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
