import { isSerious } from '../../domain/events/eventPredicates';
import { hasExtendedTimeout } from '../../domain/sources/refreshSchedule';
import { rankByProminence } from '../../domain/stories/prominence';
import { countPublishers } from '../../domain/stories/publishers';
import { hasActiveConflict } from '../../domain/theaters/globalThreat';
import type { Story } from '../../types/story.types';
import type { RootState } from '../store.types';
import { selectPeriodStories } from './briefPeriodSelectors';
import { selectWorldCoverage } from './coverageSelectors';
import { createAppSelector } from './createAppSelector';
import { selectPendingSourceIds } from './runtimeSelectors';
import { selectAllSourceHealth } from './sourceSelectors';
import { selectDevelopingStoryIds, selectStories } from './storySelectors';
import { selectTheaters } from './theaterSelectors';

const TOP_STORY_COUNT = 5;
/** GDELT refuses most requests, so one or two failures are normal. */
const MIN_HEALTHY_SOURCE_SHARE = 0.9;

const selectDayStories = (state: RootState) =>
  selectPeriodStories(state, '24h');

/** Excludes a minor story from one publisher, which as the lead would imply that no serious event occurred. */
const isLeadCandidate = (story: Story): boolean =>
  isSerious(story) || countPublishers(story) > 1;

/** The most prominent story of the last 24 hours or, without one, of the cache. */
export const selectLeadStory = createAppSelector(
  [selectDayStories, selectStories, selectDevelopingStoryIds],
  (dayStories, stories, developingStoryIds): Story | undefined => {
    const now = stories[0]?.lead.publishedAt ?? 0;
    const findLead = (candidates: Story[]) =>
      rankByProminence(
        candidates.filter(isLeadCandidate),
        { now, developingStoryIds },
        1,
      )[0];
    return findLead(dayStories) ?? findLead(stories);
  },
);

/** The newest serious stories. */
export const selectTopStories = createAppSelector([selectStories], stories =>
  stories.filter(isSerious).slice(0, TOP_STORY_COUNT),
);

export const selectSeriousStoryCount = createAppSelector(
  [selectDayStories],
  stories => stories.filter(isSerious).length,
);

export const selectActiveConflictCount = createAppSelector(
  [selectTheaters],
  theaters => theaters && theaters.filter(hasActiveConflict).length,
);

/** Null instead of 0 while any trend is unknown. */
export const selectRisingTheaterCount = createAppSelector(
  [selectTheaters],
  (theaters): number | null => {
    const trends = theaters?.map(({ trend }) => trend) ?? [null];
    const count = trends.filter(trend => trend === 'up').length;
    return count === 0 && trends.includes(null) ? null : count;
  },
);

const getSourceStatus = (currentShare: number, isNewsCurrent: boolean) => {
  if (!isNewsCurrent) {
    return 'failing';
  }
  return currentShare >= MIN_HEALTHY_SOURCE_SHARE ? 'healthy' : 'degraded';
};

/** `count` is of the settled sources during a refresh, and otherwise of the current ones. */
export const selectSourceProgress = createAppSelector(
  [
    selectAllSourceHealth,
    selectPendingSourceIds,
    state => state.runtime.hasStarted,
    selectWorldCoverage,
  ],
  (allHealth, pendingIds, hasStarted, coverage) => {
    const sources = allHealth.filter(
      ({ isEnabled, isOnStandby }) => isEnabled && !isOnStandby,
    );
    const totalCount = sources.length;
    const pendingSources = sources.filter(
      ({ definition }) => !hasStarted || pendingIds.includes(definition.id),
    );
    // Like the refresh indicator, this does not wait for a source with an extended timeout.
    if (
      pendingSources.some(({ definition }) => !hasExtendedTimeout(definition))
    ) {
      const count = totalCount - pendingSources.length;
      return { status: 'checking', count, totalCount } as const;
    }
    const count = sources.filter(({ state }) => state === 'ok').length;
    const status = getSourceStatus(count / totalCount, coverage.isCurrent);
    return { status, count, totalCount } as const;
  },
);
