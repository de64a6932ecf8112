import { TIME_WINDOW_MS } from '../../config/events';
import { isSerious } from '../../domain/events/eventPredicates';
import { groupStories } from '../../domain/events/groupStories';
import { hasExtendedTimeout } from '../../domain/sources/refreshSchedule';
import { hasActiveConflict } from '../../domain/theaters/globalThreat';
import { isInWindow } from '../../domain/theaters/riskScore';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectPendingSourceIds } from './runtimeSelectors';
import { selectAllSourceHealth, selectEvaluatedAt } from './sourceSelectors';
import { selectTheaters } from './theaterSelectors';

const TOP_STORY_COUNT = 5;

const selectSeriousEvents = createAppSelector([selectEvents], events =>
  events.filter(isSerious),
);

/** The newest high-severity stories, each with its reports of any severity. */
export const selectTopStories = createAppSelector(
  [selectEvents, selectSeriousEvents],
  (events, seriousEvents) => {
    const storyIds = new Set(
      groupStories(seriousEvents)
        .slice(0, TOP_STORY_COUNT)
        .map(({ lead }) => lead.storyId),
    );
    return groupStories(events.filter(({ storyId }) => storyIds.has(storyId)));
  },
);

/** The stories with a high-severity report in the 24 h before the evaluation. */
export const selectSeriousStoryCount = createAppSelector(
  [selectSeriousEvents, selectEvaluatedAt],
  (events, evaluatedAt): number | null => {
    if (evaluatedAt === null) {
      return null;
    }
    const recentEvents = events.filter(({ publishedAt }) =>
      isInWindow(evaluatedAt - publishedAt, TIME_WINDOW_MS['24h']),
    );
    return new Set(recentEvents.map(({ storyId }) => storyId)).size;
  },
);

export const selectActiveConflictCount = createAppSelector(
  [selectTheaters],
  theaters => theaters && theaters.filter(hasActiveConflict).length,
);

/** Null until trends are known. */
export const selectRisingTheaterCount = createAppSelector(
  [selectTheaters],
  (theaters): number | null =>
    theaters?.every(({ scoreChange }) => scoreChange !== null)
      ? theaters.filter(({ trend }) => trend === 'up').length
      : null,
);

export const selectSourceProgress = createAppSelector(
  [selectAllSourceHealth, selectPendingSourceIds],
  (allHealth, pendingIds) => {
    const enabledSources = allHealth.filter(({ isEnabled }) => isEnabled);
    const pendingSources = enabledSources.filter(({ definition }) =>
      pendingIds.includes(definition.id),
    );
    return {
      enabledCount: enabledSources.length,
      okCount: enabledSources.filter(({ state }) => state === 'ok').length,
      completedCount: enabledSources.filter(
        health => health.state !== null && !pendingSources.includes(health),
      ).length,
      /** Like the refresh indicator, ignores a source with an extended timeout. */
      isChecking: pendingSources.some(
        ({ definition }) => !hasExtendedTimeout(definition),
      ),
    };
  },
);
