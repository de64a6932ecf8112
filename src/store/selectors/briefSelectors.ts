import { shallowEqual } from 'react-redux';
import { composeBrief } from '../../domain/brief/composeBrief';
import {
  findPostureChanges,
  type TheaterScores,
} from '../../domain/brief/findPostureChanges';
import type { Brief, BriefPeriodName } from '../../types/brief.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import type { RootState } from '../store.types';
import { selectAdvisoryChanges } from './advisorySelectors';
import {
  selectBriefPeriod,
  selectDefaultPeriodName,
  selectPeriodStories,
} from './briefPeriodSelectors';
import { createAppSelector } from './createAppSelector';
import { selectSavedSearchCounts } from './savedSearchSelectors';
import { selectDevelopingStoryIds } from './storySelectors';
import { selectTheaters } from './theaterSelectors';
import { selectWatchlistStories } from './watchlistSelectors';

/** In a longer period, an older story stays prominent for longer. */
const HALF_LIFE_MS_PER_DAY = 12 * HOUR_MS;

const getPeriodName = (_state: RootState, periodName: BriefPeriodName) =>
  periodName;

const selectHalfLifeMs = (state: RootState, periodName: BriefPeriodName) => {
  const { startedAt, endedAt } = selectBriefPeriod(state, periodName);
  const dayCount = Math.max(1, Math.round((endedAt - startedAt) / DAY_MS));
  return dayCount * HALF_LIFE_MS_PER_DAY;
};

// Exponential decay gives one order at any time, so the clock is not an input.
const selectProminenceContext = createAppSelector(
  [selectPeriodStories, selectDevelopingStoryIds, selectHalfLifeMs],
  (stories, developingStoryIds, halfLifeMs) => ({
    now: stories[0]?.lead.publishedAt ?? 0,
    developingStoryIds,
    halfLifeMs,
  }),
);

const selectPeriodAdvisoryChanges = createAppSelector(
  [
    selectAdvisoryChanges,
    (state, periodName: BriefPeriodName) =>
      selectBriefPeriod(state, periodName).startedAt,
  ],
  (changes, startedAt) =>
    changes.filter(change => change.fetchedAt > startedAt),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectBrief = createAppSelector(
  [
    selectPeriodStories,
    selectWatchlistStories,
    selectPeriodAdvisoryChanges,
    selectProminenceContext,
  ],
  (stories, watchlist, advisoryChanges, context): Brief =>
    composeBrief({ stories, watchlist, advisoryChanges }, context),
);

/** The brief of a reader without a watchlist, so neither its content nor its order reveals one. */
export const selectPublicBrief = createAppSelector(
  [selectPeriodStories, selectProminenceContext],
  (stories, context): Brief =>
    composeBrief({ stories, watchlist: [], advisoryChanges: [] }, context),
);

/** None for 7 days, since the score of a week ago would need 14 days of events. */
export const selectPostureChanges = createAppSelector(
  [selectTheaters, state => state.visit.previous, getPeriodName],
  (theaters, previousVisit, periodName) => {
    if (theaters === null) {
      return [];
    }
    const previousScores: Record<BriefPeriodName, TheaterScores> = {
      lastVisit: previousVisit?.scores ?? {},
      '24h': Object.fromEntries(
        theaters.map(({ id, previous }) => [id, previous]),
      ),
      '7d': {},
    };
    return findPostureChanges(theaters, previousScores[periodName]);
  },
);

const selectPeriodReports = createAppSelector([selectPeriodStories], stories =>
  stories.flatMap(story => story.reports),
);

/** How many of the period's stories each saved search matches. */
export const selectBriefSearchCounts = (
  state: RootState,
  periodName: BriefPeriodName,
) => selectSavedSearchCounts(state, selectPeriodReports(state, periodName));

/** The stories of the period that the brief opens on, which other screens count as new. */
export const selectVisitStoryIds = createAppSelector(
  [state => selectPeriodStories(state, selectDefaultPeriodName(state))],
  (stories): ReadonlySet<string> => new Set(stories.map(({ id }) => id)),
);
